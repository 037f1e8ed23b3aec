import { randomUUID } from 'node:crypto';
import { toCalendarDate } from '@kapualj/domain/budapest-time';
import { configSchema, legalPageSchema } from '@kapualj/domain/config';
import { dailyInfoSchema } from '@kapualj/domain/daily';
import { eventCategoryListSchema, eventListSchema } from '@kapualj/domain/events';
import {
  newsFeedSchema,
  newsItemListSchema,
  roadClosureListSchema,
  topicListSchema,
} from '@kapualj/domain/news';
import { inboxSchema } from '@kapualj/domain/notifications';
import { ORDER_TIMEOUT_MS, orderListSchema } from '@kapualj/domain/orders';
import { placeListSchema } from '@kapualj/domain/places';
import { reportSchema } from '@kapualj/domain/reports';
import { getChoices, surveyListSchema } from '@kapualj/domain/surveys';
import { ticketListSchema } from '@kapualj/domain/tickets';
import { sessionSchema, userSchema } from '@kapualj/domain/users';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DECLINED_CARD_NUMBER } from '../mocks/payment-ledger.js';
import { seedSampleData } from '../sample-data/index.js';
import { getSuccessBody } from '../testing/http-client.js';
import {
  createOrderInput,
  createTestOrder,
  getOrder,
  getPaymentUrl,
  submitCard,
} from '../testing/orders.js';
import { createReportForm, createTestPhoto } from '../testing/reports.js';
import { signInResident, startTestBackend } from '../testing/test-backend.js';
import { startMemoryApi } from './memory-api.js';

