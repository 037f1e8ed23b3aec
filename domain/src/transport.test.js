import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceMeters } from './geo.js';
import {
  NEARBY_STOP_RADIUS_METERS,
  findNearbyStops,
  getDepartureStatus,
  getMinutesUntil,
  isDataLive,
  isUpcoming,
} from './transport.js';

const toInstant = (time) => time && `2027-03-12T${time}.000Z`;
const createDeparture = (predictedTime) => ({
  scheduledAt: toInstant('10:00:00'),
  predictedAt: toInstant(predictedTime),
});

describe('getDepartureStatus', () => {
  it.each([
    [null, { status: 'scheduled' }],
    ['10:00:59', { status: 'on_time' }],
    ['09:59:10', { status: 'on_time' }],
    ['10:03:10', { status: 'late', minutes: 3 }],
    ['09:58:00', { status: 'early', minutes: 2 }],
  ])('classifies a 10:00 departure predicted for %s', (predictedTime, expected) => {
    expect(getDepartureStatus(createDeparture(predictedTime), true)).toEqual(expected);
  });

  it('drops a prediction from stale data, but not a cancellation', () => {
    const departure = createDeparture('10:00:00');
    expect(getDepartureStatus(departure, false).status).toBe('stale');
    expect(getDepartureStatus({ ...departure, isCancelled: true }, false).status).toBe('cancelled');
  });
});

it('counts down to the predicted time, also after the scheduled one', () => {
  const now = new Date(toInstant('10:01:00'));
  expect(isUpcoming(createDeparture(null), now)).toBe(false);
  expect(isUpcoming(createDeparture('10:03:50'), now)).toBe(true);
  expect(getMinutesUntil(createDeparture('10:03:50'), now)).toBe(2);
  expect(getMinutesUntil(createDeparture('10:00:50'), now)).toBe(0);
});

it('treats data as live for a minute', () => {
  const fetchedAt = toInstant('10:00:00');
  expect(isDataLive(fetchedAt, new Date(toInstant('10:01:00')))).toBe(true);
  expect(isDataLive(fetchedAt, new Date(toInstant('10:01:01')))).toBe(false);
});

it('lists exactly the stops within the radius, nearest first', () => {
  const positions = fc.record({
    lat: fc.double({ min: 47.49, max: 47.5, noNaN: true }),
    lon: fc.double({ min: 19.06, max: 19.08, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(positions), positions, (stops, position) => {
      const expected = stops
        .map((stop) => getDistanceMeters(position, stop))
        .filter((distance) => distance <= NEARBY_STOP_RADIUS_METERS)
        .sort((first, second) => first - second);
      expect(findNearbyStops(stops, position).map((stop) => stop.distanceMeters)).toEqual(expected);
    }),
  );
});
