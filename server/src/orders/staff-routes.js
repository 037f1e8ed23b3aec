import {
  staffOrderDetailSchema,
  staffOrderQuerySchema,
  staffOrderSchema,
} from '@kapualj/domain/box-office';
import { createListSchema, idParamsSchema } from '@kapualj/domain/common-schemas';
import { refundOrder } from '../refunds/void-orders.js';
import { getStaffOrder, listStaffOrders } from './staff-orders.js';

export function registerOrderStaffRoutes(app, context) {
  const config = { roles: ['box_office'] };
  const schema = { params: idParamsSchema, response: { 200: staffOrderDetailSchema } };

  app.get(
    '/orders',
    {
      config,
      schema: {
        querystring: staffOrderQuerySchema,
        response: { 200: createListSchema(staffOrderSchema) },
      },
    },
    ({ query }) => listStaffOrders(context, query),
  );

  app.get('/orders/:id', { config, schema }, ({ params }) => getStaffOrder(context, params.id));

  app.post('/orders/:id/refund', { config, schema }, async ({ params }) => {
    await refundOrder(context, params.id);
    return getStaffOrder(context, params.id);
  });
}
