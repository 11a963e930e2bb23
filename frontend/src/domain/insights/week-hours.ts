import { DAY, HOUR, MINUTE } from '../clock';
import type { Stretch } from './front-time';
import { entryOf } from './tally';

const WEEK_HOURS = 7 * 24;
/** The epoch fell on a Thursday, and weeks here start on Monday. */
const EPOCH_HOUR = 3 * 24;

const offsetAt = (at: number) => -new Date(at).getTimezoneOffset() * MINUTE;

/** Asking for an offset is slow, so it is asked per instant only on a day when the clocks change. */
function zoneOffsets(): (at: number) => number {
  const days = new Map<number, number | null>();
  const steadyOffset = (day: number) => {
    const offset = offsetAt(day * DAY);
    return offset === offsetAt((day + 1) * DAY) ? offset : null;
  };
  return (at) =>
    entryOf(days, Math.floor(at / DAY), steadyOffset) ?? offsetAt(at);
}

/** Each alter's front time in each local hour of the week, from Monday 00:00. */
export function timeByWeekHour(
  stretches: Stretch[],
): Map<string, Float64Array> {
  const byAlter = new Map<string, Float64Array>();
  const offsetOf = zoneOffsets();
  const emptyWeek = () => new Float64Array(WEEK_HOURS);
  for (const { who, start, end } of stretches) {
    const week = entryOf(byAlter, who.id, emptyWeek);
    for (let at = start; at < end;) {
      const offset = offsetOf(at);
      const hour = Math.floor((at + offset) / HOUR);
      const until = Math.min(end, (hour + 1) * HOUR - offset);
      week[(((hour + EPOCH_HOUR) % WEEK_HOURS) + WEEK_HOURS) % WEEK_HOURS]! +=
        until - at;
      at = until;
    }
  }
  return byAlter;
}

export type HourLeader = { alterId: string; time: number } | null;

/** Who had the most front time in each hour of the week. */
export function leadersByWeekHour(
  weeks: [string, Float64Array][],
): HourLeader[] {
  return Array.from({ length: WEEK_HOURS }, (_, hour) => {
    let leader: HourLeader = null;
    for (const [alterId, week] of weeks) {
      if (week[hour]! > (leader?.time ?? 0))
        leader = { alterId, time: week[hour]! };
    }
    return leader;
  });
}
