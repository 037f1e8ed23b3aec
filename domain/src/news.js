import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  positionSchema,
  topicIdSchema,
  versionSchema,
} from './common-schemas.js';

/** Each type is also a built-in topic, with the type as its id. */
export const NEWS_TYPES = ['news', 'announcement', 'road_closure', 'development'];
export const NEWS_PAGE_SIZE = 10;
export const MAX_ARTICLE_BATCH_SIZE = 25;
const MAX_ROAD_CLOSURE_POINTS = 200;
const MAX_TOPICS_PER_ITEM = 10;

const topicSchema = z.object({ id: z.string(), name: z.string() });
export const topicListSchema = createListSchema(topicSchema);

/** Without an `id`, the server derives one from the name. */
export const topicInputSchema = z.object({
  id: topicIdSchema.optional(),
  name: createTextSchema(60),
  version: versionSchema.optional(),
});

export const staffTopicSchema = topicSchema.extend({
  isBuiltIn: z.boolean(),
  version: versionSchema,
});

/** The closed section of a road, in force from `startsAt` until just before `endsAt`. */
const roadClosureSchema = z.object({
  line: z.array(positionSchema).min(2, 'line_too_short').max(MAX_ROAD_CLOSURE_POINTS),
  startsAt: instantSchema,
  endsAt: instantSchema,
});

/** `GET /road-closures`: the closures in force. `id` is that of the news item. */
export const roadClosureListSchema = createListSchema(
  roadClosureSchema.extend({ id: idSchema, title: z.string() }),
);

export const isRoadClosureInForce = ({ startsAt, endsAt }, now) =>
  new Date(startsAt) <= now && now < new Date(endsAt);

const newsSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  type: z.string(),
  topics: z.array(z.string()),
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  imageAlt: z.string(),
  publishedAt: instantSchema,
});

/** `GET /news`. Only a first page without `q` has a `pinnedItem`. */
export const newsFeedSchema = createListSchema(newsSummarySchema).extend({
  pinnedItem: newsSummarySchema.nullable(),
});

/** `GET /news/:id`. `body` is sanitised HTML; `topicNames` starts with the name of the type. */
export const newsItemSchema = newsSummarySchema.extend({
  body: z.string(),
  topicNames: z.array(z.string()),
  roadClosure: roadClosureSchema.nullable(),
});

/** `GET /news/articles?ids=a,b`: those of the items that are published. */
export const newsItemListSchema = createListSchema(newsItemSchema);

/** What staff save. Without `publishedAt`, an item is dated when it stops being a draft. */
export const newsInputSchema = z
  .object({
    title: createTextSchema(200),
    body: z.string().max(500_000),
    type: z.enum(NEWS_TYPES).default('news'),
    topics: z.array(topicIdSchema).max(MAX_TOPICS_PER_ITEM).default([]),
    imageUrl: z.string().max(2000).nullish(),
    imageAlt: z.string().trim().max(300).nullish(),
    publishedAt: instantSchema.nullish(),
    isDraft: z.boolean().default(false),
    isPinned: z.boolean().default(false),
    isPushRequested: z.boolean().default(false),
    roadClosure: roadClosureSchema
      .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), {
        path: ['endsAt'],
        message: 'ends_before_start',
      })
      .nullish(),
    version: versionSchema.optional(),
  })
  .refine(({ type, isPinned }) => !isPinned || type === 'announcement', {
    path: ['isPinned'],
    message: 'requires_announcement_type',
  })
  .refine(({ type, roadClosure }) => !roadClosure || type === 'road_closure', {
    path: ['roadClosure'],
    message: 'requires_road_closure_type',
  });

export const NEWS_STATUSES = ['draft', 'scheduled', 'published'];

export const staffNewsSummarySchema = newsSummarySchema.extend({
  publishedAt: instantSchema.nullable(),
  status: z.enum(NEWS_STATUSES),
  isDraft: z.boolean(),
  isPinned: z.boolean(),
  isPushRequested: z.boolean(),
  pushSentAt: instantSchema.nullable(),
  version: versionSchema,
});

export const staffNewsItemSchema = staffNewsSummarySchema.extend({
  body: z.string(),
  roadClosure: roadClosureSchema.nullable(),
});
