import { createStore } from '@kapualj/domain/create-store';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Observable `{isOnline, isCellular, isAppActive}`. */
export function createDeviceStatus() {
  // The default reachability check polls a third party's server, in the background too.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore({ isOnline: true, isCellular: false, isAppActive: true });

  const setConnection = ({ isConnected, type }) =>
    store.setState({ isOnline: isConnected !== false, isCellular: type === 'cellular' });
  // iOS is `inactive` under a system sheet, while the app is still in view.
  const setAppState = (appState) => store.setState({ isAppActive: appState !== 'background' });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    readConnection: async () => setConnection(await NetInfo.fetch()),

    /** Returns the function that stops monitoring. */
    startMonitoring() {
      setAppState(AppState.currentState);
      const removeConnectionListener = NetInfo.addEventListener(setConnection);
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        setAppState(appState);
        // iOS delivers no connection change to a suspended app.
        if (appState === 'active') NetInfo.refresh();
      });
      return () => {
        removeConnectionListener();
        appStateSubscription.remove();
      };
    },
  };
}
