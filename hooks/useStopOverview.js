import { useEffect } from 'react';
import { useFavoriteStops } from './useFavoriteStops';
import { useDeparturesFetchTime, useNearbyStops } from './useTransport';
import { useUserLocation } from './useUserLocation';

// Each stop on the screen is polled.
const MAX_NEARBY_STOP_COUNT = 4;

/** The favourite stops and the other nearby ones. The first use asks for the location permission. */
export function useStopOverview({ isEnabled }) {
  const location = useUserLocation({ isEnabled });
  const { status, position, requestPosition } = location;
  const favorites = useFavoriteStops();
  const nearbyResource = useNearbyStops(position);

  useEffect(() => {
    if (status === 'undetermined') requestPosition();
  }, [status, requestPosition]);

  const favoriteStops = favorites.favoriteStops.map(
    (stop) => nearbyResource.stops.find(({ id }) => id === stop.id) ?? stop,
  );
  const nearbyStops = nearbyResource.stops
    .slice(0, MAX_NEARBY_STOP_COUNT)
    .filter(({ id }) => !favorites.isFavorite(id));
  const fetchedAt = useDeparturesFetchTime(isEnabled && (favoriteStops[0] ?? nearbyStops[0])?.id);
  return { location, favoriteStops, nearbyStops, nearbyResource, fetchedAt };
}
