import { placeListSchema } from '@kapualj/domain/places';
import { useCachedResource } from './useCachedResource';

const NO_PLACES = [];

/** The resource of `GET /places`, with its items as `places`. */
export function usePlaces() {
  const resource = useCachedResource('/places', { schema: placeListSchema });
  return { ...resource, places: resource.data?.items ?? NO_PLACES };
}
