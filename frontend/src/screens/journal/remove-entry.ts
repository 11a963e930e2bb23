import { deleteJournalEntry } from '@/db/functions/journal';
import { deleteRecord } from '@/hooks/delete-record';
import { entryDraftKey } from './save-entry';

export const removeEntry = (id: string): Promise<boolean> =>
  deleteRecord(deleteJournalEntry, {
    id,
    draftKey: entryDraftKey(id),
    done: 'Entry deleted',
  });
