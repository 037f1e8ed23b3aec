import { createPage, decodeCursor } from '../database/pagination.js';
import { joinConditions, sql } from '../database/sql.js';

/** The `totals` that `summarizeResults` takes. */
export const TOTALS_EXPRESSION = sql`(
  SELECT coalesce(json_agg(json_build_object(
    'questionId', question_id, 'choice', choice, 'answerCount', answer_count)), '[]')
  FROM survey_totals WHERE survey_id = surveys.id)`;

/** Selects the surveys for which `getSurveyStatus` returns `status`. */
export const buildStatusCondition = (status, now) =>
  ({
    draft: sql`is_draft`,
    scheduled: sql`NOT is_draft AND opens_at > ${now}`,
    open: sql`NOT is_draft AND opens_at <= ${now} AND closes_at > ${now}`,
    closed: sql`NOT is_draft AND closes_at <= ${now}`,
  })[status];

/** A page of surveys by closing time, latest first, which puts the open ones before the closed. */
export async function querySurveyPage(database, { columns, conditions, cursor, limit }) {
  const sortKey = decodeCursor(cursor);
  const rows = await database.queryRows(sql`
    SELECT ${columns} FROM surveys
    WHERE ${joinConditions([
      ...conditions,
      sortKey && sql`(closes_at, id) < (${new Date(sortKey[0])}, ${sortKey[1]})`,
    ])}
    ORDER BY closes_at DESC, id DESC LIMIT ${limit + 1}`);
  return createPage(rows, limit, ({ closesAt, id }) => [closesAt, id]);
}
