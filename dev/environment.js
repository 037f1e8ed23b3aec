import { fileURLToPath } from 'node:url';

export const SAMPLE_MAP_DIRECTORY = fileURLToPath(new URL('./sample-map', import.meta.url));

const createFixedKey = (text) => `dev:${Buffer.alloc(32, text).toString('base64')}`;

/** The server settings of development, tests and benchmarks, except the addresses. */
export const DEV_ENVIRONMENT = {
  MAP_DIR: SAMPLE_MAP_DIRECTORY,
  ENCRYPTION_KEYS: createFixedKey('development encryption key'),
  TICKET_SIGNING_KEYS: createFixedKey('development signing key'),
  // The browser build of the app has an origin of its own.
  CORS_ORIGIN: '*',
  // A load test sends everything from one address and a few accounts.
  RATE_LIMIT_PER_ACCOUNT: '10000000',
  RATE_LIMIT_PER_ADDRESS: '10000000',
  // Bundlers on the same machine can starve the process without it being overloaded.
  MAX_EVENT_LOOP_DELAY_MS: '60000',
};
