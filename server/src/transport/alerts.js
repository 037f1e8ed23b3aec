import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { loadTransportData } from './load-transport-data.js';
import { loadPlatformsAround } from './stops.js';

const ALERTS_MAX_AGE_MS = MINUTE_MS;

/** `{items, fetchedAt}`: the alerts on the district's stops and routes, and the city-wide ones. */
export async function listDistrictAlerts(context) {
  const [platforms, { content, fetchedAt }] = await Promise.all([
    loadPlatformsAround(context, context.districtMap.bounds),
    loadTransportData(context, 'fetchAlerts', [], ALERTS_MAX_AGE_MS),
  ]);
  const districtPlatformIds = new Set(platforms.map(({ id }) => id));
  const districtRouteIds = new Set(platforms.flatMap(({ routeIds }) => routeIds));
  const items = content.filter(
    ({ routeIds, platformIds }) =>
      routeIds.length + platformIds.length === 0 ||
      routeIds.some((id) => districtRouteIds.has(id)) ||
      platformIds.some((id) => districtPlatformIds.has(id)),
  );
  return { items, fetchedAt };
}
