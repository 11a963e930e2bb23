// Bundles the app's importer into one file and runs it, which starts faster than loading its modules.
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { frontend } from './run.mjs';

const entry = join(frontend, 'tools/import-check.ts');
const { outputFiles } = buildSync({
  entryPoints: [entry],
  bundle: true,
  write: false,
  platform: 'node',
  external: ['better-sqlite3-multiple-ciphers', 'zod'],
});
new Function('require', outputFiles[0].text)(createRequire(entry));
