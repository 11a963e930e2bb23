import './build-web.mjs';
import { join } from 'node:path';
import { forkRelay } from './fork-relay.mjs';
import { root } from './run.mjs';
import { serveWeb } from './serve-web.mjs';

// Fixed, because the browser's data belongs to its address.
const DEFAULT_PORT = 4680;
const DEFAULT_RELAY_PORT = '4681';

const { url } = await serveWeb(Number(process.env.PORT ?? DEFAULT_PORT));
console.log(`Plural System Tracker: ${url}`);

try {
  await import('./build-relay.mjs');
  await forkRelay({
    PORT: process.env.RELAY_PORT ?? DEFAULT_RELAY_PORT,
    RELAY_DATA_DIR: join(root, 'backend/data/local'),
  }).started;
} catch {
  console.error(
    'The app is running without a local relay. RELAY_PORT chooses its port.',
  );
}
