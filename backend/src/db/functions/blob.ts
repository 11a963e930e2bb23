import { MAX_RECIPIENTS, type StoredBlob } from '@plural/protocol/wire';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { prepared, type Db } from '../database';
import { blobs } from '../schema';

type Pair = { senderCode: string; recipientCode: string };

const { placeholder } = sql;
const isFromSender = eq(blobs.senderCode, placeholder('senderCode'));

const select = prepared((db) =>
  db
    .select({
      ciphertext: blobs.ciphertext,
      nonce: blobs.nonce,
      updatedAt: blobs.updatedAt,
    })
    .from(blobs)
    .where(
      and(isFromSender, eq(blobs.recipientCode, placeholder('recipientCode'))),
    )
    .prepare('read_blob'),
);

const upsert = prepared((db) =>
  db
    .insert(blobs)
    .values({
      senderCode: placeholder('senderCode'),
      recipientCode: placeholder('recipientCode'),
      counter: placeholder('counter'),
      nonce: placeholder('nonce'),
      ciphertext: placeholder('ciphertext'),
    })
    .onConflictDoUpdate({
      target: [blobs.senderCode, blobs.recipientCode],
      set: {
        counter: sql`excluded.counter`,
        nonce: sql`excluded.nonce`,
        ciphertext: sql`excluded.ciphertext`,
        updatedAt: sql`now()`,
      },
      setWhere: sql`${blobs.counter} <= excluded.counter`,
    })
    // xmax is zero on a row that was inserted rather than updated.
    .returning({ isNew: sql<boolean>`xmax = 0` })
    .prepare('save_blob'),
);

const dropOldest = prepared((db) => {
  const surplus = db
    .select({ code: blobs.recipientCode })
    .from(blobs)
    .where(isFromSender)
    .orderBy(desc(blobs.updatedAt))
    .offset(MAX_RECIPIENTS);
  return db
    .delete(blobs)
    .where(and(isFromSender, inArray(blobs.recipientCode, surplus)))
    .prepare('drop_oldest_blobs');
});

export async function readBlob(
  db: Db,
  pair: Pair,
): Promise<StoredBlob | undefined> {
  const [blob] = await select(db).execute(pair);
  return blob && { ...blob, updatedAt: blob.updatedAt.toISOString() };
}

/** Keeps the stored blob if its counter is higher. */
export async function saveBlob(
  db: Db,
  blob: Pair & { counter: string; nonce: string; ciphertext: string },
): Promise<void> {
  const [saved] = await upsert(db).execute(blob);
  if (saved?.isNew) await dropOldest(db).execute(blob);
}
