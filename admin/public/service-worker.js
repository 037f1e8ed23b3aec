// Serves the files that the door page has saved, so that it can be reloaded without a connection.
const PAGE_TIMEOUT_MS = 4000;

async function getResponse(request) {
  const savedResponse = await caches.match(request, { ignoreVary: true, ignoreSearch: true });
  if (!savedResponse) return fetch(request);
  // An asset never changes under its name, but the page does with every release.
  if (request.mode !== 'navigate') return savedResponse;
  const response = await fetch(request, { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) }).catch(
    () => null,
  );
  return response && response.status < 500 ? response : savedResponse;
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(self.registration.scope))
    event.respondWith(getResponse(event.request));
});
