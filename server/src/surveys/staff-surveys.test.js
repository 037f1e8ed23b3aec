import { createSurveyInput, createTestSurvey, postAnswers } from '@kapualj/dev/testing/surveys';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, it } from 'vitest';
import { getInstantFromNow } from '../clock.js';

const backend = setUpBackend();
let editor;
beforeAll(async () => void (editor = await backend.signInStaff('editor')));

const postSurvey = (overrides) =>
  editor.post('/staff/surveys', createSurveyInput(backend, overrides));
const putSurvey = ({ version, ...survey }, changes) =>
  editor.put(`/staff/surveys/${survey.id}`, { ...survey, ...changes });
const readPublicSurvey = async ({ id }) => (await backend.guest.get(`/surveys/${id}`)).body;

async function createAnsweredSurvey(valueLists) {
  const survey = await createTestSurvey(backend);
  for (const values of valueLists)
    await postAnswers(await backend.signInResident(), survey, values);
  return survey;
}

describe('/staff/surveys', () => {
  it.each([
    ['closesAt', { closesAt: '2020-01-01T00:00:00Z' }],
    ['questions', { questions: [] }],
    ['questions.0.options', { questions: [{ kind: 'single', text: 'Mi?', options: ['A'] }] }],
    [
      'questions.0.options.1',
      { questions: [{ kind: 'multi', text: 'Mi?', options: ['A', 'a '] }] },
    ],
  ])('returns 400 that names %s', async (field, overrides) => {
    const { status, body } = await postSurvey(overrides);
    expect([status, body.errors[0].field]).toEqual([400, field]);
  });

  it('keeps the responses through unpublishing, and refuses to remove an option', async () => {
    const survey = await createAnsweredSurvey([['Kert', ['Ivókút'], 3]]);
    const { questions } = createSurveyInput(backend);
    const reducedQuestions = questions.with(1, { ...questions[1], options: ['Pad', 'Fa'] });
    for (const isDraft of [true, false]) {
      const { body } = await putSurvey(survey, { isDraft, questions });
      expect(body).toMatchObject({ isDraft, responseCount: 1, questions: survey.questions });
      const refusal = await putSurvey(survey, { isDraft, questions: reducedQuestions });
      expect([refusal.status, refusal.body.code]).toEqual([409, 'questions_frozen']);
    }
    const deletion = await editor.delete(`/staff/surveys/${survey.id}`);
    expect([deletion.status, deletion.body.code]).toEqual([409, 'survey_has_responses']);
  });

  it('reorders and deletes a survey that has no response', async () => {
    const { body: survey } = await postSurvey();
    const questions = survey.questions.toReversed();
    expect((await putSurvey(survey, { questions })).body.questions).toEqual(questions);
    expect((await editor.delete(`/staff/surveys/${survey.id}`)).status).toBe(204);
  });

  it('announces a survey once, when it opens, and only on request', async () => {
    const resident = await backend.signInResident();
    const listUrls = async () =>
      (await resident.get('/me/notifications')).body.items.map(({ url }) => url);
    const opensAt = getInstantFromNow(backend.clock, 5 * MINUTE_MS);
    const { body: survey } = await postSurvey({ isPushRequested: true, opensAt });
    await postSurvey({ isPushRequested: true, isDraft: true });
    await postSurvey();
    await backend.runDueJobs();
    expect(await listUrls()).toEqual([]);

    await backend.advanceClock(5);
    expect(await listUrls()).toEqual([`/surveys/${survey.id}`]);

    // Unpublishing or deleting withdraws the message, and republishing sends no second one.
    await putSurvey(survey, { isDraft: true });
    await putSurvey(survey, { isDraft: false });
    const { body: deletedSurvey } = await postSurvey({ isPushRequested: true });
    await backend.runDueJobs();
    expect(await listUrls()).toEqual([`/surveys/${deletedSurvey.id}`]);
    await editor.delete(`/staff/surveys/${deletedSurvey.id}`);
    expect(await listUrls()).toEqual([]);
  });
});

describe('results', () => {
  const VALUE_LISTS = [
    ['Kert', ['Fa', 'Pad'], 5, 'Titkos vélemény'],
    ['Kert', ['Fa'], 4],
    ['Kert', ['Fa'], 4],
    ['Kert', ['Ivókút'], 2],
    ['Játszótér', [], 1],
  ];

  it('counts each choice against those who answered its question', async () => {
    const survey = await createAnsweredSurvey(VALUE_LISTS);
    const { body } = await editor.get(`/staff/surveys/${survey.id}/results`);
    expect(body.questions.map(({ answerCount }) => answerCount)).toEqual([5, 4, 5, 1]);
    expect(body.questions[1].choices).toEqual([
      { label: 'Pad', count: 1, percent: 25 },
      { label: 'Fa', count: 3, percent: 75 },
      { label: 'Ivókút', count: 1, percent: 25 },
    ]);
    expect(body.questions[2].average).toBe(3.2);
  });

  it('publishes after closing, without free text and questions below five answers', async () => {
    const survey = await createAnsweredSurvey(VALUE_LISTS);
    const decision = 'Kert épül.';
    const closesAt = backend.clock.now();
    for (const changes of [{ resultsPublished: true }, { closesAt }]) {
      await putSurvey(survey, { ...changes, decision });
      expect(await readPublicSurvey(survey)).toMatchObject({ results: null, decision: '' });
    }
    await putSurvey(survey, { resultsPublished: true, closesAt, decision });
    const [single, , scale] = survey.questions;
    expect(await readPublicSurvey(survey)).toMatchObject({
      decision,
      results: {
        responseCount: 5,
        questions: [{ questionId: single.id }, { questionId: scale.id }],
      },
    });
  });

  it('exports answers alone, as text, in no order of submission', async () => {
    const texts = Array.from({ length: 14 }, (_, index) => `=${index}; "sor"\nvége`);
    const survey = await createAnsweredSurvey(
      texts.map((text) => ['Kert', ['Fa', 'Pad'], 4, text]),
    );
    const { body } = await editor.get(`/staff/surveys/${survey.id}/export.csv`);
    const [header, ...rows] = parse(body, { bom: true, delimiter: ';' });
    expect(header).toEqual(survey.questions.map(({ text }, index) => `${index + 1}. ${text}`));
    const submittedRows = texts.map((text) => ['Kert', 'Pad | Fa', '4', `'${text}`]);
    expect(rows).not.toEqual(submittedRows);
    expect(rows.toSorted()).toEqual(submittedRows.toSorted());

    const path = `/staff/surveys/${survey.id}/questions/${survey.questions[3].id}/answers?limit=10`;
    const first = (await editor.get(path)).body;
    const second = (await editor.get(`${path}&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items]).toEqual(rows.map((row) => row[3].slice(1)));
  });
});
