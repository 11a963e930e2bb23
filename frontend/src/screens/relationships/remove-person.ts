import { deletePerson } from '@/db/functions/person';
import { deleteRecord } from '@/hooks/delete-record';

export const personDraftKey = (id = 'new'): string => `person:${id}`;

export const removePerson = (id: string): Promise<boolean> =>
  deleteRecord(deletePerson, {
    id,
    draftKey: personDraftKey(id),
    done: 'Person deleted',
  });
