import * as fc from 'fast-check';
import { MINUTE, setClock } from '@/domain/clock';
import {
  asAlter,
  asState,
  endOf,
  fronterId,
  isAlterInFront,
  sameFronter,
} from '@/domain/front/spans';
import { forEachOverlap, measureFrontTime } from '@/domain/insights/front-time';
import { Refusal } from '@/domain/refusal';
import { addAlters, openTestDatabase } from '../../../test/database';
import * as reference from '../../../test/front-reference';
import { frontSessions, switchLogs } from '../schema';
import { readCurrentFront } from './current-front';
import { changeFront, undoFrontChange } from './front';
import { readFrontSpans } from './front-figures';
import { addStay, deleteStay, divideStay, updateStay } from './front-stay';
import { saveSwitch } from './switch-log';

const START = Date.UTC(2027, 2, 28);
const instant = (minute: number) => START + minute * MINUTE;

const KINDS = [
  'switch',
  'join',
  'join',
  'leave',
  'handOver',
  'makePrimary',
  'status',
  'level',
  'add',
  'revise',
  'split',
  'delete',
  'move',
  'undo',
];
const pick = fc.nat(999);
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  wait: fc.nat(4),
  ago: fc.oneof(fc.constant(0), fc.nat(12)),
  who: pick,
  other: pick,
  a: pick,
  b: pick,
  flag: fc.boolean(),
});

const dump = async (db) => ({
  sessions: await db.select().from(frontSessions).orderBy(frontSessions.id),
  logs: await db.select().from(switchLogs).orderBy(switchLogs.id),
});
const during = (sessions, at: number) =>
  sessions.filter((span) => span.startAt <= at && at < endOf(span));

/** A step as the app's write, and as the same change to the reference, which gives false where the app must refuse. */
function plan(
  { kind, ago, a, b, flag, ...picks },
  grid: reference.Grid,
  fronters,
  sessions,
) {
  const last = grid.length - 1;
  const [who, other] = [
    fronters[picks.who % fronters.length],
    fronters[picks.other % fronters.length],
  ];
  const [id, otherId] = [fronterId(who), fronterId(other)];
  const from = Math.max(0, last - ago);
  const level = flag && who.alterId ? 'coconscious' : 'front';
  const act = (act, model) => ({
    act,
    at: instant(from),
    model,
    run: (db) => changeFront(db, { act, at: instant(from), later: 'replace' }),
  });
  const whileHere = (model) => () =>
    grid[last].has(id) ? model(reference.runAround(grid, id, last).from) : true;

  if (kind === 'switch') {
    const to = [who, other].slice(0, a % 3);
    return act({ type: 'switch', to }, () => {
      for (const fronter of fronters)
        (to.includes(fronter) ? reference.arrive : reference.leave)(
          grid,
          fronterId(fronter),
          from,
        );
    });
  }
  if (kind === 'join')
    return act({ type: 'join', who: [{ ...who, level }] }, () =>
      reference.arrive(grid, id, from, level),
    );
  if (kind === 'leave')
    return act(
      { type: 'leave', who },
      whileHere((since) => from >= since && reference.leave(grid, id, from)),
    );
  if (kind === 'handOver') {
    return act(
      { type: 'handOver', who, to: other },
      whileHere((since) => {
        if (from < since) return false;
        reference.leave(grid, id, from);
        reference.arrive(grid, otherId, from);
      }),
    );
  }
  const described = (change) =>
    whileHere((since) =>
      reference.describe(grid, id, Math.max(since, from), change),
    );
  if (kind === 'makePrimary')
    return (
      who.alterId &&
      act({ type: 'makePrimary', who }, described({ level: 'front' }))
    );
  if (kind === 'level')
    return act(
      { type: 'describe', who, details: { level } },
      described({ level }),
    );
  if (kind === 'status')
    return act(
      { type: 'describe', who, details: { customStatus: `${a % 2}` } },
      described({ status: `${a % 2}` }),
    );

  const [start, end] = [a % grid.length, flag ? grid.length : b % grid.length];
  const values = {
    who,
    startAt: instant(start),
    endAt: flag ? null : instant(end),
    details: {},
  };
  if (kind === 'add') {
    return {
      run: (db) => addStay(db, values),
      model: () =>
        end > start &&
        reference.seat(grid, id, start, end, () => ({
          level: 'front',
          status: '',
        })),
    };
  }

  const session = [...sessions].sort(
    (x, y) =>
      x.startAt - y.startAt ||
      fronters.findIndex(sameFronter(x)) - fronters.findIndex(sameFronter(y)),
  )[picks.other % sessions.length];
  if (!session) return undefined;
  const [sessionId, ownerId, minute] = [
    session.id,
    fronterId(session),
    (session.startAt - START) / MINUTE,
  ];
  const stay = reference.runAround(grid, ownerId, minute);
  const was = reference.copyGrid(grid);
  const seatAt = (at: number) =>
    was[Math.min(Math.max(at, stay.from), stay.to - 1)].get(ownerId);
  const give = (clearFrom: number, seatFrom: number, seatTo: number) => {
    reference.leave(grid, ownerId, clearFrom, stay.to);
    reference.seat(grid, id, seatFrom, seatTo, seatAt, !who.alterId);
  };
  if (kind === 'delete')
    return {
      run: (db) => deleteStay(db, { sessionId }),
      model: () => give(stay.from, 0, 0),
    };
  if (kind === 'revise')
    return {
      run: (db) => updateStay(db, { ...values, sessionId }),
      model: () => end > start && give(stay.from, start, end),
    };
  if (kind === 'split') {
    return {
      run: (db) => divideStay(db, { sessionId, who, at: instant(start) }),
      model: () =>
        start > stay.from &&
        start < stay.to &&
        id !== ownerId &&
        give(start, start, stay.to),
    };
  }

  // Between two neighbouring changes, moving a switch copies the row on its other side.
  const isChange = (at: number) =>
    sessions.some(
      (span) => span.startAt === instant(at) || span.endAt === instant(at),
    );
  const [to, source, target] = flag
    ? [minute - 1, minute, minute - 1]
    : [minute + 1, minute - 1, minute];
  if (to < 0 || to > last || isChange(to)) return undefined;
  return {
    run: (db) =>
      saveSwitch(db, {
        key: { at: instant(minute) },
        to: instant(to),
        words: {},
      }),
    model: () => void (grid[target] = new Map(grid[source])),
  };
}

