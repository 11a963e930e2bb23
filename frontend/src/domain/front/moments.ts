import type { TimeRange } from '../time';
import { amend, endOf, fronterId, isAlterInFront, type Span } from './spans';
import { joinStays } from './stays';

/** A stretch in which nothing about anyone changed. */
type Moment = TimeRange & { spans: Span[] };

/** Cuts a range at every start and end inside it. */
function momentsIn(spans: Span[], range: TimeRange): Moment[] {
  const edges = [
    ...new Set(spans.flatMap((span) => [span.startAt, endOf(span)])),
  ]
    .filter((at) => at > range.from && at < range.to)
    .sort((a, b) => a - b);
  const waiting = [...spans].sort((a, b) => b.startAt - a.startAt);
  let present: Span[] = [];
  return [range.from, ...edges].map((from, index) => {
    const arrivals: Span[] = [];
    while ((waiting.at(-1)?.startAt ?? Infinity) <= from)
      arrivals.push(...waiting.splice(-1));
    present = [...present, ...arrivals].filter((span) => endOf(span) > from);
    return { from, to: edges[index] ?? range.to, spans: present };
  });
}

/** The stored spans that touch a range, and when the stays that were under way before it began. */
export type FrontWindow = {
  spans: Span[];
  range: TimeRange;
  since: ReadonlyMap<string, number>;
};

/**
 * Leaves exactly one primary wherever an alter is in front. A span marked
 * primary comes first, then whoever was primary just before, then whoever has
 * been there longest.
 */
export function settlePrimary({ spans, range, since }: FrontWindow): Span[] {
  const arrivedAt = new Map<Span, number>();
  for (const stay of joinStays(spans)) {
    const earlier =
      stay.startAt < range.from ? since.get(fronterId(stay)) : undefined;
    for (const span of stay.spans) arrivedAt.set(span, earlier ?? stay.startAt);
  }
  const longestThere = (candidates: Span[]) =>
    [...candidates].sort(
      (a, b) => (arrivedAt.get(a) ?? 0) - (arrivedAt.get(b) ?? 0),
    )[0];

  const wrongDuring = new Map<Span, TimeRange[]>();
  let holderId = spans.find(
    (span) =>
      span.isPrimary && span.startAt < range.from && endOf(span) >= range.from,
  )?.alterId;
  for (const { from, to, spans: present } of momentsIn(spans, range)) {
    const inFront = present.filter(isAlterInFront);
    const marked = inFront.filter(({ isPrimary }) => isPrimary);
    const candidates = marked.length > 0 ? marked : inFront;
    const primary =
      candidates.find(({ alterId }) => alterId === holderId) ??
      longestThere(candidates);
    holderId = primary?.alterId;
    for (const span of present) {
      if (span.isPrimary === (span === primary)) continue;
      const ranges = wrongDuring.get(span) ?? [];
      const last = ranges.at(-1);
      if (last?.to === from) last.to = to;
      else wrongDuring.set(span, [...ranges, { from, to }]);
    }
  }
  return spans.flatMap((span) =>
    (wrongDuring.get(span) ?? []).reduce(
      (parts, wrong) =>
        amend(parts, wrong, () => true, { isPrimary: !span.isPrimary }),
      [span],
    ),
  );
}

export type SwitchSides = { fromAlterIds: string[]; toAlterIds: string[] };

/** The alters in front among these spans, primary first. */
export const alterIdsOf = (spans: Span[]): string[] =>
  spans
    .filter(isAlterInFront)
    .sort((a, b) => Number(b.isPrimary) - Number(a.isPrimary))
    .map(fronterId);

/** Every instant in a range, both ends included, at which something changed. */
export function switchesIn(
  spans: Span[],
  { from, to }: TimeRange,
): Map<number, SwitchSides> {
  const switches = new Map<number, SwitchSides>();
  let fromAlterIds: string[] | undefined;
  for (const moment of momentsIn(spans, { from: from - 1, to: to + 1 })) {
    const toAlterIds = alterIdsOf(moment.spans);
    if (fromAlterIds) switches.set(moment.from, { fromAlterIds, toAlterIds });
    fromAlterIds = toAlterIds;
  }
  return switches;
}
