import {
  DECLINED_CARD_NUMBER,
  SUCCESSFUL_CARD_NUMBER,
  chargeCard,
} from '@kapualj/dev/mocks/payment-ledger';
import { createTestEvent, createTicketType, getRemainingCounts } from '@kapualj/dev/testing/events';
import {
  buyTickets,
  createTestOrder,
  getInboxTitles,
  getLedgerEntries,
  getOrder,
  getOrderTickets,
  getPaymentUrl,
  startCheckout,
  submitCard,
  waitForOrder,
} from '@kapualj/dev/testing/orders';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { beforeEach, describe, expect, it } from 'vitest';

const backend = setUpBackend();
let event;
let paymentMock;

beforeEach(async () => {
  event = await createTestEvent(backend, { ticketTypes: [createTicketType({ capacity: 2 })] });
  paymentMock = backend.mocks.payment;
  paymentMock.setCallbackDelays(null);
  paymentMock.setIdempotencyEnforced(true);
});

const getAmounts = (order) =>
  getLedgerEntries(backend, order).map(({ chargedHuf, refundedHuf }) => [chargedHuf, refundedHuf]);

const cancelPayment = (paymentUrl) =>
  backend.guest.post(paymentUrl, new URLSearchParams({ action: 'cancel' }));

describe('a payment for a pending order', () => {
  it.each([true, false])(
    'charges once when Pay is tapped three times during a slow response (idempotency keys: %s)',
    async (isEnforced) => {
      paymentMock.setIdempotencyEnforced(isEnforced);
      paymentMock.addFault({ mode: 'delay', path: 'Start', delayMs: 200 });
      const resident = await backend.signInResident();
      const order = await createTestOrder(resident, event, 2);
      const paymentUrls = await Promise.all([1, 2, 3].map(() => getPaymentUrl(resident, order)));
      expect(new Set(paymentUrls).size).toBe(1);
      await Promise.all(paymentUrls.map((paymentUrl) => submitCard(paymentUrl)));
      await waitForOrder(resident, order, { status: 'paid' });
      expect(getAmounts(order).filter(([chargedHuf]) => chargedHuf > 0)).toEqual([[7000, 0]]);
    },
  );

  it('issues one set of tickets and one notification when callbacks and redirects arrive together', async () => {
    const { resident, order, paymentUrl } = await startCheckout(backend, event, 2);
    paymentMock.setCallbackDelays(() => []);
    const returnUrl = await submitCard(paymentUrl);
    paymentMock.setCallbackDelays(() => [0, 0, 0]);
    const [returnPage] = await Promise.all([
      backend.guest.get(returnUrl),
      backend.guest.get(returnUrl),
      paymentMock.sendCallback(paymentMock.findPayment(paymentUrl)),
    ]);
    expect(returnPage.status).toBe(200);
    expect(await getOrderTickets(resident, order)).toMatchObject(
      Array(2).fill({
        status: 'valid',
        ticketTypeName: 'Felnőtt',
        event: { title: 'Próbakoncert' },
      }),
    );
    expect(await getInboxTitles(resident)).toEqual(['Megérkeztek a jegyei']);
  });

  it('issues the tickets at the next sweep when no callback arrives and the app is closed', async () => {
    paymentMock.setCallbackDelays(() => []);
    const { resident, order, paymentUrl } = await startCheckout(backend, event, 2);
    await backend.advanceClock(10);
    await submitCard(paymentUrl);
    expect(await getOrderTickets(resident, order)).toEqual([]);
    await backend.advanceClock(1);
    expect(await getOrderTickets(resident, order)).toHaveLength(2);
  });

  it('does not take a callback or a redirect as proof of payment', async () => {
    const { resident, order, paymentUrl } = await startCheckout(backend, event);
    const query = `paymentId=${paymentMock.findPayment(paymentUrl).id}&Status=Succeeded`;
    expect((await backend.guest.post(`/payments/callback?${query}`)).status).toBe(200);
    expect((await backend.guest.post('/payments/callback')).status).toBe(400);
    expect(await getOrder(resident, order)).toMatchObject({
      status: 'pending',
      lastPaymentStatus: 'pending',
    });
    await cancelPayment(paymentUrl);
  });

  it('reports a decline, keeps the order pending and accepts another card', async () => {
    const { resident, order, paymentUrl } = await startCheckout(backend, event);
    await submitCard(paymentUrl, DECLINED_CARD_NUMBER);
    backend.clock.advanceBy(5000);
    await waitForOrder(resident, order, { status: 'pending', lastPaymentStatus: 'declined' });
    expect(await getPaymentUrl(resident, order)).toBe(paymentUrl);
    await submitCard(paymentUrl, '4444 8888 8888 5559');
    await waitForOrder(resident, order, { status: 'paid', lastPaymentStatus: 'succeeded' });
    expect(getAmounts(order)).toEqual([[3500, 0]]);
  });

  it('recovers from a lost start response and a failed state query', async () => {
    paymentMock.addFault({ mode: 'drop_response', path: 'Start', count: 1 });
    const resident = await backend.signInResident();
    const order = await createTestOrder(resident, event);
    expect((await resident.post(`/orders/${order.id}/payments`)).body.code).toBe(
      'payment_unavailable',
    );
    paymentMock.addFault({ mode: 'fail', path: 'PaymentState' });
    const returnUrl = await submitCard(await getPaymentUrl(resident, order));
    expect((await backend.guest.get(returnUrl)).status).toBe(200);
    expect(await getOrderTickets(resident, order)).toEqual([]);
    paymentMock.clearFaults();
    await backend.advanceClock(1);
    await waitForOrder(resident, order, { status: 'paid' });
    expect(getAmounts(order)).toEqual([[3500, 0]]);
  });

  it('waits out the rate limit of state queries', async () => {
    const { resident, order, paymentUrl } = await startCheckout(backend, event);
    await backend.advanceClock(1);
    await backend.advanceClock(1);
    await submitCard(paymentUrl);
    expect(await getOrderTickets(resident, order)).toHaveLength(1);
  });
});

