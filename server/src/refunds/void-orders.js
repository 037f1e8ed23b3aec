import { sql } from '../database/sql.js';
import { lockEvent } from '../events/seats.js';
import { ApiError, assertFound } from '../http/api-error.js';
import { releaseOrders } from '../orders/close-orders.js';
import { findOrder } from '../orders/order-store.js';
import { createRefunds, retryFailedRefunds } from './create-refunds.js';
import { notifyOrderVoided } from './refund-notifications.js';

/**
 * Voids the tickets of a locked event's paid orders that meet `condition`, gives their seats back
 * and queues their refunds. Resolves to the number of orders.
 */
export async function voidPaidOrders(transaction, context, options) {
  const { eventId, reason, condition = sql`true` } = options;
  const orderIds = await releaseOrders(transaction, eventId, {
    assignments: sql`voided_at = ${context.clock.now()},
      status = CASE WHEN total_huf = 0 THEN 'refunded' ELSE status END`,
    condition: sql`status = 'paid' AND voided_at IS NULL AND ${condition}`,
  });
  await transaction.execute(sql`
    UPDATE tickets SET status = 'void' WHERE event_id = ${eventId} AND order_id = ANY (${orderIds})`);
  // The orders' surplus payments already have their refunds.
  const paymentCondition = sql`order_id = ANY (${orderIds})
    AND NOT EXISTS (SELECT FROM refunds WHERE payment_id = payments.id)`;
  await createRefunds(transaction, context, reason, paymentCondition);
  return orderIds.length;
}

/** Refunds a paid order. Repeating it refunds nothing twice, and retries a refund that failed. */
export async function refundOrder(context, orderId) {
  const order = assertFound(await findOrder(context.database, orderId), 'order');
  if (!['paid', 'refunded'].includes(order.status)) {
    throw new ApiError(409, 'order_not_refundable', `The order's status is ${order.status}`);
  }
  await retryFailedRefunds(context, sql`order_id = ${orderId}`);
  await context.database.runInTransaction(async (transaction) => {
    const { id: eventId, title: eventTitle } = await lockEvent(transaction, order.eventId);
    const options = { eventId, reason: 'staff', condition: sql`id = ${orderId}` };
    const voidedCount = await voidPaidOrders(transaction, context, options);
    // A buyer who paid is told when the money is back.
    if (voidedCount > 0 && order.totalHuf === 0) {
      await notifyOrderVoided(transaction, context, { userId: order.userId, eventTitle });
    }
  });
}
