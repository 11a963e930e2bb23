import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { root } from './run.mjs';

const backend = join(root, 'backend');

// Nest asks for these if they are installed, and the relay uses none.
const UNUSED = [
  '@nestjs/microservices',
  '@nestjs/websockets',
  'class-transformer',
  'class-validator',
];

// Express is CommonJS, and an ES module has no `require` to give it.
const REQUIRE = `import { createRequire as __createRequire } from 'node:module';
const require = __createRequire(import.meta.url);`;

/** Bundles files of backend/ into a folder that runs on Node 20 with nothing installed. */
export async function bundleServer(entryPoints, outdir) {
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: backend,
    entryPoints,
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: UNUSED,
    banner: { js: REQUIRE },
    logLevel: 'error',
  });
  writeFileSync(join(outdir, 'package.json'), '{ "type": "module" }\n');
  cpSync(join(backend, 'src/db/migrations'), join(outdir, 'migrations'), {
    recursive: true,
  });
  const pglite = dirname(
    fileURLToPath(import.meta.resolve('@electric-sql/pglite')),
  );
  for (const name of ['pglite.wasm', 'pglite.data', 'initdb.wasm']) {
    cpSync(join(pglite, name), join(outdir, name));
  }
}
