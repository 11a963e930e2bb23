import { and, eq, gte, isNotNull, isNull, ne, or } from 'drizzle-orm';
import { now } from '@/domain/clock';
import { cut, fronterId, isAlterInFront, untangle } from '@/domain/front/spans';
import type { Db } from '../connection';
import { alters, frontSessions } from '../schema';
import { readCurrentFront } from './current-front';
import { overlapsRange } from './front-range';
import { readWindow, saveWindow } from './front-window';

/** Alters who are here but should not be. One who was brought to the front while already dormant may stay. */
export async function listAltersDueToLeave(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: alters.id })
    .from(frontSessions)
    .innerJoin(alters, eq(alters.id, frontSessions.alterId))
    .where(
      and(
        isNull(frontSessions.endAt),
        or(
          isNotNull(alters.deletedAt),
          and(
            ne(alters.status, 'active'),
            gte(alters.updatedAt, frontSessions.startAt),
          ),
        ),
      ),
    );
  return rows.map(({ id }) => id);
}

/** An imported front may have had no primary at all, and then it needs no new session to get one. */
async function promoteInPlace(db: Db, leaving: Set<string>) {
  const open = await readCurrentFront(db);
  const longest = open.find(
    (session) => isAlterInFront(session) && !leaving.has(fronterId(session)),
  );
  if (!longest || open.some(({ isPrimary }) => isPrimary)) return;
  const rival = await db
    .select({ id: frontSessions.id })
    .from(frontSessions)
    .where(
      and(
        overlapsRange({ from: longest.startAt, to: Infinity }),
        eq(frontSessions.isPrimary, true),
      ),
    )
    .limit(1)
    .get();
  if (!rival)
    await db
      .update(frontSessions)
      .set({ isPrimary: true })
      .where(eq(frontSessions.id, longest.id));
}

/**
 * Run after anything else has changed alters or sessions. Ends the front of
 * deleted, dormant, fused and archived alters, merges doubled open sessions,
 * and leaves exactly one primary. With `changedIds`, nobody else's front is ended.
 */
export async function settleFront(
  db: Db,
  { changedIds }: { changedIds?: string[] } = {},
): Promise<void> {
  const due = await listAltersDueToLeave(db);
  const leaving = new Set(due.filter((id) => changedIds?.includes(id) ?? true));
  await promoteInPlace(db, leaving);
  const window = await readWindow(db, { from: now(), to: Infinity });
  await saveWindow(
    db,
    window,
    cut(untangle(window.spans), window.range, (span) =>
      leaving.has(fronterId(span)),
    ),
  );
}
