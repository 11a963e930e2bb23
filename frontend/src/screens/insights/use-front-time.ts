import { useMemo } from 'react';
import { readFrontSpans } from '@/db/functions/front-figures';
import { MINUTE } from '@/domain/clock';
import { measureFrontTime, type FrontTime } from '@/domain/insights/front-time';
import type { TimeRange } from '@/domain/time';
import { useNow } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';

/** The front's totals for a range. Open sessions keep counting, a minute at a time. */
export function useFrontTime({ from, to }: TimeRange): {
  data: FrontTime | undefined;
  error: Error | null;
} {
  const { data: spans, error } = useRead(readFrontSpans, { from, to });
  const readAt = spans?.readAt ?? 0;
  const sinceRead = Math.max(0, useNow(MINUTE) - readAt);
  const until = Math.min(to, readAt + sinceRead - (sinceRead % MINUTE));
  const data = useMemo(
    () => spans && measureFrontTime(spans, { from, to }, until),
    [spans, from, to, until],
  );
  return { data, error };
}
