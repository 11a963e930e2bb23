// Generates the app's next migration, then bundles them all as strings,
// because drizzle's own migrator needs node:fs.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { frontend, run } from './run.mjs';

run('drizzle-kit', ['generate', ...process.argv.slice(2)], { cwd: frontend });

const folder = join(frontend, 'src/db/migrations');
const migrations = readdirSync(folder)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(join(folder, name), 'utf8'));
writeFileSync(
  join(folder, 'bundled.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
