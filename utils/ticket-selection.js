import { getMaxQuantity } from '@kapualj/domain/orders';

/**
 * The order items (`{ticketTypeId, qty, priceHuf}`) for `quantitiesById`, reduced to the seats that
 * `event` still has. Before the user has chosen, that is one ticket of the first available type.
 */
export function getSelectedItems(event, quantitiesById) {
  const defaultType = event.ticketTypes.find(({ remainingCount }) => remainingCount > 0);
  const quantities = quantitiesById ?? { [defaultType?.id]: 1 };
  const items = [];
  for (const ticketType of event.ticketTypes) {
    const qty = Math.min(quantities[ticketType.id] ?? 0, getMaxQuantity(event, ticketType, items));
    if (qty > 0) items.push({ ticketTypeId: ticketType.id, qty, priceHuf: ticketType.priceHuf });
  }
  return items;
}
