import { getSuccessBody } from '@kapualj/dev/testing/http-client';
import { createNewsInput } from '@kapualj/dev/testing/news';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { freezeClock } from '@kapualj/dev/testing/frozen-clock';
import { beforeAll, describe, expect, it } from 'vitest';

const LINE = [
  { lat: 47.53, lon: 19.058 },
  { lat: 47.5304, lon: 19.059 },
];
const backend = setUpBackend();
let editor;

beforeAll(async () => {
  freezeClock(backend.clock);
  editor = await backend.signInStaff('editor');
});

const getInstantIn = (seconds) => new Date(+backend.clock.now() + seconds * 1000).toISOString();
const createItem = (overrides) =>
  getSuccessBody(editor.post('/staff/news', createNewsInput(overrides)));
const updateItem = (item, changes) => editor.put(`/staff/news/${item.id}`, { ...item, ...changes });
const listIds = async (path, client = backend.guest) =>
  (await getSuccessBody(client.get(path))).items.map(({ id }) => id);

describe('publishing', () => {
  it('dates a draft when it is published, and hides it again when it is withdrawn', async () => {
    const draft = await createItem({ isDraft: true });
    expect(draft).toMatchObject({ status: 'draft', publishedAt: null });
    expect(await listIds('/news')).not.toContain(draft.id);
    expect(await listIds('/staff/news?status=draft&q=probahir', editor)).toEqual([draft.id]);

    backend.clock.advanceBy(1000);
    const { body: item } = await updateItem(draft, { isDraft: false });
    expect(item).toMatchObject({ status: 'published', publishedAt: getInstantIn(0) });
    expect(await listIds('/news')).toContain(item.id);

    await updateItem(item, { isDraft: true });
    expect(await listIds('/news')).not.toContain(item.id);
  });

  it('shows a scheduled, pinned announcement at its time although the feed was cached', async () => {
    const { id } = await createItem({
      type: 'announcement',
      isPinned: true,
      publishedAt: getInstantIn(5),
    });
    expect((await backend.guest.get('/news')).body.pinnedItem).toBeNull();
    backend.clock.advanceBy(5000);
    const { items, pinnedItem } = (await backend.guest.get('/news')).body;
    expect([items[0].id, pinnedItem.id]).toEqual([id, id]);
  });

  it('refuses the second of two edits and keeps the date through the first', async () => {
    const item = await createItem();
    backend.clock.advanceBy(1000);
    await updateItem(item, { title: 'Első', publishedAt: undefined });
    expect((await updateItem(item, { title: 'Második' })).body.code).toBe('version_conflict');
    expect((await backend.guest.get(`/news/${item.id}`)).body).toMatchObject({
      title: 'Első',
      publishedAt: item.publishedAt,
    });
    expect((await editor.delete(`/staff/news/${item.id}`)).status).toBe(204);
    expect((await backend.guest.get(`/news/${item.id}`)).status).toBe(404);
  });

  const roadClosure = {
    line: LINE,
    startsAt: '2027-03-02T00:00:00Z',
    endsAt: '2027-03-01T00:00:00Z',
  };
  it.each([
    ['title', { title: '  ' }],
    ['topics', { topics: ['nincs-ilyen'] }],
    ['imageUrl', { imageUrl: 'https://other.example/a.jpg' }],
    ['isPinned', { isPinned: true }],
    ['roadClosure.endsAt', { type: 'road_closure', roadClosure }],
  ])('refuses a bad %s and stores nothing', async (field, overrides) => {
    const { status, body } = await editor.post(
      '/staff/news',
      createNewsInput({ body: 'hibás', ...overrides }),
    );
    expect([status, body.errors[0].field]).toEqual([400, field]);
    expect(await listIds('/staff/news?q=hibas', editor)).toEqual([]);
  });
});

