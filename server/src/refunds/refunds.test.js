import { addRefund } from '@kapualj/dev/mocks/payment-ledger';
import { createTestEvent, createTicketType, getRemainingCounts } from '@kapualj/dev/testing/events';
import {
  buyTickets,
  createOrderInput,
  getInboxTitles,
  getLedgerEntries,
  getOrder,
  getOrderTickets,
  startCheckout,
  submitCard,
  waitForOrder,
} from '@kapualj/dev/testing/orders';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { beforeEach, describe, expect, it } from 'vitest';

const backend = setUpBackend();
let clerk;
let event;
let paymentMock;

beforeEach(async () => {
  clerk = await backend.signInStaff('box_office');
  event = await createTestEvent(backend);
  paymentMock = backend.mocks.payment;
  paymentMock.setIdempotencyEnforced(true);
});

const createPurchase = async (qty = 1) => buyTickets(await backend.signInResident(), event, qty);
const getRefundedHuf = ({ order }) => getLedgerEntries(backend, order)[0].refundedHuf;
const listFailedRefunds = async () => (await clerk.get('/staff/refunds?status=failed')).body.items;

async function postAndRunJobs(path) {
  const { body } = await clerk.post(path);
  await backend.waitForIdleQueue();
  return body;
}
const cancelEvent = () => postAndRunJobs(`/staff/events/${event.id}/cancel`);
const refundOrder = ({ order }) => postAndRunJobs(`/staff/orders/${order.id}/refund`);

describe('cancelling an event', () => {
  it('does what its preview says, once, and tells the ticket holders', async () => {
    const { resident, order } = await createPurchase(2);
    const checkout = await startCheckout(backend, event);
    const expectedTotals = { orderCount: 1, pendingOrderCount: 1, ticketCount: 2, refundHuf: 7000 };
    expect((await clerk.get(`/staff/events/${event.id}/cancellation`)).body).toEqual(
      expectedTotals,
    );
    expect(await cancelEvent()).toEqual(expectedTotals);
    expect(await cancelEvent()).toMatchObject({ orderCount: 0, refundHuf: 0 });

    expect((await backend.guest.get(`/events/${event.id}`)).body.status).toBe('cancelled');
    expect((await getOrder(checkout.resident, checkout.order)).status).toBe('failed');
    expect((await getOrder(resident, order)).status).toBe('refunded');
    expect(await getOrderTickets(resident, order)).toMatchObject(
      Array(2).fill({ status: 'void', refundStatus: 'succeeded' }),
    );
    expect((await getInboxTitles(resident)).sort()).toEqual([
      'Elmarad: Próbakoncert',
      'Megérkeztek a jegyei',
      'Visszatérítés: 7\u00a0000\u00a0Ft',
    ]);
    expect((await resident.post('/orders', createOrderInput(event, 1))).body.code).toBe(
      'sales_closed',
    );
    await submitCard(checkout.paymentUrl);
    await waitForOrder(checkout.resident, checkout.order, { status: 'refunded' });
  });

  it('shows staff the one refused refund of five, and a retry refunds that order alone', async () => {
    const purchases = await Promise.all([1, 2, 3, 4, 5].map(() => createPurchase()));
    paymentMock.refuseRefunds({ skipCount: 2, count: 1 });
    await cancelEvent();
    const tickets = await Promise.all(
      purchases.map(({ resident, order }) => getOrderTickets(resident, order)),
    );
    expect(tickets.flat().map(({ status }) => status)).toEqual(Array(5).fill('void'));
    expect(purchases.map(getRefundedHuf).sort()).toEqual([0, 3500, 3500, 3500, 3500]);
    const failedRefunds = await listFailedRefunds();
    expect(failedRefunds).toMatchObject([
      {
        orderId: purchases.find((purchase) => getRefundedHuf(purchase) === 0).order.id,
        failure: 'insufficient_balance',
      },
    ]);

    const requestCount = paymentMock.getRequestCount('Refund');
    await postAndRunJobs(`/staff/refunds/${failedRefunds[0].id}/retry`);
    expect(paymentMock.getRequestCount('Refund')).toBe(requestCount + 1);
    expect(purchases.map(getRefundedHuf)).toEqual(Array(5).fill(3500));
    expect(await listFailedRefunds()).toEqual([]);
  });

  it('refunds every payment that races with it', async () => {
    const checkouts = await Promise.all(
      Array.from({ length: 12 }, () => startCheckout(backend, event)),
    );
    const payments = checkouts.map(({ paymentUrl }) => submitCard(paymentUrl));
    await Promise.all([cancelEvent(), ...payments]);
    await backend.waitForIdleQueue();
    expect(checkouts.map(getRefundedHuf)).toEqual(Array(12).fill(3500));
    expect((await clerk.get(`/staff/sales/events/${event.id}`)).body).toMatchObject({
      ticketCount: 0,
      netHuf: 0,
    });
  });
});

