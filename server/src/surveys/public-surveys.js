import { toPublicSurvey } from '@kapualj/domain/survey-results';
import { sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';
import { TOTALS_EXPRESSION, buildStatusCondition, querySurveyPage } from './survey-rows.js';

export const buildIsAnsweredColumn = (userId) => sql`
  EXISTS (SELECT FROM survey_responses WHERE user_id = ${userId ?? null} AND survey_id = surveys.id)
    AS is_answered`;

const buildColumns = (userId) => sql`
  *, ${buildIsAnsweredColumn(userId)},
  CASE WHEN results_published THEN ${TOTALS_EXPRESSION} END AS totals`;

const buildVisibleCondition = (now) => sql`NOT is_draft AND opens_at <= ${now}`;

export async function listPublicSurveys({ database, clock }, userId, { status, ...pageQuery }) {
  const now = clock.now();
  const { items, nextCursor } = await querySurveyPage(database, {
    ...pageQuery,
    columns: buildColumns(userId),
    conditions: [buildVisibleCondition(now), buildStatusCondition(status, now)],
  });
  return { items: items.map((survey) => toPublicSurvey(survey, now)), nextCursor };
}

export async function getPublicSurvey({ database, clock }, userId, id) {
  const now = clock.now();
  const survey = await database.queryRow(sql`
    SELECT ${buildColumns(userId)} FROM surveys WHERE id = ${id} AND ${buildVisibleCondition(now)}`);
  return toPublicSurvey(assertFound(survey, 'survey'), now);
}
