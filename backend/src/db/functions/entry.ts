import { eq, lt, sql } from 'drizzle-orm';
import { prepared, type Db } from '../database';
import { entries } from '../schema';

const byVerifier = prepared((db) =>
  db
    .select({
      code: entries.code,
      isDueRenewal: sql<boolean>`${entries.seenAt} < now() - interval '1 day'`,
    })
    .from(entries)
    .where(eq(entries.verifier, sql.placeholder('verifier')))
    .prepare('entry_by_verifier'),
);

/** The code that a verifier belongs to. Asking counts as a call by its owner. */
export async function identify(
  db: Db,
  input: { verifier: string },
): Promise<string | undefined> {
  const [entry] = await byVerifier(db).execute(input);
  if (entry?.isDueRenewal) {
    await db
      .update(entries)
      .set({ seenAt: sql`now()` })
      .where(eq(entries.code, entry.code));
  }
  return entry?.code;
}

/** Does nothing if the code or the verifier is taken. */
export async function addEntry(
  db: Db,
  entry: typeof entries.$inferInsert,
): Promise<void> {
  await db.insert(entries).values(entry).onConflictDoNothing();
}

export async function deleteEntry(
  db: Db,
  { code }: { code: string },
): Promise<void> {
  await db.delete(entries).where(eq(entries.code, code));
}

/** The extra day is how far `seenAt` can lag behind the last call. */
export async function deleteExpiredEntries(db: Db): Promise<void> {
  await db
    .delete(entries)
    .where(lt(entries.seenAt, sql`now() - interval '1 year 1 day'`));
}
