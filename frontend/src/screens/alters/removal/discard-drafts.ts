import { listDraftKeys } from '@/db/functions/alter-deletion';
import { readOnce } from '@/hooks/use-read';
import { discardDraft } from '@/stores/drafts';

/** Half-written text about an alter should not outlast them. */
export async function discardDraftsOf(alterId: string): Promise<void> {
  for (const key of await readOnce(listDraftKeys, { alterId }))
    discardDraft(key);
}
