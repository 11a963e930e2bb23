import { OpenError, type SqlDriver } from '@/db/driver';

type Reply = { id: number; result?: unknown; error?: string };

declare global {
  var sqliteWorker: Worker | undefined;
}

const waiting = new Map<number, (reply: Reply) => void>();
let nextId = 0;

/** index.html starts the first worker. One that could not start is replaced at the next call. */
function worker(): Worker {
  const current = (globalThis.sqliteWorker ??= new Worker('/sqlite-worker.js', {
    type: 'module',
  }));
  current.onmessage ??= ({ data }: MessageEvent<Reply>) =>
    waiting.get(data.id)?.(data);
  current.onerror ??= () => {
    for (const [id, settle] of waiting)
      settle({ id, error: 'The database engine stopped.' });
  };
  return current;
}

function ask<Result>(call: string, ...args: unknown[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    const id = nextId++;
    waiting.set(id, ({ result, error }) => {
      waiting.delete(id);
      if (error === undefined) return resolve(result as Result);
      if (error !== 'otherTab') return reject(new Error(error));
      globalThis.sqliteWorker?.terminate();
      globalThis.sqliteWorker = undefined;
      reject(new OpenError('otherTab'));
    });
    worker().postMessage({ id, call, args });
  });
}

export async function openDatabaseFile(name: string): Promise<SqlDriver> {
  await ask('open', name);
  void navigator.storage.persist();
  return {
    exec: (sql) => ask('exec', name, sql),
    run: (sql, params) => ask('values', name, sql, params),
    values: (sql, params) => ask('values', name, sql, params),
    close: () => ask('close', name),
  };
}
