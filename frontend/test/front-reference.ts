/**
 * The front as a plain table of minutes, written without the app's rules, for
 * the property test to compare them with. Row n holds who is here in minute n,
 * and the last row is the present, which stands for all time to come.
 */
export type Seat = { level: string; status: string };
export type Grid = Map<string, Seat>[];

export const copyGrid = (grid: Grid): Grid =>
  grid.map((minute) => new Map(minute));

export function passMinutes(grid: Grid, count: number) {
  for (let passed = 0; passed < count; passed++)
    grid.push(new Map(grid.at(-1)));
}

/** The unbroken run of minutes around one in which someone is here. `to` is exclusive. */
export function runAround(grid: Grid, id: string, minute: number) {
  let [from, to] = [minute, minute];
  while (grid[from - 1]?.has(id)) from--;
  while (grid[to]?.has(id)) to++;
  return { from, to };
}

export function arrive(grid: Grid, id: string, from: number, level = 'front') {
  for (const minute of grid.slice(from))
    minute.set(id, { status: minute.get(id)?.status ?? '', level });
}

export function leave(grid: Grid, id: string, from: number, to?: number) {
  for (const minute of grid.slice(from, to)) minute.delete(id);
}

export function describe(
  grid: Grid,
  id: string,
  from: number,
  change: Partial<Seat>,
) {
  for (const minute of grid.slice(from))
    minute.set(id, { ...minute.get(id), ...change });
}

/** Seats someone in the minutes where they have no seat yet. A state is always "in front". */
export function seat(
  grid: Grid,
  id: string,
  from: number,
  to: number,
  seatAt: (minute: number) => Seat,
  isState = false,
) {
  for (let minute = from; minute < to; minute++) {
    if (!grid[minute].has(id))
      grid[minute].set(id, {
        ...seatAt(minute),
        ...(isState && { level: 'front' }),
      });
  }
}

/** Minutes in front for each alter and each pair, and with nobody, over past minutes `from` to `to`. */
export function countMinutes(
  grid: Grid,
  alterIds: string[],
  from: number,
  to: number,
) {
  const counts: Record<string, number> = {};
  const add = (key: string) => (counts[key] = (counts[key] ?? 0) + 1);
  for (const minute of grid.slice(0, -1).slice(from, to)) {
    const inFront = alterIds
      .filter((id) => minute.get(id)?.level === 'front')
      .sort();
    if (![...minute.values()].some(({ level }) => level === 'front'))
      add('nobody');
    for (const id of alterIds)
      if (minute.get(id)?.level === 'coconscious') add(`coconscious ${id}`);
    for (const [index, id] of inFront.entries()) {
      add(`front ${id}`);
      add(`${inFront.length > 1 ? 'shared' : 'alone'} ${id}`);
      for (const other of inFront.slice(index + 1)) add(`pair ${id} ${other}`);
    }
  }
  return counts;
}
