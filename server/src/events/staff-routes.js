import { DAY_MS } from '@kapualj/domain/budapest-time';
import { createListSchema, idParamsSchema } from '@kapualj/domain/common-schemas';
import {
  cancellationSchema,
  eventCategoryListSchema,
  eventDuplicationSchema,
  eventInputSchema,
  staffEventQuerySchema,
  staffEventSchema,
} from '@kapualj/domain/events';
import { getInstantFromNow } from '../clock.js';
import { sql } from '../database/sql.js';
import { cancelEvent, previewCancellation } from './cancel-event.js';
import { duplicateEvent } from './duplicate-event.js';
import { createEvent, deleteEvent, updateEvent } from './edit-event.js';
import { getStaffEvent, listCategories, listStaffEvents } from './event-store.js';

// Long enough for the category of an annual event to be suggested again.
const CATEGORY_HISTORY_MS = 400 * DAY_MS;

const params = idParamsSchema;

export function registerEventReadingRoutes(app, context) {
  const config = { roles: ['editor', 'box_office'] };

  app.get(
    '/events',
    {
      config,
      schema: {
        querystring: staffEventQuerySchema,
        response: { 200: createListSchema(staffEventSchema) },
      },
    },
    (request) => listStaffEvents(context, request.query),
  );

  app.get(
    '/events/:id',
    { config, schema: { params, response: { 200: staffEventSchema } } },
    (request) => getStaffEvent(context, request.params.id),
  );

  app.get(
    '/event-categories',
    { config, schema: { response: { 200: eventCategoryListSchema } } },
    () =>
      listCategories(
        context,
        sql`ends_at > ${getInstantFromNow(context.clock, -CATEGORY_HISTORY_MS)}`,
      ),
  );
}

export function registerEventEditingRoutes(app, context) {
  const config = { roles: ['editor'] };

  app.post(
    '/events',
    { config, schema: { body: eventInputSchema, response: { 201: staffEventSchema } } },
    async (request, reply) => reply.code(201).send(await createEvent(context, request.body)),
  );

  app.put(
    '/events/:id',
    { config, schema: { params, body: eventInputSchema, response: { 200: staffEventSchema } } },
    (request) => updateEvent(context, request.params.id, request.body),
  );

  app.delete('/events/:id', { config, schema: { params } }, async (request, reply) => {
    await deleteEvent(context, request.params.id);
    return reply.code(204).send();
  });

  app.post(
    '/events/:id/duplicate',
    {
      config,
      schema: { params, body: eventDuplicationSchema, response: { 201: staffEventSchema } },
    },
    async (request, reply) =>
      reply.code(201).send(await duplicateEvent(context, request.params.id, request.body.startsAt)),
  );
}

export function registerEventCancellationRoutes(app, context) {
  const options = {
    config: { roles: ['box_office'] },
    schema: { params, response: { 200: cancellationSchema } },
  };

  app.get('/events/:id/cancellation', options, (request) =>
    previewCancellation(context.database, request.params.id),
  );

  app.post('/events/:id/cancel', options, (request) => cancelEvent(context, request.params.id));
}
