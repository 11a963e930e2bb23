// Builds backend/dist: index.js exports startRelay and runRelay, and main.js runs the relay.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundleServer } from './bundle-server.mjs';
import { root } from './run.mjs';
import { whenChanged } from './when-changed.mjs';

const dist = join(root, 'backend/dist');

await whenChanged(
  {
    inputs: [
      'pnpm-lock.yaml',
      'protocol/src',
      'backend/src',
      'scripts/bundle-server.mjs',
    ],
    stamp: 'backend/dist/relay.stamp',
  },
  async () => {
    await bundleServer(['src/index.ts'], dist);
    writeFileSync(
      join(dist, 'main.js'),
      "import { runRelay } from './index.js';\n\nawait runRelay();\n",
    );
  },
);
