import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@kapualj/domain/budapest-time';
import { refreshCacheEntry } from '../cache/gateway-cache.js';
import { getEnabledFeatures } from '../config/district-settings.js';
import { mergeForecast } from './forecast.js';

const RETRY_DELAY_MS = 5 * MINUTE_MS;
// The weather service asks its clients not to return in step.
const MAX_JITTER_MS = 3 * MINUTE_MS;

async function fetchWeather({ gateways, districtMap }, previous) {
  const forecast = await gateways.weather.fetchForecast(districtMap.center, previous?.lastModified);
  const maxAgeMs = Math.max(forecast.maxAgeMs, RETRY_DELAY_MS) + randomInt(MAX_JITTER_MS);
  return { content: mergeForecast(previous, forecast), maxAgeMs: Math.min(maxAgeMs, HOUR_MS) };
}

async function fetchRates({ gateways }) {
  return { content: await gateways.rates.fetchRates(), maxAgeMs: HOUR_MS };
}

/** Fetches the weather and the rates if they are due. Requests read only what this has stored. */
export async function refreshDailyInfo(context) {
  const features = await getEnabledFeatures(context);
  for (const [key, fetchValue] of Object.entries({ weather: fetchWeather, rates: fetchRates })) {
    if (!features[key]) continue;
    const isRefreshed = await refreshCacheEntry(context, {
      key,
      retryDelayMs: RETRY_DELAY_MS,
      fetchContent: (previous) => fetchValue(context, previous),
    });
    if (isRefreshed) await context.responseCache.invalidate(['daily']);
  }
}
