import { useMemo, useState } from 'react';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { readJournalEntry } from '@/db/functions/journal';
import { toEditableRichText } from '@/domain/mentions/rich-text';
import { useRead } from '@/hooks/use-read';
import { draftOf } from '@/stores/drafts';
import { mentionDirectory } from '@/stores/mention-directory';
import { EntryEditor, type EntryDraft } from './entry-editor';
import { entryDraftKey } from './save-entry';

export function EditEntryScreen({ id }: { id: string }) {
  const query = useRead(readJournalEntry, { id });
  const entry = query.data;
  const [draft] = useState(() => draftOf<EntryDraft>(entryDraftKey(id)));
  const initial = useMemo(() => {
    if (!entry) return draft;
    const { title, tags, authorAlterId, createdAt } = entry;
    return {
      id,
      title,
      tags,
      authorAlterId,
      createdAt,
      body: toEditableRichText(entry.body, mentionDirectory()),
    };
  }, [id, entry, draft]);

  if (initial) return <EntryEditor initial={initial} isNew={entry === null} />;
  return (
    <Screen title="Edit entry">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
