import { deriveAvailability } from '@kapualj/domain/events';
import { countTickets } from '@kapualj/domain/orders';

export function expirePendingOrders({ state, clock }) {
  for (const order of state.orders) {
    if (order.status === 'pending' && order.expiresAt <= clock.now()) order.status = 'expired';
  }
}

/** `event` with the seats left after the sample sales and the pending and paid `orders`. */
export function addAvailability(event, orders) {
  const heldItems = orders
    .filter(({ status }) => status === 'pending' || status === 'paid')
    .flatMap(({ items }) => items);
  const ticketTypes = event.ticketTypes.map((type) => ({
    ...type,
    sold: type.soldCount + countTickets(heldItems.filter((item) => item.ticketTypeId === type.id)),
  }));
  const sold = ticketTypes.reduce((total, type) => total + type.sold, 0);
  return deriveAvailability({ ...event, ticketTypes, sold });
}
