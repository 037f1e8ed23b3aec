import { createTestEvent, createTicketType } from '@kapualj/dev/testing/events';
import { buyTickets } from '@kapualj/dev/testing/orders';
import { completeTestSetup, getSetupToken, inviteTestAccount } from '@kapualj/dev/testing/staff';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { beforeEach, expect, test } from 'vitest';
import { sql } from '../database/sql.js';
import { AUDIT_DESCRIPTIONS } from './audit-descriptions.js';

// Half an hour into 2 June in Budapest.
const backend = setUpBackend({
  startTime: '2027-06-01T22:30:00Z',
  environment: { LOG_LEVEL: 'silent' },
});
let admin;

beforeEach(async () => {
  await backend.database.execute(sql`DELETE FROM audit_entries`);
  admin = await backend.signInStaff('admin');
});

const getPage = async (query = '') => (await admin.get(`/staff/audit-entries?${query}`)).body;

test('describes every staff write in Hungarian', () => {
  const writeRoutes = backend.app.routeTable
    .filter(({ method, config }) => config?.roles && !['GET', 'HEAD'].includes(method))
    .map(({ method, url }) => `${method} ${url}`);
  expect(writeRoutes).toContain('POST /staff/news');
  expect(writeRoutes.filter((route) => !AUDIT_DESCRIPTIONS[route])).toEqual([]);
});

test('records who changed which record with what outcome, and no reads', async () => {
  const { body: topic } = await admin.post('/staff/topics', { name: 'Művelődés' });
  await admin.put(`/staff/topics/${topic.id}`, { name: 'Kultúra', version: 9 });
  await admin.get(`/staff/topics/${topic.id}`);
  await admin.delete(`/staff/topics/${topic.id}`);
  const subject = {
    accountEmail: admin.account.email,
    recordId: topic.id,
    recordLabel: 'Művelődés',
  };
  const firstPage = await getPage('limit=2');
  const lastPage = await getPage(`limit=2&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    { ...subject, description: 'Téma törlése', statusCode: 204 },
    { ...subject, description: 'Téma módosítása', statusCode: 409 },
    { ...subject, description: 'Téma létrehozása', statusCode: 201 },
  ]);
  expect((await getPage('q=muvelodes TORLES')).items).toMatchObject([{ statusCode: 204 }]);
  expect((await getPage('from=2027-06-02&to=2027-06-02')).items).toHaveLength(3);
  expect((await getPage('to=2027-06-01')).items).toEqual([]);
});

test("holds granted roles, but no secret and nothing of a resident's", async () => {
  const account = await inviteTestAccount(admin, { roles: ['box_office'] });
  const { client, totpSecret, getCredentials } = await completeTestSetup(backend, account.setupUrl);
  const event = await createTestEvent(backend, {
    ticketTypes: [createTicketType({ priceHuf: 0 })],
  });
  const { resident, order, tickets } = await buyTickets(await backend.signInResident(), event);
  await client.post('/staff/check-ins', { eventId: event.id, qrPayload: tickets[0].qrPayload });
  await client.post(`/staff/orders/${order.id}/refund`, { status: resident.user.email });

  expect((await getPage()).items).toMatchObject([
    { description: 'Rendelés visszatérítése', recordId: order.id },
    { description: 'Jegy beléptetése' },
    { description: 'Jelszó és hitelesítő beállítása' },
    { recordLabel: account.email, details: { roles: ['box_office'] } },
  ]);
  const storedText = JSON.stringify(
    await backend.database.queryRows(sql`SELECT * FROM audit_entries`),
  );
  const secrets = [
    getSetupToken(account.setupUrl),
    totpSecret,
    getCredentials().password,
    tickets[0].qrPayload,
  ];
  for (const text of [...secrets, resident.user.id, resident.user.email])
    expect(storedText).not.toContain(text);
});

test('makes no change that it cannot log', async () => {
  await backend.database.execute(sql`ALTER TABLE audit_entries ADD CONSTRAINT fault CHECK (false)`);
  const { status } = await admin.post('/staff/topics', { name: 'Sport' });
  await backend.database.execute(sql`ALTER TABLE audit_entries DROP CONSTRAINT fault`);
  expect(status).toBe(500);
  expect(await backend.database.execute(sql`SELECT FROM topics WHERE name = 'Sport'`)).toBe(0);
});
