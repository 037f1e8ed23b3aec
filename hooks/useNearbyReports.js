import { createListSchema } from '@kapualj/domain/common-schemas';
import { nearbyReportSchema } from '@kapualj/domain/reports';
import { buildPath } from '../utils/build-path';
import { useCachedResource } from './useCachedResource';

const schema = createListSchema(nearbyReportSchema);

/** The open reports of `category` around `position`. There are none offline or without a position. */
export function useNearbyReports(category, position) {
  // Four decimals are about 10 m, so a slight move of the pin makes no new request.
  const query = position && {
    category,
    lat: position.lat.toFixed(4),
    lon: position.lon.toFixed(4),
  };
  const path = query ? buildPath('/reports/nearby', query) : null;
  const options = { schema, isPrivate: true, isPersisted: false, isLive: true };
  return useCachedResource(path, options).data?.items ?? [];
}
