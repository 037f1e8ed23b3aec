import { randomUUID } from 'node:crypto';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../api/api-client';
import { createSettingsStore } from '../settings-store';
import { createAccount } from './account';
import { createSession } from './session';

const ACCESS_TOKEN_LIFETIME_MINUTES = 60;
const backend = setUpBackend();
const realFetch = fetch;
afterEach(() => vi.restoreAllMocks());

const blockRequests = () => vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError());

/** The session services of an app whose storage is the Map `disk`. */
async function startApp(disk = new Map()) {
  const base = {
    apiUrl: backend.url,
    crashReporter: { captureException: vi.fn() },
    storage: {
      getItem: async (key) => disk.get(key),
      setItem: async (...item) => disk.set(...item),
    },
    tokenStore: {
      readTokens: async () => disk.get('tokens'),
      writeTokens: async (text) => disk.set('tokens', text),
    },
  };
  const session = createSession(base);
  const api = createApiClient({ ...base, session });
  const account = createAccount({ api, session });
  const settingsStore = createSettingsStore({ ...base, session, account });
  await session.restoreState().then(settingsStore.restoreState);

  async function signIn(subject = randomUUID()) {
    const nonce = randomUUID();
    const idToken = await backend.mocks.google.createIdToken({ subject, nonce });
    await session.signIn({ provider: 'google', idToken, nonce });
    return session.getState();
  }
  return { disk, session, api, settingsStore, signIn };
}

const getProfileStatus = async (accessToken) =>
  (await backend.guest.get('/me', { authorization: `Bearer ${accessToken}` })).status;

describe('token refresh', () => {
  it('refreshes once for any number of 401s, and saves the new tokens', async () => {
    const { api, signIn, disk } = await startApp();
    const { user } = await signIn();
    await backend.advanceClock(ACCESS_TOKEN_LIFETIME_MINUTES);
    const { mock } = vi.spyOn(globalThis, 'fetch');

    const profiles = await Promise.all(Array.from({ length: 12 }, () => api.sendRequest('/me')));

    expect(profiles).toEqual(Array(12).fill(user));
    expect(mock.calls.filter(([url]) => String(url).endsWith('/auth/refresh'))).toHaveLength(1);
    expect(await getProfileStatus((await startApp(disk)).session.getState().accessToken)).toBe(200);
  });

  it("stays signed in when the refresh's response is lost", async () => {
    const { api, signIn } = await startApp();
    const { user } = await signIn();
    await backend.advanceClock(ACCESS_TOKEN_LIFETIME_MINUTES);
    const fetchSpy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
      const response = await realFetch(url, init);
      return String(url).endsWith('/auth/refresh') ? Promise.reject(new TypeError()) : response;
    });
    await expect(api.sendRequest('/me')).rejects.toMatchObject({ code: 'network_error' });
    fetchSpy.mockRestore();
    expect(await api.sendRequest('/me')).toEqual(user);
  });

  it('keeps the user of an ended session, and continues as a guest', async () => {
    const { api, session, signIn } = await startApp();
    const { user, refreshToken } = await signIn();
    await backend.guest.post('/auth/logout', { refreshToken });

    expect(await api.sendRequest('/surveys')).toMatchObject({ items: [] });
    await expect(api.sendRequest('/me')).rejects.toMatchObject({ code: 'session_expired' });
    expect(session.getState()).toMatchObject({ user, accessToken: null });
  });

  it("never sends one user's request under another account", async () => {
    const { api, signIn } = await startApp();
    const { user } = await signIn();
    await signIn();
    const request = api.sendRequest('/me', { userId: user.id });
    await expect(request).rejects.toMatchObject({ code: 'session_expired' });
  });
});

describe('sign-out', () => {
  it('made offline reaches the server after a restart, even if a cleanup failed', async () => {
    const { session, signIn, disk } = await startApp();
    const { user, accessToken } = await signIn();
    const handlers = [vi.fn().mockRejectedValue(new Error('disk full')), vi.fn()];
    handlers.forEach(session.addSignOutHandler);
    const fetchSpy = blockRequests();
    await session.signOut().then(session.sendPendingSignOuts);
    fetchSpy.mockRestore();
    expect(handlers[1]).toHaveBeenCalledWith(user.id);
    expect(await getProfileStatus(accessToken)).toBe(200);

    const restarted = await startApp(disk);
    expect(restarted.session.getState().user).toBeNull();
    await restarted.session.sendPendingSignOuts();
    expect(await getProfileStatus(accessToken)).toBe(401);
    expect(restarted.session.getState().endedTokens).toEqual([]);
  });

  it('ends the session whose tokens outlived an uninstall', async () => {
    const { signIn, disk } = await startApp();
    const { refreshToken } = await signIn();
    const { session } = await startApp(new Map([['tokens', disk.get('tokens')]]));
    expect(session.getState()).toMatchObject({ accessToken: null, endedTokens: [refreshToken] });
  });
});

describe('settings', () => {
  const guestSettings = { topics: ['road_closure'], theme: 'dark', dataSaver: true };

  it("carry from a guest into a new account, and from there to the user's next device", async () => {
    const { api, settingsStore, signIn } = await startApp();
    await settingsStore.updateSettings(guestSettings);
    await signIn('two-devices').then(settingsStore.sendChanges);
    expect(await api.sendRequest('/me')).toMatchObject(guestSettings);

    const nextDevice = await startApp();
    await nextDevice.signIn('two-devices');
    expect(nextDevice.settingsStore.getState()).toEqual({
      settings: guestSettings,
      unsentChanges: {},
    });
  });

  it('changed offline or during a request all reach the profile', async () => {
    const first = await startApp();
    await first.signIn();
    const fetchSpy = blockRequests();
    await first.settingsStore
      .updateSettings({ theme: 'dark' })
      .then(first.settingsStore.sendChanges);
    fetchSpy.mockRestore();

    const { api, settingsStore } = await startApp(first.disk);
    await Promise.all([
      settingsStore.sendChanges(),
      settingsStore.updateSettings({ dataSaver: true }),
    ]);
    expect(await api.sendRequest('/me')).toMatchObject({ theme: 'dark', dataSaver: true });
    expect(settingsStore.getState().unsentChanges).toEqual({});
  });

  it('start from the defaults, as a guest, when the storage is corrupt', async () => {
    const disk = new Map(['tokens', 'user', 'settings'].map((key) => [key, '{"a":']));
    const { session, settingsStore } = await startApp(disk);
    expect(session.getState().user).toBeNull();
    expect(settingsStore.getState().settings).toEqual({
      topics: [],
      theme: 'system',
      dataSaver: false,
    });
  });
});
