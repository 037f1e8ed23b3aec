import { randomUUID } from 'node:crypto';
import {
  createListSchema,
  createPageQuerySchema,
  idParamsSchema,
} from '@kapualj/domain/common-schemas';
import { reportInputSchema, reportSummarySchema } from '@kapualj/domain/reports';
import {
  reportFilterSchema,
  reportStatisticsSchema,
  staffReportRowSchema,
  staffReportSchema,
} from '@kapualj/domain/staff-reports';
import { z } from 'zod';
import { sendCsv } from '../http/csv.js';
import { createRecordOnce } from '../staff/create-once.js';
import { insertReport, locateReport } from './create-report.js';
import { registerPhotoRoute } from './photo-routes.js';
import { createReportExport } from './report-export.js';
import { getReportStatistics } from './report-statistics.js';
import { STAFF_ROUTE_CONFIG as config } from './staff-access.js';
import { getStaffReport, listReportMarkers, listStaffReports } from './staff-queue.js';

const listQuerySchema = createPageQuerySchema().extend({
  ...reportFilterSchema.shape,
  order: z.enum(['newest', 'oldest']).default('newest'),
});

const markersSchema = z.object({
  markers: z.array(reportSummarySchema.extend({ referenceNumber: z.string() })),
  isTruncated: z.boolean(),
});

export function registerReportStaffRoutes(app, context) {
  const createReadOptions = (requestSchema, responseSchema) => ({
    config,
    schema: { ...requestSchema, response: { 200: responseSchema } },
  });

  app.get(
    '/reports',
    createReadOptions({ querystring: listQuerySchema }, createListSchema(staffReportRowSchema)),
    ({ query }) => listStaffReports(context, query),
  );

  app.get(
    '/reports/markers',
    createReadOptions({ querystring: reportFilterSchema }, markersSchema),
    ({ query }) => listReportMarkers(context, query),
  );

  app.get('/reports/statistics', createReadOptions({}, reportStatisticsSchema), () =>
    getReportStatistics(context),
  );

  app.get(
    '/reports/export.csv',
    { config, schema: { querystring: reportFilterSchema } },
    ({ query }, reply) => sendCsv(reply, createReportExport(context, query)),
  );

  app.get(
    '/reports/:id',
    createReadOptions({ params: idParamsSchema }, staffReportSchema),
    ({ params }) => getStaffReport(context, params.id),
  );

  // Records a fault that was reported by phone or in person.
  app.post(
    '/reports',
    { config, schema: { body: reportInputSchema, response: { 201: staffReportSchema } } },
    async (request, reply) => {
      const report = {
        ...locateReport(context, request.body),
        id: randomUUID(),
        createdAt: context.clock.now(),
      };
      await createRecordOnce(context, request, ({ database }) =>
        database.runInTransaction((transaction) => insertReport(transaction, report)),
      );
      return reply.code(201).send(await getStaffReport(context, report.id));
    },
  );

  registerPhotoRoute(app, context, config);
}
