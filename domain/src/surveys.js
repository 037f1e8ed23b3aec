import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  versionSchema,
} from './common-schemas.js';

const QUESTION_KINDS = ['single', 'multi', 'scale', 'text'];
export const SURVEY_STATUSES = ['draft', 'scheduled', 'open', 'closed'];
export const SCALE_VALUES = [1, 2, 3, 4, 5];
export const MAX_QUESTION_COUNT = 50;
export const MAX_OPTION_COUNT = 30;

export const hasOptions = ({ kind }) => kind === 'single' || kind === 'multi';

/** The values that an answer to `question` chooses from. A free-text question has none. */
export const getChoices = ({ kind, options }) => (kind === 'scale' ? SCALE_VALUES : options);

export function getSurveyStatus({ isDraft, opensAt, closesAt }, now) {
  if (isDraft) return 'draft';
  if (now < new Date(opensAt)) return 'scheduled';
  return now < new Date(closesAt) ? 'open' : 'closed';
}

/** For showing the last day: a survey that closes at midnight cannot be answered on that date. */
export const getLastOpenInstant = ({ closesAt }) => new Date(Date.parse(closesAt) - 1);

const findRepeatedIndex = (values) =>
  values.findIndex((value, index) => value && values.indexOf(value) < index);

const questionInputSchema = z
  .object({
    // The server assigns an id to a question without one, or with a client's own key such as `q1`.
    id: idSchema.optional().catch(undefined),
    kind: z.enum(QUESTION_KINDS),
    text: createTextSchema(300),
    options: z.array(createTextSchema(200)).max(MAX_OPTION_COUNT).nullish(),
    required: z.boolean().default(false),
  })
  .overwrite((question) => ({
    ...question,
    options: (hasOptions(question) && question.options) || [],
  }))
  .superRefine((question, context) => {
    if (hasOptions(question) && question.options.length < 2) {
      context.addIssue({ code: 'custom', path: ['options'], message: 'too_few_options' });
    }
    const index = findRepeatedIndex(question.options.map((option) => option.toLowerCase()));
    if (index >= 0) {
      context.addIssue({ code: 'custom', path: ['options', index], message: 'duplicate_option' });
    }
  });

export const surveyInputSchema = z
  .object({
    title: createTextSchema(200),
    description: z.string().trim().max(2000).default(''),
    opensAt: instantSchema,
    closesAt: instantSchema,
    questions: z
      .array(questionInputSchema)
      .min(1, 'no_questions')
      .max(MAX_QUESTION_COUNT)
      .refine((items) => findRepeatedIndex(items.map(({ id }) => id)) < 0, 'duplicate_question_id'),
    isDraft: z.boolean().default(false),
    isPushRequested: z.boolean().default(false),
    resultsPublished: z.boolean().default(false),
    decision: z.string().trim().max(4000).default(''),
    version: versionSchema.optional(),
  })
  .refine(({ opensAt, closesAt }) => !(new Date(closesAt) <= new Date(opensAt)), {
    path: ['closesAt'],
    message: 'closes_before_opening',
  });

const questionSchema = z.object({
  id: idSchema,
  kind: z.enum(QUESTION_KINDS),
  text: z.string(),
  options: z.array(z.string()),
  required: z.boolean(),
});

export const surveyResultsSchema = z.object({
  responseCount: z.int(),
  questions: z.array(
    z.object({
      questionId: idSchema,
      answerCount: z.int(),
      choices: z.array(z.object({ label: z.string(), count: z.int(), percent: z.int() })),
      // The mean of a scale that has answers.
      average: z.number().nullable(),
    }),
  ),
});

const commonSurveySchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  opensAt: instantSchema,
  closesAt: instantSchema,
  status: z.enum(SURVEY_STATUSES),
  questions: z.array(questionSchema),
  resultsPublished: z.boolean(),
  decision: z.string(),
});

/** Until the results are published, `results` is null and `decision` is empty. */
export const surveySchema = commonSurveySchema.extend({
  isAnswered: z.boolean(),
  results: surveyResultsSchema.nullable(),
});

export const surveyListSchema = createListSchema(surveySchema);

export const staffSurveySchema = commonSurveySchema.extend({
  isDraft: z.boolean(),
  isPushRequested: z.boolean(),
  pushSentAt: instantSchema.nullable(),
  responseCount: z.int(),
  version: versionSchema,
});
