import { z } from 'zod';
import { idSchema, instantSchema } from './common-schemas.js';
import { MAX_OPTION_COUNT, MAX_QUESTION_COUNT, getChoices } from './surveys.js';

export const MAX_TEXT_ANSWER_LENGTH = 2000;

const answerSchema = z.object({
  questionId: idSchema,
  value: z
    .union([z.string().trim(), z.number(), z.array(z.string().trim()).max(MAX_OPTION_COUNT)])
    .nullable(),
});

export const surveyResponseInputSchema = z.object({
  answers: z.array(answerSchema).max(MAX_QUESTION_COUNT),
});

export const surveyResponseSchema = z.object({
  id: idSchema,
  surveyId: idSchema,
  userId: idSchema,
  answers: z.array(answerSchema),
  submittedAt: instantSchema,
});

/** Blank text and an empty selection count as no answer. */
export function hasAnswerValue(value) {
  if (value === undefined || value === null) return false;
  return (typeof value === 'string' ? value.trim() : value).length !== 0;
}

/** Why `value` is no valid answer to `question`, or `null` if it is one. */
export function getAnswerErrorCode(question, value) {
  if (!hasAnswerValue(value)) return question.required ? 'answer_required' : null;
  if (question.kind === 'text') {
    if (typeof value !== 'string') return 'answer_not_text';
    return value.length > MAX_TEXT_ANSWER_LENGTH ? 'answer_too_long' : null;
  }
  const values = question.kind === 'multi' ? value : [value];
  const isValid =
    Array.isArray(values) &&
    new Set(values).size === values.length &&
    values.every((item) => getChoices(question).includes(item));
  if (isValid) return null;
  return question.kind === 'scale' ? 'answer_outside_scale' : 'answer_outside_options';
}

/** `{questionId, code}` for each fault of `answers`, with those of known questions in their order. */
export function validateAnswers(questions, answers) {
  const unknownErrors = answers
    .filter(({ questionId }) => !questions.some(({ id }) => id === questionId))
    .map(({ questionId }) => ({ questionId, code: 'unknown_question' }));
  const questionErrors = questions.map((question) => {
    const [answer, repeatedAnswer] = answers.filter(({ questionId }) => questionId === question.id);
    const code = repeatedAnswer ? 'duplicate_answer' : getAnswerErrorCode(question, answer?.value);
    return { questionId: question.id, code };
  });
  const errors = [...unknownErrors, ...questionErrors.filter(({ code }) => code)];
  // An empty response would use up the resident's only one.
  const isEmpty = errors.length === 0 && !answers.some(({ value }) => hasAnswerValue(value));
  return isEmpty ? [{ questionId: questions[0].id, code: 'no_answers' }] : errors;
}

/** The API's list of answers for values that are keyed by question id. */
export const toAnswers = (valueByQuestionId) =>
  Object.entries(valueByQuestionId)
    .filter(([, value]) => hasAnswerValue(value))
    .map(([questionId, value]) => ({ questionId, value }));

/** Validates a form whose fields are named by question id. */
export const createSurveyFormSchema = (questions) =>
  z.record(z.string(), z.unknown()).superRefine((values, context) => {
    for (const { questionId, code } of validateAnswers(questions, toAnswers(values))) {
      context.addIssue({ code: 'custom', path: [questionId], message: code });
    }
  });