function expectToMatch({ sessions, logs }, grid: reference.Grid) {
  const frontAt = (at: number) => during(sessions, at).filter(isAlterInFront);
  const sideAt = (at: number) => frontAt(at).map(fronterId).sort();
  const seats = (entries) =>
    entries.map(([id, { level, status }]) => `${id} ${level} ${status}`).sort();
  expect(
    grid.map((_, minute) =>
      seats(
        during(sessions, instant(minute)).map((span) => [
          fronterId(span),
          { level: span.level, status: span.customStatus },
        ]),
      ),
    ),
  ).toEqual(grid.map((minute) => seats([...minute])));
  expect(
    grid.map(
      (_, minute) =>
        during(sessions, instant(minute)).filter(({ isPrimary }) => isPrimary)
          .length,
    ),
  ).toEqual(
    grid.map((_, minute) => Math.min(1, frontAt(instant(minute)).length)),
  );
  expect(sessions.filter((span) => endOf(span) <= span.startAt)).toEqual([]);

  const changes = [
    ...new Set<number>(
      sessions.flatMap((span) => [span.startAt, span.endAt ?? span.startAt]),
    ),
  ].sort();
  expect(
    logs
      .map(({ at, fromAlterIds, toAlterIds }) => [
        at,
        [...fromAlterIds].sort(),
        [...toAlterIds].sort(),
      ])
      .sort(),
  ).toEqual(changes.map((at) => [at, sideAt(at - 1), sideAt(at)]));
}

async function measuredMinutes(db, from: number, to: number, last: number) {
  const range = { from: instant(from), to: instant(to) };
  const figures = measureFrontTime(
    await readFrontSpans(db, range),
    range,
    instant(last),
  );
  const counts: Record<string, number> = {};
  const add = (key: string, time: number) =>
    time > 0 && (counts[key] = (counts[key] ?? 0) + time / MINUTE);
  add('nobody', figures.nobody);
  for (const alter of figures.alters)
    for (const key of ['front', 'alone', 'shared', 'coconscious'])
      add(`${key} ${alter.id}`, alter[key]);
  forEachOverlap(figures.stretches, (first, second, start, end) =>
    add(`pair ${[first.id, second.id].sort().join(' ')}`, end - start),
  );
  return counts;
}

afterEach(() => setClock());

it('matches a minute-by-minute reference through random acts, edits and undos', async () => {
  const connection = await openTestDatabase();
  const alterIds = await addAlters(connection, 'Ash', 'Bee', 'Cy');
  const fronters = [...alterIds.map(asAlter), asState('blurry')];

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 30, size: 'max' }),
      pick,
      pick,
      async (steps, a, b) => {
        await connection.write(async (db) => {
          await db.delete(frontSessions);
          await db.delete(switchLogs);
        });
        let grid: reference.Grid = [new Map()];
        const undoable = [];
        setClock(() => instant(grid.length - 1));

        for (const next of steps) {
          reference.passMinutes(grid, next.wait);
          const before = {
            rows: await connection.read(dump),
            grid: reference.copyGrid(grid),
          };
          if (next.kind === 'undo') {
            const undone = undoable.pop();
            if (!undone) continue;
            await connection.record((db) => undoFrontChange(db, undone));
            expect(await connection.read(dump)).toEqual(undone.rows);
            reference.passMinutes(
              undone.grid,
              grid.length - undone.grid.length,
            );
            grid = undone.grid;
            continue;
          }
          const planned = plan(next, grid, fronters, before.rows.sessions);
          if (!planned) continue;
          const open = await connection.read(readCurrentFront);
          if (planned.model() === false)
            await expect(connection.record(planned.run)).rejects.toThrow(
              Refusal,
            );
          else
            undoable.push({
              ...before,
              changes: (await connection.record(planned.run)).changes,
            });
          expectToMatch(await connection.read(dump), grid);

          const primary = (await connection.read(readCurrentFront)).find(
            ({ isPrimary }) => isPrimary,
          );
          const wasHere = open.some(
            ({ alterId }) => alterId === planned.act?.who?.alterId,
          );
          if (next.kind === 'makePrimary' && wasHere)
            expect(primary.alterId).toBe(planned.act.who.alterId);
          if (next.kind === 'switch' && planned.act.to[0]?.alterId)
            expect(primary.alterId).toBe(planned.act.to[0].alterId);
          if (
            next.kind === 'leave' &&
            next.ago === 0 &&
            open[0]?.isPrimary &&
            primary &&
            primary.alterId !== open[0].alterId
          ) {
            expect(primary.since).toBe(open[1].since);
          }
        }

        const last = grid.length - 1;
        for (const [from, to] of [
          [0, last],
          [a % grid.length, b % grid.length].sort((x, y) => x - y),
        ]) {
          expect(
            await connection.read((db) => measuredMinutes(db, from, to, last)),
          ).toEqual(reference.countMinutes(grid, alterIds, from, to));
        }
      },
    ),
    { numRuns: 30 },
  );
}, 120_000);
