import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { DAY } from '../clock';
import type { TimeRange } from '../time';
import { BEFORE_ANY_RECORD } from './period';
import { firstFrom } from './tally';

const UNITS = [
  {
    unit: 'hour',
    upToDays: 1,
    startOf: startOfDay,
    next: (at: Date) => addHours(at, 1),
  },
  {
    unit: 'day',
    upToDays: 45,
    startOf: startOfDay,
    next: (at: Date) => addDays(at, 1),
  },
  {
    unit: 'week',
    upToDays: 200,
    startOf: startOfISOWeek,
    next: (at: Date) => addDays(at, 7),
  },
  {
    unit: 'month',
    upToDays: 1200,
    startOf: startOfMonth,
    next: (at: Date) => addMonths(at, 1),
  },
  {
    unit: 'year',
    upToDays: Infinity,
    startOf: startOfYear,
    next: (at: Date) => addYears(at, 1),
  },
] as const;

/** The columns of a chart: local hours, days, weeks, months or years. */
export type Buckets = {
  unit: (typeof UNITS)[number]['unit'];
  starts: number[];
};

/** `firstRecord` is where "all time" begins. */
export function bucketsOf(
  { from, to }: TimeRange,
  firstRecord = to - 1,
): Buckets {
  const first =
    from === BEFORE_ANY_RECORD ? startOfDay(firstRecord).getTime() : from;
  const { unit, startOf, next } = UNITS.find(
    ({ upToDays }) => Math.round((to - first) / DAY) <= upToDays,
  )!;
  const starts: number[] = [];
  for (let at: Date = startOf(first); at.getTime() < to; at = next(at))
    starts.push(at.getTime());
  return { unit, starts };
}

/** Splits records, which are in order of time, among the buckets. */
export function splitByBucket<Item extends { at: number }>(
  { starts }: Buckets,
  items: Item[],
): Item[][] {
  const cuts = starts.map((start) => firstFrom(items, start, ({ at }) => at));
  return cuts.map((cut, index) => items.slice(cut, cuts[index + 1]));
}

export type MoodSummary = {
  mean: number;
  low: number;
  high: number;
  count: number;
};

export function summariseMoods(
  checkIns: { mood: number }[],
): MoodSummary | null {
  if (checkIns.length === 0) return null;
  let [sum, low, high] = [0, Infinity, -Infinity];
  for (const { mood } of checkIns) {
    sum += mood;
    low = Math.min(low, mood);
    high = Math.max(high, mood);
  }
  return { mean: sum / checkIns.length, low, high, count: checkIns.length };
}
