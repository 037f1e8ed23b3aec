import { createStore } from '@kapualj/domain/create-store';
import { userSchema } from '@kapualj/domain/users';
import { z } from 'zod';
import { parseJson } from '../utils/parse-json';

const STORAGE_KEY = 'settings';
const DEFAULT_SETTINGS = { topics: [], theme: 'system', dataSaver: false };

const settingsSchema = userSchema.pick({ topics: true, theme: true, dataSaver: true });
const stateSchema = z.object({ settings: settingsSchema, unsentChanges: settingsSchema.partial() });

/** The device's settings. A signed-in user's also go to the profile, once it can be reached. */
export function createSettingsStore({ storage, session, account, crashReporter }) {
  const store = createStore({ settings: DEFAULT_SETTINGS, unsentChanges: {} });
  let isSending = false;

  const reportError = (error) => void crashReporter.captureException(error);

  function saveState(changes) {
    store.setState(changes);
    return storage.setItem(STORAGE_KEY, JSON.stringify(store.getState())).catch(reportError);
  }

  function handleSessionChange({ user, isNewUser }, { user: previousUser }) {
    if (user === previousUser) return;
    const { settings } = store.getState();
    let { unsentChanges } = store.getState();
    // A new account takes the guest's settings; an existing account brings its own.
    if (user?.id !== previousUser?.id) unsentChanges = user && isNewUser ? settings : {};
    const savedSettings = user ? settingsSchema.parse(user) : { ...settings, topics: [] };
    saveState({ settings: { ...savedSettings, ...unsentChanges }, unsentChanges });
  }

  async function sendChanges() {
    const { unsentChanges } = store.getState();
    if (isSending || Object.keys(unsentChanges).length === 0) return;
    isSending = true;
    // A change that the server refuses as invalid would be refused at every retry.
    const isSettled = await account.updateProfile(unsentChanges).then(
      () => true,
      (error) => error.status === 400,
    );
    isSending = false;
    if (store.getState().unsentChanges !== unsentChanges) await sendChanges();
    else if (isSettled) await saveState({ unsentChanges: {} });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    sendChanges,

    /** Call after the session is restored. */
    async restoreState() {
      store.setState(parseJson(await storage.getItem(STORAGE_KEY).catch(reportError), stateSchema));
      session.subscribe(handleSessionChange);
    },

    updateSettings(changes) {
      const { settings, unsentChanges } = store.getState();
      return saveState({
        settings: { ...settings, ...changes },
        unsentChanges: session.getState().user ? { ...unsentChanges, ...changes } : {},
      });
    },
  };
}
