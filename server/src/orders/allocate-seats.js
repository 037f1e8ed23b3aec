import { deriveAvailability, isEventOnSale } from '@kapualj/domain/events';
import {
  MAX_FREE_TICKETS_PER_EVENT,
  countTickets,
  getTotalHuf,
  hasSeatsForItems,
} from '@kapualj/domain/orders';
import { negateItems } from '../events/seats.js';
import { ApiError, createFieldError } from '../http/api-error.js';

export const createUnknownTypeError = (index) =>
  createFieldError(
    `items.${index}.ticketTypeId`,
    'expected ticket types of one published event',
    'unknown_ticket_type',
  );

export const createSalesClosedError = () =>
  new ApiError(409, 'sales_closed', 'The event has ended or is cancelled');

const countFreeTickets = (items) => countTickets(items.filter(({ priceHuf }) => priceHuf === 0));

const addSoldItems = (event, items) => ({
  ...event,
  sold: event.sold + countTickets(items),
  ticketTypes: event.ticketTypes.map((type) => ({
    ...type,
    sold: type.sold + countTickets(items.filter(({ ticketTypeId }) => ticketTypeId === type.id)),
  })),
});

const addPrices = (event, items) =>
  items.map((item) => ({
    ...item,
    priceHuf: event.ticketTypes.find(({ id }) => id === item.ticketTypeId)?.priceHuf,
  }));

/** The error that refuses `items`, or `null`. `event` counts the buyer's pending seats as free. */
function findRefusal({ now, isSalesEnabled, isPaymentAvailable }, event, buyer, items) {
  const unknownIndex = items.findIndex(({ priceHuf }) => event.isDraft || priceHuf === undefined);
  if (unknownIndex >= 0) return createUnknownTypeError(unknownIndex);
  if (!isSalesEnabled) {
    return new ApiError(403, 'feature_disabled', 'The feature ticketSales is switched off');
  }
  if (!isEventOnSale(event, now)) return createSalesClosedError();
  if (getTotalHuf(items) > 0 && !isPaymentAvailable) {
    return new ApiError(503, 'payment_unavailable', 'No payment service is configured');
  }
  if (!hasSeatsForItems(deriveAvailability(event), items)) {
    return new ApiError(409, 'sold_out', 'qty exceeds remainingCount');
  }
  const freeCount = countFreeTickets(items);
  if (freeCount > 0 && buyer.freeTicketCount + freeCount > MAX_FREE_TICKETS_PER_EVENT) {
    const detail = `The limit is ${MAX_FREE_TICKETS_PER_EVENT} free tickets per user and event`;
    return new ApiError(409, 'free_ticket_limit', detail);
  }
  return null;
}

/**
 * Decides `requests` (`{id, userId, items}`) in turn against `sale`, a snapshot of a locked event,
 * which it updates. Returns `{errors, newOrders, replacedOrders}`; `errors` has one entry per
 * request, `null` where the order now exists.
 */
export function allocateSeats(sale, requests) {
  const newOrders = [];
  const replacedOrders = [];

  function allocateOrder({ id, userId, items: requestedItems }) {
    if (sale.ownerIdsByOrderId.has(id)) {
      const isRepeated = sale.ownerIdsByOrderId.get(id) === userId;
      return isRepeated ? null : new ApiError(409, 'id_conflict', 'id is not available');
    }
    const buyer = sale.buyersById.get(userId);
    if (!buyer) return new ApiError(401, 'unauthorized', 'The account has been deleted');
    const event = addSoldItems(sale.event, negateItems(buyer.pendingOrder?.items ?? []));
    const items = addPrices(event, requestedItems);
    const refusal = findRefusal(sale, event, buyer, items);
    if (refusal) return refusal;

    const totalHuf = getTotalHuf(items);
    const order = { id, userId, items, totalHuf, status: totalHuf > 0 ? 'pending' : 'paid' };
    newOrders.push(order);
    if (buyer.pendingOrder) replacedOrders.push(buyer.pendingOrder);
    buyer.pendingOrder = order.status === 'pending' ? order : null;
    if (order.status === 'paid') buyer.freeTicketCount += countFreeTickets(items);
    sale.ownerIdsByOrderId.set(id, userId);
    sale.event = addSoldItems(event, items);
    return null;
  }

  return { errors: requests.map(allocateOrder), newOrders, replacedOrders };
}
