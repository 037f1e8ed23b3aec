import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSurveyFormSchema, toAnswers, validateAnswers } from './survey-answers.js';

const OPTIONS = ['Pad', 'Fa', '3'];
const QUESTIONS = [
  { id: 'single', kind: 'single', options: OPTIONS, required: true },
  { id: 'multi', kind: 'multi', options: OPTIONS, required: true },
  { id: 'scale', kind: 'scale', options: [], required: true },
  { id: 'text', kind: 'text', options: [], required: true },
];

const validValues = fc.record({
  single: fc.constantFrom(...OPTIONS),
  multi: fc.shuffledSubarray(OPTIONS, { minLength: 1 }),
  scale: fc.integer({ min: 1, max: 5 }),
  text: fc.string().map((text) => `${text}.`),
});
const questionId = fc.constantFrom(...QUESTIONS.map(({ id }) => id));

describe('validateAnswers', () => {
  it('accepts every complete set of valid answers', () => {
    fc.assert(
      fc.property(validValues, (values) => {
        expect(validateAnswers(QUESTIONS, toAnswers(values))).toEqual([]);
      }),
    );
  });

  it('names exactly the question that is answered twice', () => {
    fc.assert(
      fc.property(validValues, questionId, (values, id) => {
        const answers = [...toAnswers(values), { questionId: id, value: values[id] }];
        expect(validateAnswers(QUESTIONS, answers)).toEqual([
          { questionId: id, code: 'duplicate_answer' },
        ]);
      }),
    );
  });
});

describe('createSurveyFormSchema', () => {
  it('flags exactly the required question that is left blank', () => {
    const blankValue = fc.constantFrom(undefined, null, '', ' \n', []);
    fc.assert(
      fc.property(validValues, questionId, blankValue, (values, id, value) => {
        const { error } = createSurveyFormSchema(QUESTIONS).safeParse({ ...values, [id]: value });
        expect(error.issues).toMatchObject([{ path: [id], message: 'answer_required' }]);
      }),
    );
  });
});
