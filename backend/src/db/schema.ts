import {
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

const moment = () => timestamp({ withTimezone: true }).notNull().defaultNow();

/** A registered identity. Binary values are in base64, as they travel. */
export const entries = pgTable('entries', {
  code: text().primaryKey(),
  keyPublic: text().notNull(),
  /** A hash of the token, which is never stored. */
  verifier: text().notNull().unique(),
  /** For expiry. Renewed at most once a day, so it is no record of when the app is used. */
  seenAt: moment(),
});

/** The latest blob from one code to another, who need not exist. */
export const blobs = pgTable(
  'blobs',
  {
    senderCode: text()
      .notNull()
      .references(() => entries.code, { onDelete: 'cascade' }),
    recipientCode: text().notNull(),
    /** From the nonce. Unsigned 64 bits do not fit a bigint. */
    counter: numeric({ precision: 20, scale: 0 }).notNull(),
    nonce: text().notNull(),
    ciphertext: text().notNull(),
    updatedAt: moment(),
  },
  (table) => [primaryKey({ columns: [table.senderCode, table.recipientCode] })],
);
