import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestBackend } from './test-backend.js';

/** One test backend for the calling file or suite. Its members exist once the tests run. */
export function setUpBackend(options) {
  const backend = {};
  beforeAll(async () => void Object.assign(backend, await startTestBackend(options)));
  afterEach(() => Object.values(backend.mocks).forEach((mock) => mock.clearFaults()));
  afterAll(() => backend.stop?.());
  return backend;
}
