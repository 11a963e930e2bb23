import { desc, isNull } from 'drizzle-orm';
import type { Db } from '../connection';
import { frontSessions, type FrontSession } from '../schema';

/** The open sessions, primary first. */
export const readCurrentFront = (db: Db): Promise<FrontSession[]> =>
  db
    .select()
    .from(frontSessions)
    .where(isNull(frontSessions.endAt))
    .orderBy(desc(frontSessions.isPrimary), frontSessions.startAt);
