import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getSurveyStatus } from '@kapualj/domain/surveys';
import { buildInsertValues, buildSearchCondition, sql } from '../database/sql.js';
import { updateVersionedRow } from '../database/versioned-update.js';
import { ApiError, assertFound } from '../http/api-error.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { announceSurveysTask, withdrawSurveyMessage } from './announce-surveys.js';
import { buildStatusCondition, querySurveyPage } from './survey-rows.js';

const addStatus = (survey, { clock }) => ({
  ...survey,
  status: getSurveyStatus(survey, clock.now()),
});

export async function listStaffSurveys(context, { q, status, ...pageQuery }) {
  const { items, nextCursor } = await querySurveyPage(context.database, {
    ...pageQuery,
    columns: sql`*`,
    conditions: [
      buildSearchCondition(sql`normalize_search_text(title)`, q),
      buildStatusCondition(status, context.clock.now()),
    ],
  });
  return { items: items.map((survey) => addStatus(survey, context)), nextCursor };
}

export async function getStaffSurvey(context, id) {
  const survey = await context.database.queryRow(sql`SELECT * FROM surveys WHERE id = ${id}`);
  return addStatus(assertFound(survey, 'survey'), context);
}

/** A question sent without an id is the stored one of the same text and index, or else new. */
const assignQuestionIds = (questions, storedQuestions = []) =>
  questions.map((question, index) => {
    const stored = storedQuestions[index];
    const isStored =
      stored?.text === question.text && !questions.some(({ id }) => id === stored.id);
    return { ...question, id: question.id ?? (isStored ? stored.id : randomUUID()) };
  });

const toSurveyRow = ({ version, ...fields }, questions) => ({
  ...fields,
  questions: JSON.stringify(questions),
});

const saveSurvey = (context, writeRow) =>
  context.database.runInTransaction(async (transaction) => {
    const survey = addStatus(await writeRow(transaction), context);
    if (survey.status === 'open' && survey.isPushRequested && !survey.pushSentAt) {
      await enqueueJob(transaction, announceSurveysTask.name);
    }
    if (['draft', 'scheduled'].includes(survey.status))
      await withdrawSurveyMessage(transaction, survey);
    return survey;
  });

export const createSurvey = (context, input) =>
  saveSurvey(context, (transaction) => {
    const row = toSurveyRow(input, assignQuestionIds(input.questions));
    return transaction.queryRow(sql`INSERT INTO surveys ${buildInsertValues(row)} RETURNING *`);
  });

const lockSurvey = async (transaction, id) =>
  assertFound(
    await transaction.queryRow(sql`SELECT * FROM surveys WHERE id = ${id} FOR NO KEY UPDATE`),
    'survey',
  );

export const updateSurvey = (context, id, input) =>
  saveSurvey(context, async (transaction) => {
    const stored = await lockSurvey(transaction, id);
    const questions = assignQuestionIds(input.questions, stored.questions);
    if (stored.responseCount > 0 && !isDeepStrictEqual(questions, stored.questions)) {
      throw new ApiError(409, 'questions_frozen', 'questions cannot change once a response exists');
    }
    const row = toSurveyRow(input, questions);
    return updateVersionedRow(transaction, 'surveys', { id, version: input.version }, row);
  });

export const deleteSurvey = ({ database }, id) =>
  database.runInTransaction(async (transaction) => {
    const survey = await lockSurvey(transaction, id);
    if (survey.responseCount > 0) {
      throw new ApiError(409, 'survey_has_responses', `responseCount is ${survey.responseCount}`);
    }
    await transaction.execute(sql`DELETE FROM surveys WHERE id = ${id}`);
    await withdrawSurveyMessage(transaction, survey);
  });
