import { randomUUID } from 'node:crypto';
import { surveyResponseInputSchema } from '@kapualj/domain/survey-answers';
import { toPublicSurvey } from '@kapualj/domain/survey-results';
import { assertAcceptable } from '@kapualj/server/surveys/submit-response';
import { RESIDENT_ACCESS, createList, getRecord } from './records.js';

export function registerSurveyRoutes(app, { state, clock }) {
  const listSurveys = ({ session }) =>
    state.surveys
      .map((survey) => {
        const isAnswered = Boolean(session?.answeredSurveyIds.includes(survey.id));
        return toPublicSurvey({ ...survey, isAnswered }, clock.now());
      })
      .filter(({ status }) => status === 'open' || status === 'closed');
  const getSurvey = (request) => getRecord(listSurveys(request), request.params.id);

  app.get('/surveys', async (request) =>
    createList(
      listSurveys(request).filter(({ status }) => status === (request.query.status ?? status)),
    ),
  );
  app.get('/surveys/:id', async (request) => getSurvey(request));
  app.post(
    '/surveys/:id/responses',
    { ...RESIDENT_ACCESS, schema: { body: surveyResponseInputSchema } },
    (request, reply) => {
      const { session, params, body } = request;
      const submittedAt = clock.now();
      assertAcceptable(getSurvey(request), body.answers, submittedAt);
      session.answeredSurveyIds.push(params.id);
      reply.code(201).send({
        ...body,
        id: randomUUID(),
        surveyId: params.id,
        userId: session.user.id,
        submittedAt,
      });
    },
  );
}
