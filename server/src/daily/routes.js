import { getDayEnd, getDayStart, toCalendarDate } from '@kapualj/domain/budapest-time';
import { dailyInfoSchema } from '@kapualj/domain/daily';
import { getNameDays } from '@kapualj/domain/name-days';
import { findCacheEntry } from '../cache/gateway-cache.js';
import { getEnabledFeatures } from '../config/district-settings.js';
import { summarizeForecast } from './forecast.js';

async function getDailyInfo(context) {
  const now = context.clock.now();
  const date = toCalendarDate(now);
  const features = await getEnabledFeatures(context);
  const [weather, rates] = await Promise.all(
    ['weather', 'rates'].map((key) => (features[key] ? findCacheEntry(context, key) : undefined)),
  );
  const [oldestFetchTime] = [weather?.fetchedAt, rates?.fetchedAt].filter(Boolean).sort();
  return {
    date,
    weather: weather?.content
      ? { ...summarizeForecast(weather.content, now), fetchedAt: weather.fetchedAt }
      : null,
    nameDays: getNameDays(date),
    rates: rates?.content?.rates ?? [],
    ratesDate: rates?.content?.date ?? null,
    ratesFetchedAt: rates?.fetchedAt ?? null,
    fetchedAt: oldestFetchTime ?? getDayStart(date).toISOString(),
  };
}

export function registerDailyRoutes(app, context) {
  app.get(
    '/daily',
    {
      config: { access: 'public', cache: { tags: ['daily'] } },
      schema: { response: { 200: dailyInfoSchema } },
    },
    async (request, reply) => {
      const dailyInfo = await getDailyInfo(context);
      reply.cacheExpiresAt = getDayEnd(dailyInfo.date);
      return dailyInfo;
    },
  );
}
