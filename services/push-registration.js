import { createStore } from '@kapualj/domain/create-store';
import { createSerialRunner } from '../utils/create-serial-runner';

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
    // Each change that the server may need to hear of raises `revision`.
    revision: 0,
    syncedRevision: 0,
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

  const recordChange = (changes) =>
    store.setState({ ...changes, revision: store.getState().revision + 1 });

  async function applyState() {
    if (store.getState().permission === 'undetermined') return;
    const isEnabled = isPushEnabled(store.getState());
    if (!isEnabled && serverToken === null) return;
    await pushGateway.setEnabled(isEnabled);
    const device = isEnabled ? await pushGateway.register() : null;
    if (isEnabled) store.setState({ hasCredentials: Boolean(device) });
    if (device || !isEnabled) await sendDevice(device);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** Marks `revision` as synced, unless the request fails. */
    syncToken: (revision) =>
      runSerially(applyState).then(
        () => store.setState({ syncedRevision: revision }),
        () => {},
      ),

    /** The permission and the token can both change while the app is in the background. */
    async readState() {
      const storedChoice = await storage.getItem(CHOICE_STORAGE_KEY);
      const permission = await pushGateway.getPermission();
      recordChange({ permission, choice: store.getState().choice ?? storedChoice });
    },

    /** Enabling asks for the system's permission if it has not been given. */
    async setEnabled(isEnabled) {
      const choice = isEnabled ? 'enabled' : 'disabled';
      await storage.setItem(CHOICE_STORAGE_KEY, choice);
      const permission = await (isEnabled
        ? pushGateway.requestPermission()
        : pushGateway.getPermission());
      recordChange({ permission, choice });
    },

    /** The token ends with its session, so the next session has to send it again. */
    resetSession() {
      serverToken = undefined;
      recordChange();
    },
  };
}
