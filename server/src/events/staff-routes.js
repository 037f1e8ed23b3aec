import { DAY_MS } from '@kapualj/domain/budapest-time';
import { idParamsSchema } from '@kapualj/domain/common-schemas';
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
import { registerStaffResource } from '../staff/staff-resource.js';
import { cancelEvent, previewCancellation } from './cancel-event.js';
import { duplicateEvent } from './duplicate-event.js';
import { createEvent, deleteEvent, updateEvent } from './edit-event.js';
import { getStaffEvent, listCategories, listStaffEvents } from './event-store.js';

// Long enough for the category of an annual event to be suggested again.
const CATEGORY_HISTORY_MS = 400 * DAY_MS;

const params = idParamsSchema;

export function registerEventStaffRoutes(app, context) {
  const config = { roles: ['editor'] };
  const readConfig = { roles: ['editor', 'box_office'] };

  registerStaffResource(app, context, {
    path: '/events',
    config,
    readConfig,
    params,
    querystring: staffEventQuerySchema,
    body: eventInputSchema,
    recordSchema: staffEventSchema,
    listRecords: listStaffEvents,
    getRecord: getStaffEvent,
    createRecord: createEvent,
    updateRecord: updateEvent,
    deleteRecord: deleteEvent,
  });

  app.get(
    '/event-categories',
    { config: readConfig, schema: { response: { 200: eventCategoryListSchema } } },
    () =>
      listCategories(
        context,
        sql`ends_at > ${getInstantFromNow(context.clock, -CATEGORY_HISTORY_MS)}`,
      ),
  );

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
