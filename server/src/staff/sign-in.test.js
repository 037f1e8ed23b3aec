import {
  completeTestSetup,
  createBackOfficeClient,
  getSetupToken,
  inviteTestAccount,
} from '@kapualj/dev/testing/staff';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { describe, expect, test } from 'vitest';
import { getInstantFromNow } from '../clock.js';
import { sql } from '../database/sql.js';

const backend = setUpBackend({
  environment: { TRUSTED_PROXIES: '127.0.0.1', PUBLIC_URL: 'https://kapualj.example' },
});

const postAsGuest = (path, body, headers) =>
  createBackOfficeClient(backend.url).post(`/auth/staff/${path}`, body, headers);
const signIn = (credentials, address = '192.0.2.1') =>
  postAsGuest('sign-in', credentials, { 'x-forwarded-for': address });
const moveClock = (minutes) =>
  backend.clock.setTime(getInstantFromNow(backend.clock, minutes * 60_000));
const inviteAccount = async () => inviteTestAccount(await backend.signInStaff('admin'));

async function createAccount(password) {
  const account = await completeTestSetup(backend, (await inviteAccount()).setupUrl, password);
  moveClock(2);
  return account;
}

describe('set-up link', () => {
  test('signs its owner in, and works once', async () => {
    const { setupUrl, email } = await inviteAccount();
    const { client } = await completeTestSetup(backend, setupUrl);
    expect((await client.get('/staff/session')).body).toEqual({
      id: expect.any(String),
      email,
      displayName: 'Őri Ödön',
      roles: ['editor'],
    });
    await expect(completeTestSetup(backend, setupUrl)).rejects.toThrow('invalid_setup_link');
  });

  test('expires after 72 hours', async () => {
    const { setupUrl } = await inviteAccount();
    moveClock(72 * 60 + 1);
    await expect(completeTestSetup(backend, setupUrl)).rejects.toThrow('invalid_setup_link');
  });

  test('stays usable after a short password or an outdated code', async () => {
    const { setupUrl } = await inviteAccount();
    const token = getSetupToken(setupUrl);
    const getRefusedField = async (password) =>
      (await postAsGuest('setup', { token, password, code: '000000' })).body.errors[0].field;
    expect(await getRefusedField('rövid')).toBe('password');
    expect(await getRefusedField('elég hosszú jelszó')).toBe('code');
    await completeTestSetup(backend, setupUrl);
  });
});

describe('sign-in', () => {
  test('accepts credentials as people type them, and sets a strict cookie', async () => {
    const { email, password, code } = (
      await createAccount('árvíztűrő tükörfúrógép')
    ).getCredentials();
    const response = await signIn({
      email: ` ${email.toUpperCase()} `,
      password: password.normalize('NFD'),
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(response.status).toBe(200);
    expect(response.headers.get('set-cookie').split('; ')).toEqual(
      expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/staff']),
    );
  });

  test('gives one answer to an unknown email, a wrong password and an outdated code', async () => {
    const { getCredentials } = await createAccount();
    const { code } = getCredentials();
    moveClock(2);
    const responses = await Promise.all(
      [{ email: 'senki@example.com' }, { password: 'wrong' }, { code }].map((change) =>
        signIn({ ...getCredentials(), ...change }),
      ),
    );
    expect(responses[0].body).toMatchObject({ status: 401, code: 'invalid_credentials' });
    expect(responses.map(({ body }) => body)).toEqual(Array(3).fill(responses[0].body));
  });

  test('accepts a code once, also from parallel requests', async () => {
    const credentials = (await createAccount()).getCredentials();
    const responses = await Promise.all([signIn(credentials), signIn(credentials)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('locks an address out for 15 minutes after 10 failures, but not the owner elsewhere', async () => {
    const { getCredentials } = await createAccount();
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => signIn({ ...getCredentials(), password: 'wrong' })),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
    expect((await signIn(getCredentials())).body.code).toBe('sign_in_throttled');
    expect((await signIn(getCredentials(), '192.0.2.2')).status).toBe(200);
    moveClock(16);
    expect((await signIn(getCredentials())).status).toBe(200);
  });

  test('allows 10 wrong codes per account across all addresses', async () => {
    const { getCredentials } = await createAccount();
    const outdatedCredentials = getCredentials();
    moveClock(2);
    await Promise.all(
      Array.from({ length: 10 }, (value, index) =>
        signIn(outdatedCredentials, `192.0.2.${10 + index}`),
      ),
    );
    expect((await signIn(getCredentials())).status).toBe(401);
  });

  test('stores neither the password nor the TOTP secret as text', async () => {
    const { getCredentials, totpSecret } = await createAccount();
    const { email, password } = getCredentials();
    const row = await backend.database.queryRow(
      sql`SELECT * FROM staff_accounts WHERE email = ${email}`,
    );
    expect(row.passwordHash).toMatch(/^scrypt\$/);
    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${password}|${totpSecret}`));
  });
});

describe('session', () => {
  test('ends at sign-out', async () => {
    const staff = await backend.signInStaff('check_in');
    expect((await staff.delete('/staff/session')).status).toBe(204);
    expect((await staff.get('/staff/session')).status).toBe(401);
  });

  test('refuses a write or a sign-in that another site could send', async () => {
    const { headers } = await backend.signInStaff('admin');
    const responses = await Promise.all([
      backend.guest.delete('/staff/session', { cookie: headers.cookie }),
      backend.guest.delete('/staff/session', { ...headers, 'sec-fetch-site': 'same-site' }),
      backend.guest.post(
        '/auth/staff/sign-in',
        new URLSearchParams({ email: 'a@example.com', password: 'b', code: '123456' }),
      ),
    ]);
    expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill('cross_site_request'));
  });

  test('expires after 16 hours, and is then deleted with the attempt counters', async () => {
    const staff = await backend.signInStaff('editor');
    await backend.advanceClock(16 * 60 + 1);
    expect((await staff.get('/staff/session')).status).toBe(401);
    expect(
      await backend.database.execute(
        sql`SELECT FROM staff_sessions UNION ALL SELECT FROM staff_sign_in_attempts`,
      ),
    ).toBe(0);
  });
});
