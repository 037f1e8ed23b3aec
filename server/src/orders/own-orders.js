import { sql } from '../database/sql.js';
import { ApiError, assertFound } from '../http/api-error.js';
import { abandonPendingOrders, expirePendingOrders } from './close-orders.js';
import { findOrder } from './order-store.js';

export const createNotPendingError = ({ status }) =>
  new ApiError(409, 'order_not_pending', `The order's status is ${status}`);

/** Another user's order is a 404. An overdue order is expired first, ahead of the sweep. */
export async function getOwnOrder(context, userId, orderId) {
  const order = await findOrder(context.database, orderId);
  assertFound(order?.userId === userId, 'order');
  if (order.status !== 'pending' || new Date(order.expiresAt) > context.clock.now()) return order;
  await expirePendingOrders(context);
  return findOrder(context.database, orderId);
}

/** Does nothing to an order that has already ended unpaid. */
export async function abandonOwnOrder(context, userId, orderId) {
  await abandonPendingOrders(context, sql`id = ${orderId} AND user_id = ${userId}`);
  const order = await getOwnOrder(context, userId, orderId);
  if (['paid', 'refunded'].includes(order.status)) throw createNotPendingError(order);
}
