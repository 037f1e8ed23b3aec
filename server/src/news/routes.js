import {
  createPageQuerySchema,
  idParamsSchema,
  idSchema,
  searchQuerySchema,
  topicIdSchema,
} from '@kapualj/domain/common-schemas';
import {
  MAX_ARTICLE_BATCH_SIZE,
  NEWS_PAGE_SIZE,
  NEWS_TYPES,
  newsFeedSchema,
  newsItemListSchema,
  newsItemSchema,
  roadClosureListSchema,
  topicListSchema,
} from '@kapualj/domain/news';
import { MAX_TOPIC_COUNT } from '@kapualj/domain/users';
import { z } from 'zod';
import { assertFound } from '../http/api-error.js';
import { createListParameterSchema } from '../http/list-parameter.js';
import { findPublishedArticles } from './articles.js';
import { getFeedPage, getNextPublicationTime } from './feed.js';
import { getRoadClosuresInForce } from './road-closures.js';
import { listTopics } from './topics.js';

const feedQuerySchema = createPageQuerySchema(NEWS_PAGE_SIZE).extend({
  topics: createListParameterSchema(topicIdSchema, MAX_TOPIC_COUNT).optional(),
  type: z.enum(NEWS_TYPES).optional(),
  q: searchQuerySchema.optional(),
});

const articlesQuerySchema = z.object({
  ids: createListParameterSchema(idSchema, MAX_ARTICLE_BATCH_SIZE),
});

export function registerNewsRoutes(app, context) {
  const config = { access: 'public', cache: { tags: ['news'] } };

  app.get('/topics', { config, schema: { response: { 200: topicListSchema } } }, () =>
    listTopics(context),
  );

  app.get(
    '/news',
    { config, schema: { querystring: feedQuerySchema, response: { 200: newsFeedSchema } } },
    async ({ query }, reply) => {
      const now = context.clock.now();
      const [page, nextPublicationTime] = await Promise.all([
        getFeedPage(context, now, query),
        getNextPublicationTime(context, now),
      ]);
      reply.cacheExpiresAt = nextPublicationTime;
      return page;
    },
  );

  app.get(
    '/news/articles',
    { config, schema: { querystring: articlesQuerySchema, response: { 200: newsItemListSchema } } },
    async ({ query }, reply) => {
      reply.cacheExpiresAt = await getNextPublicationTime(context, context.clock.now());
      return { items: await findPublishedArticles(context, query.ids), nextCursor: null };
    },
  );

  app.get(
    '/news/:id',
    { config, schema: { params: idParamsSchema, response: { 200: newsItemSchema } } },
    async ({ params }) => {
      const [article] = await findPublishedArticles(context, [params.id]);
      return assertFound(article, 'news item');
    },
  );

  app.get(
    '/road-closures',
    { config, schema: { response: { 200: roadClosureListSchema } } },
    async (request, reply) => {
      const { items, changesAt } = await getRoadClosuresInForce(context);
      reply.cacheExpiresAt = changesAt;
      return { items, nextCursor: null };
    },
  );
}
