import { createHash } from 'node:crypto';
import { SAMPLE_EVENTS } from './event-list.js';

const QUANTITIES = [2, 4, 2, 1, 3, 2, 5];

/** A UUID that depends on `name` alone, so the seed and the payment mock agree on it. */
const deriveUuid = (name) =>
  createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');

function splitIntoQuantities(ticketCount, index = 0) {
  if (ticketCount === 0) return [];
  const qty = Math.min(ticketCount, QUANTITIES[index % QUANTITIES.length]);
  return [qty, ...splitIntoQuantities(ticketCount - qty, index + 1)];
}

/** The paid orders that add up to each sample ticket type's `soldCount`. */
export const SAMPLE_ORDERS = SAMPLE_EVENTS.flatMap(({ ticketTypes = [] }, eventIndex) =>
  ticketTypes.flatMap(({ priceHuf, soldCount }, typeIndex) =>
    splitIntoQuantities(soldCount).map((qty) => ({ eventIndex, typeIndex, qty, priceHuf })),
  ),
).map((order, index) => ({
  ...order,
  id: deriveUuid(`order ${index}`),
  totalHuf: order.qty * order.priceHuf,
  paymentId: deriveUuid(`payment ${index}`),
  paymentRef: order.priceHuf > 0 ? deriveUuid(`reference ${index}`).replaceAll('-', '') : null,
}));

export const findSampleOrder = (paymentRef) =>
  SAMPLE_ORDERS.find((order) => order.paymentRef === paymentRef);