describe('refunding an order', () => {
  it('voids its tickets, frees its seats and refunds once when it is repeated', async () => {
    const purchase = await createPurchase(3);
    const [order] = await Promise.all([refundOrder(purchase), refundOrder(purchase)]);
    expect(order).toMatchObject({
      isRefundable: false,
      tickets: Array(3).fill({ status: 'void' }),
      refunds: [{ reason: 'staff' }],
    });
    expect(getRefundedHuf(purchase)).toBe(10_500);
    expect(await getRemainingCounts(backend, event)).toEqual([100]);
  });

  it('refuses an unpaid order and closes a free one without the payment service', async () => {
    const resident = await backend.signInResident();
    const { body: order } = await resident.post('/orders', createOrderInput(event, 1));
    expect((await refundOrder({ order })).code).toBe('order_not_refundable');
    event = await createTestEvent(backend, { ticketTypes: [createTicketType({ priceHuf: 0 })] });
    expect(await refundOrder(await createPurchase())).toMatchObject({
      status: 'refunded',
      refunds: [],
    });
  });

  it('does not refund again after a lost response', async () => {
    const purchase = await createPurchase();
    paymentMock.setIdempotencyEnforced(false);
    paymentMock.addFault({ mode: 'drop_response', path: 'Refund', count: 1 });
    await refundOrder(purchase);
    const requestCount = paymentMock.getRequestCount('Refund');
    expect((await getOrder(purchase.resident, purchase.order)).refundStatus).toBe('pending');
    await backend.advanceClock(1);
    expect((await getOrder(purchase.resident, purchase.order)).status).toBe('refunded');
    expect(paymentMock.getRequestCount('Refund')).toBe(requestCount);
    expect(getRefundedHuf(purchase)).toBe(3500);
  });

  it("accepts a refund that was made in the payment service's own back office", async () => {
    const purchase = await createPurchase();
    addRefund(paymentMock.findPayment(purchase.paymentUrl), 3500);
    await refundOrder(purchase);
    expect((await getOrder(purchase.resident, purchase.order)).status).toBe('refunded');
    expect(getRefundedHuf(purchase)).toBe(3500);
  });

  it('shows a long outage to staff and completes the refund by itself afterwards', async () => {
    const purchase = await createPurchase();
    paymentMock.addFault({ mode: 'fail' });
    await refundOrder(purchase);
    for (let attempt = 0; attempt < 6; attempt += 1) await backend.advanceClock(17);
    expect(await listFailedRefunds()).toMatchObject([{ failure: 'unreachable' }]);
    paymentMock.clearFaults();
    await backend.advanceClock(60);
    expect([getRefundedHuf(purchase), await listFailedRefunds()]).toEqual([3500, []]);
  });

  it('reopens a refund that the bank has sent back', async () => {
    const purchase = await createPurchase();
    paymentMock.setCallbackDelays(() => []);
    await refundOrder(purchase);
    paymentMock.setCallbackDelays(null);
    const payment = paymentMock.findPayment(purchase.paymentUrl);
    addRefund(payment, -3500);
    await paymentMock.sendCallback(payment);
    expect(await listFailedRefunds()).toMatchObject([{ failure: 'reversed' }]);
    await postAndRunJobs('/staff/refunds/retry');
    expect([getRefundedHuf(purchase), await listFailedRefunds()]).toEqual([3500, []]);
  });
});
