import './build-web.mjs';
import './build-relay.mjs';
import { join } from 'node:path';
import { root } from './run.mjs';
import { serve } from './serve.mjs';

await serve({ RELAY_DATA_DIR: join(root, 'backend/data/local') });
