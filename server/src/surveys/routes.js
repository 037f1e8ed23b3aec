import { createPageQuerySchema, idParamsSchema } from '@kapualj/domain/common-schemas';
import { surveyResponseInputSchema, surveyResponseSchema } from '@kapualj/domain/survey-answers';
import { surveyListSchema, surveySchema } from '@kapualj/domain/surveys';
import { z } from 'zod';
import { getPublicSurvey, listPublicSurveys } from './public-surveys.js';
import { submitResponse } from './submit-response.js';

const listQuerySchema = createPageQuerySchema().extend({
  status: z.enum(['open', 'closed']).optional(),
});

export function registerSurveyRoutes(app, context) {
  const config = { access: 'optional' };

  app.get(
    '/surveys',
    { config, schema: { querystring: listQuerySchema, response: { 200: surveyListSchema } } },
    ({ session, query }) => listPublicSurveys(context, session?.userId, query),
  );

  app.get(
    '/surveys/:id',
    { config, schema: { params: idParamsSchema, response: { 200: surveySchema } } },
    ({ session, params }) => getPublicSurvey(context, session?.userId, params.id),
  );

  app.post(
    '/surveys/:id/responses',
    {
      config: { access: 'resident' },
      schema: {
        params: idParamsSchema,
        body: surveyResponseInputSchema,
        response: { 201: surveyResponseSchema },
      },
    },
    async ({ session, params, body }, reply) => {
      const submission = { surveyId: params.id, userId: session.userId, answers: body.answers };
      return reply.code(201).send(await submitResponse(context, submission));
    },
  );
}
