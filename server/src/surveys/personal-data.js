import { sql } from '../database/sql.js';

export async function exportSurveyResponses({ database }, userId) {
  const rows = await database.queryRows(sql`
    SELECT survey_id, title, submitted_at, questions, answers
    FROM survey_responses JOIN surveys ON surveys.id = survey_id
    WHERE user_id = ${userId} ORDER BY submitted_at`);
  const surveyResponses = rows.map(({ questions, answers, ...response }) => ({
    ...response,
    answers: questions
      .filter(({ id }) => id in answers)
      .map(({ id, text }) => ({ questionId: id, question: text, value: answers[id] })),
  }));
  return { surveyResponses };
}

/** Answers to a closed survey stay in its results; the foreign key detaches them from the user. */
export async function deleteOpenSurveyResponses(transaction, { clock }, userId) {
  // The totals' trigger would lock the surveys in no fixed order.
  const surveys = await transaction.queryRows(sql`
    SELECT id FROM surveys
    WHERE closes_at > ${clock.now()}
      AND id IN (SELECT survey_id FROM survey_responses WHERE user_id = ${userId})
    ORDER BY id FOR NO KEY UPDATE`);
  await transaction.execute(sql`
    DELETE FROM survey_responses
    WHERE user_id = ${userId} AND survey_id = ANY (${surveys.map(({ id }) => id)})`);
}
