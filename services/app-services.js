import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { createApiClient } from './api/api-client';
import { createResourceCache } from './cache/resource-cache';
import { createResponseStore } from './cache/response-store';
import { createDatabase } from './database/database';
import { createDeviceStatus } from './device-status';
import { createAccount } from './session/account';
import { createSession } from './session/session';
import { createSettingsStore } from './settings-store';
import { deleteAllSurveyDrafts } from './survey-drafts';

// Android remounts the app with each new activity. Two mounts would share one native connection,
// which closes as soon as the first mount's handle is garbage-collected.
const openConnection = () => openDatabaseAsync('kapualj.db', { useNewConnection: true });

/** Adds the services that are the same on every platform to the ones that an entry point passes. */
export function createAppServices(platformServices) {
  const base = { ...platformServices, storage: AsyncStorage };
  const database = createDatabase(openConnection);
  const deviceStatus = createDeviceStatus();
  const session = createSession(base);
  const api = createApiClient({ ...base, session });
  const account = createAccount({ api, session });
  const settingsStore = createSettingsStore({ ...base, session, account });
  const responseStore = createResponseStore(database);
  const resources = createResourceCache({ ...base, api, responseStore, deviceStatus });
  session.addSignOutHandler(resources.deleteOwnerEntries);
  session.addSignOutHandler(() => deleteAllSurveyDrafts(base.storage));
  session.addSignOutHandler(() => base.sharing.deleteSharedFiles());

  const restoreState = () =>
    Promise.all([
      deviceStatus.readConnection(),
      session.restoreState().then(settingsStore.restoreState),
    ]);

  return {
    ...base,
    database,
    deviceStatus,
    session,
    api,
    account,
    settingsStore,
    resources,
    restoreState,
  };
}
