import swagger from '@fastify/swagger';
import { problemSchema } from '@kapualj/domain/common-schemas';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { STAFF_COOKIE_NAME } from '../staff/staff-sessions.js';

const SECURITY_BY_ACCESS = {
  public: [],
  optional: [{}, { accessToken: [] }],
  resident: [{ accessToken: [] }],
};

const PROBLEM_RESPONSE = {
  description: 'RFC 9457 problem details',
  content: { 'application/problem+json': { schema: z.toJSONSchema(problemSchema) } },
};

function describeMultipartBody(form) {
  const { fileField, maxFileCount, maxFileBytes, isFileRequired, fieldsSchema = z.object() } = form;
  const fileSchema = z.file().max(maxFileBytes);
  const filesSchema = maxFileCount > 1 ? z.array(fileSchema).max(maxFileCount) : fileSchema;
  const bodySchema = fieldsSchema.extend({
    [fileField]: isFileRequired ? filesSchema : filesSchema.optional(),
  });
  return { consumes: ['multipart/form-data'], body: z.toJSONSchema(bodySchema, { io: 'input' }) };
}

function describeRoute(definition) {
  const { url, schema = {} } = jsonSchemaTransform(definition);
  const { access, roles, multipart } = definition.route.config ?? {};
  return {
    url,
    schema: {
      ...schema,
      ...(multipart && describeMultipartBody(multipart)),
      tags: [url.split('/')[1]],
      security: roles ? [{ staffSession: roles }] : SECURITY_BY_ACCESS[access],
      response: { ...schema.response, default: PROBLEM_RESPONSE },
    },
  };
}

/** Serves `/openapi.json`, generated from the zod schemas of the routes registered after it. */
export async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kapualj API', version: '1' },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          staffSession: { type: 'apiKey', in: 'cookie', name: STAFF_COOKIE_NAME },
        },
      },
    },
    transform: describeRoute,
  });
  app.get(
    '/openapi.json',
    { config: { access: 'public', cache: { tags: [] } }, schema: { hide: true } },
    async () => app.swagger(),
  );
}
