let source: () => number = () => Date.now();

/** The app's one clock, in UTC milliseconds. */
export const now = (): number => source();

/** Lets tests set the time. With no argument, restores the real clock. */
export function setClock(next: () => number = () => Date.now()): void {
  source = next;
}

/** Two taps closer than this are one gesture. */
export const DOUBLE_TAP_MS = 350;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
/** A fixed length. For calendar days, which can be 23 or 25 hours, use date-fns. */
export const DAY = 24 * HOUR;
