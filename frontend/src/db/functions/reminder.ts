import { and, desc, eq, gt, isNotNull, lte } from 'drizzle-orm';
import { DAY, HOUR, now } from '@/domain/clock';
import { laterReminders } from '@/domain/missed-repeats';
import { nextAskings } from '@/domain/who-is-here';
import type { Notice } from '@/platform/notifier/types';
import type { Db } from '../connection';
import { tasks } from '../schema';
import { readSettings } from './setting';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_SCHEDULED = 60;
/** A share of its own, so that a frequent "who's here?" and a long task list cannot crowd each other out. */
const MAX_ASKINGS = 24;
/** Android may deliver this late, and a rebuild in between must not cancel it. */
const LONGEST_DELAY = HOUR;

/** Bounds the work of a rebuild. */
const MAX_REPEATING_TASKS = 20;

export const REMINDER_PREFIX = 'reminder:';

type TaskReminder = { id: string; title: string; at: number };

/** Reminders of open tasks that nobody has dismissed, the earliest first. */
export async function listTaskReminders(
  db: Db,
  { after, limit }: { after: number; limit: number },
): Promise<TaskReminder[]> {
  const rows = await db
    .select({ id: tasks.id, title: tasks.title, at: tasks.reminderAt })
    .from(tasks)
    .where(
      and(
        eq(tasks.done, false),
        eq(tasks.reminderSeen, false),
        gt(tasks.reminderAt, after),
      ),
    )
    .orderBy(tasks.reminderAt)
    .limit(limit);
  return rows as TaskReminder[];
}

/** The later reminders of repeating tasks that first remind by `until`, so that a missed one does not end the series. */
async function listRepeatedReminders(
  db: Db,
  { after, until }: { after: number; until: number },
): Promise<TaskReminder[]> {
  const repeating = await db
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.done, false),
        isNotNull(tasks.rrule),
        lte(tasks.reminderAt, until),
      ),
    )
    .orderBy(desc(tasks.reminderAt))
    .limit(MAX_REPEATING_TASKS);
  return repeating.flatMap(({ id, title, rrule, due, reminderAt }) =>
    due === null || reminderAt === null
      ? []
      : laterReminders({ rrule, due, reminderAt }, after).map((at) => ({
          id,
          title,
          at,
        })),
  );
}

export async function dismissReminder(
  db: Db,
  { id }: { id: string },
): Promise<void> {
  await db.update(tasks).set({ reminderSeen: true }).where(eq(tasks.id, id));
}

/** Everything that should be scheduled on the device right now. */
export async function planReminders(db: Db): Promise<Notice[]> {
  const after = now() - LONGEST_DELAY;
  const { whoIsHereTimes } = await readSettings(db);
  const askings = nextAskings(whoIsHereTimes, after, MAX_ASKINGS);
  const limit = MAX_SCHEDULED - askings.length;
  const first = await listTaskReminders(db, { after, limit });
  const repeats = await listRepeatedReminders(db, {
    after,
    until: now() + 7 * DAY,
  });
  const upcoming = [
    ...first.map((reminder) => ({ ...reminder, key: reminder.id })),
    ...repeats.map((reminder) => ({
      ...reminder,
      key: `${reminder.id}:${reminder.at}`,
    })),
  ]
    .sort((a, b) => a.at - b.at)
    .slice(0, limit);
  return [
    ...upcoming.map(({ id, key, title, at }) => ({
      id: REMINDER_PREFIX + key,
      title: 'Reminder',
      body: title,
      at,
      opens: { screen: 'Tasks', params: { taskId: id } },
    })),
    ...askings.map((at) => ({
      id: REMINDER_PREFIX + at,
      title: 'Who’s here?',
      body: 'It’s all right not to be sure.',
      at,
      opens: { screen: 'FrontPanel' },
    })),
  ];
}
