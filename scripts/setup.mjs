import { run, TO_STDERR } from './run.mjs';
import { whenChanged } from './when-changed.mjs';

await whenChanged(
  { inputs: ['pnpm-lock.yaml'], stamp: 'node_modules/.installed' },
  () =>
    run('npx', ['-y', 'pnpm@12.31.0', 'install', '--frozen-lockfile'], {
      stdio: TO_STDERR,
    }),
);
