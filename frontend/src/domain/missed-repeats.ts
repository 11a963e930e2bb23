import { nextDue } from './recurrence';
import { carryReminder } from './task';

/** A week of a daily task. Opening the app tops them up. */
const REPEATS_AHEAD = 7;

type Repeating = { rrule: string | null; due: number; reminderAt: number };

/** When a repeating task would remind next, after `after`, if nobody ticks it. */
export function laterReminders(
  { rrule, due, reminderAt }: Repeating,
  after: number,
): number[] {
  const times: number[] = [];
  // A reminder can come after its due date, so the search starts that much earlier.
  const from = after - Math.max(0, reminderAt - due);
  let next = nextDue(rrule, due, from);
  while (next !== null && times.length < REPEATS_AHEAD) {
    const at = carryReminder(reminderAt, due, next);
    if (at > after) times.push(at);
    next = nextDue(rrule, next, from);
  }
  return times;
}
