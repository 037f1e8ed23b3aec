import { z } from 'zod';
import { MINUTE_MS } from './budapest-time.js';
import {
  calendarDateSchema,
  createListSchema,
  instantSchema,
  positionSchema,
} from './common-schemas.js';
import { getDistanceMeters } from './geo.js';

export const DEPARTURES_REFRESH_MS = 15_000;
export const TRIP_REFRESH_MS = 5000;
export const NEARBY_STOP_RADIUS_METERS = 700;
export const MIN_STOP_QUERY_LENGTH = 2;
export const MAX_PLATFORMS_PER_STOP = 30;
// The server's cache and the app's polling each add up to one refresh interval to the data's age.
const LIVE_DATA_MAX_AGE_MS = 4 * DEPARTURES_REFRESH_MS;
// A vehicle stands at the stop for about this long after its departure time.
const DEPARTURE_GRACE_MS = 20_000;

const routeSchema = z.object({ name: z.string(), color: z.string(), textColor: z.string() });

/** All the platforms that share a name. `id` is their ids, joined by commas. */
export const stopSchema = positionSchema.extend({
  id: z.string(),
  name: z.string(),
  routes: z.array(routeSchema),
});
export const stopListSchema = createListSchema(stopSchema);

/** `title` and `description` are plain text. */
export const alertSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  routes: z.array(routeSchema),
});
export const alertListSchema = createListSchema(alertSchema).extend({ fetchedAt: instantSchema });

const stopTimeSchema = z.object({
  scheduledAt: instantSchema,
  predictedAt: instantSchema.nullable(),
});

export const departureListSchema = createListSchema(
  stopTimeSchema.extend({
    tripId: z.string(),
    serviceDate: calendarDateSchema,
    route: routeSchema,
    headsign: z.string(),
    isCancelled: z.boolean(),
  }),
).extend({ alerts: z.array(alertSchema), fetchedAt: instantSchema });

/** Each of `stops` is one platform. */
export const tripSchema = z.object({
  route: routeSchema,
  headsign: z.string(),
  line: z.array(positionSchema),
  stops: z.array(
    stopTimeSchema.extend({ ...positionSchema.shape, id: z.string(), name: z.string() }),
  ),
  vehicle: positionSchema.extend({ updatedAt: instantSchema }).nullable(),
  alerts: z.array(alertSchema),
  fetchedAt: instantSchema,
});

/**
 * The centre of the grid cell, about 1 km wide, that holds `position`. The app asks for a cell's
 * stops and measures the distances itself, so the exact position never leaves the phone.
 */
export const getGridCellCenter = ({ lat, lon }) => ({
  lat: Number(lat.toFixed(2)),
  lon: Number(lon.toFixed(2)),
});

/** The stops within walking distance of `position`, nearest first, with `distanceMeters`. */
export const findNearbyStops = (stops, position) =>
  stops
    .map((stop) => ({ ...stop, distanceMeters: getDistanceMeters(position, stop) }))
    .filter(({ distanceMeters }) => distanceMeters <= NEARBY_STOP_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);

export const isDataLive = (fetchedAt, now) => now - new Date(fetchedAt) <= LIVE_DATA_MAX_AGE_MS;

export const getExpectedTime = ({ predictedAt, scheduledAt }) =>
  new Date(predictedAt ?? scheduledAt);

export const isUpcoming = (stopTime, now) => now - getExpectedTime(stopTime) <= DEPARTURE_GRACE_MS;

/** Whole minutes, rounded down so that nobody misses a departure by trusting it. */
export const getMinutesUntil = (stopTime, now) =>
  Math.max(0, Math.floor((getExpectedTime(stopTime) - now) / MINUTE_MS));

/**
 * `{status, minutes?}`, where `status` is `cancelled`, `stale` (the data is not live), `scheduled`
 * (no prediction), `on_time`, `late` or `early`.
 */
export function getDepartureStatus({ isCancelled, predictedAt, scheduledAt }, isLive) {
  if (isCancelled) return { status: 'cancelled' };
  if (!isLive) return { status: 'stale' };
  if (!predictedAt) return { status: 'scheduled' };
  const delayMinutes = Math.trunc((Date.parse(predictedAt) - Date.parse(scheduledAt)) / MINUTE_MS);
  if (delayMinutes === 0) return { status: 'on_time' };
  return { status: delayMinutes > 0 ? 'late' : 'early', minutes: Math.abs(delayMinutes) };
}
