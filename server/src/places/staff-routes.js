import {
  createListSchema,
  createPageQuerySchema,
  idParamsSchema,
  searchQuerySchema,
  versionSchema,
} from '@kapualj/domain/common-schemas';
import { placeCategorySchema, placeInputSchema, staffPlaceSchema } from '@kapualj/domain/places';
import { z } from 'zod';
import { createPlace, deletePlace, getPlace, listPlaces, updatePlace } from './place-store.js';

const listQuerySchema = createPageQuerySchema().extend({
  q: searchQuerySchema.optional(),
  category: placeCategorySchema.optional(),
  isPositionApproximate: z.stringbool().optional(),
});

const placeUpdateSchema = placeInputSchema.extend({ version: versionSchema.optional() });

export function registerPlaceStaffRoutes(app, context) {
  const config = { roles: ['editor'] };
  const params = idParamsSchema;
  const response = { 200: staffPlaceSchema };

  app.get(
    '/places',
    {
      config,
      schema: {
        querystring: listQuerySchema,
        response: { 200: createListSchema(staffPlaceSchema) },
      },
    },
    ({ query }) => listPlaces(context, query),
  );

  app.get('/places/:id', { config, schema: { params, response } }, (request) =>
    getPlace(context, request.params.id),
  );

  app.post(
    '/places',
    { config, schema: { body: placeInputSchema, response: { 201: staffPlaceSchema } } },
    async ({ body }, reply) => reply.code(201).send(await createPlace(context, body)),
  );

  app.put(
    '/places/:id',
    { config, schema: { params, body: placeUpdateSchema, response } },
    (request) => updatePlace(context, request.params.id, request.body),
  );

  app.delete('/places/:id', { config, schema: { params } }, async (request, reply) => {
    await deletePlace(context, request.params.id);
    return reply.code(204).send();
  });
}
