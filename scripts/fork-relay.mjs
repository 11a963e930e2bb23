import { fork } from 'node:child_process';
import { join } from 'node:path';
import { root } from './run.mjs';

/**
 * Runs the built relay on loopback in a process of its own, which ends with this one.
 * It is the embedded relay unless `settings` names a database.
 */
export function forkRelay(
  settings,
  { stdio = 'inherit', main = join(root, 'backend/dist/main.js') } = {},
) {
  const child = fork(main, {
    env: { ...process.env, HOST: '127.0.0.1', DATABASE_URL: '', ...settings },
    execArgv: [],
    stdio: ['ignore', stdio, stdio, 'ipc'],
  });
  const exited = new Promise((resolve) => child.once('close', resolve));
  const started = new Promise((resolve, reject) => {
    child.once('message', resolve).once('error', reject);
    exited.then(() => reject(new Error('The relay did not start.')));
  });
  return {
    child,
    /** Resolves to its address. */
    started,
    /** Resolves to its exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
