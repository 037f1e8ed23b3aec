import { idParamsSchema } from '@kapualj/domain/common-schemas';
import {
  orderInputSchema,
  orderListSchema,
  orderQuerySchema,
  orderSchema,
} from '@kapualj/domain/orders';
import { sql } from '../database/sql.js';
import { enqueueDuePaymentChecks } from '../payments/check-payment.js';
import { createBatchQueue } from './batch-queue.js';
import { createOrders } from './create-orders.js';
import { ORDER_COLUMNS, queryOrderPage } from './order-store.js';
import { abandonOwnOrder, getOwnOrder } from './own-orders.js';

export function registerOrderRoutes(app, context) {
  const config = { access: 'resident' };
  const submitOrder = createBatchQueue((ticketTypeId, requests) =>
    createOrders(context, ticketTypeId, requests),
  );

  app.post(
    '/orders',
    {
      config,
      schema: { body: orderInputSchema, response: { 200: orderSchema, 201: orderSchema } },
    },
    async ({ session, body }, reply) => {
      const request = { ...body, userId: session.userId };
      const { order, isNew } = await submitOrder(body.items[0].ticketTypeId, request);
      return reply.code(isNew ? 201 : 200).send(order);
    },
  );

  app.get(
    '/orders',
    { config, schema: { querystring: orderQuerySchema, response: { 200: orderListSchema } } },
    ({ session, query }) =>
      queryOrderPage(context, ORDER_COLUMNS, {
        ...query,
        conditions: [sql`user_id = ${session.userId}`],
      }),
  );

  app.get(
    '/orders/:id',
    { config, schema: { params: idParamsSchema, response: { 200: orderSchema } } },
    async ({ session, params }) => {
      const order = await getOwnOrder(context, session.userId, params.id);
      // A buyer who is watching learns of a decline or a lost callback before the next sweep.
      if (order.status === 'pending') await enqueueDuePaymentChecks(context, { orderId: order.id });
      return order;
    },
  );

  app.delete(
    '/orders/:id',
    { config, schema: { params: idParamsSchema } },
    async ({ session, params }, reply) => {
      await abandonOwnOrder(context, session.userId, params.id);
      return reply.code(204).send();
    },
  );
}
