import { refundQuerySchema, refundSchema } from '@kapualj/domain/box-office';
import { createListSchema, idParamsSchema } from '@kapualj/domain/common-schemas';
import { sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';
import { retryFailedRefunds } from './create-refunds.js';
import { findRefunds, listRefunds } from './refund-store.js';

export function registerRefundStaffRoutes(app, context) {
  const config = { roles: ['box_office'], invalidates: [] };

  app.get(
    '/refunds',
    {
      config,
      schema: { querystring: refundQuerySchema, response: { 200: createListSchema(refundSchema) } },
    },
    ({ query }) => listRefunds(context, query),
  );

  app.post(
    '/refunds/:id/retry',
    { config, schema: { params: idParamsSchema, response: { 200: refundSchema } } },
    async ({ params }) => {
      const condition = sql`id = ${params.id}`;
      await retryFailedRefunds(context, condition);
      const [refund] = await findRefunds(context.database, condition);
      return assertFound(refund, 'refund');
    },
  );

  // A wallet that ran dry during a cancellation fails many refunds at once.
  app.post('/refunds/retry', { config }, async (request, reply) => {
    await retryFailedRefunds(context);
    return reply.code(204).send();
  });
}
