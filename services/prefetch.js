import {
  MAX_ARTICLE_BATCH_SIZE,
  newsFeedSchema,
  newsItemListSchema,
  newsItemSchema,
} from '@kapualj/domain/news';
import { buildPath } from '../utils/build-path';
import {
  DAILY_INFO,
  EVENTS,
  EVENT_CATEGORIES,
  ORDERS,
  PLACES,
  ROAD_CLOSURES,
  TICKETS,
  TOPICS,
} from './api-resources';
import { loadNextPages } from './cache/load-next-pages';

// What a screen or an earlier prefetch loaded this recently is not requested again.
const MAX_AGE_MS = 30 * 60_000;
// With the first page, the next 100 events.
const NEXT_EVENT_PAGE_COUNT = 3;
const headers = { purpose: 'prefetch' };

const PUBLIC_RESOURCES = [DAILY_INFO, TOPICS, PLACES, ROAD_CLOSURES, EVENT_CATEGORIES];

const prefetchResource = (resources, resource) =>
  resources.revalidateEntry(resource, { headers, maxAgeMs: MAX_AGE_MS });

const getArticleResource = (id) => ({ path: `/news/${id}`, schema: newsItemSchema });

async function prefetchNews({ api, resources, deviceStatus }, feedPaths) {
  const feeds = await Promise.all(
    feedPaths.map((path) => prefetchResource(resources, { path, schema: newsFeedSchema })),
  );
  const items = feeds.flatMap((feed) => [feed?.data?.pinnedItem, ...(feed?.data?.items ?? [])]);
  const missingIds = [];
  for (const id of new Set(items.filter(Boolean).map((item) => item.id))) {
    if (!(await resources.readEntry(getArticleResource(id)))?.data) missingIds.push(id);
  }
  while (missingIds.length > 0 && deviceStatus.getState().isAppActive) {
    const path = buildPath('/news/articles', { ids: missingIds.splice(0, MAX_ARTICLE_BATCH_SIZE) });
    const articles = await api.sendRequest(path, { headers, schema: newsItemListSchema });
    for (const article of articles.items) {
      await resources.setData(getArticleResource(article.id), article);
    }
  }
}

async function prefetchEvents({ resources }) {
  const { data, updatedAt, error } = (await prefetchResource(resources, EVENTS)) ?? {};
  if (error || !data) return;
  const options = { cursor: data.nextCursor, pageCount: NEXT_EVENT_PAGE_COUNT, updatedAt, headers };
  await loadNextPages(resources, EVENTS, options);
}

/** Saves what the public screens need to open offline. What fails is left to the next prefetch. */
export const prefetchPublicData = (services, feedPaths) =>
  Promise.allSettled([
    prefetchNews(services, feedPaths),
    prefetchEvents(services),
    ...PUBLIC_RESOURCES.map((resource) => prefetchResource(services.resources, resource)),
  ]);

/** Saves the tickets, also those bought on another device, and reloads the profile. */
export const prefetchUserData = ({ resources, account }, ownerId) =>
  Promise.allSettled([
    account.refreshProfile({ headers }),
    ...[TICKETS, ORDERS].map((resource) =>
      resources.revalidateEntry({ ...resource, ownerId }, { headers }),
    ),
  ]);
