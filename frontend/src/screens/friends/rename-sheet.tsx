import { z } from 'zod';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { updateFriend } from '@/db/functions/friend';
import type { Friend } from '@/db/schema';
import { requiredLine } from '@/domain/schemas/common';
import { useDraftForm } from '@/hooks/use-draft-form';
import { writeAndClose } from '@/hooks/write-and-close';

export const friendLabelSchema = requiredLine(
  'Give them a label, so that you know who this is.',
);

const schema = z.object({ displayLabel: friendLabelSchema });

export function RenameSheet({
  friend: { id, displayLabel },
  onClose,
}: {
  friend: Friend;
  onClose: () => void;
}) {
  const { control, submit } = useDraftForm(`friend-label:${id}`, schema, {
    displayLabel,
  });
  const save = submit((values) =>
    writeAndClose(onClose, updateFriend, { id, ...values }),
  );
  return (
    <Sheet
      title="Change label"
      onClose={onClose}
      footer={<Button label="Save" onPress={save} />}
    >
      <FormField
        control={control}
        name="displayLabel"
        label="Label"
        autoFocus
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
