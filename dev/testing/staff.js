import { randomUUID } from 'node:crypto';
import { TEST_STAFF_PASSWORD, generateTotpCode } from '../staff-logins.js';
import { createHttpClient, getSuccessBody } from './http-client.js';

/** A client that sends what the back office sends, with the session cookie of `response` if given. */
export const createBackOfficeClient = (url, response) =>
  createHttpClient(url, {
    'x-requested-with': 'kapualj',
    ...(response && { cookie: response.headers.get('set-cookie').split(';')[0] }),
  });

export const getSetupToken = (setupUrl) => setupUrl.trim().split('/').at(-1);

/** Opens `setupUrl` as its owner would. Resolves to `{client, getCredentials}`. */
export async function completeTestSetup({ url, clock }, setupUrl, password = TEST_STAFF_PASSWORD) {
  const guest = createBackOfficeClient(url);
  const token = getSetupToken(setupUrl);
  const { email, totpSecret } = await getSuccessBody(
    guest.post('/auth/staff/setup-details', { token }),
  );
  const getCredentials = () => ({ email, password, code: generateTotpCode(clock, totpSecret) });
  const response = await guest.post('/auth/staff/setup', { token, ...getCredentials() });
  await getSuccessBody(response);
  return { client: createBackOfficeClient(url, response), getCredentials, totpSecret };
}

export const inviteTestAccount = (admin, overrides) =>
  getSuccessBody(
    admin.post('/staff/accounts', {
      email: `${randomUUID()}@example.com`,
      displayName: 'Őri Ödön',
      roles: ['editor'],
      ...overrides,
    }),
  );
