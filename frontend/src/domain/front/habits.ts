import { DAY, HOUR } from '../clock';
import {
  asAlter,
  fronterId,
  fronterOf,
  type Fronter,
  type Interval,
} from './spans';
import { joinStays } from './stays';

const FADE_PER_STAY = 0.98;

/** Who arrives most often, with recent stays counting for more. */
export function rankFronters(recent: (Fronter & Interval)[]): Fronter[] {
  const scores = new Map<string, { fronter: Fronter; score: number }>();
  joinStays(recent)
    .reverse()
    .forEach((stay, age) => {
      const score =
        (scores.get(fronterId(stay))?.score ?? 0) + FADE_PER_STAY ** age;
      scores.set(fronterId(stay), { fronter: fronterOf(stay), score });
    });
  return [...scores.values()]
    .sort((a, b) => b.score - a.score)
    .map(({ fronter }) => fronter);
}

type Candidate = { id: string; pinned: boolean };

/** Pinned alters, then the likeliest, then the rest in the order given. */
export function likelyFirst<Alter extends Candidate>(
  alters: Alter[],
  ranked: Fronter[],
): Alter[] {
  const byId = new Map(alters.map((alter) => [alter.id, alter]));
  const likely = ranked.flatMap(({ alterId }) => byId.get(alterId ?? '') ?? []);
  const all = [...new Set([...likely, ...alters])];
  return [
    ...all.filter(({ pinned }) => pinned),
    ...all.filter(({ pinned }) => !pinned),
  ];
}

/** The few to offer for a one-tap switch: pinned alters, frequent alters and states, then anyone. */
export function quickPicks(
  alters: Candidate[],
  stateIds: string[],
  ranked: Fronter[],
  count: number,
): Fronter[] {
  const available = new Set([...alters.map(({ id }) => id), ...stateIds]);
  const picks = [
    ...alters.filter(({ pinned }) => pinned).map(({ id }) => asAlter(id)),
    ...ranked.filter((fronter) => available.has(fronterId(fronter))),
    ...alters.slice(0, count).map(({ id }) => asAlter(id)),
  ];
  return [
    ...new Map(picks.map((pick) => [fronterId(pick), pick])).values(),
  ].slice(0, count);
}

/** No shorter stay is ever asked about. */
export const LONG_STAY = 12 * HOUR;
const ENOUGH_STAYS = 10;

/** How long a stay must last to be unusual for this system: half as long again as nine in ten are. */
export function unusualLength(recent: (Fronter & Interval)[]): number {
  const lengths = joinStays(recent)
    .flatMap(({ startAt, endAt }) => (endAt === null ? [] : [endAt - startAt]))
    .sort((a, b) => a - b);
  if (lengths.length < ENOUGH_STAYS) return DAY;
  return Math.max(
    LONG_STAY,
    1.5 * (lengths[Math.ceil(lengths.length * 0.9) - 1] ?? 0),
  );
}
