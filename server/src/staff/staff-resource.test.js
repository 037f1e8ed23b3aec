import { createEventInput, createTestEvent } from '@kapualj/dev/testing/events';
import { createNewsInput } from '@kapualj/dev/testing/news';
import { createPlaceInput } from '@kapualj/dev/testing/places';
import { createSurveyInput } from '@kapualj/dev/testing/surveys';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { beforeAll, expect, it } from 'vitest';

const backend = setUpBackend();
let editor;
beforeAll(async () => void (editor = await backend.signInStaff('editor')));

it.each([
  ['news', () => createNewsInput(), { imageAlt: 'Lezárt út' }],
  ['events', () => createEventInput(backend), { capacity: 40 }],
  ['surveys', () => createSurveyInput(backend), { decision: 'Kert lesz.' }],
])(
  'keeps the omitted fields in an update of %s, so a draft stays one',
  async (resource, createInput, fields) => {
    const input = await createInput();
    const storedFields = { ...fields, isDraft: true };
    const { id } = (await editor.post(`/staff/${resource}`, { ...input, ...storedFields })).body;
    const { body } = await editor.put(`/staff/${resource}/${id}`, { ...input, title: 'Új cím' });
    expect(body).toMatchObject({ ...storedFields, title: 'Új cím', version: 2 });
    expect((await backend.guest.get(`/${resource}/${id}`)).status).toBe(404);
  },
);

it('clears a field that an update sets to null, and keeps the omitted ticket types', async () => {
  const { id, ticketTypes } = await createTestEvent(backend, { capacity: 400 });
  const { body } = await editor.put(`/staff/events/${id}`, { capacity: null });
  expect(body).toMatchObject({ capacity: null, ticketTypes });
});

it('refuses a draft of a resource that would be served at once', async () => {
  const postPlace = (isDraft) =>
    editor.post('/staff/places', createPlaceInput(backend, { isDraft }));
  expect((await postPlace(true)).body.errors).toMatchObject([{ field: 'isDraft' }]);
  expect((await postPlace(false)).status).toBe(201);
});

it('replaces pasted control characters in a name', async () => {
  const input = createPlaceInput(backend, { name: 'Művelődési\v\x07Ház\x9d' });
  expect((await editor.post('/staff/places', input)).body.name).toBe('Művelődési Ház');
});

it('refuses to cancel an event by an update', async () => {
  const { id } = await createTestEvent(backend);
  const { body } = await editor.put(`/staff/events/${id}`, { status: 'cancelled' });
  expect(body).toMatchObject({ status: 400, errors: [{ field: 'status' }] });
});

it('keeps a cancelled event unchanged, and duplicates it as a scheduled one', async () => {
  const { id, status, startsAt } = await createTestEvent(backend, { status: 'cancelled' });
  expect(status).toBe('cancelled');
  expect((await editor.put(`/staff/events/${id}`, { title: 'Új cím' })).body.code).toBe(
    'event_cancelled',
  );
  expect((await editor.post(`/staff/events/${id}/duplicate`, { startsAt })).body.status).toBe(
    'scheduled',
  );
});

it.each(['q1', null])(
  'assigns a UUID to a question with the id %s and null options',
  async (id) => {
    const questions = [{ id, kind: 'scale', text: 'Mennyire elégedett?', options: null }];
    const { body } = await editor.post('/staff/surveys', createSurveyInput(backend, { questions }));
    expect(body.questions).toMatchObject([
      { id: expect.stringMatching(/^[\da-f-]{36}$/), options: [] },
    ]);
  },
);
