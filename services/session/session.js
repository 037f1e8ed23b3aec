import { createStore } from '@kapualj/domain/create-store';
import { sessionSchema, signInResultSchema, userSchema } from '@kapualj/domain/users';
import { z } from 'zod';
import { parseJson } from '../../utils/parse-json';
import { sendHttpRequest } from '../api/http-request';

const USER_STORAGE_KEY = 'user';
const NO_TOKENS = { accessToken: null, refreshToken: null };

const storedTokensSchema = z.object({
  accessToken: z.string().nullable(),
  refreshToken: z.string().nullable(),
  // The refresh tokens of sessions whose sign-out has not reached the server.
  endedTokens: z.array(z.string()),
});

/** The signed-in user and their tokens. An expired session keeps `user` and loses the tokens. */
export function createSession({ apiUrl, tokenStore, storage, crashReporter }) {
  const store = createStore({ user: null, isNewUser: false, ...NO_TOKENS, endedTokens: [] });
  const signOutHandlers = new Set();
  let pendingRefresh;

  const reportError = (error) => void crashReporter.captureException(error);
  const sendAuthRequest = (action, body, schema) =>
    sendHttpRequest(`${apiUrl}/auth/${action}`, { method: 'POST', body, schema });

  async function saveState(changes) {
    store.setState(changes);
    const state = store.getState();
    await Promise.all([
      tokenStore.writeTokens(JSON.stringify(storedTokensSchema.parse(state))),
      storage.setItem(USER_STORAGE_KEY, JSON.stringify(state.user)),
    ]).catch(reportError);
  }

  function clearSession() {
    const { refreshToken, endedTokens } = store.getState();
    return saveState({
      ...NO_TOKENS,
      user: null,
      endedTokens: [...endedTokens, refreshToken].filter(Boolean),
    });
  }

  async function exchangeRefreshToken(refreshToken) {
    const { data: tokens } = await sendAuthRequest(
      'refresh',
      { refreshToken },
      sessionSchema,
    ).catch((error) => {
      if (error.status !== 401) throw error;
      return { data: NO_TOKENS };
    });
    if (store.getState().refreshToken !== refreshToken) return;
    await saveState({ accessToken: tokens.accessToken, refreshToken: tokens.refreshToken });
  }

  async function sendPendingSignOuts() {
    for (const refreshToken of store.getState().endedTokens) {
      const response = await sendAuthRequest('logout', { refreshToken }).catch(() => null);
      if (!response) return;
      const endedTokens = store.getState().endedTokens.filter((token) => token !== refreshToken);
      await saveState({ endedTokens });
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    sendPendingSignOuts,

    async restoreState() {
      const [tokensText, userText] = await Promise.all([
        tokenStore.readTokens().catch(reportError),
        storage.getItem(USER_STORAGE_KEY).catch(reportError),
      ]);
      const user = parseJson(userText, userSchema) ?? null;
      store.setState({ ...parseJson(tokensText, storedTokensSchema), user });
      // The iOS keychain outlives an uninstall, but a new installation starts as a guest.
      if (!user && store.getState().refreshToken) await clearSession();
    },

    async signIn(credentials) {
      await saveState((await sendAuthRequest('social', credentials, signInResultSchema)).data);
    },

    /** Any number of callers whose `refusedAccessToken` got a 401 share one refresh. */
    async refreshTokens(refusedAccessToken) {
      const { accessToken, refreshToken } = store.getState();
      if (accessToken === refusedAccessToken) {
        pendingRefresh ??= exchangeRefreshToken(refreshToken).finally(() => {
          pendingRefresh = undefined;
        });
      }
      await pendingRefresh;
    },

    async setUser(user) {
      if (user.id === store.getState().user?.id) await saveState({ user });
    },

    /** Takes effect on the device at once. The server is told when it can be reached. */
    async signOut() {
      const userId = store.getState().user?.id;
      if (!userId) return;
      const cleanups = [...signOutHandlers].map(async (handleSignOut) => handleSignOut(userId));
      await Promise.all([clearSession(), ...cleanups.map((cleanup) => cleanup.catch(reportError))]);
    },

    addSignOutHandler(handleSignOut) {
      signOutHandlers.add(handleSignOut);
      return () => void signOutHandlers.delete(handleSignOut);
    },
  };
}
