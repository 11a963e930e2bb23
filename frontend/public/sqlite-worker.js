// The browser's SQLite. src/platform/sqlite.web.ts is the other end.
import initSqlite from './sqlite/sqlite3.mjs';

const POOL = 'opfs-sahpool';
const LOCK_WAIT_MS = 1500;
const CACHED_STATEMENTS = 200;

/** Held until this worker ends. The wait covers a reload, whose old page is still closing. */
const holdTabLock = () =>
  new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_WAIT_MS);
    navigator.locks
      .request('database', { signal }, () => new Promise(() => resolve()))
      .catch(() => reject(new Error('otherTab')));
  });

async function start() {
  // The other OPFS backend needs headers that we do not send.
  globalThis.sqlite3ApiConfig = { warn() {} };
  const [sqlite] = await Promise.all([initSqlite(), holdTabLock()]);
  const pool = await sqlite
    .installOpfsSAHPoolVfs({ name: POOL, initialCapacity: 8 })
    .catch((cause) => {
      throw cause.name === 'NoModificationAllowedError'
        ? new Error('filesBusy', { cause })
        : cause;
    });
  sqlite.capi.sqlite3mc_vfs_create(POOL, 0);
  return { sqlite, pool };
}

const started = start();
started.catch(() => {}); // Each call reports it.
const open = new Map();

function query(name, sql, params) {
  const { db, statements } = open.get(name);
  const statement = statements.get(sql) ?? db.prepare(sql);
  statements.delete(sql);
  statements.set(sql, statement);
  if (statements.size > CACHED_STATEMENTS) {
    const [[oldestSql, oldest]] = statements;
    oldest.finalize();
    statements.delete(oldestSql);
  }
  const rows = [];
  try {
    if (params.length > 0) statement.bind(params);
    while (statement.step()) rows.push(statement.get([]));
    statement.reset(true);
  } catch (error) {
    statements.delete(sql);
    statement.finalize();
    throw error;
  }
  // A pragma takes effect when it is prepared, so it cannot be reused.
  if (/^\s*pragma/i.test(sql)) {
    statements.delete(sql);
    statement.finalize();
  }
  return rows;
}

const calls = ({ sqlite, pool }) => ({
  open(name) {
    const db = new sqlite.oo1.DB({
      filename: `/${name}`,
      flags: 'c',
      vfs: `multipleciphers-${POOL}`,
    });
    open.set(name, { db, statements: new Map() });
  },
  close(name) {
    open.get(name).db.close();
    open.delete(name);
  },
  exec: (name, sql) => void open.get(name).db.exec(sql),
  values: query,
  list: () => pool.getFileNames().map((path) => path.slice(1)),
  remove(name) {
    pool.unlink(`/${name}`);
    pool.unlink(`/${name}-journal`);
  },
});

self.onmessage = async ({ data: { id, call, args } }) => {
  try {
    self.postMessage({ id, result: calls(await started)[call](...args) });
  } catch (error) {
    self.postMessage({ id, error: error.message });
  }
};