describe.each([
  ['the server', () => startTestBackend({ seedDatabase: seedSampleData })],
  ['the in-memory API', () => startMemoryApi()],
])('%s', (_, startApi) => {
  let api;
  let resident;
  beforeAll(async () => void (api = await startApi()));
  beforeEach(async () => void (resident = await signInResident(api)));
  afterAll(() => api.stop());

  const readResource = async (path, schema) =>
    schema.parse(await getSuccessBody(resident.get(path)));
  const findConcert = async (query = '') =>
    (await readResource(`/events?${query}`, eventListSchema)).items.find(
      ({ title }) => title === 'Ligeti dzsesszest',
    );

  it.each([
    ['/config', configSchema, { district: { name: 'Dunaliget' } }],
    ['/daily', dailyInfoSchema, { rates: ['EUR', 'USD', 'CHF'].map((currency) => ({ currency })) }],
    ['/legal-pages/terms', legalPageSchema, { body: expect.stringContaining('<p>') }],
    ['/me', userSchema, { topics: [], theme: 'system', dataSaver: false }],
    ['/me/notifications', inboxSchema, { unreadCount: 0 }],
  ])('serves %s', async (path, schema, expectedFields) => {
    expect(await readResource(path, schema)).toMatchObject(expectedFields);
  });

  it.each([
    ['/topics', topicListSchema],
    ['/places', placeListSchema],
    ['/road-closures', roadClosureListSchema],
    ['/event-categories', eventCategoryListSchema],
    ['/news?q=harsfa', newsFeedSchema],
    ['/surveys?status=closed', surveyListSchema],
  ])('lists %s', async (path, schema) => {
    expect((await readResource(path, schema)).items).not.toHaveLength(0);
  });

  it('pages the news, and puts followed topics before announcements', async () => {
    const { items, nextCursor } = await readResource('/news', newsFeedSchema);
    const nextPage = await readResource(`/news?cursor=${nextCursor}`, newsFeedSchema);
    expect(new Set([...items, nextPage.items[0]].map(({ id }) => id)).size).toBe(11);
    const articles = await readResource(`/news/articles?ids=${items[0].id}`, newsItemListSchema);
    expect((await resident.get(`/news/${items[0].id}`)).body).toMatchObject(articles.items[0]);

    const feed = await readResource('/news?topics=road_closure', newsFeedSchema);
    expect(feed.items.map(({ type }) => type).join()).toMatch(
      /^(road_closure,)+(announcement,?)+$/,
    );
  });

  it('filters events by day, category and price', async () => {
    const day = toCalendarDate((await findConcert()).startsAt);
    expect(await findConcert(`from=${day}&to=${day}&category=Koncert&price=paid`)).toBeDefined();
    for (const query of [`to=${toCalendarDate(api.clock.now())}`, 'category=Film', 'price=free']) {
      expect(await findConcert(query)).toBeUndefined();
    }
  });

  it('refreshes a session until it is ended', async () => {
    await resident.patch('/me', { theme: 'dark' });
    const { body } = await resident.post('/auth/refresh', { refreshToken: resident.refreshToken });
    const { refreshToken, user } = sessionSchema.parse(body);
    expect(user.theme).toBe('dark');
    await resident.post('/auth/logout', { refreshToken });
    expect((await resident.post('/auth/refresh', { refreshToken })).status).toBe(401);
    expect((await resident.get('/tickets')).status).toBe(401);
  });

  it('keeps a declined order pending, and issues its tickets once it is paid', async () => {
    const order = await createTestOrder(resident, await findConcert(), 2);
    await resident.get(
      await submitCard(await getPaymentUrl(resident, order), DECLINED_CARD_NUMBER),
    );
    expect(await getOrder(resident, order)).toMatchObject({
      status: 'pending',
      lastPaymentStatus: 'declined',
    });
    await resident.get(await submitCard(await getPaymentUrl(resident, order)));

    expect((await readResource('/orders', orderListSchema)).items).toMatchObject([
      { status: 'paid', totalHuf: 7000 },
    ]);
    expect((await readResource('/tickets', ticketListSchema)).items).toHaveLength(2);
    expect((await (await signInResident(api)).get(`/orders/${order.id}`)).status).toBe(404);
  });

  it('holds the last seat once, and releases it after 15 minutes', async () => {
    const input = createOrderInput(await findConcert(), 0, 1);
    expect((await resident.post('/orders', input)).status).toBe(201);
    expect((await resident.post('/orders', input)).status).toBe(200);
    const otherBuyer = await signInResident(api);
    expect((await otherBuyer.post('/orders', { ...input, id: randomUUID() })).body.code).toBe(
      'sold_out',
    );

    api.clock.advanceBy(ORDER_TIMEOUT_MS);
    expect((await getOrder(resident, input)).status).toBe('expired');
    expect((await findConcert()).ticketTypes[1].remainingCount).toBe(1);
  });

  it('stores a report that is sent twice once, with its photo', async () => {
    const { center } = (await readResource('/config', configSchema)).district;
    const form = createReportForm({ ...center, photos: [await createTestPhoto()] });
    const report = reportSchema.parse(await getSuccessBody(resident.post('/reports', form)));
    await getSuccessBody(resident.post('/reports', form));
    expect((await resident.get('/reports')).body.items).toMatchObject([
      { id: report.id, status: 'submitted' },
    ]);
    expect((await resident.get(report.photos[0])).headers.get('content-type')).toMatch(/^image/);
  });

  it('accepts one complete response to a survey', async () => {
    const [{ id, questions }] = (await readResource('/surveys?status=open', surveyListSchema))
      .items;
    const answers = questions.map((question) => {
      const [value = 'Több padot'] = getChoices(question);
      return { questionId: question.id, value: question.kind === 'multi' ? [value] : value };
    });
    for (const [body, expectedStatus] of [
      [{ answers: [] }, 400],
      [{ answers }, 201],
      [{ answers }, 409],
    ]) {
      expect((await resident.post(`/surveys/${id}/responses`, body)).status).toBe(expectedStatus);
    }
    expect((await resident.get(`/surveys/${id}`)).body.isAnswered).toBe(true);
  });
});
