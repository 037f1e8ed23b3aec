import {
  checkInCountsSchema,
  checkInInputSchema,
  checkInResponseSchema,
  doorEventSchema,
  manifestSchema,
  offlineUploadResponseSchema,
  offlineUploadSchema,
} from '@kapualj/domain/check-in';
import {
  createListSchema,
  createPageQuerySchema,
  idParamsSchema,
} from '@kapualj/domain/common-schemas';
import { ApiError } from '../http/api-error.js';
import { checkInTicket, undoCheckIn, uploadAdmissions } from './check-ins.js';
import { getCheckInCounts, getDoorEvent, getManifest, listDoorEvents } from './door-store.js';

const config = { roles: ['check_in', 'box_office'], invalidates: [] };

export function registerDoorRoutes(app, context) {
  app.get(
    '/door/events',
    {
      config,
      schema: {
        querystring: createPageQuerySchema(),
        response: { 200: createListSchema(doorEventSchema) },
      },
    },
    ({ query }) => listDoorEvents(context, query),
  );

  app.get(
    '/door/events/:id/manifest',
    { config, schema: { params: idParamsSchema, response: { 200: manifestSchema } } },
    ({ params }) => getManifest(context, params.id),
  );
}

export function registerCheckInRoutes(app, context) {
  const assertEventExists = async ({ body }) => void (await getDoorEvent(context, body.eventId));

  app.post(
    '/check-ins',
    {
      config,
      schema: { body: checkInInputSchema, response: { 201: checkInResponseSchema } },
      preHandler: assertEventExists,
    },
    async ({ body }, reply) => {
      const checkIn = checkInResponseSchema.parse({
        ...(await checkInTicket(context, body)),
        ...(await getCheckInCounts(context, body.eventId)),
      });
      if (checkIn.result === 'admitted') return reply.code(201).send(checkIn);
      throw new ApiError(409, checkIn.result, `qrPayload is refused: ${checkIn.result}`, checkIn);
    },
  );

  app.post(
    '/check-ins/offline',
    {
      config,
      schema: { body: offlineUploadSchema, response: { 200: offlineUploadResponseSchema } },
      preHandler: assertEventExists,
    },
    async ({ body }) => ({
      items: await uploadAdmissions(context, body),
      ...(await getCheckInCounts(context, body.eventId)),
    }),
  );

  app.delete(
    '/check-ins/:id',
    { config, schema: { params: idParamsSchema, response: { 200: checkInCountsSchema } } },
    async ({ params }) => getCheckInCounts(context, await undoCheckIn(context, params.id)),
  );
}
