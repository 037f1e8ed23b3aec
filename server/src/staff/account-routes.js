import {
  createListSchema,
  createPageQuerySchema,
  idParamsSchema,
  searchQuerySchema,
} from '@kapualj/domain/common-schemas';
import { staffAccountInputSchema, staffAccountSchema } from '@kapualj/domain/staff';
import { z } from 'zod';
import {
  createAccount,
  getAccount,
  listAccounts,
  resetAccount,
  runWithAdminGuard,
  updateAccount,
} from './account-store.js';

const accountQuerySchema = createPageQuerySchema().extend({ q: searchQuerySchema.optional() });
const accountWithLinkSchema = staffAccountSchema.extend({ setupUrl: z.string() });

export function registerAccountStaffRoutes(app, context) {
  const config = { roles: ['admin'], invalidates: [] };
  const recordSchema = { params: idParamsSchema, response: { 200: staffAccountSchema } };

  app.get(
    '/accounts',
    {
      config,
      schema: {
        querystring: accountQuerySchema,
        response: { 200: createListSchema(staffAccountSchema) },
      },
    },
    ({ query }) => listAccounts(context, query),
  );

  app.get('/accounts/:id', { config, schema: recordSchema }, ({ params }) =>
    getAccount(context, params.id),
  );

  app.post(
    '/accounts',
    { config, schema: { body: staffAccountInputSchema, response: { 201: accountWithLinkSchema } } },
    async ({ body }, reply) => reply.code(201).send(await createAccount(context, body)),
  );

  app.put(
    '/accounts/:id',
    { config, schema: { ...recordSchema, body: staffAccountInputSchema } },
    ({ params, body }) =>
      runWithAdminGuard(context, (guardedContext) =>
        updateAccount(guardedContext, params.id, body),
      ),
  );

  app.post(
    '/accounts/:id/reset',
    { config, schema: { params: idParamsSchema, response: { 200: accountWithLinkSchema } } },
    ({ params }) =>
      runWithAdminGuard(context, (guardedContext) => resetAccount(guardedContext, params.id)),
  );
}
