import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { openApp, pressButton, setUpBackend, waitForPathname } from '../support/app';
import { requestNavigation } from '../support/web-view';

const PAGE_URL = 'https://ugyek.example/belepes?vissza=%2Fa%3Fb%3D1%26c%3D100%25';
const backend = setUpBackend({ isSeeded: false });

async function openBrowser(url) {
  await openApp(backend, '/', { resident: await backend.signInResident() });
  await act(async () => router.push({ pathname: '/browser', params: { url } }));
}

const emitEvent = (name, event) => fireEvent(screen.getByTestId('web-view'), name, event);

it('loads the exact address with no token, and hands other links to the system', async () => {
  await openBrowser(PAGE_URL);
  expect(screen.getByTestId('web-view').props.source).toEqual({ uri: PAGE_URL });
  const systemUrls = [
    'tel:+3611234567',
    'sms:+36301234567',
    'dap://login',
    'http://ugyek.example/',
  ];

  expect(await requestNavigation('https://kau.example/')).toBe(true);
  for (const url of [...systemUrls, 'file:///data/kapualj.db']) {
    expect(await requestNavigation(url)).toBe(false);
  }
  await pressButton('Megnyitás böngészőben');
  expect(Linking.openURL.mock.calls.flat()).toEqual([...systemUrls, PAGE_URL]);

  Linking.openURL.mockRejectedValueOnce(new Error('No app handles this scheme'));
  await requestNavigation('bank://confirm');
  await screen.findByText(/^Nincs olyan alkalmazás/);
});

it('shows the host and progress, goes back, and retries a failed page', async () => {
  const pressBack = (buttonName) =>
    Platform.OS === 'android'
      ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
      : pressButton(buttonName);
  await openBrowser(PAGE_URL);
  emitEvent('loadProgress', { nativeEvent: { progress: 0.4 } });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  emitEvent('navigationStateChange', { url: 'https://kau.example/a', canGoBack: true });
  expect(screen.getByText('kau.example')).toBeOnTheScreen();
  await pressBack('Előző oldal');
  expect(WebView.goBack).toHaveBeenCalledTimes(1);

  emitEvent('error');
  await screen.findByText('Az oldal nem töltődött be');
  await pressButton('Újrapróbálom');
  expect(screen.getByTestId('web-view').props.source).toEqual({ uri: 'https://kau.example/a' });
  await pressBack('Bezárás');
  await waitForPathname('/');
});

it('refuses to open an address that is not HTTPS', async () => {
  await openBrowser('http://ugyek.example/');
  await screen.findByText('Ez az oldal nem nyitható meg');
  expect(screen.queryByTestId('web-view')).toBeNull();
});
