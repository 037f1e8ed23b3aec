import { freezeClock } from '@kapualj/dev/testing/frozen-clock';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { beforeEach, expect, it, vi } from 'vitest';
import { sql } from '../database/sql.js';
import { MAX_UPSTREAM_REQUESTS_PER_MINUTE, loadTransportData } from './load-transport-data.js';

const PLATFORM_ID = 'BKK_F00901';
const backend = setUpBackend();
let initialRequestCount;

const getDepartures = (stopId = PLATFORM_ID) =>
  backend.guest.get(`/transport/departures?stopId=${stopId}`);
const getUpstreamRequestCount = () =>
  backend.mocks.transport.getRequestCount() - initialRequestCount;

beforeEach(async () => {
  freezeClock(backend.clock);
  // The sweep deletes what the previous test cached.
  await backend.advanceClock(120);
  initialRequestCount = backend.mocks.transport.getRequestCount();
});

it('sends one upstream request per 15 s for a stop, however many clients and processes ask', async () => {
  // A direct call bypasses the response cache, as another process would.
  const loadInOtherProcess = () =>
    loadTransportData(backend.context, 'fetchDepartures', [[PLATFORM_ID]], 15_000);
  for (const [elapsedMs, expectedCount] of [
    [0, 1],
    [14_999, 1],
    [1, 2],
  ]) {
    backend.clock.advanceBy(elapsedMs);
    await Promise.allSettled(
      Array.from({ length: 30 }, (_, index) =>
        index % 3 ? getDepartures() : loadInOtherProcess(),
      ),
    );
    expect(getUpstreamRequestCount()).toBe(expectedCount);
  }
  expect((await getDepartures()).body.fetchedAt).toBe(backend.clock.now().toISOString());
});

it('serves the last answer with its age while the service fails, and recovers', async () => {
  const { body } = await getDepartures();
  backend.mocks.transport.addFault({ mode: 'fail', count: 1 });
  backend.clock.advanceBy(300_000);
  expect((await getDepartures()).body).toEqual(body);
  backend.clock.advanceBy(15_000);
  expect((await getDepartures()).body.fetchedAt).toBe(backend.clock.now().toISOString());
});

it('answers 503 after a stall, serves other routes meanwhile, and does not retry at once', async () => {
  backend.mocks.transport.addFault({ mode: 'stall' });
  const responsePromise = getDepartures();
  await vi.waitUntil(() => getUpstreamRequestCount() === 1, { timeout: 60_000 });
  expect((await backend.guest.get('/news')).status).toBe(200);
  for (const { status, body } of [await responsePromise, await getDepartures()]) {
    expect([status, body.code]).toEqual([503, 'transport_unavailable']);
  }
  expect(getUpstreamRequestCount()).toBe(1);
});

it('stops at the cap until the next minute', async () => {
  await getDepartures();
  await backend.database.execute(
    sql`UPDATE transport_request_count SET request_count = ${MAX_UPSTREAM_REQUESTS_PER_MINUTE - 1}`,
  );
  expect((await getDepartures('BKK_F00902')).status).toBe(200);
  expect((await getDepartures('BKK_F00903')).status).toBe(503);
  expect(getUpstreamRequestCount()).toBe(2);
  backend.clock.advanceBy(60_000);
  expect((await getDepartures('BKK_F00903')).status).toBe(200);
});
