import { sql } from '../database/sql.js';
import { adjustSoldCounts, invalidateEvent, lockEvent, negateItems } from '../events/seats.js';

/**
 * Applies `assignments` to the orders of a locked event that meet `condition`, and gives their seats
 * back. Resolves to the ids of those orders.
 */
export async function releaseOrders(transaction, eventId, { assignments, condition }) {
  const items = await transaction.queryRows(sql`
    WITH released AS (
      UPDATE orders SET ${assignments} WHERE event_id = ${eventId} AND ${condition} RETURNING id)
    SELECT order_id, ticket_type_id, qty FROM order_items
    WHERE order_id = ANY (ARRAY(SELECT id FROM released))`);
  await adjustSoldCounts(transaction, eventId, negateItems(items));
  return [...new Set(items.map(({ orderId }) => orderId))];
}

/** Moves a locked event's pending orders that meet `condition` to `status`, and counts them. */
export async function closePendingOrders(transaction, eventId, status, condition = sql`true`) {
  const orderIds = await releaseOrders(transaction, eventId, {
    assignments: sql`status = ${status}`,
    condition: sql`status = 'pending' AND ${condition}`,
  });
  return orderIds.length;
}

/** Closes the pending orders that meet `condition`, and resolves to the ids of their events. */
async function closeOrdersOfEachEvent(database, status, condition) {
  const rows = await database.queryRows(sql`
    SELECT DISTINCT event_id FROM orders WHERE status = 'pending' AND ${condition} ORDER BY event_id`);
  const eventIds = rows.map(({ eventId }) => eventId);
  for (const eventId of eventIds) {
    await database.runInTransaction(async (transaction) => {
      await lockEvent(transaction, eventId);
      await closePendingOrders(transaction, eventId, status, condition);
    });
  }
  return eventIds;
}

async function closeOrders(context, status, condition) {
  const eventIds = await closeOrdersOfEachEvent(context.database, status, condition);
  await Promise.all(eventIds.map((eventId) => invalidateEvent(context, eventId)));
}

export const expirePendingOrders = (context) =>
  closeOrders(context, 'expired', sql`expires_at <= ${context.clock.now()}`);

export const abandonPendingOrders = (context, condition) =>
  closeOrders(context, 'failed', condition);

/** The user's other orders stay, without the person. */
export const abandonOrdersOfDeletedUser = (transaction, context, userId) =>
  closeOrdersOfEachEvent(transaction, 'failed', sql`user_id = ${userId}`);
