import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { overridesSchema } from '@/domain/schemas/friend';
import { json, recordColumns } from './columns';

/** Another install of the app, paired through the relay. */
export const friends = sqliteTable('friends', {
  ...recordColumns(),
  code: text().notNull(),
  displayLabel: text().notNull(),
  keyPublic: text(),
  visibility: text({ enum: ['none', 'basic', 'full'] })
    .notNull()
    .default('basic'),
  overrides: json(() => overridesSchema).notNull(),
});
