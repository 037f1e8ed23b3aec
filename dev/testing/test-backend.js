import { randomUUID } from 'node:crypto';
import { startBackend } from '../backend.js';
import { createTemporaryDatabase } from '../databases.js';
import { advanceClock, runDueJobs, waitForIdleQueue } from '../due-jobs.js';
import { createStaffHeaders } from '../staff-headers.js';
import { createHttpClient, getSuccessBody } from './http-client.js';

/** Signs in through `POST /auth/social`. The result is an HTTP client with the session's fields. */
export async function signInResident({ url, mocks }, subject = randomUUID(), provider = 'google') {
  const nonce = randomUUID();
  const idToken = await mocks[provider].createIdToken({ subject, nonce });
  const session = await getSuccessBody(
    createHttpClient(url).post('/auth/social', { provider, idToken, nonce }),
  );
  return {
    ...createHttpClient(url, { authorization: `Bearer ${session.accessToken}` }),
    ...session,
  };
}

/**
 * A backend on a temporary database, which `stop` drops. Jobs run in the background, but sweeps only
 * in `runDueJobs` and `advanceClock`. Takes the options of `startBackend` and `templateUrl`.
 */
export async function startTestBackend({ templateUrl, environment, ...options } = {}) {
  const temporaryDatabase = await createTemporaryDatabase(templateUrl);
  const backend = await startBackend({
    isCronEnabled: false,
    environment: { DATABASE_URL: temporaryDatabase.url, LOG_LEVEL: 'error', ...environment },
    ...options,
  }).catch(async (error) => {
    await temporaryDatabase.drop();
    throw error;
  });
  const { url, context } = backend;
  return {
    ...backend,
    database: context.database,
    clock: context.clock,
    guest: createHttpClient(url),
    signInResident: (subject, provider) => signInResident(backend, subject, provider),
    async signInStaff(...roles) {
      const { headers, ...session } = await createStaffHeaders(context, roles);
      return { ...createHttpClient(url, headers), ...session };
    },
    advanceClock: (minutes) => advanceClock(context, minutes),
    runDueJobs: () => runDueJobs(context),
    waitForIdleQueue: () => waitForIdleQueue(context),
    async stop() {
      await backend.stop();
      await temporaryDatabase.drop();
    },
  };
}
