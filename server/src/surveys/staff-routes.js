import {
  createListSchema,
  createPageQuerySchema,
  idParamsSchema,
  idSchema,
  searchQuerySchema,
} from '@kapualj/domain/common-schemas';
import {
  SURVEY_STATUSES,
  staffSurveySchema,
  surveyInputSchema,
  surveyResultsSchema,
} from '@kapualj/domain/surveys';
import { z } from 'zod';
import { sendCsv } from '../http/csv.js';
import { registerStaffResource } from '../staff/staff-resource.js';
import { createResponseExport, getSurveyResults, listTextAnswers } from './staff-results.js';
import {
  createSurvey,
  deleteSurvey,
  getStaffSurvey,
  listStaffSurveys,
  updateSurvey,
} from './staff-surveys.js';

export function registerSurveyStaffRoutes(app, context) {
  const config = { roles: ['editor'] };

  registerStaffResource(app, context, {
    path: '/surveys',
    params: idParamsSchema,
    querystring: createPageQuerySchema().extend({
      q: searchQuerySchema.optional(),
      status: z.enum(SURVEY_STATUSES).optional(),
    }),
    body: surveyInputSchema,
    recordSchema: staffSurveySchema,
    listRecords: listStaffSurveys,
    getRecord: getStaffSurvey,
    createRecord: createSurvey,
    updateRecord: updateSurvey,
    deleteRecord: deleteSurvey,
  });

  app.get(
    '/surveys/:id/results',
    { config, schema: { params: idParamsSchema, response: { 200: surveyResultsSchema } } },
    ({ params }) => getSurveyResults(context, params.id),
  );

  app.get(
    '/surveys/:id/questions/:questionId/answers',
    {
      config,
      schema: {
        params: idParamsSchema.extend({ questionId: idSchema }),
        querystring: createPageQuerySchema(),
        response: { 200: createListSchema(z.string()) },
      },
    },
    ({ params, query }) => listTextAnswers(context, params, query),
  );

  app.get(
    '/surveys/:id/export.csv',
    { config, schema: { params: idParamsSchema } },
    async ({ params }, reply) => sendCsv(reply, await createResponseExport(context, params.id)),
  );
}
