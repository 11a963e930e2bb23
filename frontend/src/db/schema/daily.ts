import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, instant, plainText, recordColumns } from './columns';

/** Something to do. Completing a recurring one makes the next. */
export const tasks = sqliteTable('tasks', {
  ...recordColumns(),
  title: text().notNull(),
  listName: plainText(),
  due: instant(),
  urgency: text({ enum: ['low', 'normal', 'high', 'urgent'] })
    .notNull()
    .default('normal'),
  rrule: text(),
  reminderAt: instant(),
  done: flag(),
  completedAt: instant(),
});
export type Task = typeof tasks.$inferSelect;
