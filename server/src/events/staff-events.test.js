import { randomUUID } from 'node:crypto';
import {
  createEventInput,
  createTestEvent,
  createTicketType,
  getRemainingCounts,
} from '@kapualj/dev/testing/events';
import { buyTickets, createTestOrder, getInboxTitles, getOrder } from '@kapualj/dev/testing/orders';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { DAY_MS } from '@kapualj/domain/budapest-time';
import { beforeEach, describe, expect, it } from 'vitest';

const backend = setUpBackend();
let editor;

beforeEach(async () => {
  editor = await backend.signInStaff('editor');
});

const saveEvent = (event, changes) =>
  editor.put(`/staff/events/${event.id}`, { ...event, ...changes });
const addDays = (instant, dayCount) =>
  new Date(Date.parse(instant) + dayCount * DAY_MS).toISOString();

async function createEventWithSales(overrides) {
  const event = await createTestEvent(backend, overrides);
  const subject = randomUUID();
  return { event, subject, ...(await buyTickets(await backend.signInResident(subject), event, 3)) };
}

describe('POST /staff/events', () => {
  it('shows a draft to residents as soon as it is published', async () => {
    const input = await createEventInput(backend, { isDraft: true, capacity: 40 });
    const { status, body: draft } = await editor.post('/staff/events', input);
    expect(status).toBe(201);
    const path = `/events?placeId=${input.placeId}`;
    expect((await backend.guest.get(path)).body.items).toEqual([]);
    await saveEvent(draft, { isDraft: false });
    expect((await backend.guest.get(path)).body.items).toMatchObject([
      { id: draft.id, ticketTypes: [{ remainingCount: 40 }] },
    ]);
  });

  it.each([
    ['endsAt', { endsAt: '2020-01-01T00:00:00Z' }],
    ['placeId', { placeId: randomUUID() }],
    ['ticketTypes.0.priceHuf', { ticketTypes: [createTicketType({ priceHuf: 5 })] }],
    ['ticketTypes.0.priceHuf', { ticketTypes: [createTicketType({ priceHuf: 99.5 })] }],
    ['ticketTypes.0.capacity', { ticketTypes: [createTicketType({ capacity: -1 })] }],
  ])('refuses an invalid %s and stores nothing', async (field, overrides) => {
    const input = await createEventInput(backend, { title: 'Hibás', ...overrides });
    expect((await editor.post('/staff/events', input)).body).toMatchObject({
      status: 400,
      errors: [{ field }],
    });
    expect((await editor.get('/staff/events?q=hibas')).body.items).toEqual([]);
  });
});

describe('PUT /staff/events/:id', () => {
  it('adds, changes, reorders and removes ticket types', async () => {
    const event = await createTestEvent(backend, {
      ticketTypes: [createTicketType(), createTicketType({ name: 'Diák' })],
    });
    const ticketTypes = [
      createTicketType({ name: 'Páholy' }),
      { ...event.ticketTypes[0], capacity: 7 },
    ];
    const { body } = await saveEvent(event, { ticketTypes });
    expect(body.ticketTypes).toMatchObject([{ name: 'Páholy' }, { id: event.ticketTypes[0].id }]);
    expect(await getRemainingCounts(backend, event)).toEqual([100, 7]);
  });

  it('tells the second of two editors and keeps the first save', async () => {
    const event = await createTestEvent(backend);
    const { body: savedEvent } = await saveEvent(event, { title: 'Első' });
    expect((await saveEvent(event, { title: 'Második', ticketTypes: [] })).body.code).toBe(
      'version_conflict',
    );
    expect((await editor.get(`/staff/events/${event.id}`)).body).toEqual(savedEvent);
  });

  it('keeps the price at which an order was made', async () => {
    const event = await createTestEvent(backend);
    const resident = await backend.signInResident();
    const order = await createTestOrder(resident, event, 2);
    const { status } = await saveEvent(event, {
      ticketTypes: [{ ...event.ticketTypes[0], priceHuf: 9000 }],
    });
    expect(status).toBe(200);
    expect(await getOrder(resident, order)).toMatchObject({
      totalHuf: 7000,
      items: [{ priceHuf: 3500 }],
    });
  });

  it('refuses every change that would strand sold tickets', async () => {
    const { event } = await createEventWithSales();
    const [foreignType] = (await createTestEvent(backend)).ticketTypes;
    const responses = [
      await saveEvent(event, { capacity: 2 }),
      await saveEvent(event, { ticketTypes: [{ ...event.ticketTypes[0], capacity: 2 }] }),
      await saveEvent(event, { ticketTypes: [] }),
      await saveEvent(event, { ticketTypes: [...event.ticketTypes, foreignType] }),
      await saveEvent(event, { isDraft: true }),
      await editor.delete(`/staff/events/${event.id}`),
    ];
    expect(responses.map(({ body }) => [body.code, body.errors?.[0].field])).toEqual([
      ['capacity_below_sold', 'capacity'],
      ['capacity_below_sold', 'ticketTypes.0.capacity'],
      ['ticket_type_has_orders', 'ticketTypes'],
      ['validation_failed', 'ticketTypes.1.id'],
      ['event_has_orders', 'isDraft'],
      ['event_has_orders', undefined],
    ]);
    expect((await saveEvent(event, { capacity: 3 })).body.status).toBe('sold_out');
  });

  it('notifies ticket holders of a new time, and not of a new description', async () => {
    const { event, resident } = await createEventWithSales();
    const { body } = await saveEvent(event, { description: 'Új műsor.' });
    expect(await getInboxTitles(resident)).toHaveLength(1);
    await saveEvent(body, { startsAt: addDays(event.startsAt, -1) });
    expect(await getInboxTitles(resident)).toContain('Változás: Próbakoncert');
  });
});

it('duplicates an event to an unsold draft of the same length, which can be deleted', async () => {
  const { event } = await createEventWithSales({ title: 'Őszi sorozat' });
  const startsAt = addDays(event.startsAt, 7);
  const { body: copy } = await editor.post(`/staff/events/${event.id}/duplicate`, { startsAt });
  expect(copy).toMatchObject({
    isDraft: true,
    endsAt: addDays(event.endsAt, 7),
    ticketTypes: [{ name: 'Felnőtt', sold: 0 }],
  });
  expect((await editor.get('/staff/events?q=OSZI&state=draft')).body.items).toEqual([copy]);
  expect((await editor.delete(`/staff/events/${copy.id}`)).status).toBe(204);
  expect(await getRemainingCounts(backend, event)).toEqual([97]);
});

it('reminds a ticket holder once, on the day before the event', async () => {
  const startsAt = addDays(backend.clock.now().toISOString(), 2);
  const { subject } = await createEventWithSales({ startsAt });
  const reminderCounts = [];
  for (const hours of [23, 2, 2]) {
    await backend.advanceClock(hours * 60);
    const titles = await getInboxTitles(await backend.signInResident(subject));
    reminderCounts.push(titles.filter((title) => title === 'Emlékeztető: Próbakoncert').length);
  }
  expect(reminderCounts).toEqual([0, 1, 1]);
});
