import { sql } from '../database/sql.js';
import { enqueueRowJobs } from '../jobs/enqueue-row-jobs.js';

export const SEND_REFUND_TASK = 'send_refund';

// Jobs with a lower number run first: a large cancellation must not delay anyone's tickets.
const enqueueRefundJobs = (database, idQuery) =>
  enqueueRowJobs(database, SEND_REFUND_TASK, idQuery, { priority: 1 });

/** Stores a refund, and queues its job, for each succeeded payment that meets `paymentCondition`. */
export const createRefunds = (transaction, { clock }, reason, paymentCondition) =>
  enqueueRefundJobs(
    transaction,
    sql`
      INSERT INTO refunds (payment_id, order_id, event_id, amount_huf, reason, due_at, created_at)
      SELECT id, order_id, event_id, amount_huf, ${reason}, ${clock.now()}, ${clock.now()}
      FROM payments WHERE status = 'succeeded' AND ${paymentCondition}
      RETURNING id`,
  );

export const enqueueDueRefunds = ({ database, clock }) =>
  enqueueRefundJobs(database, sql`SELECT id FROM refunds WHERE due_at <= ${clock.now()}`);

/**
 * Queues the failed refunds that meet `condition` again. The key changes because the payment service
 * would repeat its refusal for the old one. One attempt stays counted, so the next inspects first.
 */
export const retryFailedRefunds = ({ database, clock }, condition = sql`true`) =>
  enqueueRefundJobs(
    database,
    sql`
      UPDATE refunds SET status = 'pending', failure = NULL, attempt_count = 1,
        idempotency_key = gen_random_uuid(), due_at = ${clock.now()}
      WHERE status = 'failed' AND ${condition}
      RETURNING id`,
  );
