import { randomUUID } from 'node:crypto';
import { createTestEvent, createTicketType, getRemainingCounts } from '@kapualj/dev/testing/events';
import {
  buyTickets,
  createOrderInput,
  createTestOrder,
  getOrder,
  getOrderTickets,
} from '@kapualj/dev/testing/orders';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sql } from '../database/sql.js';

const backend = setUpBackend();

const signInResidents = (count) =>
  Promise.all(Array.from({ length: count }, () => backend.signInResident()));

const createEventWithSeats = (capacities, overrides) =>
  createTestEvent(backend, {
    ticketTypes: capacities.map((capacity) => createTicketType({ capacity })),
    ...overrides,
  });

const postOrder = (resident, event, ...quantities) =>
  resident.post('/orders', createOrderInput(event, ...quantities));

describe('POST /orders', () => {
  it('computes the total and holds the seats for 15 minutes', async () => {
    const ticketTypes = [createTicketType(), createTicketType({ name: 'Diák', priceHuf: 2500 })];
    const event = await createTestEvent(backend, { ticketTypes });
    expect(await getRemainingCounts(backend, event)).toEqual([100, 100]);
    const resident = await backend.signInResident();
    const { status, body } = await resident.post('/orders', {
      ...createOrderInput(event, 2, 1),
      totalHuf: 1,
    });
    expect([status, body.status, body.totalHuf]).toEqual([201, 'pending', 9500]);
    expect(Date.parse(body.expiresAt) - Date.parse(body.createdAt)).toBe(15 * 60_000);
    expect(await getRemainingCounts(backend, event)).toEqual([98, 99]);
    expect((await resident.get('/orders?status=pending')).body.items).toEqual([body]);
  });

  it('gives the last seat to one of twenty simultaneous buyers', async () => {
    const event = await createEventWithSeats([1]);
    const residents = await signInResidents(20);
    const responses = await Promise.all(residents.map((resident) => postOrder(resident, event, 1)));
    const outcomes = responses.map(({ status, body }) => `${status} ${body.code ?? body.status}`);
    expect(outcomes.sort()).toEqual(['201 pending', ...Array(19).fill('409 sold_out')]);
    expect((await backend.guest.get(`/events/${event.id}`)).body.status).toBe('sold_out');
  });

  it('returns the same order when it is repeated, even after it took the last seats', async () => {
    const event = await createEventWithSeats([2]);
    const resident = await backend.signInResident();
    const input = createOrderInput(event, 2);
    const responses = await Promise.all([1, 2, 3].map(() => resident.post('/orders', input)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(responses.map(({ body }) => body)).toEqual(Array(3).fill(responses[0].body));
  });

  it("reveals nothing of another user's order", async () => {
    const event = await createTestEvent(backend);
    const [owner, stranger] = await signInResidents(2);
    const { id } = await createTestOrder(owner, event);
    const responses = [
      await stranger.post('/orders', { ...createOrderInput(event, 1), id }),
      await stranger.get(`/orders/${id}`),
      await stranger.post(`/orders/${id}/payments`),
      await stranger.delete(`/orders/${id}`),
    ];
    expect(responses.map(({ status }) => status)).toEqual([409, 404, 404, 404]);
    expect(JSON.stringify(responses[0].body)).not.toContain(event.id);
    expect((await getOrder(owner, { id })).status).toBe('pending');
  });

  it('replaces the pending order, whose seats count as free, unless the new one is refused', async () => {
    const event = await createEventWithSeats([3]);
    const resident = await backend.signInResident();
    const firstOrder = await createTestOrder(resident, event, 2);
    expect((await postOrder(resident, event, 4)).body.code).toBe('sold_out');
    expect((await getOrder(resident, firstOrder)).status).toBe('pending');
    await createTestOrder(resident, event, 3);
    expect((await getOrder(resident, firstOrder)).status).toBe('failed');
    expect(await getRemainingCounts(backend, event)).toEqual([0]);
  });

  it('pays a free order at once, up to 10 tickets per user and event', async () => {
    const event = await createTestEvent(backend, {
      ticketTypes: [createTicketType({ priceHuf: 0 })],
    });
    const resident = await backend.signInResident();
    const responses = await Promise.all([4, 4, 4, 4].map((qty) => postOrder(resident, event, qty)));
    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'free_ticket_limit',
      'free_ticket_limit',
      'paid',
      'paid',
    ]);
    expect(await getOrderTickets(resident, await createTestOrder(resident, event, 2))).toHaveLength(
      2,
    );
    expect(await getRemainingCounts(backend, event)).toEqual([90]);
  });

  it('refuses invalid items, naming the field, and stores nothing', async () => {
    const event = await createEventWithSeats([50, 50]);
    const [item] = createOrderInput(event, 1).items;
    const getItems = async (overrides) =>
      createOrderInput(await createTestEvent(backend, overrides), 1).items;
    const cases = [
      ['items', []],
      ['items', [item, item]],
      ['items', createOrderInput(event, 6, 5).items],
      ['items.0.qty', [{ ...item, qty: 0 }]],
      ['items.0.ticketTypeId', [{ ...item, ticketTypeId: randomUUID() }]],
      ['items.0.ticketTypeId', await getItems({ isDraft: true })],
      ['items.1.ticketTypeId', [item, ...(await getItems())]],
    ];
    const resident = await backend.signInResident();
    for (const [field, items] of cases) {
      const { body } = await resident.post('/orders', { id: randomUUID(), items });
      expect(body).toMatchObject({ status: 400, errors: [{ field }] });
    }
    expect((await resident.get('/orders')).body.items).toEqual([]);
  });

  it('sells until the event ends', async () => {
    const event = await createTestEvent(backend, { startsAt: backend.clock.now() });
    expect((await postOrder(await backend.signInResident(), event, 1)).status).toBe(201);
    await backend.advanceClock(120);
    expect((await postOrder(await backend.signInResident(), event, 1)).body.code).toBe(
      'sales_closed',
    );
  });

  it('keeps the counters equal to the held seats under any mix of simultaneous orders', async () => {
    const residents = await signInResidents(5);
    const requestArbitrary = fc.tuple(fc.nat(4), fc.nat(4), fc.integer({ min: 1, max: 4 }));
    await fc.assert(
      fc.asyncProperty(fc.array(requestArbitrary, { minLength: 10 }), async (requests) => {
        const event = await createEventWithSeats([8, 10], { capacity: 14 });
        const responses = await Promise.all(
          requests.map(([index, ...quantities]) =>
            postOrder(residents[index], event, ...quantities),
          ),
        );
        expect(
          responses.filter(({ status, body }) => status !== 201 && body.code !== 'sold_out'),
        ).toEqual([]);
        const held = await backend.database.queryRow(sql`
          SELECT sum(qty) AS seat_count, count(DISTINCT id) - count(DISTINCT user_id) AS surplus_count
          FROM orders JOIN order_items ON order_id = id WHERE event_id = ${event.id} AND status = 'pending'`);
        const { body } = await backend.guest.get(`/events/${event.id}`);
        expect(held).toEqual({ seatCount: 14 - body.remainingCount, surplusCount: 0 });
        expect(body.ticketTypes[0].sold + body.ticketTypes[1].sold).toBe(held.seatCount);
      }),
      { numRuns: 10 },
    );
  });
});

