import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { DAY, now } from '@/domain/clock';
import type { ImportedSession, ImportedSystem } from '@/transfer/imported-system';
import { quoted } from '../bulk';
import { TABLES } from '../tables';
import type { Db } from '../connection';
import { alters, assets, frontSessions, tombstones } from '../schema';
import { inIds, NEVER_EDITED, type DeletedKeys } from './import-writer';

const STALE_AFTER = 2 * DAY;

type Input = { system: ImportedSystem };

/** Rows from this file's account that were deleted here, and have not been put back. */
export async function readDeletedKeys(db: Db, { system }: Input): Promise<DeletedKeys> {
  const deleted: DeletedKeys = new Map();
  const add = (table: string, key: string) => deleted.set(table, (deleted.get(table) ?? new Set()).add(key));
  // A ZIP can hold several accounts.
  const prefixes = new Set([system.idPrefix, ...system.alters.map(({ id }) => id.slice(0, system.idPrefix.length))]);
  const isFromFile = sql`substr("key", 3, ${system.idPrefix.length}) in (select value from json_each(${JSON.stringify([...prefixes])}))`;

  for (const { name } of await db.selectDistinct({ name: tombstones.tableName }).from(tombstones)) {
    const info = TABLES.get(name);
    if (!info) continue;
    const keyParts = info.keyColumns.map((_, index) => `tombstones."key" ->> ${index}`);
    const isBack = `select 1 from "${name}" here where (${quoted(info.keyColumns, 'here')}) = (${keyParts.join(', ')})`;
    const rows = await db
      .select({ key: tombstones.key })
      .from(tombstones)
      .where(and(eq(tombstones.tableName, name), isFromFile, sql.raw(`not exists (${isBack})`)));
    for (const { key } of rows) add(name, key);
  }
  const former = await db
    .select({ id: alters.id })
    .from(alters)
    .where(and(isNotNull(alters.deletedAt), inIds(alters.id, system.alters.map(({ id }) => id))));
  for (const { id } of former) add('alters', JSON.stringify([id]));
  return deleted;
}

export type OpenFronts = {
  /** Open in the file, and not yet on this device. */
  arriving: ImportedSession[];
  /** When the front that was logged on this device began, if there is one. */
  localSince: number | null;
};

export async function readOpenFronts(db: Db, { system }: Input): Promise<OpenFronts> {
  const open = system.sessions.filter(({ endAt }) => endAt === null);
  const stored = await db
    .select({ id: frontSessions.id })
    .from(frontSessions)
    .where(inIds(frontSessions.id, open.map(({ id }) => id)));
  const storedIds = new Set(stored.map(({ id }) => id));
  const here = await db.select().from(frontSessions).where(isNull(frontSessions.endAt)).orderBy(frontSessions.startAt);
  // A session that an earlier import left open is the file's to end or go on with.
  const local = here.find(
    ({ id, updatedAt }) => updatedAt !== NEVER_EDITED || !system.sessions.some((session) => session.id === id),
  );
  return { arriving: open.filter(({ id }) => !storedIds.has(id)), localSince: local?.startAt ?? null };
}

export type ImportReview = {
  knownAlters: number;
  knownImageIds: Set<string>;
  hasDeletions: boolean;
  /** Set if the preview must ask when the file's open sessions ended. */
  openFronts: { names: string[]; since: number; isLocalFront: boolean; suggestedEnd: number } | null;
};

/** What the preview needs to know about this device's data. */
export async function reviewImport(db: Db, { system }: Input): Promise<ImportReview> {
  const { arriving, localSince } = await readOpenFronts(db, { system });
  const since = arriving.at(-1)?.startAt;
  const nameOf = ({ alterId, stateId }: ImportedSession) =>
    (alterId ? system.alters : system.states).find(({ id }) => id === (alterId ?? stateId))?.name ?? [];
  const mustAsk = since !== undefined && (localSince !== null || now() - since > STALE_AFTER);
  const images = await db
    .select({ id: assets.id })
    .from(assets)
    .where(inIds(assets.id, system.images.map(({ id }) => id)));
  const lastKnown = () => system.sessions.reduce((latest, { startAt, endAt }) => Math.max(latest, endAt ?? startAt), 0);
  return {
    knownAlters: await db.$count(alters, and(isNull(alters.deletedAt), inIds(alters.id, system.alters.map(({ id }) => id)))),
    knownImageIds: new Set(images.map(({ id }) => id)),
    hasDeletions: (await readDeletedKeys(db, { system })).size > 0,
    openFronts: mustAsk
      ? {
          names: [...new Set(arriving.flatMap(nameOf))],
          since,
          isLocalFront: localSince !== null,
          suggestedEnd: Math.min(now(), Math.max(since, localSince ?? lastKnown())),
        }
      : null,
  };
}
