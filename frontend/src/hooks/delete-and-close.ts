import type { Db } from '@/db/connection';
import { discardDraft } from '@/stores/drafts';
import { writeAndClose } from './write-and-close';

/** Deletes the record that a sheet edits, with Undo. Its draft goes too, or that would keep the deleted words. */
export async function deleteAndClose(
  onClose: () => void,
  remove: (db: Db, input: { id: string }) => Promise<unknown>,
  { id, draftKey, done }: { id: string; draftKey: string; done: string },
): Promise<void> {
  if (await writeAndClose(onClose, remove, { id }, { done, undoable: true }))
    discardDraft(draftKey);
}
