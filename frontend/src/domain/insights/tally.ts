/** The map's entry for a key, made on first use. */
export function entryOf<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: (key: Key) => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create(key)));
  return value;
}

export type Count = { id: string; count: number };

/** How often each key occurs, commonest first. */
export function tally(keys: Iterable<string>): Count[] {
  const counts = new Map<string, Count>();
  for (const key of keys)
    entryOf(counts, key, (id) => ({ id, count: 0 })).count++;
  return [...counts.values()].sort((a, b) => b.count - a.count);
}

/** The index of the first item whose time is at or after `at`, in a list sorted by time. */
export function firstFrom<Item>(
  items: readonly Item[],
  at: number,
  timeOf: (item: Item) => number,
): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (timeOf(items[middle]!) < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A share as a whole percentage. Only nothing reads 0%, and only everything 100%. */
export function formatShare(part: number, whole: number): string {
  const percent = whole > 0 ? (100 * part) / whole : 0;
  if (percent > 0 && percent < 1) return '<1%';
  return `${percent < 100 ? Math.min(99, Math.round(percent)) : 100}%`;
}
