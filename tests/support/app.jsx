import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Constants from 'expo-constants';
import { getLinkingURL } from 'expo-linking';
import { usePathname } from 'expo-router';
import { Linking } from 'react-native';
import { Root } from '../../register-app';
import { createDeviceServices } from '../../services/device/device-services';
import { abandonRequests, network } from './network';

export { setAppState } from './app-state';
export { setUpBackend, testHost } from './backend';
export { consoleProblems } from './console-problems';
export { network, requests } from './network';

// With a cold cache, loading the screens blocks the process for longer than a request may take.
const routes = require.context('../../app', true, /\.jsx?$/);
routes.keys().forEach(routes);

async function closeApp() {
  await cleanupAsync();
  abandonRequests();
}
afterEach(closeApp);

const reportPathname = jest.fn();
function PathnameProbe() {
  reportPathname(usePathname());
  return null;
}

async function saveSession(tokenStore, { accessToken, refreshToken, user }) {
  await tokenStore.writeTokens(JSON.stringify({ accessToken, refreshToken, endedTokens: [] }));
  await AsyncStorage.setItem('user', JSON.stringify(user));
}

/**
 * Cold-starts the app on the production entry's services, keeping what earlier starts in this test
 * saved. `link` is a route or a whole URL. Options: `resident` (from `backend.signInResident()`),
 * and `services` to override.
 */
export async function openApp(backend, link = '/', { resident, services } = {}) {
  await closeApp();
  const url = link.startsWith('/') ? `kapualj://${link}` : link;
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  Constants.expoConfig.extra.apiUrl = backend.url;
  const platformServices = { ...createDeviceServices(), ...services };
  if (resident) await saveSession(platformServices.tokenStore, resident);
  render(
    <>
      <Root platformServices={platformServices} />
      <PathnameProbe />
    </>,
  );
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
}

export const waitForPathname = (pathname) =>
  waitFor(() => expect(reportPathname).toHaveBeenLastCalledWith(pathname));

/** Waits until the control with this accessible `name` is enabled, then presses it. */
export const pressButton = (name, role = 'button') =>
  waitFor(() => void fireEvent.press(screen.getByRole(role, { name, disabled: false })));

/** `wifi`, `cellular` or `none`. */
export const setConnectionType = (connectionType) =>
  act(async () => network.setState({ connectionType }));
