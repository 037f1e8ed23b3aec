import { hasAnswerValue, validateAnswers } from '@kapualj/domain/survey-answers';
import { getSurveyStatus } from '@kapualj/domain/surveys';
import { assertFeatureEnabled } from '../config/district-settings.js';
import { sql } from '../database/sql.js';
import { ApiError, assertFound, createValidationError } from '../http/api-error.js';
import { buildIsAnsweredColumn } from './public-surveys.js';

/** The app takes any 409 to mean "already answered", so no other refusal has that status. */
export function assertAcceptable(survey, answers, now) {
  if (survey.isAnswered) {
    throw new ApiError(409, 'already_answered', 'This user has already answered the survey');
  }
  const status = getSurveyStatus(survey, now);
  if (status === 'scheduled') {
    throw new ApiError(403, 'survey_not_open', `The survey opens at ${survey.opensAt}`);
  }
  if (status === 'closed') {
    throw new ApiError(403, 'survey_closed', `The survey closed at ${survey.closesAt}`);
  }
  const errors = validateAnswers(survey.questions, answers).map(({ questionId, code }) => ({
    field: `answers.${questionId}`,
    message: code,
  }));
  if (errors.length > 0) throw createValidationError(errors, errors[0].message);
}

export async function submitResponse(context, submission) {
  const { database, clock } = context;
  const { surveyId, userId } = submission;
  await assertFeatureEnabled(context, 'surveys');
  const now = clock.now();
  const survey = await database.queryRow(sql`
    SELECT opens_at, closes_at, questions, version, ${buildIsAnsweredColumn(userId)}
    FROM surveys WHERE id = ${surveyId} AND NOT is_draft`);
  assertAcceptable(assertFound(survey, 'survey'), submission.answers, now);

  const answers = submission.answers.filter(({ value }) => hasAnswerValue(value));
  const values = Object.fromEntries(answers.map(({ questionId, value }) => [questionId, value]));
  const response = await database.queryRow(sql`
    INSERT INTO survey_responses (survey_id, user_id, answers, submitted_at)
    SELECT id, ${userId}, ${values}, ${now} FROM surveys
    WHERE id = ${surveyId} AND version = ${survey.version} FOR NO KEY UPDATE
    ON CONFLICT (user_id, survey_id) DO NOTHING
    RETURNING id, survey_id, user_id, submitted_at`);
  // No row means that staff saved the survey, or the user answered it, since it was read.
  return response ? { ...response, answers } : submitResponse(context, submission);
}
