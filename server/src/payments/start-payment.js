import { isEventOnSale } from '@kapualj/domain/events';
import { buildAssignments, sql } from '../database/sql.js';
import { createSalesClosedError } from '../orders/allocate-seats.js';
import { createNotPendingError, getOwnOrder } from '../orders/own-orders.js';
import { getNextCheckTime } from './check-payment.js';
import { getPaymentGateway } from './payment-gateway.js';

export const CALLBACK_PATH = '/payments/callback';
export const RETURN_PATH = '/payments/return';

const upsertOpenAttempt = ({ database, clock }, order) =>
  database.queryRow(
    sql`
      INSERT INTO payments (order_id, event_id, amount_huf, created_at)
      VALUES (${order.id}, ${order.eventId}, ${order.totalHuf}, ${clock.now()})
      ON CONFLICT (order_id) WHERE is_open DO UPDATE SET created_at = payments.created_at
      RETURNING id AS payment_id, order_id, amount_huf, payment_url, created_at`,
    { name: 'upsert_open_attempt' },
  );

/**
 * Concurrent requests may each start a payment at the service. Only the first to be stored is ever
 * shown to the buyer, so the others expire unpaid.
 */
async function storeStartedPayment({ database, clock }, attempt, startedPayment) {
  const changes = { ...startedPayment, dueAt: getNextCheckTime(clock, attempt) };
  const updatedCount = await database.execute(
    sql`
      UPDATE payments SET ${buildAssignments(changes)}
      WHERE id = ${attempt.paymentId} AND payment_url IS NULL`,
    { name: 'store_started_payment' },
  );
  const { paymentUrl } =
    updatedCount > 0
      ? startedPayment
      : await database.queryRow(
          sql`SELECT payment_url FROM payments WHERE id = ${attempt.paymentId}`,
        );
  return paymentUrl;
}

/** Resolves to the address of the order's open payment attempt, which it starts if there is none. */
export async function startPayment(context, userId, orderId) {
  const order = await getOwnOrder(context, userId, orderId);
  if (order.status !== 'pending') throw createNotPendingError(order);
  if (!isEventOnSale(order.event, context.clock.now())) throw createSalesClosedError();
  const attempt = await upsertOpenAttempt(context, order);
  if (attempt.paymentUrl) return attempt.paymentUrl;
  const startedPayment = await getPaymentGateway(context).startPayment({
    ...attempt,
    title: order.event.title,
    items: order.items,
    // Measured from the attempt, so that a repeated request is identical and is deduplicated.
    windowMs: Date.parse(order.expiresAt) - Date.parse(attempt.createdAt),
    returnUrl: `${context.settings.publicUrl}${RETURN_PATH}`,
    callbackUrl: `${context.settings.publicUrl}${CALLBACK_PATH}`,
  });
  return storeStartedPayment(context, attempt, startedPayment);
}
