import { getChoices, getSurveyStatus } from './surveys.js';

/** With fewer answers, a breakdown could reveal what one person chose. */
export const MIN_PUBLISHED_ANSWER_COUNT = 5;

function summarizeQuestion(question, totals) {
  const countByChoice = new Map(
    totals
      .filter(({ questionId }) => questionId === question.id)
      .map(({ choice, answerCount }) => [choice, answerCount]),
  );
  const answerCount = countByChoice.get('') ?? 0;
  const choices = getChoices(question).map((choice) => {
    const count = countByChoice.get(String(choice)) ?? 0;
    return {
      label: String(choice),
      count,
      percent: Math.round((100 * count) / (answerCount || 1)),
    };
  });
  const average =
    question.kind === 'scale' && answerCount > 0
      ? choices.reduce((sum, { label, count }) => sum + Number(label) * count, 0) / answerCount
      : null;
  return { questionId: question.id, answerCount, choices, average };
}

/**
 * The results that staff see. `totals` lists `{questionId, choice, answerCount}`, where an empty
 * `choice` counts everyone who answered the question.
 */
export const summarizeResults = ({ questions, responseCount, totals }) => ({
  responseCount,
  questions: questions.map((question) => summarizeQuestion(question, totals)),
});

function getPublishedResults(survey) {
  const { responseCount, questions } = summarizeResults(survey);
  const isPublishable = ({ choices, answerCount }) =>
    choices.length > 0 && answerCount >= MIN_PUBLISHED_ANSWER_COUNT;
  return { responseCount, questions: questions.filter(isPublishable) };
}

/** What residents see of a stored survey. Results show only once it has closed. */
export function toPublicSurvey(survey, now) {
  const { id, title, description, opensAt, closesAt, questions, isAnswered } = survey;
  const status = getSurveyStatus(survey, now);
  const resultsPublished = survey.resultsPublished && status === 'closed';
  return {
    id,
    title,
    description,
    opensAt,
    closesAt,
    questions,
    isAnswered,
    status,
    resultsPublished,
    decision: resultsPublished ? survey.decision : '',
    results: resultsPublished ? getPublishedResults(survey) : null,
  };
}