describe('a payment that comes too late', () => {
  async function expectAutomaticRefund({ resident, order, paymentUrl }, refundReason) {
    await submitCard(paymentUrl);
    await waitForOrder(resident, order, { refundStatus: 'succeeded', refundReason });
    expect(getAmounts(order)).toEqual([[order.totalHuf, order.totalHuf]]);
    expect(await getOrderTickets(resident, order)).toEqual([]);
    expect(await getInboxTitles(resident)).toContain('Fizetését visszatérítjük: Próbakoncert');
  }

  it('yields tickets if the seats of the expired order are still free', async () => {
    const { resident, order, paymentUrl } = await startCheckout(backend, event, 2);
    await backend.advanceClock(16);
    expect(await getRemainingCounts(backend, event)).toEqual([2]);
    await submitCard(paymentUrl);
    expect(await getOrderTickets(resident, order)).toHaveLength(2);
    expect(await getRemainingCounts(backend, event)).toEqual([0]);
  });

  it('is refunded if someone else has taken a seat', async () => {
    const checkout = await startCheckout(backend, event, 2);
    await backend.advanceClock(16);
    await buyTickets(await backend.signInResident(), event);
    await expectAutomaticRefund(checkout, 'late_payment');
    expect(await getRemainingCounts(backend, event)).toEqual([1]);
  });

  it('is refunded if the order was replaced', async () => {
    const checkout = await startCheckout(backend, event);
    await createTestOrder(checkout.resident, event);
    await expectAutomaticRefund(checkout, 'late_payment');
  });

  it('is refunded if the event was cancelled', async () => {
    const checkout = await startCheckout(backend, event);
    await (await backend.signInStaff('box_office')).post(`/staff/events/${event.id}/cancel`);
    await expectAutomaticRefund(checkout, 'event_cancelled');
  });

  it('is refunded if the event has ended, and the seats are still released', async () => {
    const endingEvent = await createTestEvent(backend, {
      startsAt: backend.clock.now() - 115 * 60_000,
    });
    const checkout = await startCheckout(backend, endingEvent);
    await backend.advanceClock(6);
    await expectAutomaticRefund(checkout, 'late_payment');
    await backend.advanceClock(10);
    expect(await getRemainingCounts(backend, endingEvent)).toEqual([100]);
  });

  it('is refunded if the account was deleted', async () => {
    const { resident, order, paymentUrl } = await startCheckout(backend, event);
    await backend.advanceClock(16);
    await resident.delete('/me');
    await submitCard(paymentUrl);
    await backend.waitForIdleQueue();
    expect(getAmounts(order)).toEqual([[3500, 3500]]);
  });
});

it('refunds a second payment for a paid order and keeps its tickets', async () => {
  const { resident, order, paymentUrl } = await startCheckout(backend, event);
  await cancelPayment(paymentUrl);
  await submitCard(await getPaymentUrl(resident, order));
  const firstPayment = paymentMock.findPayment(paymentUrl);
  chargeCard(firstPayment, SUCCESSFUL_CARD_NUMBER);
  await paymentMock.sendCallback(firstPayment);
  await waitForOrder(resident, order, {
    status: 'paid',
    refundStatus: 'succeeded',
    refundReason: 'duplicate_payment',
  });
  expect(getAmounts(order)).toEqual([
    [3500, 3500],
    [3500, 0],
  ]);
  expect(await getOrderTickets(resident, order)).toMatchObject([
    { status: 'valid', refundStatus: null },
  ]);
});

it('refunds a charge that differs from the total and issues no ticket', async () => {
  const { resident, order, paymentUrl } = await startCheckout(backend, event);
  paymentMock.findPayment(paymentUrl).amountHuf = 35;
  await submitCard(paymentUrl);
  await waitForOrder(resident, order, {
    status: 'pending',
    refundStatus: 'succeeded',
    refundReason: 'wrong_amount',
  });
  expect(getAmounts(order)).toEqual([[35, 35]]);
});
