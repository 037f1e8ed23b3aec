import { randomUUID } from 'node:crypto';
import { createTestSurvey, postAnswers } from '@kapualj/dev/testing/surveys';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { beforeAll, describe, expect, it } from 'vitest';
import { getInstantFromNow } from '../clock.js';

const backend = setUpBackend();
let editor;
let resident;
beforeAll(async () => {
  editor = await backend.signInStaff('editor');
  resident = await backend.signInResident();
});

const getInstant = (minutes) => getInstantFromNow(backend.clock, minutes * MINUTE_MS).toISOString();
const getResults = async ({ id }) => (await editor.get(`/staff/surveys/${id}/results`)).body;

describe('POST /surveys/:id/responses', () => {
  it('marks the survey as answered for that user alone', async () => {
    const survey = await createTestSurvey(backend);
    expect((await postAnswers(backend.guest, survey)).status).toBe(401);
    expect((await postAnswers(resident, survey, ['Kert', ['Fa', 'Pad'], 5, 'Jó'])).status).toBe(
      201,
    );

    const readers = [resident, await backend.signInResident(), backend.guest];
    const responses = await Promise.all(readers.map((user) => user.get(`/surveys/${survey.id}`)));
    expect(responses.map(({ body }) => body.isAnswered)).toEqual([true, false, false]);
    expect(responses[0].headers.get('cache-control')).toContain('private');
    expect((await resident.get('/surveys')).body.items).toContainEqual(responses[0].body);
  });

  it('stores one of ten simultaneous responses and returns 409 for the rest', async () => {
    const survey = await createTestSurvey(backend);
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postAnswers(resident, survey)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
    expect((await getResults(survey)).responseCount).toBe(1);
  });

  it.each([
    ['answer_required', 0, [undefined, ['Pad'], 3]],
    ['answer_required', 0, ['  ', ['Pad'], 3]],
    ['answer_outside_options', 0, ['Uszoda', [], 3]],
    ['answer_outside_options', 0, [['Kert', 'Játszótér'], [], 3]],
    ['answer_outside_options', 1, ['Kert', ['Pad', 'Pad'], 3]],
    ['answer_outside_scale', 2, ['Kert', [], 0]],
    ['answer_outside_scale', 2, ['Kert', [], 6]],
    ['answer_outside_scale', 2, ['Kert', [], 2.5]],
    ['answer_not_text', 3, ['Kert', [], 3, 7]],
    ['answer_too_long', 3, ['Kert', [], 3, 'a'.repeat(2001)]],
  ])('returns 400 %s that names question %i', async (code, index, values) => {
    const survey = await createTestSurvey(backend);
    const { status, body } = await postAnswers(resident, survey, values);
    expect([status, body.code]).toEqual([400, code]);
    expect(body.errors).toEqual([
      { field: `answers.${survey.questions[index].id}`, message: code },
    ]);
    expect((await postAnswers(resident, survey)).status).toBe(201);
  });

  it('refuses an unknown question and a response with no answer', async () => {
    const survey = await createTestSurvey(backend, { questions: [{ kind: 'text', text: 'Nos?' }] });
    const otherSurvey = { ...survey, questions: [{ id: randomUUID() }] };
    expect((await postAnswers(resident, otherSurvey)).body.code).toBe('unknown_question');
    expect((await postAnswers(resident, survey, [])).body.code).toBe('no_answers');
  });

  it.each([
    [403, 'survey_not_open', 404, () => ({ opensAt: getInstant(60) })],
    [403, 'survey_closed', 200, () => ({ closesAt: getInstant(-1) })],
    [404, 'not_found', 404, () => ({ isDraft: true })],
  ])('returns %i %s, while a read returns %i', async (status, code, readStatus, getOverrides) => {
    const survey = await createTestSurvey(backend, getOverrides());
    const response = await postAnswers(resident, survey);
    expect([response.status, response.body.code]).toEqual([status, code]);
    expect((await resident.get(`/surveys/${survey.id}`)).status).toBe(readStatus);
    const { items } = (await resident.get('/surveys?limit=100')).body;
    expect(items.some(({ id }) => id === survey.id)).toBe(readStatus === 200);
  });

  it('never stores an answer to an option that staff remove at the same moment', async () => {
    for (let round = 0; round < 10; round += 1) {
      const survey = await createTestSurvey(backend);
      const question = { ...survey.questions[0], options: ['Játszótér', 'Uszoda'] };
      const [answer, update] = await Promise.all([
        postAnswers(resident, survey),
        editor.put(`/staff/surveys/${survey.id}`, {
          ...survey,
          questions: survey.questions.with(0, question),
        }),
      ]);
      expect(['201 409', '400 200']).toContain(`${answer.status} ${update.status}`);
    }
  });
});

describe('personal data', () => {
  it('exports the answers, and deletion removes only those to open surveys', async () => {
    const user = await backend.signInResident();
    const [open, closed] = [await createTestSurvey(backend), await createTestSurvey(backend)];
    for (const survey of [open, closed]) await postAnswers(user, survey);
    await editor.put(`/staff/surveys/${closed.id}`, { ...closed, closesAt: getInstant(-1) });
    const { surveyResponses } = (await user.get('/me/export')).body;
    expect(surveyResponses).toHaveLength(2);
    expect(surveyResponses[0].answers[0]).toMatchObject({ question: 'Mi épüljön?', value: 'Kert' });

    await user.delete('/me');
    const results = [await getResults(open), await getResults(closed)];
    expect(results.map(({ responseCount }) => responseCount)).toEqual([0, 1]);
    expect(results.map(({ questions }) => questions[0].choices[1].count)).toEqual([0, 1]);
  });
});
