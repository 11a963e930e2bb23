import { useEffect, useState } from 'react';

const PAUSE_MS = 30;

/** How many of `total` costly things to draw so far: `first` at once, then `step` more after each frame. */
export function useGrowingCount(
  total: number,
  first: number,
  step: number,
): number {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count >= total) return;
    const timer = setTimeout(() => setCount(count + step), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [count, total, step]);
  return count;
}
