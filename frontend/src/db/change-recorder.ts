import { now } from '@/domain/clock';
import type { SqlDriver } from './driver';
import { jsonOf, TABLES, tablesWrittenBy, type TableInfo } from './tables';

/** One row before and after, each a JSON array of its columns, or null if absent. */
export type RowChange = {
  table: string;
  before: string | null;
  after: string | null;
};

/**
 * Watches one transaction. Temporary triggers see cascades too, and exist only
 * for the tables that the transaction touches, so bulk inserts pay nothing.
 */
export function createChangeRecorder(driver: SqlDriver, keepRows: boolean) {
  const tables = new Set<string>();
  const triggers = new Set<string>();

  function triggerSql(
    name: string,
    event: string,
    table: string,
    body: string,
  ) {
    const id = `${name}_${table}`;
    if (triggers.has(id)) return '';
    triggers.add(id);
    return `CREATE TEMP TRIGGER ${id} AFTER ${event} ON "${table}" BEGIN ${body}; END;`;
  }

  function rowTriggers({ name, columns }: TableInfo) {
    const log = (before: string, after: string) =>
      `INSERT INTO row_changes VALUES ('${name}', ${before}, ${after})`;
    const [before, after] = [jsonOf(columns, 'old'), jsonOf(columns, 'new')];
    return (
      triggerSql('inserted', 'INSERT', name, log('NULL', after)) +
      triggerSql('updated', 'UPDATE', name, log(before, after)) +
      triggerSql('deleted', 'DELETE', name, log(before, 'NULL'))
    );
  }

  const tombstoneTrigger = ({ name, keyColumns }: TableInfo) =>
    triggerSql(
      'tombstone',
      'DELETE',
      name,
      `INSERT OR REPLACE INTO tombstones ("tableName", "key", "deletedAt")
       VALUES ('${name}', ${jsonOf(keyColumns, 'old')}, ${now()})`,
    );

  return {
    tables,

    async beforeStatement(sql: string): Promise<void> {
      const { names, deletes } = tablesWrittenBy(sql);
      let setup = '';
      for (const name of names) {
        const info = TABLES.get(name);
        tables.add(name);
        if (!info?.inBackup) continue;
        if (deletes) setup += tombstoneTrigger(info);
        if (keepRows) setup += rowTriggers(info);
      }
      if (setup) await driver.exec(setup);
    },

    async commit(): Promise<RowChange[]> {
      const rows = keepRows
        ? await driver.values('SELECT * FROM row_changes ORDER BY rowid', [])
        : [];
      const drops = [...triggers].map((id) => `DROP TRIGGER ${id};`).join('');
      await driver.exec(
        `${drops}${rows.length ? 'DELETE FROM row_changes;' : ''} COMMIT`,
      );
      return rows.map(
        ([table, before, after]) => ({ table, before, after }) as RowChange,
      );
    },
  };
}

export const CREATE_ROW_CHANGES =
  'CREATE TEMP TABLE row_changes (name, old_row, new_row)';
