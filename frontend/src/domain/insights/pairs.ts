import { HOUR } from '../clock';
import { forEachOverlap, type AlterTime, type FrontTime } from './front-time';
import { firstFrom } from './tally';

export type Pair = {
  id: string;
  first: AlterTime;
  second: AlterTime;
  /** Milliseconds in front together. */
  time: number;
  count: number;
};

function pairTable({ alters }: FrontTime) {
  const pairs = new Map<number, Pair>();
  return {
    of(first: AlterTime, second: AlterTime): Pair {
      const key = first.index * alters.length + second.index;
      let pair = pairs.get(key);
      if (!pair) {
        pair = {
          id: `${first.id} ${second.id}`,
          first,
          second,
          time: 0,
          count: 0,
        };
        pairs.set(key, pair);
      }
      return pair;
    },
    all: () => [...pairs.values()],
  };
}

/** Each two alters who were in front together, longest first. */
export function coFrontPairs(figures: FrontTime): Pair[] {
  const table = pairTable(figures);
  forEachOverlap(figures.stretches, (one, other, start, end) => {
    const pair =
      one.index < other.index ? table.of(one, other) : table.of(other, one);
    pair.time += end - start;
    pair.count++;
  });
  return table.all().sort((a, b) => b.time - a.time);
}

const FOLLOWS_WITHIN = HOUR;

/** How often `second` was the next to arrive once `first` had left, commonest first. */
export function successions(figures: FrontTime): Pair[] {
  const { stretches } = figures;
  const table = pairTable(figures);
  for (const { who, end } of stretches) {
    let next = firstFrom(stretches, end, ({ start }) => start);
    const arrival = stretches[next]?.start;
    if (arrival === undefined || arrival - end > FOLLOWS_WITHIN) continue;
    for (; stretches[next]?.start === arrival; next++) {
      const follower = stretches[next]!.who;
      if (follower !== who) table.of(who, follower).count++;
    }
  }
  return table.all().sort((a, b) => b.count - a.count);
}

export type Partner = { id: string; time: number };

/** Who an alter shared the front with, in the order of `pairs`. */
export const partnersOf = (pairs: Pair[], alterId: string): Partner[] =>
  pairs
    .filter(
      ({ first, second }) => first.id === alterId || second.id === alterId,
    )
    .map(({ first, second, time }) => ({
      id: (first.id === alterId ? second : first).id,
      time,
    }));
