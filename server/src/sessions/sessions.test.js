import { createHash, randomUUID } from 'node:crypto';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { describe, expect, it } from 'vitest';
import { sql } from '../database/sql.js';

const backend = setUpBackend();

const hashNonce = (nonce) => createHash('sha256').update(nonce).digest('hex');
const getProfile = ({ accessToken }) =>
  backend.guest.get('/me', { authorization: `Bearer ${accessToken}` });
const refreshSession = ({ refreshToken }) => backend.guest.post('/auth/refresh', { refreshToken });

async function createCredentials({ provider = 'google', subject = randomUUID(), claims } = {}) {
  const nonce = randomUUID();
  const idToken = await backend.mocks[provider].createIdToken({ subject, nonce, claims });
  return { provider, idToken, nonce };
}

describe('POST /auth/social', () => {
  it('creates the account once and finds it on later sign-ins', async () => {
    const first = await backend.signInResident('minta-anna');
    const second = await backend.signInResident('minta-anna');
    expect(first.user).toMatchObject({ displayName: 'Minta Anna', topics: [], theme: 'system' });
    expect([first.isNewUser, second.isNewUser]).toEqual([true, false]);
    expect(second.user.id).toBe(first.user.id);
  });

  it('keeps two providers with one e-mail address apart', async () => {
    const google = await backend.signInResident('proba-bela', 'google');
    const apple = await backend.signInResident('proba-bela', 'apple');
    expect(apple.user.email).toBe(google.user.email);
    expect(apple.user.id).not.toBe(google.user.id);
  });

  it.each([
    ['issuer', { iss: 'https://issuer.example' }],
    ['audience', { aud: 'another-client' }],
    ['expiry', { exp: 1 }],
    ['nonce', { nonce: hashNonce('another nonce') }],
  ])('returns 401 for a token with the wrong %s', async (claimName, claims) => {
    const response = await backend.guest.post('/auth/social', await createCredentials({ claims }));
    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_id_token' } });
  });

  it('returns 401 for a token whose payload was changed after signing', async () => {
    const [original, other] = [await createCredentials(), await createCredentials()];
    const idToken = original.idToken.replace(/[^.]+$/, other.idToken.split('.')[2]);
    expect((await backend.guest.post('/auth/social', { ...original, idToken })).status).toBe(401);
  });

  it('accepts a nonce once, also under concurrency', async () => {
    const credentials = await createCredentials();
    const responses = await Promise.all(
      [1, 2, 3].map(() => backend.guest.post('/auth/social', credentials)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('names the field of a malformed request', async () => {
    const { status, headers, body } = await backend.guest.post('/auth/social', {
      ...(await createCredentials()),
      provider: 'facebook',
    });
    expect(status).toBe(400);
    expect(headers.get('content-type')).toContain('application/problem+json');
    expect(body.errors).toMatchObject([{ field: 'provider' }]);
  });
});

describe('browser sign-in', () => {
  async function runBrowserFlow(provider, nonce, choice) {
    const { guest } = backend;
    const start = await guest.get(`/auth/${provider}/start?nonceHash=${hashNonce(nonce)}`);
    const authorizationUrl = new URL(start.headers.get('location'));
    const answer = await guest.post(authorizationUrl, new URLSearchParams(choice));
    const formFields = [...(answer.body ?? '').matchAll(/name="(\w+)" value="([^"]*)"/g)].map(
      ([, name, value]) => [name, value.replaceAll('&quot;', '"')],
    );
    const callback = await (provider === 'apple'
      ? guest.post('/auth/apple/callback', new URLSearchParams(formFields))
      : guest.get(answer.headers.get('location')));
    const [returnUrl, fragment] = callback.headers.get('location').split('#');
    return { authorizationUrl, returnUrl, ...Object.fromEntries(new URLSearchParams(fragment)) };
  }

  it('returns a Google ID token to the configured address, after the account chooser', async () => {
    const nonce = randomUUID();
    const { authorizationUrl, returnUrl, idToken } = await runBrowserFlow('google', nonce, {
      subject: 'teszt-edit',
    });
    expect(authorizationUrl.searchParams.get('prompt')).toBe('select_account');
    expect(returnUrl).toBe(backend.context.settings.signInReturnUrl);
    const { body } = await backend.guest.post('/auth/social', {
      provider: 'google',
      idToken,
      nonce,
    });
    expect(body.user.displayName).toBe('Teszt Edit');
  });

  it('passes on the name from Apple, and revokes the grant with the account', async () => {
    const nonce = randomUUID();
    const { idToken, displayName } = await runBrowserFlow('apple', nonce, {
      subject: 'teszt-edit',
    });
    const credentials = { provider: 'apple', idToken, nonce, displayName };
    const { body } = await backend.guest.post('/auth/social', credentials);
    expect(body.user.displayName).toBe('Teszt Edit');
    expect(backend.mocks.apple.activeRefreshTokens.size).toBe(1);

    await backend.guest.delete('/me', { authorization: `Bearer ${body.accessToken}` });
    await backend.waitForIdleQueue();
    expect(backend.mocks.apple.activeRefreshTokens.size).toBe(0);
  });

  it.each(['google', 'apple'])('reports a cancellation at %s to the app', async (provider) => {
    expect((await runBrowserFlow(provider, randomUUID(), { cancel: '1' })).error).toBe('cancelled');
  });

  it('reports a failing token endpoint to the app', async () => {
    backend.mocks.google.addFault({ mode: 'fail', path: '/token' });
    const { error } = await runBrowserFlow('google', randomUUID(), { subject: 'teszt-edit' });
    expect(error).toBe('sign_in_unavailable');
  });

  it('returns 400 for a state that it did not issue', async () => {
    const { status, body } = await backend.guest.get('/auth/google/callback?state=forged&code=1');
    expect([status, body.errors[0].field]).toEqual([400, 'state']);
  });
});

describe('native Apple sign-in', () => {
  it('retries the revocation of a deleted account until Apple accepts it', async () => {
    const { apple } = backend.mocks;
    const nonce = randomUUID();
    const { identityToken: idToken, authorizationCode } = await apple.createNativeCredential({
      subject: randomUUID(),
      nonceHash: hashNonce(nonce),
    });
    const credentials = { provider: 'apple', idToken, nonce, authorizationCode };
    const { body } = await backend.guest.post('/auth/social', credentials);

    apple.addFault({ mode: 'fail', path: '/revoke', count: 1 });
    await backend.guest.delete('/me', { authorization: `Bearer ${body.accessToken}` });
    await backend.waitForIdleQueue();
    expect(apple.activeRefreshTokens.size).toBe(1);
    await backend.advanceClock(10);
    expect(apple.activeRefreshTokens.size).toBe(0);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const session = await backend.signInResident();
    await backend.advanceClock(61);
    expect((await getProfile(session)).status).toBe(401);
    const { body } = await refreshSession(session);
    expect(body.refreshToken).not.toBe(session.refreshToken);
    expect((await getProfile(body)).status).toBe(200);
  });

  it('repeats its answer when the response was lost, even days later', async () => {
    const session = await backend.signInResident();
    const lost = await refreshSession(session);
    await backend.advanceClock(3 * 24 * 60);
    const retry = await refreshSession(session);
    expect(retry.body).toEqual(lost.body);
    expect((await getProfile(retry.body)).status).toBe(200);
  });

  it('refuses the replaced token once its successor is in use', async () => {
    const session = await backend.signInResident();
    const { body: successor } = await refreshSession(session);
    await getProfile(successor);
    await backend.advanceClock(2);
    expect((await refreshSession(session)).body.code).toBe('session_expired');
    expect((await refreshSession(successor)).status).toBe(200);
  });

  it('stores no usable token', async () => {
    const { body } = await refreshSession(await backend.signInResident());
    const rows = await backend.database.queryRows(sql`SELECT sessions::text AS text FROM sessions`);
    const dump = rows.map(({ text }) => text).join();
    for (const token of [body.accessToken, body.refreshToken]) {
      expect(dump).not.toContain(token);
      expect(dump).not.toContain(Buffer.from(token).toString('hex'));
    }
  });
});

describe('POST /auth/logout', () => {
  it('ends that session at once and leaves the other devices signed in', async () => {
    const phone = await backend.signInResident('two-devices');
    const tablet = await backend.signInResident('two-devices');
    await backend.guest.post('/auth/logout', { refreshToken: phone.refreshToken });
    expect((await getProfile(phone)).status).toBe(401);
    expect((await refreshSession(phone)).status).toBe(401);
    expect((await getProfile(tablet)).status).toBe(200);
  });
});

describe('retention', () => {
  it('deletes expired sessions and nonces, and keeps current ones', async () => {
    await backend.signInResident();
    backend.clock.advanceBy(201 * 24 * 3_600_000);
    await backend.signInResident();
    await backend.runDueJobs();
    expect(await backend.database.execute(sql`SELECT FROM sessions`)).toBe(1);
    expect(await backend.database.execute(sql`SELECT FROM used_nonces`)).toBe(1);
  });
});
