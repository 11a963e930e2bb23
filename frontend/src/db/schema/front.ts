import { sql } from 'drizzle-orm';
import {
  check,
  index,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { DEFAULT_ALTER_COLOR } from '@/domain/color';
import { ownerAlterId } from './alter';
import { flag, instant, plainText, recordColumns, stringList } from './columns';

/** The user's own states that are not people. Built-in ones are content, not rows. */
export const frontStates = sqliteTable('front_states', {
  ...recordColumns(),
  name: text().notNull(),
  color: text().notNull().default(DEFAULT_ALTER_COLOR),
  description: plainText(),
  archived: flag(),
});

/** A span in which nothing about one alter or state changed. Touching spans are one stay. */
export const frontSessions = sqliteTable(
  'front_sessions',
  {
    ...recordColumns(),
    alterId: ownerAlterId(),
    /** A built-in state's id or one from `front_states`. */
    stateId: text(),
    startAt: instant().notNull(),
    endAt: instant(),
    isPrimary: flag(),
    /** Co-conscious time is not front time. */
    level: text({ enum: ['front', 'coconscious'] })
      .notNull()
      .default('front'),
    customStatus: plainText(),
  },
  (table) => [
    index('front_sessions_by_start').on(table.startAt),
    index('front_sessions_by_end').on(table.endAt, table.startAt),
    index('front_sessions_by_alter').on(table.alterId, table.startAt),
    uniqueIndex('front_sessions_one_open_primary')
      .on(table.isPrimary)
      .where(sql`"endAt" is null and "isPrimary" = 1`),
    check('ends_after_start', sql`"endAt" is null or "endAt" >= "startAt"`),
    check('alter_or_state', sql`("alterId" is null) <> ("stateId" is null)`),
    check(
      'primary_is_an_alter_in_front',
      sql`"isPrimary" = 0 or ("alterId" is not null and "level" = 'front')`,
    ),
  ],
);
export type FrontSession = typeof frontSessions.$inferSelect;

/** One change of front, with what the user said about it. */
export const switchLogs = sqliteTable(
  'switch_logs',
  {
    ...recordColumns(),
    at: instant().notNull(),
    fromAlterIds: stringList(),
    toAlterIds: stringList(),
    triggered: flag(),
    triggerText: plainText(),
    note: plainText(),
  },
  (table) => [index('switch_logs_by_time').on(table.at, table.id)],
);
export type SwitchLog = typeof switchLogs.$inferSelect;
