import { createResponseCache } from './cache/response-cache.js';
import { features } from './features.js';
import { loadDistrictMap } from './map/district-map.js';
import { monitorGateways } from './operations/gateway-monitor.js';
import { createMetrics } from './operations/metrics.js';

/** What every route and task receives. Close `responseCache` when done with it. */
export async function createContext({ settings, database, gateways, clock, logger }) {
  const base = { settings, database, clock, logger };
  return {
    ...base,
    gateways: monitorGateways(base, gateways),
    features,
    metrics: createMetrics(),
    districtMap: await loadDistrictMap(settings.mapDirectory),
    responseCache: await createResponseCache(base),
  };
}
