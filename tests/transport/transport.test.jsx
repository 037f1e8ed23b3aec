import { DEPARTURES_REFRESH_MS } from '@kapualj/domain/transport';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockLocation, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';
import { DistrictMap } from '../../components/map/DistrictMap';
import { openApp, pressButton, setAppState, setUpBackend, testHost } from '../support/app';
import { createSampleMapTiles, layOutMap } from '../support/map';

const backend = setUpBackend({ isSeeded: false });

/** Returns a function that counts the running interval timers of `intervalMs`. */
function trackIntervalTimers(intervalMs) {
  const started = jest.spyOn(globalThis, 'setInterval').mock;
  const cleared = jest.spyOn(globalThis, 'clearInterval').mock;
  return () =>
    started.results.filter(
      ({ value }, index) =>
        started.calls[index][1] === intervalMs && !cleared.calls.flat().includes(value),
    ).length;
}

test('acceptance 10: asks once for the location, then for a stop search', async () => {
  await openApp(backend, '/transport');
  await screen.findByText('Keressen rá egy megállóra');
  fireEvent.changeText(screen.getByLabelText('Megálló keresése'), 'piac');
  await pressButton(/Piac tér/);
  await pressButton('Hozzáadás a kedvencekhez');
  await screen.findByRole('button', { name: 'Eltávolítás a kedvencek közül' });

  mockLocation.canAskAgain = false;
  await openApp(backend, '/transport');
  await screen.findByText('Piac tér');
  await pressButton('Beállítások megnyitása');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('polls departures only while they are in view, and moves the vehicle of a trip', async () => {
  const countPollTimers = trackIntervalTimers(DEPARTURES_REFRESH_MS);
  const waitForPollTimers = (count) => waitFor(() => expect(countPollTimers()).toBe(count));
  mockLocation.promptAnswer = 'granted';
  await openApp(backend, '/transport', { services: { mapTiles: createSampleMapTiles() } });
  await waitForPollTimers(4);
  await setAppState('background');
  await waitForPollTimers(0);
  await setAppState('active');
  await waitForPollTimers(4);

  await waitFor(() => fireEvent.press(screen.getAllByText(/Pontos|késés/)[0]));
  await layOutMap();
  await waitForPollTimers(0);
  const getVehicle = () => screen.UNSAFE_getByType(DistrictMap).props.vehicle;
  const firstVehicle = getVehicle();
  backend.clock.advanceBy(30 * 60_000);
  await waitFor(() => expect(getVehicle().lat).not.toBe(firstVehicle.lat));
});

test('says so when the transport service is down', async () => {
  backend.mocks.transport.addFault({ mode: 'fail' });
  mockLocation.status = 'granted';
  await openApp(backend, '/transport');
  expect(await screen.findByText(/A BKK adatai most nem érhetők el/)).toBeOnTheScreen();
});

test("shows the nearest stop's departures on a place", async () => {
  const { id } = await testHost.createTestPlace(backend, { lat: 47.5295, lon: 19.0598 });
  await openApp(backend, `/places/${id}`);
  await screen.findByText('Indulások a helyszíntől');
  expect(screen.getByRole('button', { name: /Révész tér/ })).toBeOnTheScreen();
  expect(await screen.findAllByText(/Pontos|késés|Menetrend szerint|Kimarad/)).toHaveLength(3);
});
