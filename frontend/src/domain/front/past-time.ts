import { subDays } from 'date-fns/subDays';

/** The last time that the clock showed the hour and minute of `picked`. At 00:30, 23:00 means yesterday. */
export function mostRecent(picked: number, currentTime: number): number {
  const time = new Date(picked);
  const onDay = (day: Date) =>
    day.setHours(time.getHours(), time.getMinutes(), 0, 0);
  const today = onDay(new Date(currentTime));
  return today <= currentTime ? today : onDay(subDays(currentTime, 1));
}
