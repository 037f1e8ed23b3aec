import { eventCategoryListSchema, eventListSchema } from '@kapualj/domain/events';
import { orderListSchema, orderSchema } from '@kapualj/domain/orders';
import { ticketListSchema } from '@kapualj/domain/tickets';

export const EVENTS = { path: '/events', schema: eventListSchema };
export const EVENT_CATEGORIES = { path: '/event-categories', schema: eventCategoryListSchema };
export const ORDERS = { path: '/orders', schema: orderListSchema, isPrivate: true };
export const TICKETS = {
  path: '/tickets',
  schema: ticketListSchema,
  isPrivate: true,
  isPinned: true,
};

export const getOrderResource = (orderId) => ({
  path: `/orders/${encodeURIComponent(orderId)}`,
  schema: orderSchema,
  listPath: ORDERS.path,
  isPrivate: true,
  isLive: true,
});
