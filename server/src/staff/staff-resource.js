import { createListSchema } from '@kapualj/domain/common-schemas';

/**
 * Registers the five REST routes of a `resource` that editors manage. It holds a `path`, the zod
 * schemas of the requests and responses, and a function for each operation.
 */
export function registerStaffResource(app, context, resource) {
  const { path, params, querystring, body, listItemSchema, recordSchema } = resource;
  const config = { roles: ['editor'] };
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
