import { z } from 'zod';

/** A row as SQLite holds it, by column name. */
export const storedRowSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.null()]),
);
