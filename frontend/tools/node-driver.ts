import Sqlite from 'better-sqlite3-multiple-ciphers';
import type { SqlDriver } from '@/db/driver';

/** Real SQLite under Node, for tests and command-line tools. */
export function openNodeDriver(file = ':memory:'): SqlDriver {
  const sqlite = new Sqlite(file);
  return {
    exec: async (sql) => void sqlite.exec(sql),
    run: async (sql, params) => void sqlite.prepare(sql).run(params),
    values: async (sql, params) =>
      sqlite.prepare(sql).raw().all(params) as unknown[][],
    close: async () => void sqlite.close(),
  };
}
