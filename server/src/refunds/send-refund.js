import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { getInstantFromNow } from '../clock.js';
import { sql } from '../database/sql.js';
import { catchGatewayError, getPaymentGateway } from '../payments/payment-gateway.js';
import { notifyRefundCompleted } from './refund-notifications.js';

// Outlasts a refund request between two state queries.
const LEASE_MS = 50_000;
const FIRST_RETRY_DELAY_MS = 30_000;
// About half an hour of doubling delays. Staff then see the refund as failed, and retries go on.
const MAX_SILENT_ATTEMPTS = 7;

const claimRefund = ({ database, clock }, id) =>
  database.queryRow(sql`
    UPDATE refunds
    SET due_at = ${getInstantFromNow(clock, LEASE_MS)}, attempt_count = attempt_count + 1
    FROM payments
    WHERE refunds.id = ${id} AND refunds.due_at <= ${clock.now()} AND payments.id = payment_id
    RETURNING refunds.*, payment_ref, transaction_ref`);

async function requestRefund(context, refund) {
  const gateway = getPaymentGateway(context);
  // An earlier attempt may have succeeded although its response was lost.
  const isAlreadyRefunded =
    refund.attemptCount > 1 &&
    (await gateway.getPaymentState(refund)).refundedHuf >= refund.amountHuf;
  return isAlreadyRefunded
    ? { failure: null }
    : gateway.refundPayment(refund, refund.idempotencyKey);
}

const completeRefund = (context, refund) =>
  context.database.runInTransaction(async (transaction) => {
    // An order that holds seats keeps its status: the refund was of a surplus payment.
    await transaction.execute(sql`
      UPDATE orders SET status = 'refunded'
      WHERE id = ${refund.orderId}
        AND (status IN ('failed', 'expired') OR payment_ref = ${refund.paymentRef})`);
    const completion = await transaction.queryRow(sql`
      UPDATE refunds
      SET status = 'succeeded', failure = NULL, due_at = NULL, completed_at = ${context.clock.now()}
      FROM orders JOIN events ON events.id = orders.event_id
      WHERE refunds.id = ${refund.id} AND refunds.status <> 'succeeded' AND orders.id = order_id
      RETURNING user_id, title AS event_title, amount_huf`);
    if (completion) await notifyRefundCompleted(transaction, context, completion);
  });

/** The key no longer matches once staff have retried the refund, whose new attempt then decides. */
const recordFailedAttempt = ({ database }, { id, idempotencyKey }, { failure, dueAt }) =>
  database.execute(sql`
    UPDATE refunds
    SET status = ${failure ? 'failed' : 'pending'}, failure = ${failure}, due_at = ${dueAt}
    WHERE id = ${id} AND idempotency_key = ${idempotencyKey} AND status <> 'succeeded'`);

function planRetry(clock, { attemptCount }) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), HOUR_MS);
  return {
    failure: attemptCount >= MAX_SILENT_ATTEMPTS ? 'unreachable' : null,
    dueAt: getInstantFromNow(clock, delayMs),
  };
}

/** Sends a refund if it is due. An unknown outcome is retried; a refusal waits for staff. */
export async function sendRefund(context, { id }) {
  const refund = await claimRefund(context, id);
  if (!refund) return;
  const outcome = await catchGatewayError(context, requestRefund(context, refund));
  if (!outcome) await recordFailedAttempt(context, refund, planRetry(context.clock, refund));
  else if (outcome.failure) await recordFailedAttempt(context, refund, { ...outcome, dueAt: null });
  else await completeRefund(context, refund);
}

/** Shows staff a completed refund that the card's bank has sent back. */
export const recordReversal = ({ database }, paymentId) =>
  database.execute(sql`
    UPDATE refunds SET status = 'failed', failure = 'reversed', completed_at = NULL
    WHERE payment_id = ${paymentId} AND status = 'succeeded'`);
