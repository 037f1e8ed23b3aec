import {
  createListSchema,
  createPageQuerySchema,
  idParamsSchema,
  searchQuerySchema,
  topicIdSchema,
} from '@kapualj/domain/common-schemas';
import {
  NEWS_STATUSES,
  NEWS_TYPES,
  newsInputSchema,
  staffNewsItemSchema,
  staffNewsSummarySchema,
  staffTopicSchema,
  topicInputSchema,
} from '@kapualj/domain/news';
import { z } from 'zod';
import {
  createNewsItem,
  deleteNewsItem,
  getStaffNewsItem,
  listStaffNews,
  updateNewsItem,
} from './staff-news.js';
import { createTopic, deleteTopic, getTopic, listTopics, renameTopic } from './topics.js';

const config = { roles: ['editor'] };
const searchSchema = createPageQuerySchema().extend({ q: searchQuerySchema.optional() });

const RESOURCES = [
  {
    path: '/news',
    params: idParamsSchema,
    querystring: searchSchema.extend({
      type: z.enum(NEWS_TYPES).optional(),
      status: z.enum(NEWS_STATUSES).optional(),
    }),
    body: newsInputSchema,
    listItemSchema: staffNewsSummarySchema,
    recordSchema: staffNewsItemSchema,
    listRecords: listStaffNews,
    getRecord: getStaffNewsItem,
    createRecord: createNewsItem,
    updateRecord: updateNewsItem,
    deleteRecord: deleteNewsItem,
  },
  {
    path: '/topics',
    params: z.object({ id: topicIdSchema }),
    querystring: searchSchema,
    body: topicInputSchema,
    listItemSchema: staffTopicSchema,
    recordSchema: staffTopicSchema,
    listRecords: (context, { q }) => listTopics(context, q),
    getRecord: getTopic,
    createRecord: createTopic,
    updateRecord: renameTopic,
    deleteRecord: deleteTopic,
  },
];

function registerResource(app, context, resource) {
  const { path, params, querystring, body, listItemSchema, recordSchema } = resource;
  const response = { 200: recordSchema };

  app.get(
    path,
    { config, schema: { querystring, response: { 200: createListSchema(listItemSchema) } } },
    (request) => resource.listRecords(context, request.query),
  );

  app.get(`${path}/:id`, { config, schema: { params, response } }, (request) =>
    resource.getRecord(context, request.params.id),
  );

  app.post(
    path,
    { config, schema: { body, response: { 201: recordSchema } } },
    async (request, reply) =>
      reply.code(201).send(await resource.createRecord(context, request.body)),
  );

  app.put(`${path}/:id`, { config, schema: { params, body, response } }, (request) =>
    resource.updateRecord(context, request.params.id, request.body),
  );

  app.delete(`${path}/:id`, { config, schema: { params } }, async (request, reply) => {
    await resource.deleteRecord(context, request.params.id);
    return reply.code(204).send();
  });
}

export function registerNewsStaffRoutes(app, context) {
  for (const resource of RESOURCES) registerResource(app, context, resource);
}
