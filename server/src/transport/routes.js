import {
  calendarDateSchema,
  latitudeSchema,
  longitudeSchema,
  searchQuerySchema,
} from '@kapualj/domain/common-schemas';
import {
  DEPARTURES_REFRESH_MS,
  MAX_PLATFORMS_PER_STOP,
  MIN_STOP_QUERY_LENGTH,
  TRIP_REFRESH_MS,
  alertListSchema,
  departureListSchema,
  stopListSchema,
  tripSchema,
} from '@kapualj/domain/transport';
import { z } from 'zod';
import { assertFeatureEnabled } from '../config/district-settings.js';
import { assertFound } from '../http/api-error.js';
import { createListParameterSchema } from '../http/list-parameter.js';
import { listDistrictAlerts } from './alerts.js';
import { loadTransportData } from './load-transport-data.js';
import { listGridCellStops, searchStops } from './stops.js';

// Below the app's polling interval, so that every poll moves the vehicle.
const TRIP_MAX_AGE_MS = TRIP_REFRESH_MS - 500;
// With the default limit, one address can use a third of the upstream request cap.
const RATE_LIMIT_DIVISOR = 60;

const transportIdSchema = z.string().regex(/^[\w.:~+-]{1,80}$/);

const positionQuerySchema = z.object({
  lat: z.coerce.number().pipe(latitudeSchema),
  lon: z.coerce.number().pipe(longitudeSchema),
});
const stopQuerySchema = z.object({ q: searchQuerySchema.min(MIN_STOP_QUERY_LENGTH) });
const departureQuerySchema = z.object({
  stopId: createListParameterSchema(transportIdSchema, MAX_PLATFORMS_PER_STOP).refine(
    (platformIds) => platformIds.length > 0,
    'required',
  ),
});
const tripQuerySchema = z.object({ tripId: transportIdSchema, serviceDate: calendarDateSchema });

export function registerTransportRoutes(app, context) {
  // `isCached` is off where the URL, which is the response cache's key, could hold a position.
  function registerRoute(path, { querystring, response, isCached = true }, handleQuery) {
    const config = {
      access: 'public',
      cache: isCached && { tags: ['transport'] },
      rateLimitDivisor: RATE_LIMIT_DIVISOR,
    };
    const schema = { ...(querystring && { querystring }), response: { 200: response } };
    app.get(`/transport${path}`, { config, schema }, async ({ query }, reply) => {
      await assertFeatureEnabled(context, 'transport');
      return { nextCursor: null, ...(await handleQuery(query, reply)) };
    });
  }

  async function loadLiveData(reply, methodName, parameters, maxAgeMs) {
    const entry = await loadTransportData(context, methodName, parameters, maxAgeMs);
    reply.cacheExpiresAt = entry.refreshAt;
    return { ...assertFound(entry.content, 'stop or trip'), fetchedAt: entry.fetchedAt };
  }

  registerRoute(
    '/stops/nearby',
    { querystring: positionQuerySchema, response: stopListSchema, isCached: false },
    async (position) => ({ items: await listGridCellStops(context, position) }),
  );

  registerRoute(
    '/stops',
    { querystring: stopQuerySchema, response: stopListSchema },
    async ({ q }) => ({
      items: await searchStops(context, q),
    }),
  );

  registerRoute(
    '/departures',
    { querystring: departureQuerySchema, response: departureListSchema },
    ({ stopId }, reply) => loadLiveData(reply, 'fetchDepartures', [stopId], DEPARTURES_REFRESH_MS),
  );

  registerRoute(
    '/trip',
    { querystring: tripQuerySchema, response: tripSchema },
    ({ tripId, serviceDate }, reply) =>
      loadLiveData(reply, 'fetchTrip', [tripId, serviceDate], TRIP_MAX_AGE_MS),
  );

  registerRoute('/alerts', { response: alertListSchema }, () => listDistrictAlerts(context));
}
