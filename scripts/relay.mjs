import './build-relay.mjs';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './run.mjs';

const settings = join(root, 'backend/.env');
if (existsSync(settings)) process.loadEnvFile(settings);

const { runRelay } = await import('../backend/dist/index.js');
await runRelay({
  RELAY_DATA_DIR: join(root, 'backend/data/relay'),
  ...process.env,
});
