import {
  DEPARTURES_REFRESH_MS,
  TRIP_REFRESH_MS,
  alertListSchema,
  departureListSchema,
  findNearbyStops,
  getGridCellCenter,
  isDataLive,
  stopListSchema,
  tripSchema,
} from '@kapualj/domain/transport';
import { buildPath } from '../utils/build-path';
import { useCachedResource } from './useCachedResource';
import { useNow } from './useNow';

const COUNTDOWN_INTERVAL_MS = 5000;

const getDeparturesPath = (stopId) =>
  stopId ? buildPath('/transport/departures', { stopId }) : null;

/** A resource that is polled while its screen is in view, with `now` and `isLive`. */
function useLiveResource(path, schema, pollIntervalMs) {
  const resource = useCachedResource(path, { schema, pollIntervalMs });
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const isLive = !resource.isOffline && isDataLive(resource.data?.fetchedAt, now);
  return { ...resource, now, isLive };
}

export const useDepartures = (stopId) =>
  useLiveResource(getDeparturesPath(stopId), departureListSchema, DEPARTURES_REFRESH_MS);

/** When the departures that another component polls for `stopId` were fetched. */
export const useDeparturesFetchTime = (stopId) =>
  useCachedResource(getDeparturesPath(stopId), { schema: departureListSchema }).data?.fetchedAt;

export const useTrip = (tripId, serviceDate) =>
  useLiveResource(
    buildPath('/transport/trip', { tripId, serviceDate }),
    tripSchema,
    TRIP_REFRESH_MS,
  );

/** A resource with the `stops` near `position`, nearest first. Without a position it is idle. */
export function useNearbyStops(position) {
  const resource = useCachedResource(
    position ? buildPath('/transport/stops/nearby', getGridCellCenter(position)) : null,
    { schema: stopListSchema, keepPreviousData: true },
  );
  const stops = position && resource.data ? findNearbyStops(resource.data.items, position) : [];
  return { ...resource, stops };
}

export const useStopSearch = (query) =>
  useCachedResource(buildPath('/transport/stops', { q: query }), {
    schema: stopListSchema,
    isPersisted: false,
    keepPreviousData: true,
  });

export const useTransportAlerts = () =>
  useCachedResource('/transport/alerts', { schema: alertListSchema, isLive: true });