describe('an unpaid order', () => {
  it('expires after 15 minutes and releases its seats', async () => {
    const event = await createTestEvent(backend);
    const resident = await backend.signInResident();
    const order = await createTestOrder(resident, event, 2);
    await backend.advanceClock(10);
    expect(await getRemainingCounts(backend, event)).toEqual([98]);
    await backend.advanceClock(5);
    expect(await getRemainingCounts(backend, event)).toEqual([100]);
    expect((await getOrder(resident, order)).status).toBe('expired');
  });

  it('cannot be paid once overdue, although no sweep has run', async () => {
    const resident = await backend.signInResident();
    const order = await createTestOrder(resident, await createTestEvent(backend));
    backend.clock.advanceBy(15 * 60_000);
    expect((await resident.post(`/orders/${order.id}/payments`)).body.code).toBe(
      'order_not_pending',
    );
  });

  it('can be abandoned, which a paid one cannot', async () => {
    const event = await createTestEvent(backend);
    const { resident, order: paidOrder } = await buyTickets(await backend.signInResident(), event);
    const order = await createTestOrder(resident, event, 5);
    const responses = await Promise.all(
      [order, order, paidOrder].map(({ id }) => resident.delete(`/orders/${id}`)),
    );
    expect(responses.map(({ status }) => status)).toEqual([204, 204, 409]);
    expect((await getOrder(resident, order)).status).toBe('failed');
    expect(await getRemainingCounts(backend, event)).toEqual([99]);
  });
});

it('exports orders and tickets, and keeps a paid order without its deleted buyer', async () => {
  const event = await createTestEvent(backend);
  const { resident, order } = await buyTickets(await backend.signInResident(), event, 2);
  await createTestOrder(resident, event, 5);
  const { body: data } = await resident.get('/me/export');
  expect([data.orders.length, data.tickets.length]).toEqual([2, 2]);
  expect((await resident.delete('/me')).status).toBe(204);
  const clerk = await backend.signInStaff('box_office');
  expect((await clerk.get(`/staff/orders/${order.id}`)).body).toMatchObject({
    status: 'paid',
    userId: null,
    buyer: null,
  });
  expect(await getRemainingCounts(backend, event)).toEqual([98]);
});

describe('without a payment service', () => {
  const freeBackend = setUpBackend({
    environment: { PAYMENT_URL: '', PAYMENT_POS_KEY: '', PAYMENT_PAYEE: '' },
  });

  it('issues only free tickets, and none once sales are switched off', async () => {
    const event = await createTestEvent(freeBackend, {
      ticketTypes: [createTicketType({ priceHuf: 0 }), createTicketType()],
    });
    const resident = await freeBackend.signInResident();
    expect((await postOrder(resident, event, 1, 1)).body.code).toBe('payment_unavailable');
    expect((await postOrder(resident, event, 1)).body.status).toBe('paid');
    const admin = await freeBackend.signInStaff('admin');
    const { body: settings } = await admin.get('/staff/settings');
    await admin.put('/staff/settings', {
      ...settings,
      features: { ...settings.features, ticketSales: false },
    });
    expect((await postOrder(resident, event, 1)).body.code).toBe('feature_disabled');
  });
});
