import { createTestEvent } from '@kapualj/dev/testing/events';
import { buyTickets, startCheckout } from '@kapualj/dev/testing/orders';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, it } from 'vitest';
import { sql } from '../database/sql.js';

const backend = setUpBackend({ startTime: '2027-03-30T10:00:00Z' });
const TITLE = '=HYPERLINK("x"); „Őszi” est';
const PURCHASES = [
  { subject: 'minta-anna', qty: 1, completedAt: '2027-03-27T23:59:59+01:00' },
  { subject: 'proba-bela', qty: 2, completedAt: '2027-03-28T00:00:00+01:00' },
  { subject: 'minta-anna', qty: 4, completedAt: '2027-03-28T23:59:59+02:00' },
];
const purchases = [];
let clerk;
let event;

beforeAll(async () => {
  clerk = await backend.signInStaff('box_office');
  event = await createTestEvent(backend, { title: TITLE });
  for (const { subject, qty, completedAt } of PURCHASES) {
    const purchase = await buyTickets(await backend.signInResident(subject), event, qty);
    // The payment mock reports real time, whatever the server's clock shows.
    await backend.database.execute(
      sql`UPDATE payments SET completed_at = ${completedAt} WHERE order_id = ${purchase.order.id}`,
    );
    purchases.push(purchase);
  }
  await startCheckout(backend, event, 5);
  await clerk.post(`/staff/orders/${purchases[1].order.id}/refund`);
  await backend.waitForIdleQueue();
});

async function exportLedger(from, to) {
  const { body } = await clerk.get(`/staff/sales/export.csv?from=${from}&to=${to}`);
  expect(body).toMatch(/^\ufeffIdőpont;/);
  return parse(body, { bom: true, delimiter: ';', columns: true });
}

describe('sales figures', () => {
  it("sums an event's tickets and money without its pending and refunded orders", async () => {
    expect((await clerk.get('/staff/sales/events')).body.items).toMatchObject([
      {
        id: event.id,
        ticketCount: 5,
        chargedHuf: 24_500,
        refundedHuf: 7000,
        netHuf: 17_500,
        ticketTypes: [{ ticketCount: 5, revenueHuf: 17_500 }],
      },
    ]);
  });

  it('sums each Budapest day, including the empty ones', async () => {
    const { body } = await clerk.get('/staff/sales/days?dayCount=4');
    expect(body.items.map(({ date, netHuf }) => [date, netHuf])).toEqual([
      ['2027-03-27', 3500],
      ['2027-03-28', 21_000],
      ['2027-03-29', 0],
      ['2027-03-30', -7000],
    ]);
  });
});

describe("the accountant's export", () => {
  it("adds up to the payment service's ledger", async () => {
    const rows = await exportLedger('2027-01-01', '2027-12-31');
    expect(rows.map((row) => Number(row['Összeg (Ft)']))).toEqual([3500, 7000, 14_000, -7000]);
    const { body } = await backend.guest.get(`${backend.mockServerUrl}/control/payments`);
    expect(body.items.reduce((sum, item) => sum + item.chargedHuf - item.refundedHuf, 0)).toBe(
      17_500,
    );
  });

  it('covers whole Budapest days and keeps a formula as text', async () => {
    expect(await exportLedger('2027-03-28', '2027-03-28')).toMatchObject([
      {
        Időpont: '2027. 03. 28. 00:00',
        Esemény: `'${TITLE}`,
        Fizetésazonosító: purchases[1].order.paymentRef,
      },
      { Időpont: '2027. 03. 28. 23:59', Jegyek: '4 × Felnőtt (3500 Ft)', Vásárló: 'Minta Anna' },
    ]);
    expect(await exportLedger('2027-03-29', '2027-03-29')).toEqual([]);
  });
});

describe('order search', () => {
  const searchOrders = async (parameters) =>
    (await clerk.get(`/staff/orders?${new URLSearchParams(parameters)}`)).body;
  const getIds = ({ items }) => items.map(({ id }) => id);

  it('finds an order by name, e-mail, ticket code, QR payload and either identifier', async () => {
    const { resident, order, tickets } = purchases[1];
    const typedCode = tickets[1].code.toLowerCase().replace('-', ' ');
    for (const q of [
      'bela PROBA',
      resident.user.email,
      typedCode,
      tickets[0].qrPayload,
      order.id,
      order.paymentRef,
    ]) {
      expect(getIds(await searchOrders({ q })), q).toEqual([order.id]);
    }
    expect(getIds(await searchOrders({ q: '%' }))).toEqual([]);
  });

  it('combines filters and pages from the latest order', async () => {
    const query = { q: 'anna', status: 'paid', eventId: event.id, limit: 1 };
    const firstPage = await searchOrders(query);
    const secondPage = await searchOrders({ ...query, cursor: firstPage.nextCursor });
    expect([firstPage, secondPage].flatMap(getIds)).toEqual([
      purchases[2].order.id,
      purchases[0].order.id,
    ]);
    expect(secondPage.nextCursor).toBeNull();
  });
});
