import { createSerialRunner } from '../utils/create-serial-runner';
import { createStore } from '../utils/create-store';

const CHOICE_STORAGE_KEY = 'pushChoice';

export const isPushEnabled = ({ permission, choice }) =>
  permission === 'granted' && choice !== 'disabled';

/**
 * Keeps the session's push token on the server in step with the system's `permission` and the
 * user's `choice`: `enabled`, `disabled`, or `null` until they have been asked.
 */
export function createPushRegistration({ api, pushGateway, storage }) {
  const store = createStore({
    permission: null,
    choice: null,
    hasCredentials: true,
    isSynced: true,
  });
  const runSerially = createSerialRunner();
  // What the server holds for this session: a token, `null` for none, or `undefined` if unknown.
  let serverToken;

  async function sendDevice(device) {
    const token = device?.token ?? null;
    if (token === serverToken) return;
    const options = device ? { method: 'PUT', body: device } : { method: 'DELETE' };
    serverToken = undefined;
    await api.sendRequest('/me/push-token', options);
    serverToken = token;
  }

  async function applyState() {
    const state = store.getState();
    if (state.permission !== 'undetermined') {
      const isEnabled = isPushEnabled(state);
      await pushGateway.setEnabled(isEnabled);
      const device = isEnabled ? await pushGateway.register() : null;
      if (isEnabled) store.setState({ hasCredentials: Boolean(device) });
      if (device || !isEnabled) await sendDevice(device);
    }
    if (isPushEnabled(store.getState()) !== isPushEnabled(state)) return applyState();
    return store.setState({ isSynced: true });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** After a failure, `isSynced` stays false. */
    syncToken: () => runSerially(applyState).catch(() => {}),

    /** The permission and the token can both change while the app is in the background. */
    async readState() {
      const previousState = store.getState();
      const permission = await pushGateway.getPermission();
      const choice = await storage.getItem(CHOICE_STORAGE_KEY);
      store.setState({ permission, choice: store.getState().choice ?? choice });
      if (permission !== previousState.permission || isPushEnabled(store.getState())) {
        store.setState({ isSynced: false });
      }
    },

    /** Enabling asks for the system's permission if it has not been given. */
    async setEnabled(isEnabled) {
      const choice = isEnabled ? 'enabled' : 'disabled';
      await storage.setItem(CHOICE_STORAGE_KEY, choice);
      if (isEnabled) store.setState({ permission: await pushGateway.requestPermission() });
      store.setState({ choice, isSynced: false });
    },

    /** The token ends with its session, so the next session has to send it again. */
    resetSession() {
      serverToken = undefined;
      store.setState({ isSynced: false });
    },
  };
}
