import { screen, waitFor } from '@testing-library/react-native';
import { mockLocation, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';
import { consoleProblems, openApp, pressButton, setAppState, setUpBackend } from '../support/app';
import { createSampleMapTiles, layOutMap } from '../support/map';

function mockRecordEvaluation(name) {
  globalThis.evaluatedMapModules = [...(globalThis.evaluatedMapModules ?? []), name];
  return jest.requireActual(name);
}
jest.mock('fflate', () => mockRecordEvaluation('fflate'));
jest.mock('supercluster', () => mockRecordEvaluation('supercluster'));
jest.mock('@mapbox/vector-tile', () => mockRecordEvaluation('@mapbox/vector-tile'));
jest.mock('../../components/map/rendering/skia-drawing', () =>
  mockRecordEvaluation('../../components/map/rendering/skia-drawing'),
);

const backend = setUpBackend();

const openWithMap = (link, mapTiles = createSampleMapTiles()) =>
  openApp(backend, link, { services: { mapTiles } });
const waitForWatcherCount = (count) =>
  waitFor(() => expect(mockLocation.watchers.size).toBe(count));

test('evaluates no map code and reads no tile before a map is opened', async () => {
  const mapTiles = createSampleMapTiles();
  await openWithMap('/', mapTiles);
  expect(globalThis.evaluatedMapModules).toBeUndefined();
  expect(mapTiles.readArchive).not.toHaveBeenCalled();

  await pressButton('Térkép', 'tab');
  await layOutMap();
  expect(globalThis.evaluatedMapModules).toHaveLength(4);
  expect(mapTiles.readArchive).toHaveBeenCalledTimes(1);
});

test('prompts only on request, and watches the position only while the map is in view', async () => {
  mockLocation.promptAnswer = 'granted';
  await openWithMap('/map');
  await layOutMap();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await pressButton('Saját helyzetem');
  await waitForWatcherCount(1);
  await setAppState('background');
  await waitForWatcherCount(0);
  await setAppState('active');
  await waitForWatcherCount(1);
  await pressButton('Több', 'tab');
  await waitForWatcherCount(0);
});

test('leads to the system settings when the permission is permanently denied', async () => {
  Object.assign(mockLocation, { status: 'denied', canAskAgain: false });
  await openWithMap('/map');
  await layOutMap();
  await pressButton('Saját helyzetem');
  await pressButton('Beállítások megnyitása');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('keeps the native map view behind the list, hidden from screen readers', async () => {
  await openWithMap('/map');
  await layOutMap();
  await pressButton('Listanézet');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Nagyítás' })).toBeNull());
  const surface = screen.getByTestId('map-surface', { includeHiddenElements: true });
  for (let element = surface; element; element = element.parent) {
    if (typeof element.type === 'string') expect(element).not.toHaveStyle({ display: 'none' });
  }
});

test('keeps the list usable when the archive cannot be read', async () => {
  await openWithMap('/map', {
    ...createSampleMapTiles(),
    readArchive: () => Promise.reject(new Error('No space left')),
  });
  await screen.findByText(/A térkép most nem jeleníthető meg/);
  await pressButton('Listanézet');
  expect(await screen.findByRole('button', { name: /^Kisrév Kávézó/ })).toBeOnTheScreen();
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('No space left')]);
});
