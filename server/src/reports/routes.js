import {
  createListSchema,
  createPageQuerySchema,
  idParamsSchema,
} from '@kapualj/domain/common-schemas';
import {
  nearbyReportSchema,
  reopenInputSchema,
  reportCategorySchema,
  reportSchema,
} from '@kapualj/domain/reports';
import { createReport } from './create-report.js';
import { registerPhotoRoute } from './photo-routes.js';
import { REPORT_FORM, positionTextSchema, readReportUpload } from './report-upload.js';
import { reopenReport } from './report-workflow.js';
import {
  followReport,
  getResidentReport,
  listNearbyReports,
  listResidentReports,
  unfollowReport,
} from './resident-reports.js';
import { scheduleFileCleanup } from './temporary-files.js';

const nearbyQuerySchema = positionTextSchema.extend({ category: reportCategorySchema.optional() });

export function registerReportRoutes(app, context) {
  const config = { access: 'resident' };
  const schema = { params: idParamsSchema, response: { 200: reportSchema } };
  const createListOptions = (querystring, itemSchema) => ({
    config,
    schema: { querystring, response: { 200: createListSchema(itemSchema) } },
  });

  app.post(
    '/reports',
    {
      config: { ...config, multipart: REPORT_FORM },
      schema: { response: { 200: reportSchema, 201: reportSchema } },
    },
    (request, reply) =>
      readReportUpload(request, async (fields, photoPaths) => {
        const { userId } = request.session;
        if (await createReport(context, { ...fields, userId }, photoPaths)) reply.code(201);
        return getResidentReport(context, userId, fields.id);
      }),
  );

  app.get('/reports', createListOptions(createPageQuerySchema(50), reportSchema), (request) =>
    listResidentReports(context, request.session.userId, request.query),
  );

  app.get('/reports/nearby', createListOptions(nearbyQuerySchema, nearbyReportSchema), (request) =>
    listNearbyReports(context, request.session.userId, request.query),
  );

  app.get('/reports/:id', { config, schema }, ({ session, params }) =>
    getResidentReport(context, session.userId, params.id),
  );

  app.post(
    '/reports/:id/reopen',
    { config, schema: { ...schema, body: reopenInputSchema } },
    async ({ session, params, body }) => {
      await reopenReport(context, session.userId, params.id, body.note);
      return getResidentReport(context, session.userId, params.id);
    },
  );

  app.put('/reports/:id/follow', { config, schema }, async ({ session, params }) => {
    await followReport(context, session.userId, params.id);
    return getResidentReport(context, session.userId, params.id);
  });

  app.delete(
    '/reports/:id/follow',
    { config, schema: { params: idParamsSchema } },
    async ({ session, params }, reply) => {
      await unfollowReport(context, session.userId, params.id);
      return reply.code(204).send();
    },
  );

  registerPhotoRoute(app, context, config);
  scheduleFileCleanup(app);
}
