import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { recordSavedImage } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  pickerSystem,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { BackHandler, Linking, Platform } from 'react-native';
import {
  network,
  pressButton,
  requests,
  setAppState,
  setConnectionType,
  setUpBackend,
  waitForPathname,
} from '../support/app';
import { openAppWithMap } from '../support/app-with-map';

const DESCRIPTION = 'Kátyú a zebra előtt';
const testOnAndroid = Platform.OS === 'android' ? it : it.skip;

const backend = setUpBackend({ isSeeded: false });
let resident;

beforeEach(async () => {
  resident = await backend.signInResident();
});

const listReports = async () => (await resident.get('/reports')).body.items;
const countUploads = () =>
  requests.filter(({ method, path }) => `${method} ${path}` === 'POST /reports').length;

async function startReport(categoryName = /^Út, járda/) {
  await openAppWithMap(backend, '/reports', { resident });
  await pressButton('Új bejelentés');
  await pressButton(categoryName);
}

/** Leaves the photo step, and sets the location by street search without a map gesture. */
async function describeReport() {
  await pressButton('Tovább');
  fireEvent.changeText(await screen.findByLabelText('Utca vagy hely keresése'), 'harsfa 12');
  await pressButton('Hársfa utca 12.');
  await pressButton('Tovább');
  fireEvent.changeText(await screen.findByLabelText('A hiba leírása'), DESCRIPTION);
}

async function submitReport() {
  await pressButton('Beküldés');
  await pressButton('Most nem');
}

async function expectOneSubmittedReport() {
  await screen.findByText('Beküldve');
  const reports = await listReports();
  expect(reports).toHaveLength(1);
  expect(reports[0]).toMatchObject({ description: DESCRIPTION, address: 'Hársfa utca 12.' });
  expect(reports[0].photos).toHaveLength(1);
}

it('sends a report filed offline with its photo, after a kill and a cleared cache directory', async () => {
  await startReport();
  await setConnectionType('none');
  await pressButton('Fénykép készítése');
  await describeReport();
  await submitReport();
  await screen.findByText('Küldésre vár');
  expect(recordSavedImage).toHaveBeenLastCalledWith({
    width: 1200,
    height: 1600,
    byteCount: 422_400,
  });

  for (const entry of Paths.cache.list()) entry.delete();
  await openAppWithMap(backend, '/reports');
  await screen.findByText('Küldésre vár');
  expect(countUploads()).toBe(0);
  await setConnectionType('cellular');
  await expectOneSubmittedReport();
});

it('resumes a draft after a restart, and repeats a lost upload on return to the foreground', async () => {
  await startReport();
  await pressButton('Választás a galériából');
  await describeReport();
  await screen.findByText('19 / 1000 karakter');
  await openAppWithMap(backend, '/reports');
  await pressButton('Bejelentés folytatása');
  const loseResponse = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  network.setState({
    interceptRequest: (request, sendRequest) =>
      sendRequest().then(() => loseResponse(request.method)),
  });
  await submitReport();
  await waitFor(() => expect(loseResponse).toHaveBeenCalledWith('POST'));
  await setAppState('background');
  network.setState({ interceptRequest: null });
  await setAppState('active');
  await expectOneSubmittedReport();
  expect(countUploads()).toBeGreaterThan(1);
});

it.each([
  ['denied', true],
  ['permanently denied', false],
])(
  'links to the settings while the camera is %s, except in the category "other"',
  async (stateName, canAskAgain) => {
    pickerSystem.cameraPermission = { status: 'denied', granted: false, canAskAgain };
    await startReport();
    await pressButton('Tovább fénykép nélkül');
    await screen.findByText(/Ehhez a bejelentéshez fénykép kell/);
    await pressButton('Beállítások megnyitása');
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

    await pressButton('Vissza');
    await pressButton(/^Egyéb/);
    await pressButton('Fénykép készítése');
    await screen.findByText(/fénykép nélkül is folytathatja/);
    await pressButton('Mégse');
    await pressButton('Tovább fénykép nélkül');
    await screen.findByText('Hol van a hiba?');
    expect(launchCameraAsync).not.toHaveBeenCalled();
  },
);

it('attaches a gallery photo with the camera denied and library access limited', async () => {
  pickerSystem.cameraPermission = { status: 'denied', granted: false, canAskAgain: false };
  pickerSystem.libraryPermission = {
    status: 'granted',
    granted: true,
    accessPrivileges: 'limited',
  };
  await startReport();
  await pressButton('Választás a galériából');
  await pressButton('Tovább');
  await screen.findByText('Hol van a hiba?');
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('keeps an unsent report from another account, and deletes it at sign-out after a warning', async () => {
  await startReport();
  await setConnectionType('none');
  await pressButton('Fénykép készítése');
  await describeReport();
  await submitReport();
  await openAppWithMap(backend, '/reports', { resident: await backend.signInResident() });
  await setConnectionType('wifi');
  await screen.findByText('Még nincs bejelentése');

  await setConnectionType('none');
  await openAppWithMap(backend, '/profile', { resident });
  await pressButton('Kijelentkezés');
  await screen.findByText(/1 bejelentését még nem/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Kijelentkezés' }).at(-1));
  await waitFor(() => expect(Paths.document.list()[0].list()).toEqual([]));
  expect(countUploads()).toBe(0);
});

testOnAndroid(
  'goes one step back with the back button, and leaves from the first step',
  async () => {
    const listeners = new Set();
    const spy = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((eventName, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      });
    const pressBackButton = () =>
      act(async () => [...listeners].reverse().some((listener) => listener()));
    await startReport();
    await screen.findByText('Megmutatja fényképen?');
    await pressBackButton();
    await screen.findByText('Milyen hibát lát?');
    await pressBackButton();
    await waitForPathname('/reports');
    spy.mockRestore();
  },
);

testOnAndroid(
  'returns to the flow with the photo after the app was ended behind the camera',
  async () => {
    launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    await startReport();
    await pressButton('Fénykép készítése');
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
    pickerSystem.pendingResult = pickerSystem.result;
    await openAppWithMap(backend, '/');
    await describeReport();
    await submitReport();
    await expectOneSubmittedReport();
  },
);
