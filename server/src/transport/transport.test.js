import { freezeClock } from '@kapualj/dev/testing/frozen-clock';
import { getSuccessBody } from '@kapualj/dev/testing/http-client';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { getDistanceMeters, isInsideBoundary } from '@kapualj/domain/geo';
import { findNearbyStops, getDepartureStatus } from '@kapualj/domain/transport';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { sql } from '../database/sql.js';
import { groupPlatforms } from './group-platforms.js';

const backend = setUpBackend();
const getData = (path, query) =>
  getSuccessBody(backend.guest.get(`/transport${path}?${new URLSearchParams(query)}`));
const findStop = async (q) => (await getData('/stops', { q })).items[0];

beforeAll(() => {
  freezeClock(backend.clock);
  backend.clock.setTime('2027-03-12T08:41:00Z');
});

describe('stops', () => {
  it('finds the same stop by position and by a name typed without accents', async () => {
    const position = { lat: 47.529876, lon: 19.059876 };
    const [nearestStop] = findNearbyStops(
      (await getData('/stops/nearby', position)).items,
      position,
    );
    expect(nearestStop).toMatchObject(await findStop('REVESZ'));
    expect(nearestStop.routes.map(({ name }) => name)).toEqual(['9', '83']);
    expect(backend.mocks.transport.getRequestCount('/search')).toBe(0);
  });

  it('neither stores nor forwards an exact position', async () => {
    const path = '/transport/stops/nearby?lat=47.523456&lon=19.073456';
    await getSuccessBody(backend.guest.get(path));
    const rows = await backend.database.queryRows(sql`SELECT * FROM gateway_cache`);
    const upstreamQuery = backend.mocks.transport.lastQueries.get('stops-for-location');
    expect(Number(upstreamQuery.lat)).toBeCloseTo(47.52, 6);
    expect(JSON.stringify([rows, upstreamQuery])).not.toMatch(/47\.523456|19\.073456/);
    expect(backend.context.responseCache.get(path)).toBeUndefined();
  });

  it('asks the service for a stop outside the district, but not for a position abroad', async () => {
    expect((await findStop('belváros')).name).toBe('Belváros');
    const requestCount = backend.mocks.transport.getRequestCount();
    expect((await getData('/stops/nearby', { lat: 35.68, lon: 139.69 })).items).toEqual([]);
    expect(backend.mocks.transport.getRequestCount()).toBe(requestCount);
  });

  it('puts each platform in one stop, whatever their order', () => {
    const platforms = fc.uniqueArray(
      fc.record({
        id: fc.nat(99).map(String),
        name: fc.constantFrom('Rákóczi tér', 'Rákóczi tér M', 'Uránia'),
        lat: fc.constantFrom(47.49, 47.491, 47.55),
        lon: fc.constant(19.07),
        routes: fc.constant([]),
      }),
      { selector: ({ id }) => id },
    );
    fc.assert(
      fc.property(platforms, (items) => {
        const stops = groupPlatforms(items);
        expect(groupPlatforms(items.toReversed())).toEqual(stops);
        expect(stops.flatMap(({ id }) => id.split(',')).sort()).toEqual(
          items.map(({ id }) => id).sort(),
        );
        expect(stops).toHaveLength(
          new Set(items.map(({ name, lat }) => `${name[0]} ${lat > 47.5}`)).size,
        );
      }),
    );
  });
});

it('lists live, late, scheduled and cancelled departures without revealing the key', async () => {
  const board = await getData('/departures', { stopId: (await findStop('révész')).id });
  const statuses = new Set(
    board.items.map((departure) => getDepartureStatus(departure, true).status),
  );
  expect(statuses).toEqual(new Set(['on_time', 'late', 'scheduled', 'cancelled']));
  expect(JSON.stringify(board)).not.toContain(backend.context.settings.transport.apiKey);
});

it('follows a vehicle from outside the district to its stop', async () => {
  const stop = await findStop('révész');
  const { items } = await getData('/departures', { stopId: stop.id });
  const { tripId, serviceDate, predictedAt } = items.findLast((item) => item.predictedAt);
  const { vehicle } = await getData('/trip', { tripId, serviceDate });
  expect(isInsideBoundary(vehicle, backend.context.districtMap.boundary)).toBe(false);

  backend.clock.setTime(predictedAt);
  const trip = await getData('/trip', { tripId, serviceDate });
  const platform = trip.stops.find(({ name }) => name === stop.name);
  expect(getDistanceMeters(trip.vehicle, platform)).toBeLessThan(10);
  expect(getDistanceMeters(trip.line[0], trip.stops[0])).toBeLessThan(10);
});

it("gives an alert's HTML as text", async () => {
  const [alert] = (await getData('/alerts')).items;
  expect(alert.description).toMatch(
    /^Burkolatjavítás miatt a 9-es busz vasárnap 8\sés 16 óra[^<&]+$/,
  );
});

it.each([
  ['/departures?stopId=BKK_X', 404],
  ['/trip?tripId=BKK_X&serviceDate=2027-03-12', 404],
  ['/departures?stopId=a%26key=b', 400],
  ['/departures?stopId=,', 400],
  ['/trip?tripId=BKK_X&serviceDate=20270312', 400],
  ['/stops/nearby?lat=north&lon=19', 400],
])('answers %s with %i', async (path, expected) => {
  expect((await backend.guest.get(`/transport${path}`)).status).toBe(expected);
});