it('lists a road closure only while it is published and in force', async () => {
  const roadClosure = { line: LINE, startsAt: getInstantIn(5), endsAt: getInstantIn(10) };
  const { id, title } = await createItem({ type: 'road_closure', roadClosure });
  await createItem({ type: 'road_closure', roadClosure, isDraft: true });
  await createItem({ type: 'road_closure', roadClosure, publishedAt: getInstantIn(20) });
  expect(await listIds('/road-closures')).toEqual([]);
  backend.clock.advanceBy(5000);
  expect((await backend.guest.get('/road-closures')).body.items).toEqual([
    { id, title, ...roadClosure },
  ]);
  backend.clock.advanceBy(5000);
  expect(await listIds('/road-closures')).toEqual([]);
});

it('notifies the followers once, and only when an item that asks for it is published', async () => {
  const [follower, otherResident] = await Promise.all([
    backend.signInResident(),
    backend.signInResident(),
  ]);
  await follower.patch('/me', { topics: ['development'] });
  async function listInboxUrls(resident) {
    await backend.runDueJobs();
    return (await resident.get('/me/notifications')).body.items.map(({ url }) => url);
  }

  await createItem({ type: 'development' });
  const draft = await createItem({ type: 'development', isPushRequested: true, isDraft: true });
  expect(await listInboxUrls(follower)).toEqual([]);
  const { body: item } = await updateItem(draft, { isDraft: false, publishedAt: getInstantIn(60) });
  expect(await listInboxUrls(follower)).toEqual([]);

  backend.clock.advanceBy(60_000);
  expect(await listInboxUrls(follower)).toEqual([`/news/${item.id}`]);
  await otherResident.patch('/me', { topics: ['development'] });
  expect((await updateItem(item, { title: 'Javított cím' })).body.pushSentAt).toBe(getInstantIn(0));
  expect(await listInboxUrls(follower)).toHaveLength(1);
  expect(await listInboxUrls(otherResident)).toEqual([]);
});

it('does not push an item that was withdrawn or deleted during quiet hours', async () => {
  backend.clock.setTime('2027-03-12T05:55:00Z');
  editor = await backend.signInStaff('editor');
  const follower = await backend.signInResident();
  await follower.patch('/me', {
    topics: ['announcement'],
    notificationPreferences: { quietHours: true },
  });
  await follower.put('/me/push-token', { token: 'quiet-phone', platform: 'ios' });
  const [withdrawn, deleted] = await Promise.all(
    ['Visszavont', 'Törölt', 'Érvényes'].map((title) =>
      createItem({ title, type: 'announcement', isPushRequested: true }),
    ),
  );
  await backend.runDueJobs();
  await updateItem(withdrawn, { isDraft: true });
  await editor.delete(`/staff/news/${deleted.id}`);
  await backend.advanceClock(6);
  expect(backend.mocks.push.messages).toMatchObject([{ title: 'Érvényes' }]);
});

describe('topics', () => {
  it('derives a slug, refuses a duplicate and keeps the id through a rename', async () => {
    const { body: topic } = await editor.post('/staff/topics', { name: 'Zöld ügyek!' });
    expect(topic.id).toBe('zold-ugyek');
    expect((await editor.post('/staff/topics', { name: 'zöld ügyek' })).body.code).toBe(
      'topic_exists',
    );
    const { id } = await createItem({ topics: [topic.id] });
    await editor.put(`/staff/topics/${topic.id}`, { name: 'Környezet' });
    expect((await backend.guest.get(`/news/${id}`)).body.topicNames).toEqual(['Hír', 'Környezet']);
  });

  it('removes a deleted topic from its items and followers, and keeps the built-in ones', async () => {
    await editor.post('/staff/topics', { name: 'Sport' });
    const { id } = await createItem({ topics: ['sport'] });
    const resident = await backend.signInResident();
    await resident.patch('/me', { topics: ['sport', 'news'] });
    expect((await editor.delete('/staff/topics/sport')).status).toBe(204);
    expect((await backend.guest.get(`/news/${id}`)).body.topics).toEqual([]);
    expect((await resident.get('/me')).body.topics).toEqual(['news']);
    expect((await editor.delete('/staff/topics/news')).body.code).toBe('topic_built_in');
  });
});
