import { useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import {
  addFriend,
  codeProblem,
  replaceFriendCode,
} from '@/db/functions/friend';
import { lineSchema } from '@/domain/schemas/common';
import { useDraftForm } from '@/hooks/use-draft-form';
import { readOnce } from '@/hooks/use-read';
import { write } from '@/hooks/write';
import { goBack, replaceWith } from '@/navigation/navigate';
import {
  linkWith,
  parseInvite,
  type Invite,
  type InviteParams,
} from '@/relay/invite';
import { settingsStore } from '@/stores/settings';
import { ConnectSheet } from './connect-sheet';
import { friendLabelSchema } from './rename-sheet';

const inviteSchema = z.string().refine(parseInvite, {
  error: ({ input }) =>
    String(input).includes('://')
      ? 'This link is incomplete, or its relay does not use HTTPS. Ask them to send it again.'
      : 'A code has 8 letters and digits, like SZEK-Q5G4.',
});
const addSchema = z.object({ invite: inviteSchema, label: friendLabelSchema });
const replaceSchema = addSchema.extend({ label: lineSchema });

export function AddFriendScreen({
  friendId,
  ...link
}: InviteParams & { friendId?: string }) {
  const [awaitingConsent, setAwaitingConsent] = useState<Invite | null>(null);
  const { control, submit, setError } = useDraftForm(
    `friend-code:${friendId ?? link.code ?? ''}`,
    friendId ? replaceSchema : addSchema,
    { invite: link.code ? linkWith(link) : '', label: '' },
  );

  async function store({ code, fingerprint }: Invite, displayLabel: string) {
    if (friendId) {
      const replaced = await write(
        replaceFriendCode,
        { id: friendId, code, fingerprint },
        { done: 'Code replaced' },
      );
      if (replaced) goBack();
      return replaced;
    }
    const added = await write(addFriend, { code, fingerprint, displayLabel });
    if (added) replaceWith('Friend', { id: added.result });
    return added;
  }

  const save = submit(async ({ invite: text, label }) => {
    const invite = parseInvite(text);
    if (!invite) return false;
    const problem = await readOnce(codeProblem, {
      code: invite.code,
      id: friendId,
    });
    if (problem) return setError('invite', { message: problem });
    // A link never turns the relay on, or changes its address, without asking.
    const { relayOn, relayAddress } = settingsStore.getState();
    if (!relayOn || (invite.address ?? relayAddress) !== relayAddress)
      return setAwaitingConsent(invite);
    return store(invite, label);
  });

  return (
    <Screen
      title={friendId ? 'Replace their code' : 'Add a friend'}
      footer={
        <Button
          label={friendId ? 'Replace code' : 'Add friend'}
          onPress={save}
        />
      }
    >
      <Text tone="muted">
        {friendId
          ? 'Use this when they have taken a new code. Their label and whom they see stay the same.'
          : 'You each add the other’s code. After that, you choose who they see.'}
      </Text>
      <FormField
        control={control}
        name="invite"
        label="Their code or invite link"
        hint="To use a QR code, point your phone’s camera at it."
        autoFocus={!link.code}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {!friendId && (
        <FormField
          control={control}
          name="label"
          label="Label"
          hint="What you call them. It stays on this device."
          autoFocus={Boolean(link.code)}
          onSubmitEditing={save}
        />
      )}
      {awaitingConsent && (
        <ConnectSheet
          invitedTo={awaitingConsent.address}
          onConnected={save}
          onClose={() => setAwaitingConsent(null)}
        />
      )}
    </Screen>
  );
}
