import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SUCCESSFUL_CARD_NUMBER } from '../mocks/payment-ledger.js';
import { createHttpClient, getSuccessBody } from './http-client.js';

const POLL_INTERVAL_MS = 50;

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

/** Buys `qty` tickets of the event's first type. Resolves to `{order, tickets, paymentUrl}`. */
export async function buyTickets(resident, event, qty = 1) {
  let order = await createTestOrder(resident, event, qty);
  const paymentUrl = order.totalHuf > 0 ? await getPaymentUrl(resident, order) : null;
  if (paymentUrl) await submitCard(paymentUrl);
  while ((order = await getOrder(resident, order)).status === 'pending') {
    await sleep(POLL_INTERVAL_MS);
  }
  return { order, paymentUrl, tickets: await getOrderTickets(resident, order) };
}

/** The payment mock's `{orderId, chargedHuf, refundedHuf}` records of `order`. */
export const getLedgerEntries = ({ mocks }, order) =>
  mocks.payment.listPayments().filter(({ orderId }) => orderId === order.id);
