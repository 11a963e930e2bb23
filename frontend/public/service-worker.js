// Keeps the app's own files, so that it opens with no connection. The build
// puts `self.BUILD`, with the file list and its version, above this line.
const { version, files } = self.BUILD;
const NETWORK_WAIT_MS = 1500;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(version)
      .then((cache) => cache.addAll(files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOthers = (names) =>
    Promise.all(
      names
        .filter((name) => name !== version)
        .map((name) => caches.delete(name)),
    );
  event.waitUntil(caches.keys().then(dropOthers));
});

async function respond(request, path) {
  const kept = await caches.match(path, { cacheName: version });
  if (!kept) return fetch(request);
  if (path !== '/') return kept;
  // The page itself comes from the server when that answers, so an update shows at once.
  const tooSlow = new Promise((resolve) =>
    setTimeout(resolve, NETWORK_WAIT_MS, kept),
  );
  const fresh = fetch(request).then(
    (response) => (response.ok ? response : kept),
    () => kept,
  );
  return Promise.race([fresh, tooSlow]);
}

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin === self.location.origin && files.includes(pathname)) {
    event.respondWith(respond(event.request, pathname));
  }
});
