import { getInstantFromNow } from '../clock.js';
import { joinConditions, sql } from '../database/sql.js';
import { enqueueRowJobs } from '../jobs/enqueue-row-jobs.js';
import { recordReversal } from '../refunds/send-refund.js';
import { getPaymentGateway } from './payment-gateway.js';
import { settlePayment } from './settle-payment.js';

export const CHECK_PAYMENT_TASK = 'check_payment';

// Outlasts a state query that waits for the rate limit, and ends before the next sweep but one.
const LEASE_MS = 30_000;
// The payment service's rate limit.
const MIN_CHECK_INTERVAL_MS = 5000;
// Under a minute, so that every sweep queries every attempt that a buyer can still pay.
const OPEN_CHECK_INTERVAL_MS = 30_000;

/**
 * The interval is half the attempt's age, from 5 to 30 s. An attempt that is still unresolved after
 * half an hour, which takes an outage, slows further to a sixtieth of its age.
 */
export function getNextCheckTime(clock, { createdAt }) {
  const ageMs = clock.now() - Date.parse(createdAt);
  const intervalMs = Math.max(Math.min(ageMs / 2, OPEN_CHECK_INTERVAL_MS), ageMs / 60);
  return getInstantFromNow(clock, Math.max(MIN_CHECK_INTERVAL_MS, intervalMs));
}

const buildDueCondition = (now) => sql`due_at <= ${now} AND coalesce(leased_until <= ${now}, true)`;

function claimPayment({ database, clock }, id) {
  const leaseEnd = getInstantFromNow(clock, LEASE_MS);
  return database.queryRow(
    sql`
      UPDATE payments SET due_at = ${leaseEnd}, leased_until = ${leaseEnd}
      WHERE id = ${id} AND ${buildDueCondition(clock.now())}
      RETURNING id AS payment_id, order_id, amount_huf, payment_ref, transaction_ref, created_at`,
    { name: 'claim_payment' },
  );
}

/** Ends the lease. Resolves to whether a callback asked for another query in the meantime. */
async function releasePayment({ database, clock }, payment, isFinal) {
  const nextCheckTime = isFinal ? null : getNextCheckTime(clock, payment);
  const { isDue } = await database.queryRow(
    sql`
      UPDATE payments SET leased_until = NULL,
        due_at = CASE WHEN due_at = leased_until THEN ${nextCheckTime} ELSE due_at END
      WHERE id = ${payment.paymentId}
      RETURNING due_at <= ${clock.now()} AS is_due`,
    { name: 'release_payment' },
  );
  return isDue;
}

/** Stores the service's state of `payment`, and resolves to whether that state is final. */
async function synchronizePayment(context, payment) {
  const state = await getPaymentGateway(context).getPaymentState(payment);
  if (state.status === 'succeeded') {
    await settlePayment(context, payment, state);
    if (state.hasReversedRefund && state.refundedHuf < state.amountHuf) {
      await recordReversal(context, payment.paymentId);
    }
  } else {
    await context.database.execute(sql`
      UPDATE payments SET status = ${state.status}
      WHERE id = ${payment.paymentId} AND is_open AND status <> ${state.status}`);
  }
  return !['pending', 'declined'].includes(state.status);
}

/** Queries a payment's state if that is due. The lease keeps it to one query at a time. */
export async function checkPayment(context, id) {
  const payment = await claimPayment(context, id);
  if (!payment) return;
  const isFinal = await synchronizePayment(context, payment).catch(async (error) => {
    await releasePayment(context, payment, false);
    throw error;
  });
  if (await releasePayment(context, payment, isFinal)) await checkPayment(context, id);
}

/**
 * Handles a callback or a redirect, which says only that the payment may have changed. A succeeded
 * payment changes again only if its refund is reversed.
 */
export async function triggerPaymentCheck(context, paymentRef) {
  const payment = await context.database.queryRow(
    sql`
      UPDATE payments SET due_at = ${context.clock.now()}
      WHERE payment_ref = ${paymentRef} AND (status <> 'succeeded' OR
        (SELECT status FROM refunds WHERE payment_id = payments.id) = 'succeeded')
      RETURNING id`,
    { name: 'trigger_payment_check' },
  );
  if (payment) await checkPayment(context, payment.id);
}

/** Queues a job for each payment whose query is due, of one order if `orderId` is given. */
export function enqueueDuePaymentChecks({ database, clock }, { orderId } = {}) {
  const conditions = [buildDueCondition(clock.now()), orderId && sql`order_id = ${orderId}`];
  return enqueueRowJobs(
    database,
    CHECK_PAYMENT_TASK,
    sql`SELECT id FROM payments WHERE ${joinConditions(conditions)}`,
  );
}
