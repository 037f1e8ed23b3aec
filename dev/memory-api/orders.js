import { randomInt, randomUUID } from 'node:crypto';
import { isEventOnSale } from '@kapualj/domain/events';
import { ORDER_TIMEOUT_MS, getTotalHuf, hasSeatsForItems } from '@kapualj/domain/orders';
import { createTicketCode } from '@kapualj/domain/tickets';
import { getInstantFromNow } from '@kapualj/server/clock';
import { ApiError, createFieldError } from '@kapualj/server/http/api-error';
import { signTicket } from '@kapualj/server/tickets/signing-keys';
import { getRecord } from './records.js';
import { addAvailability } from './seats.js';

export function issueTickets({ settings }, session, order) {
  const { id: orderId, eventId, event } = order;
  const seats = order.items.flatMap((item) => Array(item.qty).fill(item));
  order.status = 'paid';
  for (const { ticketTypeId, name, priceHuf } of seats) {
    const id = randomUUID();
    session.tickets.push({
      id,
      orderId,
      eventId,
      event,
      ticketTypeId,
      ticketTypeName: name,
      priceHuf,
      code: createTicketCode((length) => randomInt(length)),
      qrPayload: signTicket(settings, id, eventId),
      status: 'valid',
      usedAt: null,
      refundStatus: null,
    });
  }
}

/** Holds the seats in place of the user's earlier pending order for the event. */
export function createOrder(context, session, input) {
  const { state, clock } = context;
  const userId = session.user.id;
  const event = state.events.find(({ ticketTypes }) =>
    input.items.every(({ ticketTypeId }) => ticketTypes.some(({ id }) => id === ticketTypeId)),
  );
  if (!event)
    throw createFieldError('items', 'expected ticket types of one event', 'unknown_ticket_type');
  if (!isEventOnSale(event, clock.now()))
    throw new ApiError(409, 'sales_closed', 'The event has ended');
  const replacedOrder = state.orders.find(
    (order) => order.userId === userId && order.eventId === event.id && order.status === 'pending',
  );
  const otherOrders = state.orders.filter((order) => order !== replacedOrder);
  if (!hasSeatsForItems(addAvailability(event, otherOrders), input.items)) {
    throw new ApiError(409, 'sold_out', 'qty exceeds remainingCount');
  }

  const items = input.items.map((item) => {
    const { name, priceHuf } = getRecord(event.ticketTypes, item.ticketTypeId);
    return { ...item, name, priceHuf };
  });
  const order = {
    id: input.id,
    userId,
    eventId: event.id,
    event,
    items,
    totalHuf: getTotalHuf(items),
    status: 'pending',
    paymentRef: null,
    lastPaymentStatus: null,
    refundStatus: null,
    refundReason: null,
    createdAt: clock.now(),
    expiresAt: getInstantFromNow(clock, ORDER_TIMEOUT_MS),
  };
  if (replacedOrder) replacedOrder.status = 'failed';
  state.orders.unshift(order);
  if (order.totalHuf === 0) issueTickets(context, session, order);
  return order;
}
