import { createContext, use, useSyncExternalStore } from 'react';
import { useDeferredSend } from '../hooks/useDeferredSend';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const SettingsContext = createContext(null);

export function SettingsProvider({ children }) {
  const { subscribe, getState, sendChanges, updateSettings } = useServices().settingsStore;
  const { isSignedIn } = useSession();
  const { settings, unsentChanges } = useSyncExternalStore(subscribe, getState);
  useDeferredSend(sendChanges, isSignedIn && Object.keys(unsentChanges).length > 0);

  return <SettingsContext value={{ settings, updateSettings }}>{children}</SettingsContext>;
}

/** `{settings: {topics, theme, dataSaver}, updateSettings(changes)}` */
export const useSettings = () => use(SettingsContext);
