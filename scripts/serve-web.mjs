import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { frontend } from './run.mjs';

/** Serves the production web build on loopback. Port 0 takes a free one. */
export async function serveWeb(port) {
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
  const server = createServer(files).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}
