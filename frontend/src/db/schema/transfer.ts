import { sqliteTable } from 'drizzle-orm/sqlite-core';
import { baselineSchema } from '@/domain/schemas/transfer';
import { json, recordColumns } from './columns';

/**
 * What the last import said about an alter, group or state, under that record's id.
 * A column that still matches has not been edited here, so the next import may update it.
 */
export const importBaselines = sqliteTable('import_baselines', {
  ...recordColumns(),
  fingerprints: json(() => baselineSchema).notNull(),
});
