import { act, screen, waitFor } from '@testing-library/react-native';
import * as notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import {
  pressButton,
  requests,
  setAppState,
  setUpBackend,
  testHost,
  waitForPathname,
} from '../support/app';
import { openAppWithMap } from '../support/app-with-map';

const { pushSystem } = notifications;

const SWITCH_NAME = 'Értesítések ezen a készüléken';

const backend = setUpBackend({ isSeeded: false });
let resident;

beforeEach(async () => {
  resident = await backend.signInResident();
});

const waitForServerTokens = (expectedTokens) =>
  waitFor(async () => {
    const rows = await backend.database.queryRows({ text: 'SELECT token FROM push_devices' });
    expect(Array.from(rows, ({ token }) => token)).toEqual(expectedTokens);
  });

async function returnToApp() {
  await setAppState('background');
  await setAppState('active');
}

/** Files a report, has staff resolve it, and returns the message that the relay received. */
async function resolveNewReport() {
  const report = await testHost.fileReport(resident);
  await testHost.setReportStatus(
    await backend.signInStaff('report_handler'),
    report,
    'resolved',
    'Betömtük.',
  );
  await backend.runDueJobs();
  return backend.mocks.push.messages[0];
}

async function openWithPush() {
  pushSystem.permission = pushSystem.promptResult;
  await openAppWithMap(backend, '/', { resident });
  await waitForServerTokens(['device-token']);
}

it('counts a push about a resolved report on the bell, and opens the timeline at a tap', async () => {
  await openWithPush();
  const message = await resolveNewReport();
  await act(async () => notifications.receiveNotification(message));
  await screen.findByRole('button', { name: 'Értesítések, 1 olvasatlan' });
  const [handler] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });

  await act(async () => notifications.tapNotification(message));
  await screen.findByText('Megoldva');
  await screen.findByText('Betömtük.');
});

it('opens the screen of the message that cold-starts the app, once, and marks it read', async () => {
  await openWithPush();
  const message = await resolveNewReport();
  await screen.unmountAsync();
  notifications.tapNotification(message);
  await openAppWithMap(backend, '/');
  await screen.findByText('Betömtük.');
  expect(pushSystem.lastResponse).toBeNull();
  await waitFor(async () =>
    expect((await resident.get('/me/notifications')).body.unreadCount).toBe(0),
  );
  await pressButton('Vissza');
  await waitForPathname('/');
});

it('asks a guest for nothing, and opens the inbox for a message without an app route', async () => {
  await openAppWithMap(backend, '/');
  await act(async () => notifications.tapNotification({ data: { url: 'tel:112' } }));
  await waitForPathname('/inbox');
  expect(requests.filter(({ path }) => /^\/(me|reports)/.test(path))).toEqual([]);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('registers when switched on, follows a new token, and unregisters when switched off', async () => {
  await openAppWithMap(backend, '/settings/notifications', { resident });
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await pressButton(SWITCH_NAME, 'switch');
  await waitForServerTokens(['device-token']);
  expect(notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(
    Platform.OS === 'android',
  );
  pushSystem.token = 'rotated-token';
  await returnToApp();
  await waitForServerTokens(['rotated-token']);
  await pressButton(SWITCH_NAME, 'switch');
  await waitForServerTokens([]);
});

it('shows push as off after a denial, and as on once the system settings allow it', async () => {
  const grantedPermission = pushSystem.promptResult;
  pushSystem.promptResult = { status: 'denied', granted: false, canAskAgain: false };
  await openAppWithMap(backend, '/settings/notifications', { resident });
  await pressButton(SWITCH_NAME, 'switch');
  await pressButton('Beállítások megnyitása');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  pushSystem.permission = grantedPermission;
  await returnToApp();
  await screen.findByRole('switch', { name: SWITCH_NAME, checked: true });
  await waitForServerTokens(['device-token']);
});

it('shows push as unavailable in a build without credentials, and still fills the inbox', async () => {
  pushSystem.token = null;
  await resolveNewReport();
  await openAppWithMap(backend, '/inbox', { resident });
  await screen.findByText('A bejelentett hibát megoldottuk');
  await pressButton('Értesítési beállítások');
  await pressButton(SWITCH_NAME, 'switch');
  await screen.findByText(/jelenleg nem érhetők el/);
});
