import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join, relative, sep } from 'node:path';
import { frontend } from './run.mjs';

const WORKER = 'service-worker.js';
// Late, so that filling the cache does not slow the first screen.
const REGISTER = `<script>setTimeout(() => navigator.serviceWorker?.register('/${WORKER}'), 3000)</script>`;

/** Gives the exported build's service worker its file list, and has the page register it. */
export function addOfflineSupport() {
  const folder = join(frontend, 'dist/web');
  const rewrite = (name, change) =>
    fs.writeFileSync(
      join(folder, name),
      change(fs.readFileSync(join(folder, name), 'utf8')),
    );
  rewrite('index.html', (html) =>
    html.replace('</body>', `${REGISTER}</body>`),
  );

  const hash = createHash('sha256');
  const files = [];
  for (const entry of fs.readdirSync(folder, {
    recursive: true,
    withFileTypes: true,
  })) {
    if (!entry.isFile() || entry.name === WORKER) continue;
    const path = join(entry.parentPath, entry.name);
    hash.update(fs.readFileSync(path));
    const url = encodeURI(`/${relative(folder, path).replaceAll(sep, '/')}`);
    files.push(url === '/index.html' ? '/' : url);
  }
  const build = JSON.stringify({ version: hash.digest('hex'), files });
  rewrite(WORKER, (code) => `self.BUILD = ${build};\n${code}`);
}
