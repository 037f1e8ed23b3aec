import { HOUR_MS, getDayStart, toCalendarDate } from '@kapualj/domain/budapest-time';
import { refreshCacheEntry } from '@kapualj/server/cache/gateway-cache';
import { refreshDailyInfo } from '@kapualj/server/daily/refresh-daily-info';
import { getSampleTemperature } from './daily-values.js';

/** Fetches weather and rates, after storing the hours that a server running since midnight has. */
export async function seedDailyInfo(context) {
  const dayStartMs = getDayStart(toCalendarDate(context.clock.now())).getTime();
  const steps = Array.from({ length: 24 }, (_, hour) => {
    const timeMs = dayStartMs + hour * HOUR_MS;
    return { time: new Date(timeMs), tempC: getSampleTemperature(timeMs), code: 'cloudy' };
  });
  await refreshCacheEntry(context, {
    key: 'weather',
    retryDelayMs: 0,
    fetchContent: () => ({ content: { history: [], steps }, maxAgeMs: 0 }),
  });
  await refreshDailyInfo(context);
}
