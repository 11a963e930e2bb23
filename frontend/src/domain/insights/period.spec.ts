import { bucketsOf, splitByBucket } from './buckets';
import { rangeOf, stepPeriod } from './period';

const day = (month: number, date: number, hour = 0) =>
  new Date(2026, month - 1, date, hour).getTime();
const TODAY = day(4, 2, 15);

test('the last 7 days are whole local days, and stepping back and forth returns to them', () => {
  expect(rangeOf('week', TODAY)).toEqual({ from: day(3, 27), to: day(4, 3) });
  const earlier = stepPeriod('week', -1, TODAY);
  expect(rangeOf(earlier, TODAY)).toEqual({ from: day(3, 20), to: day(3, 27) });
  expect(stepPeriod(earlier, 1, TODAY)).toBe('week');
  expect(stepPeriod('week', 1, TODAY)).toBeNull();
});

test('two days in the wrong order mean the days between them', () => {
  expect(rangeOf({ first: day(3, 15, 9), last: day(3, 1, 9) }, TODAY)).toEqual({
    from: day(3, 1),
    to: day(3, 16),
  });
});

test('a chart of all time starts at the first record and loses none', () => {
  const records = [day(-20, 9), day(3, 31, 23), day(4, 1)].map((at) => ({
    at,
  }));
  const buckets = bucketsOf(rangeOf('all', TODAY), records[0].at);
  const counts = splitByBucket(buckets, records).map(({ length }) => length);
  expect(buckets.unit).toBe('month');
  expect(counts).toEqual([1, ...Array(22).fill(0), 1, 1]);
});
