import {
  dailySalesQuerySchema,
  dailySalesSchema,
  eventSalesSchema,
  ledgerQuerySchema,
} from '@kapualj/domain/box-office';
import { createListSchema, idParamsSchema } from '@kapualj/domain/common-schemas';
import { staffEventQuerySchema } from '@kapualj/domain/events';
import { sendLedgerCsv } from './ledger-export.js';
import { getEventSales, listDailySales, listEventSales } from './sales-store.js';

export function registerSalesStaffRoutes(app, context) {
  const config = { roles: ['box_office'] };
  const createListOptions = (querystring, itemSchema) => ({
    config,
    schema: { querystring, response: { 200: createListSchema(itemSchema) } },
  });

  app.get('/sales/events', createListOptions(staffEventQuerySchema, eventSalesSchema), (request) =>
    listEventSales(context, request.query),
  );

  app.get(
    '/sales/events/:id',
    { config, schema: { params: idParamsSchema, response: { 200: eventSalesSchema } } },
    (request) => getEventSales(context, request.params.id),
  );

  app.get('/sales/days', createListOptions(dailySalesQuerySchema, dailySalesSchema), (request) =>
    listDailySales(context, request.query),
  );

  app.get(
    '/sales/export.csv',
    { config, schema: { querystring: ledgerQuerySchema } },
    (request, reply) => sendLedgerCsv(context, reply, request.query),
  );
}
