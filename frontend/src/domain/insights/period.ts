import { addDays } from 'date-fns/addDays';
import { DAY } from '../clock';
import { formatDate, wholeDays, type TimeRange } from '../time';

/** Starts before any record, so that figures begin at the first one. */
export const BEFORE_ANY_RECORD = Number.MIN_SAFE_INTEGER;

export const PRESETS = {
  today: { label: 'Today', days: 1 },
  week: { label: 'Last 7 days', days: 7 },
  month: { label: 'Last 30 days', days: 30 },
  quarter: { label: 'Last 90 days', days: 90 },
  year: { label: 'Last 365 days', days: 365 },
  all: { label: 'All time', days: Infinity },
};

export type Preset = keyof typeof PRESETS;

/** A preset, which follows the calendar, or two instants in either order that stand for whole local days. */
export type Period = Preset | { first: number; last: number };

export function rangeOf(period: Period, today: number): TimeRange {
  if (typeof period !== 'string')
    return wholeDays(
      Math.min(period.first, period.last),
      Math.max(period.first, period.last),
    );
  if (period === 'all')
    return { from: BEFORE_ANY_RECORD, to: wholeDays(today).to };
  return wholeDays(addDays(today, 1 - PRESETS[period].days).getTime(), today);
}

export function formatRange({ from, to }: TimeRange): string {
  const last = formatDate(to - 1);
  if (from === BEFORE_ANY_RECORD) return `Up to ${last}`;
  return formatDate(from) === last ? last : `${formatDate(from)} – ${last}`;
}

export const describePeriod = (period: Period): string =>
  typeof period === 'string'
    ? PRESETS[period].label
    : formatRange(rangeOf(period, period.last));

/** The same number of days, just before or just after. Null where there is nowhere to go. */
export function stepPeriod(
  period: Period,
  direction: 1 | -1,
  today: number,
): Period | null {
  const { from, to } = rangeOf(period, today);
  if (period === 'all' || (direction === 1 && to > today)) return null;
  const days = Math.round((to - from) / DAY);
  const move = (at: number) => addDays(at, direction * days).getTime();
  const moved = { first: move(from), last: move(to - 1) };
  const preset = (Object.keys(PRESETS) as Preset[]).find(
    (name) => PRESETS[name].days === days,
  );
  return preset && wholeDays(moved.last).to > today ? preset : moved;
}
