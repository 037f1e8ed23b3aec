const { BASE_URL } = import.meta.env;
const CACHE_NAME = 'kapualj-door';

async function saveFiles(urls) {
  await navigator.serviceWorker.register(`${BASE_URL}service-worker.js`);
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(urls);
  for (const request of await cache.keys())
    if (!urls.includes(request.url)) await cache.delete(request);
}

/**
 * Saves the page and the assets that it loads for the service worker, since a phone may reload a
 * background tab while it has no connection. Returns a function that stops watching for new assets.
 */
export function keepOfflineCopy() {
  const pageUrl = new URL(BASE_URL, window.location.href).href;
  const urls = new Set([pageUrl]);
  let lastSave = Promise.resolve();
  const observer = new PerformanceObserver((entries) => {
    const savedCount = urls.size;
    for (const { name } of entries.getEntries())
      if (name.startsWith(`${pageUrl}assets/`)) urls.add(name);
    // Without the copy, only an offline reload fails; the next visit tries again.
    if (urls.size > savedCount)
      lastSave = lastSave.then(() => saveFiles([...urls])).catch(() => {});
  });
  observer.observe({ type: 'resource', buffered: true });
  return () => observer.disconnect();
}
