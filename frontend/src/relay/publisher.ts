import { MINUTE } from '@/domain/clock';
import type { Calls } from './calls';
import { publishNext } from './publish';

const FIRST_RETRY_MS = 5000;
const LAST_RETRY_MS = 15 * MINUTE;

/** After this long without an answer, the user is told that something has not gone out. */
const SLOW_MS = 2000;

export type Publisher = {
  /** Something that decides what is sent may have changed. */
  noticeChange(): void;
  /** Cuts a wait short. */
  retryNow(): void;
  /** Resolves once nothing is under way. */
  stop(): Promise<void>;
};

/** Keeps the relay up to date, one round at a time, backing off while it cannot be reached. */
export function startPublisher(
  calls: Calls,
  onStalled: (isStalled: boolean) => void,
): Publisher {
  let changes = 0;
  let failures = 0;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;

  /** Null once everything has gone out, or else the least time that the relay wants us to wait. */
  async function catchUp(): Promise<number | null> {
    for (;;) {
      const seen = changes;
      const outcomes = await publishNext(calls, () => changes !== seen);
      if (outcomes.some(({ is }) => is === 'refused')) {
        await calls.enterErrorState();
        continue;
      }
      const waits = outcomes.flatMap((outcome) =>
        outcome.is === 'unreachable' ? [outcome.retryAfterMs] : [],
      );
      if (waits.length > 0) return Math.max(...waits);
      if (outcomes.length === 0 && changes === seen) return null;
    }
  }

  async function run() {
    timer = undefined;
    const slow = setTimeout(() => onStalled(true), SLOW_MS);
    // A failure of the database or of secure storage is retried like one of the network.
    const wait = await catchUp().catch(() => 0);
    clearTimeout(slow);
    running = undefined;
    if (isStopped) return;
    onStalled(wait !== null);
    failures = wait === null ? 0 : failures + 1;
    if (wait !== null)
      runIn(
        Math.min(
          Math.max(FIRST_RETRY_MS * 2 ** (failures - 1), wait),
          LAST_RETRY_MS,
        ),
      );
  }

  function runIn(delay: number) {
    if (isStopped || running) return;
    clearTimeout(timer);
    timer = setTimeout(() => (running = run()), delay);
  }

  runIn(0);
  return {
    noticeChange() {
      changes += 1;
      // A change never cuts a wait short: the retries' timing would tell when private alters switch.
      if (!timer) runIn(0);
    },
    retryNow: () => runIn(0),
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
