import {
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
import { registerStaffResource } from '../staff/staff-resource.js';
import {
  createNewsItem,
  deleteNewsItem,
  getStaffNewsItem,
  listStaffNews,
  updateNewsItem,
} from './staff-news.js';
import { createTopic, deleteTopic, getTopic, listTopics, renameTopic } from './topics.js';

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
    recordSchema: staffTopicSchema,
    listRecords: (context, { q }) => listTopics(context, q),
    getRecord: getTopic,
    createRecord: createTopic,
    updateRecord: renameTopic,
    deleteRecord: deleteTopic,
  },
];

export function registerNewsStaffRoutes(app, context) {
  for (const resource of RESOURCES) registerStaffResource(app, context, resource);
}
