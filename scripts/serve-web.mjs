import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { frontend } from './run.mjs';

/**
 * Serves the production web build on loopback. Port 0 takes a free one.
 * `localRelay` gives the address of a relay beside it, which the app can ask for.
 */
export async function serveWeb(port, localRelay = async () => '') {
  const files = sirv(join(frontend, 'dist/web'), {
    etag: true,
    setHeaders(response, path) {
      const isHashed = /^\/(_expo|assets)\//.test(path);
      response.setHeader(
        'Cache-Control',
        isHashed ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  const server = createServer(async (request, response) => {
    if (request.url !== '/local-relay') return files(request, response);
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('Content-Type', 'text/plain');
    response.end(await localRelay());
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}
