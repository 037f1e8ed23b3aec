import { idParamsSchema } from '@kapualj/domain/common-schemas';
import {
  eventCategoryListSchema,
  eventListSchema,
  eventQuerySchema,
  eventSchema,
} from '@kapualj/domain/events';
import { sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';
import { findPublishedEvent, listCategories, listPublishedEvents } from './event-store.js';
import { EVENT_LIST_CACHE_TAG, getEventCacheTag } from './seats.js';

export function registerEventRoutes(app, context) {
  const listConfig = { access: 'public', cache: { tags: [EVENT_LIST_CACHE_TAG] } };

  app.get(
    '/events',
    {
      config: listConfig,
      schema: { querystring: eventQuerySchema, response: { 200: eventListSchema } },
    },
    ({ query }) => listPublishedEvents(context, query),
  );

  app.get(
    '/events/:id',
    {
      config: { access: 'public', cache: { tags: ({ params }) => [getEventCacheTag(params.id)] } },
      schema: { params: idParamsSchema, response: { 200: eventSchema } },
    },
    async ({ params }) => assertFound(await findPublishedEvent(context, params.id), 'event'),
  );

  app.get(
    '/event-categories',
    { config: listConfig, schema: { response: { 200: eventCategoryListSchema } } },
    () => listCategories(context, sql`NOT is_draft AND ends_at > ${context.clock.now()}`),
  );
}
