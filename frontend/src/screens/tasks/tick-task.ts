import { completeTask, reopenTask } from '@/db/functions/task-change';
import { formatDay } from '@/domain/time';
import { undo, write } from '@/hooks/write';
import { showToast } from '@/stores/overlays';

export async function tickTask(id: string): Promise<void> {
  const ticked = await write(completeTask, { id }, { undoable: true });
  if (!ticked?.changes.length) return;
  const next = ticked.result?.due;
  showToast(next ? `Done. Next: ${formatDay(next)}` : 'Done', {
    label: 'Undo',
    onPress: () => undo(ticked.changes),
  });
}

export async function untickTask(id: string): Promise<void> {
  await write(reopenTask, { id }, { done: 'Back on the list', undoable: true });
}
