import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { brokenParentLinks } from '@/domain/parent-links';
import { linksOf, infoOf } from '../bulk';
import type { Db } from '../connection';

/** Two sets of moves, each fine alone, can close a loop. This lifts one row of it to the top. */
export async function breakLoops(db: Db, { table, column }: { table: SQLiteTable; column: string }): Promise<void> {
  const link = linksOf(table).find((candidate) => candidate.column === column);
  if (link?.parent !== infoOf(table).name) return;
  const [key, parent] = [sql.identifier(link.parentColumn), sql.identifier(column)];
  const rows = await db.values<[string, string | null]>(sql`select ${key}, ${parent} from ${table}`);
  for (const id of brokenParentLinks(new Map(rows))) {
    await db.run(sql`update ${table} set ${parent} = null where ${key} = ${id}`);
  }
}
