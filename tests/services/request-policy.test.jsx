import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { act, render } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { openDatabaseAsync } from 'expo-sqlite';
import { z } from 'zod';
import { DataProviders } from '../../context/DataProviders';
import { useSettings } from '../../context/SettingsContext';
import { useNow } from '../../hooks/useNow';
import { useOfflinePrefetch } from '../../hooks/useOfflinePrefetch';
import { usePagedResource } from '../../hooks/usePagedResource';
import { createDeviceServices } from '../../services/device/device-services';
import { setAppState } from '../support/app-state';
import { network, requests } from '../support/network';

// These tests cover hours of timers, so they run on a fake clock and answer requests in process.
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const PAGES_BY_PATH = {
  '/list': { items: [{ id: 1 }, { id: 2 }], nextCursor: 'b' },
  '/list?cursor=b': { items: [{ id: 2 }, { id: 3 }], nextCursor: null },
};

const answerRequest = async ({ path }) => ({
  status: 200,
  headers: new Map(),
  text: async () => JSON.stringify(PAGES_BY_PATH[path] ?? {}),
});
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The paths requested since the last call, once `durationMs` more has passed. */
async function takePaths(durationMs = 1) {
  await advanceTime(durationMs);
  return requests.splice(0).map(({ path }) => path);
}

async function renderList(options) {
  const reportState = jest.fn();
  function List() {
    useOfflinePrefetch();
    useNow();
    reportState({
      ...useSettings(),
      ...usePagedResource('/list', { schema: z.any(), ...options }),
    });
    return null;
  }
  const services = { ...createDeviceServices(), apiUrl: 'https://api.example' };
  const ServicesWrapper = (props) => <DataProviders platformServices={services} {...props} />;
  const { rerender } = render(<List />, { wrapper: ServicesWrapper });
  await advanceTime(1);
  await advanceTime(1);
  return {
    getState: () => reportState.mock.lastCall[0],
    setFocused(isFocused) {
      useIsFocused.mockReturnValue(isFocused);
      rerender(<List />);
    },
  };
}

beforeEach(async () => {
  await openDatabaseAsync('kapualj.db');
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  useIsFocused.mockReturnValue(true);
  network.setState({ interceptRequest: answerRequest });
});
afterEach(() => jest.useRealTimers());

it('polls only in view, and holds no timer and sends no request in the background', async () => {
  const list = await renderList({ pollIntervalMs: 1000 });
  expect(await takePaths(2000)).toEqual(['/list', '/list', '/list']);
  list.setFocused(false);
  expect(await takePaths(MINUTE_MS)).not.toContain('/list');
  list.setFocused(true);
  expect(await takePaths()).toEqual(['/list']);

  await setAppState('background');
  expect(jest.getTimerCount()).toBe(0);
  await act(async () => network.setState({ connectionType: 'none' }));
  await act(async () => network.setState({ connectionType: 'wifi' }));
  expect(await takePaths(60 * MINUTE_MS)).toEqual([]);
  await setAppState('active');
  expect(await takePaths()).toEqual(['/list']);
});

it('with data saver, fetches a list again only when pulled or after 30 minutes', async () => {
  const firstStart = await renderList();
  await act(() => firstStart.getState().updateSettings({ dataSaver: true }));
  await takePaths();

  const list = await renderList();
  expect(list.getState().items).toHaveLength(2);
  async function returnToScreen(elapsedMs) {
    list.setFocused(false);
    await advanceTime(elapsedMs);
    list.setFocused(true);
    return takePaths();
  }
  expect(await returnToScreen(29 * MINUTE_MS)).toEqual([]);
  expect(await returnToScreen(MINUTE_MS)).toEqual(['/list']);
  await act(list.getState().refresh);
  expect(await takePaths()).toEqual(['/list']);
});

it('treats a connection that passes nothing as offline, and recovers by itself', async () => {
  const list = await renderList();
  await act(async () => list.getState().loadMore());
  await advanceTime(1);
  const { items, updatedAt } = list.getState();
  expect(items).toEqual([{ id: 1 }, { id: 2 }, { id: 3 }]);

  network.setState({ interceptRequest: () => new Promise(() => {}) });
  const restarted = await renderList();
  expect(restarted.getState().items).toHaveLength(2);
  await advanceTime(20_000);
  await act(async () => restarted.getState().loadMore());
  await advanceTime(1);
  expect(restarted.getState()).toMatchObject({ items, updatedAt, isOffline: true });

  network.setState({ interceptRequest: answerRequest });
  await advanceTime(30_000);
  expect(restarted.getState().isOffline).toBe(false);
});
