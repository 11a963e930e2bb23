import { now } from '@/domain/clock';
import type { Notice, Notifier } from './types';

/**
 * Makes a function that brings the notices whose ids start with `prefix` into
 * line with a plan. Any change in `conditions` schedules them all afresh.
 */
export function createScheduleKeeper(notifier: Notifier, prefix: string) {
  let scheduled = new Map<string, string>();

  return async function keepTo(
    plan: Notice[],
    conditions: unknown,
  ): Promise<void> {
    const pending = new Set(await notifier.pendingIds());
    const wanted = new Map(
      plan.map((notice) => [notice.id, JSON.stringify([notice, conditions])]),
    );
    const previous = scheduled;
    // If a call below fails, the next run trusts nothing.
    scheduled = new Map();

    // Cancelling first keeps the count within the device's limit throughout.
    for (const id of pending) {
      if (id.startsWith(prefix) && !wanted.has(id)) await notifier.cancel(id);
    }
    for (const notice of plan) {
      const isInPlace =
        pending.has(notice.id) &&
        previous.get(notice.id) === wanted.get(notice.id);
      if (isInPlace) continue;
      // One whose time has passed is in the plan only so that a late delivery is left alone.
      if (notice.at > now()) await notifier.schedule(notice);
      else if (pending.has(notice.id)) await notifier.cancel(notice.id);
    }
    scheduled = wanted;
  };
}
