import { idSchema } from '@kapualj/domain/common-schemas';
import { summarizeResults } from '@kapualj/domain/survey-results';
import { createPage, decodeCursor } from '../database/pagination.js';
import { joinConditions, sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';
import { getStaffSurvey } from './staff-surveys.js';
import { TOTALS_EXPRESSION } from './survey-rows.js';

// Nothing here selects a response's user or time, and rows come in the order of their random ids.

export async function getSurveyResults({ database }, id) {
  const survey = await database.queryRow(sql`
    SELECT questions, response_count, ${TOTALS_EXPRESSION} AS totals FROM surveys WHERE id = ${id}`);
  return summarizeResults(assertFound(survey, 'survey'));
}

export async function listTextAnswers(context, { id, questionId }, { cursor, limit }) {
  const { questions } = await getStaffSurvey(context, id);
  const isTextQuestion = (question) => question.id === questionId && question.kind === 'text';
  assertFound(questions.find(isTextQuestion), 'free-text question');
  const lastId = decodeCursor(cursor, idSchema);
  const rows = await context.database.queryRows(sql`
    SELECT id, answers ->> ${questionId}::text AS text FROM survey_responses
    WHERE survey_id = ${id}
      AND ${joinConditions([sql`answers ->> ${questionId}::text IS NOT NULL`, lastId && sql`id > ${lastId}`])}
    ORDER BY id LIMIT ${limit + 1}`);
  const { items, nextCursor } = createPage(rows, limit, (row) => row.id);
  return { items: items.map(({ text }) => text), nextCursor };
}

function formatAnswer({ kind, options }, value = '') {
  if (kind !== 'multi') return value;
  return options.filter((option) => value.includes(option)).join(' | ');
}

async function* streamAnswerRows(database, { id, questions }) {
  const query = sql`SELECT answers FROM survey_responses WHERE survey_id = ${id} ORDER BY id`;
  for await (const { answers } of database.streamRows(query)) {
    yield questions.map((question) => formatAnswer(question, answers[question.id]));
  }
}

/** The options of `sendCsv`: a row per response and a column per question. */
export async function createResponseExport(context, id) {
  const survey = await getStaffSurvey(context, id);
  return {
    fileName: 'kerdoiv-valaszok.csv',
    header: survey.questions.map(({ text }, index) => `${index + 1}. ${text}`),
    rows: streamAnswerRows(context.database, survey),
  };
}
