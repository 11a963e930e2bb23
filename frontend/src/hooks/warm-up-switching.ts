import { appDatabase } from '@/db/app-database';
import { changeFront } from '@/db/functions/front';
import { rehearse } from '@/db/rehearse';

/** Runs a switch and rolls it back, so that the first real one finds its code and queries ready. */
export async function warmUpSwitching(): Promise<void> {
  try {
    await rehearse(appDatabase(), (db) =>
      changeFront(db, { act: { type: 'switch', to: [] } }),
    );
  } catch {
    // Nothing depends on it, and a real switch shows its own failure.
  }
}
