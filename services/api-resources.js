import { configSchema } from '@kapualj/domain/config';
import { dailyInfoSchema } from '@kapualj/domain/daily';
import { eventCategoryListSchema, eventListSchema } from '@kapualj/domain/events';
import { roadClosureListSchema, topicListSchema } from '@kapualj/domain/news';
import { orderListSchema, orderSchema } from '@kapualj/domain/orders';
import { placeListSchema } from '@kapualj/domain/places';
import { ticketListSchema } from '@kapualj/domain/tickets';

export const CONFIG = { path: '/config', schema: configSchema, isPinned: true };
export const DAILY_INFO = { path: '/daily', schema: dailyInfoSchema };
export const TOPICS = { path: '/topics', schema: topicListSchema };
export const PLACES = { path: '/places', schema: placeListSchema };
export const ROAD_CLOSURES = { path: '/road-closures', schema: roadClosureListSchema };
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
