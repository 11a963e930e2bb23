import type { DatedRecord } from '@/domain/insights/records';
import { CheckInSheet } from '../../trackers/check-in-sheet';
import { TrackerEntrySheet } from '../../trackers/entry-sheet';

/** The sheet that a record's own feature edits it with. */
export function RecordEditor({
  record: { kind, id },
  onClose,
}: {
  record: DatedRecord;
  onClose: () => void;
}) {
  if (kind === 'checkIn') return <CheckInSheet id={id} onClose={onClose} />;
  return kind === 'tracker' && <TrackerEntrySheet id={id} onClose={onClose} />;
}
