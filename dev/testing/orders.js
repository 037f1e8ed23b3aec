import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SUCCESSFUL_CARD_NUMBER } from '../mocks/payment-ledger.js';
import { createHttpClient, getSuccessBody } from './http-client.js';

const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 90_000;

/** A body for `POST /orders`, with one quantity per ticket type of `event`, in their order. */
export const createOrderInput = (event, ...quantities) => ({
  id: randomUUID(),
  items: quantities
    .map((qty, index) => ({ ticketTypeId: event.ticketTypes[index].id, qty }))
    .filter(({ qty }) => qty > 0),
});

export const createTestOrder = (resident, event, qty = 1) =>
  getSuccessBody(resident.post('/orders', createOrderInput(event, qty)));

export const getPaymentUrl = async (resident, order) =>
  (await getSuccessBody(resident.post(`/orders/${order.id}/payments`))).paymentUrl;

export const getOrder = (resident, { id }) => getSuccessBody(resident.get(`/orders/${id}`));

export const getOrderTickets = async (resident, order) =>
  (await getSuccessBody(resident.get('/tickets'))).items.filter(
    ({ orderId }) => orderId === order.id,
  );

/** Submits the payment sheet's form, and resolves to the address to which it redirects. */
export async function submitCard(paymentUrl, cardNumber = SUCCESSFUL_CARD_NUMBER) {
  const form = new URLSearchParams({ cardNumber });
  return (await createHttpClient(paymentUrl).post(paymentUrl, form)).headers.get('location');
}

/** Polls `order` until it has `expectedFields`, and returns it. */
export async function waitForOrder(resident, order, expectedFields) {
  const deadlineMs = performance.now() + POLL_TIMEOUT_MS;
  for (;;) {
    const current = await getOrder(resident, order);
    if (Object.entries(expectedFields).every(([name, value]) => current[name] === value))
      return current;
    if (performance.now() > deadlineMs) {
      throw new Error(`Expected ${JSON.stringify(expectedFields)} in ${JSON.stringify(current)}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** A new resident with a pending order and its open payment: `{resident, order, paymentUrl}`. */
export async function startCheckout(backend, event, qty = 1) {
  const resident = await backend.signInResident();
  const order = await createTestOrder(resident, event, qty);
  return { resident, order, paymentUrl: await getPaymentUrl(resident, order) };
}

/** Buys `qty` tickets of the event's first type: `{resident, order, paymentUrl, tickets}`. */
export async function buyTickets(resident, event, qty = 1) {
  const newOrder = await createTestOrder(resident, event, qty);
  const paymentUrl = newOrder.totalHuf > 0 ? await getPaymentUrl(resident, newOrder) : null;
  if (paymentUrl) await submitCard(paymentUrl);
  const order = await waitForOrder(resident, newOrder, { status: 'paid' });
  return { resident, order, paymentUrl, tickets: await getOrderTickets(resident, order) };
}

export const getInboxTitles = async (resident) =>
  (await getSuccessBody(resident.get('/me/notifications'))).items.map(({ title }) => title);

/** The payment mock's `{orderId, chargedHuf, refundedHuf}` records of `order`. */
export const getLedgerEntries = ({ mocks }, order) =>
  mocks.payment.listPayments().filter(({ orderId }) => orderId === order.id);
