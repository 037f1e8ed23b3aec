import { createListSchema } from '@kapualj/domain/common-schemas';
import { z } from 'zod';
import { createFieldError } from '../http/api-error.js';
import { createRecordOnce } from './create-once.js';

const changesSchema = z.looseObject({});

/**
 * Registers the five REST routes of a `resource`: a `path`, the zod schemas of the requests and
 * responses, and a function for each operation. `config` is the routes' own, by default for editors,
 * and `readConfig` replaces it on the reads.
 */
export function registerStaffResource(app, context, resource) {
  const { path, params, querystring, body, recordSchema, listItemSchema = recordSchema } = resource;
  const { config = { roles: ['editor'] }, readConfig = config } = resource;
  const response = { 200: recordSchema };

  async function refuseUnsupportedDraft(request) {
    if (request.body?.isDraft && !body.shape.isDraft) {
      throw createFieldError('isDraft', `${path} has no drafts`);
    }
  }

  // The default of an omitted field would publish a draft or remove a capacity. The stored version
  // is added too, so that the stored values cannot overwrite a concurrent change.
  async function addStoredFields(request) {
    const id = params.safeParse(request.params).data?.id;
    const changes = changesSchema.safeParse(request.body).data;
    if (id && changes) request.body = { ...(await resource.getRecord(context, id)), ...changes };
  }

  app.get(
    path,
    {
      config: readConfig,
      schema: { querystring, response: { 200: createListSchema(listItemSchema) } },
    },
    (request) => resource.listRecords(context, request.query),
  );

  app.get(`${path}/:id`, { config: readConfig, schema: { params, response } }, (request) =>
    resource.getRecord(context, request.params.id),
  );

  app.post(
    path,
    {
      config,
      schema: { body, response: { 201: recordSchema } },
      preValidation: refuseUnsupportedDraft,
    },
    async (request, reply) => {
      const createRecord = (creationContext) =>
        resource.createRecord(creationContext, request.body);
      return reply.code(201).send(await createRecordOnce(context, request, createRecord));
    },
  );

  app.put(
    `${path}/:id`,
    {
      config,
      schema: { params, body, response },
      preValidation: [refuseUnsupportedDraft, addStoredFields],
    },
    (request) => resource.updateRecord(context, request.params.id, request.body),
  );

  app.delete(`${path}/:id`, { config, schema: { params } }, async (request, reply) => {
    await resource.deleteRecord(context, request.params.id);
    return reply.code(204).send();
  });
}
