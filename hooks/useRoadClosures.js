import { isRoadClosureInForce } from '@kapualj/domain/news';
import { useMemo } from 'react';
import { ROAD_CLOSURES } from '../services/api-resources';
import { useCachedResource } from './useCachedResource';

/** The closures in force at `now`. A saved copy may hold some that have ended since. */
export function useRoadClosures(now) {
  const items = useCachedResource(ROAD_CLOSURES.path, ROAD_CLOSURES).data?.items;
  // The list keeps its identity as time passes, so that the map's markers are not clustered again.
  const activeIds = items
    ?.flatMap((item) => (isRoadClosureInForce(item, now) ? item.id : []))
    .join();
  return useMemo(
    () => items?.filter(({ id }) => activeIds?.includes(id)) ?? [],
    [items, activeIds],
  );
}
