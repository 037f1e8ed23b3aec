import { toCalendarDate } from '@kapualj/domain/budapest-time';
import { FEATURE_NAMES } from '@kapualj/domain/config';
import { getNameDays } from '@kapualj/domain/name-days';
import { NEWS_PAGE_SIZE, isRoadClosureInForce } from '@kapualj/domain/news';
import { normalizeSearchText } from '@kapualj/domain/search-text';
import { assertFound } from '@kapualj/server/http/api-error';
import { renderCoverArt } from '../sample-data/cover-art.js';
import { SAMPLE_RATES, getSampleTemperature } from '../sample-data/daily-values.js';
import { SAMPLE_DISTRICT } from '../sample-data/district.js';
import { createList, getRecord } from './records.js';

function getFeedPage(news, { topics, type, q = '', cursor }) {
  let items = news.filter(
    (item) =>
      (!type || item.type === type) &&
      normalizeSearchText(`${item.title} ${item.body}`).includes(normalizeSearchText(q)),
  );
  if (topics) {
    const isFollowed = (item) =>
      topics.split(',').some((id) => [item.type, ...item.topics].includes(id));
    const announcements = items.filter((item) => item.type === 'announcement');
    items = [...new Set([...items.filter(isFollowed), ...announcements])];
  }
  const endIndex = Number(cursor || 0) + NEWS_PAGE_SIZE;
  return {
    items: items.slice(endIndex - NEWS_PAGE_SIZE, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
    pinnedItem: (!cursor && !q && news.find(({ isPinned }) => isPinned)) || null,
  };
}

function getDailyInfo(now) {
  const date = toCalendarDate(now);
  const tempC = getSampleTemperature(now.getTime());
  return {
    date,
    weather: { tempC, minC: tempC - 3, maxC: tempC + 3, code: 'cloudy', fetchedAt: now },
    nameDays: getNameDays(date),
    rates: SAMPLE_RATES,
    ratesDate: date,
    ratesFetchedAt: now,
    fetchedAt: now,
  };
}

export function registerContentRoutes(app, { state, settings, districtMap, clock }) {
  const { name, contacts, links, legalPages } = SAMPLE_DISTRICT;
  const { news, topics, places, events } = state;

  app.get('/config', async () => ({
    district: { name, contacts, center: districtMap.center, boundary: districtMap.boundary },
    links,
    features: Object.fromEntries(
      FEATURE_NAMES.map((feature) => [feature, feature !== 'transport']),
    ),
    // Apple's flow stores a grant in the database.
    signInProviders: ['google'],
    signInReturnUrl: settings.signInReturnUrl,
    isPaymentAvailable: true,
    isPushAvailable: false,
    minimumAppVersion: '1.0.0',
  }));
  app.get('/legal-pages/:name', async ({ params }) => ({
    body: assertFound(legalPages[params.name]),
  }));
  app.get('/daily', async () => getDailyInfo(clock.now()));
  app.get('/topics', async () => createList(topics));
  app.get('/places', async () => createList(places));

  app.get('/news', async ({ query }) => getFeedPage(news, query));
  app.get('/news/articles', async ({ query }) =>
    createList(news.filter(({ id }) => query.ids?.includes(id))),
  );
  app.get('/news/:id', async ({ params }) => getRecord(news, params.id));
  app.get('/road-closures', async () =>
    createList(
      news
        .map(({ id, title, roadClosure }) => ({ id, title, ...roadClosure }))
        .filter((closure) => isRoadClosureInForce(closure, clock.now())),
    ),
  );

  app.get('/images/:id', async ({ params }, reply) => {
    const { cover } = getRecord([...news, ...events], params.id);
    return reply.type('image/webp').send(await renderCoverArt(...cover));
  });
}
