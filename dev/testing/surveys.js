import { DAY_MS } from '@kapualj/domain/budapest-time';
import { surveyInputSchema } from '@kapualj/domain/surveys';
import { createSurvey } from '@kapualj/server/surveys/staff-surveys';

/** A body for `POST /staff/surveys`: open for a day, with one question of each kind. */
export function createSurveyInput({ clock }, overrides) {
  const nowMs = clock.now().getTime();
  return {
    title: 'Milyen legyen az új tér?',
    opensAt: new Date(nowMs - DAY_MS).toISOString(),
    closesAt: new Date(nowMs + DAY_MS).toISOString(),
    questions: [
      { kind: 'single', text: 'Mi épüljön?', options: ['Játszótér', 'Kert'], required: true },
      { kind: 'multi', text: 'Mi hiányzik?', options: ['Pad', 'Fa', 'Ivókút'], required: false },
      { kind: 'scale', text: 'Mennyire elégedett?', options: [], required: true },
      { kind: 'text', text: 'Egyéb javaslata', options: [], required: false },
    ],
    ...overrides,
  };
}

/** Stores a survey and returns its staff record. */
export const createTestSurvey = (backend, overrides) =>
  createSurvey(backend.context, surveyInputSchema.parse(createSurveyInput(backend, overrides)));

/** Answers the questions of `survey` in order. An undefined value leaves its question out. */
export const postAnswers = (resident, survey, values = ['Kert', undefined, 3]) =>
  resident.post(`/surveys/${survey.id}/responses`, {
    answers: survey.questions
      .map(({ id }, index) => ({ questionId: id, value: values[index] }))
      .filter(({ value }) => value !== undefined),
  });
