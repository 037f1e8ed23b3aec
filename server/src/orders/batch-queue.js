// Bounds the time for which one batch holds its event's lock.
const MAX_BATCH_SIZE = 100;

/**
 * Returns `submitRequest(key, request)`. One batch per key runs at a time, and the requests that
 * arrive meanwhile form the next. `processBatch(key, requests)` resolves to one result per request,
 * where an Error rejects that request alone. If it throws, each request is tried again by itself,
 * so it must be idempotent.
 */
export function createBatchQueue(processBatch) {
  const queuesByKey = new Map();

  async function runBatch(key, entries) {
    try {
      const results = await processBatch(
        key,
        entries.map(({ request }) => request),
      );
      for (const [index, { resolve, reject }] of entries.entries()) {
        (results[index] instanceof Error ? reject : resolve)(results[index]);
      }
    } catch (error) {
      if (entries.length === 1) entries[0].reject(error);
      else await Promise.all(entries.map((entry) => runBatch(key, [entry])));
    }
  }

  async function drainQueue(key, queue) {
    queuesByKey.set(key, queue);
    while (queue.length > 0) await runBatch(key, queue.splice(0, MAX_BATCH_SIZE));
    queuesByKey.delete(key);
  }

  return (key, request) =>
    new Promise((resolve, reject) => {
      const entry = { request, resolve, reject };
      if (queuesByKey.has(key)) queuesByKey.get(key).push(entry);
      else drainQueue(key, [entry]);
    });
}
