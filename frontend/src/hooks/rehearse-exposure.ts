import { appDatabase } from '@/db/app-database';
import type { DbWork } from '@/db/connection';
import { readSharing } from '@/db/functions/sharing';
import { rehearse } from '@/db/rehearse';
import { newlyShown, type Exposure } from '@/domain/visibility';

/** Whom a write would newly show. Nothing is stored. */
export const rehearseExposure = (
  change: DbWork<unknown>,
): Promise<Exposure[]> =>
  rehearse(appDatabase(), async (db) => {
    const before = await readSharing(db);
    await change(db);
    return newlyShown(before, await readSharing(db));
  });
