import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createHttpClient } from '@kapualj/dev/testing/http-client';

const RETRY_DELAY_MS = 250;
const MAX_ATTEMPTS = 400;

/** Makes clients that repeat a request on the other API process after a 503 or a lost connection. */
export function createClientFactory(apiUrls) {
  const emitter = new EventEmitter();
  const serverErrors = [];
  const counts = { requestCount: 0, retryCount: 0 };

  async function sendRequest(headers, method, path, body) {
    const firstIndex = counts.requestCount++;
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      const client = createHttpClient(apiUrls[(firstIndex + attempt) % apiUrls.length], headers);
      const response = await client.sendRequest(method, path, body).catch(() => null);
      if (response?.status < 500) {
        emitter.emit('response');
        return response;
      }
      if (response && response.status !== 503) serverErrors.push(`${method} ${path}`);
      counts.retryCount += 1;
      if (attempt > 0) await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${method} ${path} failed ${MAX_ATTEMPTS} times`);
  }

  return {
    counts,
    serverErrors,
    createClient: (headers) => ({
      get: (path) => sendRequest(headers, 'GET', path),
      post: (path, body) => sendRequest(headers, 'POST', path, body),
      delete: (path) => sendRequest(headers, 'DELETE', path),
    }),
    async waitForResponses(count) {
      for (let index = 0; index < count; index += 1) await once(emitter, 'response');
    },
  };
}
