import {
  alertSchema,
  departureListSchema,
  stopSchema,
  tripSchema,
} from '@kapualj/domain/transport';
import { z } from 'zod';
import { parseGatewayJson, sendGatewayRequest } from './gateway-request.js';
import {
  parseAlerts,
  parseDepartures,
  parsePlatforms,
  parseSearchResult,
  parseTrip,
} from './transport-wire-format.js';

export const TRANSPORT_TIMEOUT_MS = 4000;
const DEPARTURE_WINDOW_MINUTES = 60;

/** Converts a successful response's `data` and checks the result. */
const createResponseSchema = (parseData, resultSchema) =>
  z
    .object({ status: z.literal('OK'), data: z.unknown() })
    .transform(({ data }) => parseData(data))
    .pipe(resultSchema);

// An unknown stop or trip gives `null`.
const notFoundSchema = z
  .object({ status: z.enum(['NOT_FOUND', 'NOT_OPERATING']) })
  .transform(() => null);

const platformListSchema = z.array(stopSchema.loose());

const RESPONSE_SCHEMAS = {
  'stops-for-location': createResponseSchema(parsePlatforms, platformListSchema),
  search: createResponseSchema(parseSearchResult, platformListSchema),
  'alert-search': createResponseSchema(parseAlerts, z.array(alertSchema.loose())),
  'arrivals-and-departures-for-stop': createResponseSchema(
    parseDepartures,
    departureListSchema.pick({ items: true, alerts: true }),
  ).or(notFoundSchema),
  'trip-details': createResponseSchema(parseTrip, tripSchema.omit({ fetchedAt: true })).or(
    notFoundSchema,
  ),
};

/** The client of BKK FUTÁR. `url` ends in `/otp/api/where`. */
export function createTransportGateway({ url, apiKey }) {
  async function callOperation(operation, parameters) {
    const query = new URLSearchParams(
      Object.entries({ key: apiKey, version: 2, includeReferences: true, ...parameters }).flatMap(
        ([name, values]) => [values].flat().map((value) => [name, value]),
      ),
    );
    const response = await sendGatewayRequest('transport', `${url}/${operation}?${query}`, {
      timeoutMs: TRANSPORT_TIMEOUT_MS,
    });
    if (response.status === 404 && operation === 'trip-details') return null;
    return parseGatewayJson('transport', response, RESPONSE_SCHEMAS[operation]);
  }

  return {
    /** `[{id, name, lat, lon, routeIds, routes}]` inside the bounds. */
    fetchPlatforms: ([west, south, east, north]) =>
      callOperation('stops-for-location', {
        lat: (south + north) / 2,
        lon: (west + east) / 2,
        latSpan: (north - south) / 2,
        lonSpan: (east - west) / 2,
      }),

    searchPlatforms: (query) => callOperation('search', { query }),

    fetchDepartures: (platformIds) =>
      callOperation('arrivals-and-departures-for-stop', {
        stopId: platformIds,
        minutesBefore: 1,
        minutesAfter: DEPARTURE_WINDOW_MINUTES,
      }),

    fetchTrip: (tripId, serviceDate) =>
      callOperation('trip-details', { tripId, date: serviceDate.replaceAll('-', '') }),

    /** The city's alerts that have not ended, each with its `routeIds` and `platformIds`. */
    fetchAlerts: () => callOperation('alert-search', { filterClosed: true }),
  };
}
