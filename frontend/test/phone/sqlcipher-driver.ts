import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import koffi from 'koffi';

const [OK, ROW, DONE] = [0, 100, 101];
const [INTEGER, FLOAT] = [1, 2];
const COPY_THE_TEXT = -1;

// The flags of expo-sqlite's android/build.gradle.
const FLAGS = [
  'SQLITE_TEMP_STORE=2',
  'SQLITE_ENABLE_MATH_FUNCTIONS=1',
  'SQLITE_ENABLE_API_ARMOR=1',
  'SQLITE_HAS_CODEC=1',
  'SQLITE_EXTRA_INIT=sqlcipher_extra_init',
  'SQLITE_EXTRA_SHUTDOWN=sqlcipher_extra_shutdown',
  'SQLCIPHER_CRYPTO_OPENSSL',
];

function compile() {
  const manifest = require.resolve('expo-sqlite/package.json');
  const library = join(
    __dirname,
    `../../dist/sqlcipher-${require(manifest).version}.so`,
  );
  if (!existsSync(library)) {
    mkdirSync(dirname(library), { recursive: true });
    const source = join(dirname(manifest), 'vendor/sqlcipher/sqlite3.c');
    execFileSync('cc', [
      '-shared',
      '-fPIC',
      '-w',
      ...FLAGS.map((flag) => `-D${flag}`),
      source,
      '-o',
      library,
      '-lcrypto',
      '-lm',
    ]);
  }
  return library;
}

const library = koffi.load(compile());
const bind = (signature: string) =>
  library.func(signature.replace('@', 'exsqlite3_'));
const sqlite = {
  open: bind('int @open(const char*, _Out_ void**)'),
  close: bind('int @close(void*)'),
  message: bind('const char* @errmsg(void*)'),
  exec: bind('int @exec(void*, const char*, void*, void*, void*)'),
  prepare: bind(
    'int @prepare_v2(void*, const char*, int, _Out_ void**, void*)',
  ),
  bindText: bind('int @bind_text(void*, int, const char*, int, intptr_t)'),
  bindNumber: bind('int @bind_double(void*, int, double)'),
  step: bind('int @step(void*)'),
  finalize: bind('int @finalize(void*)'),
  columns: bind('int @column_count(void*)'),
  type: bind('int @column_type(void*, int)'),
  text: bind('const char* @column_text(void*, int)'),
};

/** The SQLCipher source that expo-sqlite ships to phones, compiled for this machine. */
export function openSqlcipherDriver(file: string) {
  const [db] = withOutput((out) => sqlite.open(file, out));
  const check = (code, expected = OK) => {
    if (code !== expected) throw new Error(sqlite.message(db));
  };

  async function values(sql, params) {
    const [statement] = withOutput((out) =>
      check(sqlite.prepare(db, sql, -1, out, null)),
    );
    try {
      params.forEach((value, index) =>
        typeof value === 'number'
          ? sqlite.bindNumber(statement, index + 1, value)
          : sqlite.bindText(statement, index + 1, value, -1, COPY_THE_TEXT),
      );
      const cell = (_, column) =>
        [INTEGER, FLOAT].includes(sqlite.type(statement, column))
          ? Number(sqlite.text(statement, column))
          : sqlite.text(statement, column);
      const rows = [];
      let code;
      while ((code = sqlite.step(statement)) === ROW)
        rows.push(Array.from({ length: sqlite.columns(statement) }, cell));
      check(code, DONE);
      return rows;
    } finally {
      sqlite.finalize(statement);
    }
  }

  return {
    values,
    run: values,
    exec: async (sql) => check(sqlite.exec(db, sql, null, null, null)),
    close: async () => check(sqlite.close(db)),
  };
}

function withOutput(call) {
  const out = [null];
  call(out);
  return out;
}
