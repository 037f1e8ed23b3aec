import { randomUUID } from 'node:crypto';
import { captureException } from '@sentry/react-native';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Modal, Platform } from 'react-native';
import * as ServiceRows from '../../components/settings/ServiceRows';
import { createDatabase } from '../../services/database/database';
import { createReportStore } from '../../services/reports/report-store';
import {
  consoleProblems,
  network,
  openApp,
  pressButton,
  requests,
  setUpBackend,
  testHost,
} from '../support/app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const backend = setUpBackend({ isSeeded: false });
let resident;

beforeEach(async () => {
  resident = await backend.signInResident();
});

const getOpenModal = () => screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
const getProfileStatus = async () => (await resident.get('/me')).status;
const buyTicket = async () =>
  testHost.buyTickets(resident, await testHost.createTestEvent(backend));

async function enqueueUnsendableReport() {
  const database = createDatabase(() => openDatabaseAsync('kapualj.db'));
  await createReportStore({ database }).enqueueReport(resident.user.id, {
    id: randomUUID(),
    category: 'other',
    photoNames: [],
    location: backend.context.districtMap.center,
    description: 'Kidőlt egy tábla.',
  });
  network.setState({
    interceptRequest: ({ path }, sendRequest) =>
      path === '/reports' ? Promise.reject(new TypeError('Network request failed')) : sendRequest(),
  });
}

it('shares the export as a file, then deletes the account after a warning about its ticket', async () => {
  await buyTicket();
  await openApp(backend, '/profile', { resident });

  await pressButton(/^Adataim letöltése/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toContain(resident.user.email);
  await screen.findByRole('button', { name: /^Adataim letöltése/, busy: false });

  await pressButton('Fiók törlése');
  await screen.findByText(/Önnek 1 érvényes jegye van/);
  await pressButton('Végleges törlés');
  await screen.findByText('A fiókját töröltük.');
  expect(new File(shareAsync.mock.calls[0][0]).exists).toBe(false);
  expect(await getProfileStatus()).toBe(401);
});

it("warns about an unsent report at sign-out, which the system's back action cancels", async () => {
  await enqueueUnsendableReport();
  await openApp(backend, '/profile', { resident });
  await waitFor(() => expect(requests.map(({ path }) => path)).toContain('/reports'));

  await pressButton('Kijelentkezés');
  await screen.findByText(/1 bejelentését még nem sikerült elküldeni/);
  fireEvent(getOpenModal(), 'requestClose');
  await waitFor(() => expect(Boolean(getOpenModal())).toBe(false));
  await screen.findByRole('button', { name: 'Kijelentkezés', busy: false });
  expect(await getProfileStatus()).toBe(200);

  await pressButton('Kijelentkezés');
  await screen.findByText('Kijelentkezik?');
  fireEvent.press(within(getOpenModal()).getByRole('button', { name: 'Kijelentkezés' }));
  await waitFor(async () => expect(await getProfileStatus()).toBe(401));
});

it("below the minimum version, opens this platform's store and still shows tickets", async () => {
  await buyTicket();
  const admin = await backend.signInStaff('admin');
  const { body: settings } = await admin.get('/staff/settings');
  const links = {
    ...settings.links,
    appStore: 'https://store.example/ios',
    playStore: 'https://store.example/android',
  };
  await admin.put('/staff/settings', { ...settings, links, minimumAppVersion: '999.0.0' });
  await openApp(backend, '/', { resident });

  await pressButton('Frissítés');
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(`https://store.example/${Platform.OS}`),
  );

  await pressButton('Jegyeim');
  await screen.findByRole('button', { name: /Próbakoncert/ });
});

it('reports an error that a screen throws, and offers a restart', async () => {
  const error = new Error('Injected render failure');
  const spy = jest.spyOn(ServiceRows, 'ServiceRows').mockImplementation(() => {
    throw error;
  });

  await openApp(backend, '/more');
  await pressButton('Újraindítás');

  expect(captureException).toHaveBeenCalledWith(error);
  expect(reloadAppAsync).toHaveBeenCalled();
  spy.mockRestore();
  consoleProblems.length = 0;
});
