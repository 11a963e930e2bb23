import { MINUTE } from '../clock';
import { Refusal } from '../refusal';
import type { TimeRange } from '../time';
import {
  amend,
  cut,
  fill,
  fronterId,
  isAlterInFront,
  newSpan,
  sameFronter,
  type Fronter,
  type Level,
  type Span,
  type SpanDetails,
} from './spans';
import { joinStays } from './stays';

export type Arrival = Fronter & { level?: Level };

/** A change to who is here, which holds from some instant onwards. */
export type FrontAct =
  /** These replace everyone, and the first alter in front is primary. An empty list is "nobody". */
  | { type: 'switch'; to: Arrival[] }
  | { type: 'join'; who: Arrival[] }
  | { type: 'leave'; who: Fronter }
  | { type: 'handOver'; who: Fronter; to: Fronter }
  | { type: 'makePrimary'; who: Fronter }
  | {
      type: 'describe';
      who: Fronter;
      details: Partial<Omit<SpanDetails, 'isPrimary'>>;
    };

export const IN_THE_FUTURE =
  'That time has not happened yet. Pick an earlier one.';
export const ENDS_BEFORE_START = 'The end has to come after the start.';

export function refuseFuture(at: number, currentTime: number): void {
  if (at > currentTime) throw new Refusal(IN_THE_FUTURE);
}

export function refuseBackwards({ from, to }: TimeRange): void {
  if (to <= from) throw new Refusal(ENDS_BEFORE_START);
}

function arrive(spans: Span[], range: TimeRange, arrivals: Arrival[]): Span[] {
  return arrivals.reduce((result, { level = 'front', ...who }) => {
    const filled = fill(result, [newSpan(who, range, { level })]);
    return amend(filled, range, sameFronter(who), { level });
  }, spans);
}

function makePrimary(spans: Span[], range: TimeRange, who: Fronter): Span[] {
  if (who.alterId === null) throw new Refusal('Only {anAlter} can be primary.');
  const isWho = sameFronter(who);
  const cleared = amend(spans, range, (span) => !isWho(span), {
    isPrimary: false,
  });
  return amend(cleared, range, isWho, { isPrimary: true, level: 'front' });
}

/** Applies an act over a range. settlePrimary then fills in whatever this leaves open. */
export function applyAct(
  spans: Span[],
  range: TimeRange,
  act: FrontAct,
): Span[] {
  if (act.type === 'join') return arrive(spans, range, act.who);
  if (act.type === 'switch') {
    const staying = new Set(act.to.map(fronterId));
    const arrived = arrive(
      cut(spans, range, (span) => !staying.has(fronterId(span))),
      range,
      act.to,
    );
    const primary = act.to.find(({ level = 'front', ...who }) =>
      isAlterInFront({ ...who, level }),
    );
    return primary ? makePrimary(arrived, range, primary) : arrived;
  }

  const isWho = sameFronter(act.who);
  const stay = joinStays(spans.filter(isWho)).find(
    ({ endAt }) => endAt === null,
  );
  // They have gone already, as after a double tap.
  if (!stay) return spans;
  const whileHere = { from: Math.max(range.from, stay.startAt), to: range.to };
  if (act.type === 'makePrimary') return makePrimary(spans, whileHere, act.who);
  if (act.type === 'describe')
    return amend(spans, whileHere, isWho, act.details);

  if (range.from < stay.startAt) {
    throw new Refusal(
      'That is before this stay began, and an end has to come after its start.',
    );
  }
  const left = cut(spans, range, isWho);
  if (act.type === 'leave') return left;
  const arrived = arrive(left, range, [act.to]);
  const wasPrimary = stay.spans.some(
    ({ isPrimary, endAt }) => isPrimary && endAt === null,
  );
  return wasPrimary && act.to.alterId
    ? makePrimary(arrived, range, act.to)
    : arrived;
}

/**
 * The start of the first stay that a backdated switch would erase whole.
 * One under a minute long is the slip that is being put right, and does not count.
 */
export function firstErasedAt(
  spans: Span[],
  to: Fronter[],
  at: number,
  currentTime: number,
): number | undefined {
  const staying = new Set(to.map(fronterId));
  return joinStays(spans).find(
    (stay) =>
      !staying.has(fronterId(stay)) &&
      stay.startAt > at &&
      (stay.endAt ?? currentTime) - stay.startAt >= MINUTE,
  )?.startAt;
}
