import { deriveAvailability, isEventOnSale } from '@kapualj/domain/events';
import { hasSeatsForItems } from '@kapualj/domain/orders';
import { sql } from '../database/sql.js';
import { adjustSoldCounts, invalidateEvent, lockEvent } from '../events/seats.js';
import { lockOrder } from '../orders/order-store.js';
import { createRefunds } from '../refunds/create-refunds.js';
import { notifyPaymentRejected } from '../refunds/refund-notifications.js';
import { issueTickets } from '../tickets/issue-tickets.js';

/** Why a payment of `amountHuf` yields no tickets, or `null` if it does. */
function getRefundReason({ order, lockedEvent, amountHuf, now }) {
  if (order.paymentRef) return 'duplicate_payment';
  if (order.event.isCancelled) return 'event_cancelled';
  if (amountHuf !== order.totalHuf) return 'wrong_amount';
  const hasSeats =
    order.status === 'pending' ||
    (order.status === 'expired' && hasSeatsForItems(deriveAvailability(lockedEvent), order.items));
  return hasSeats && order.userId && isEventOnSale(order.event, now) ? null : 'late_payment';
}

async function recordCharge(transaction, context, { payment, state, order, lockedEvent }) {
  const { paymentId, paymentRef } = payment;
  const { amountHuf, completedAt } = state;
  const now = context.clock.now();
  const updatedCount = await transaction.execute(
    sql`
      UPDATE payments
      SET status = 'succeeded', amount_huf = ${amountHuf}, completed_at = ${completedAt ?? now}
      WHERE id = ${paymentId} AND status <> 'succeeded'`,
    { name: 'record_charge' },
  );
  if (updatedCount === 0) return;
  const reason = getRefundReason({ order, lockedEvent, amountHuf, now });
  if (reason) {
    await createRefunds(transaction, context, reason, sql`id = ${paymentId}`);
    await notifyPaymentRejected(transaction, context, { order, reason, amountHuf });
    return;
  }
  if (order.status === 'expired') await adjustSoldCounts(transaction, order.eventId, order.items);
  await transaction.execute(
    sql`UPDATE orders SET status = 'paid', payment_ref = ${paymentRef} WHERE id = ${order.id}`,
    { name: 'mark_order_paid' },
  );
  await issueTickets(transaction, context, order.event, [order]);
}

/**
 * Turns a payment whose `state` is `succeeded` into tickets or a refund, exactly once. A pending
 * order already holds its seats, so only an expired one waits for the event's lock.
 */
export async function settlePayment(context, payment, state) {
  const { database } = context;
  const { status, eventId } = await database.runInTransaction(async (transaction) => {
    const order = await lockOrder(transaction, payment.orderId);
    if (order.status !== 'expired') {
      await recordCharge(transaction, context, { payment, state, order });
    }
    return order;
  });
  if (status !== 'expired') return;
  await database.runInTransaction(async (transaction) => {
    const lockedEvent = await lockEvent(transaction, eventId);
    const order = await lockOrder(transaction, payment.orderId);
    await recordCharge(transaction, context, { payment, state, order, lockedEvent });
  });
  await invalidateEvent(context, eventId);
}
