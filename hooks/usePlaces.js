import { PLACES } from '../services/api-resources';
import { useCachedResource } from './useCachedResource';

const NO_PLACES = [];

/** The resource of `GET /places`, with its items as `places`. */
export function usePlaces() {
  const resource = useCachedResource(PLACES.path, PLACES);
  return { ...resource, places: resource.data?.items ?? NO_PLACES };
}
