import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from '@kapualj/server/database/sql';
import { enqueueJob } from '@kapualj/server/jobs/enqueue-job';

const SWEEP_TASKS = ['expire_orders', 'reconcile_payments', 'send_due_refunds'];
const ROUND_INTERVAL_MS = 1000;
const MAX_ROUNDS = 180;

/** Brings every deadline and lease forward to now, and resolves to the number of unfinished rows. */
async function advanceDueTimes({ database, clock }) {
  const now = clock.now();
  const unfinishedRows = [
    [sql`orders`, sql`status = 'pending'`, sql`expires_at = ${now}`],
    [sql`payments`, sql`due_at IS NOT NULL`, sql`due_at = ${now}, leased_until = ${now}`],
    [sql`refunds`, sql`due_at IS NOT NULL`, sql`due_at = ${now}`],
  ];
  for (const [table, condition, assignments] of unfinishedRows) {
    await database.execute(sql`
      UPDATE ${table} SET ${assignments}
      WHERE id IN (SELECT id FROM ${table} WHERE ${condition} FOR NO KEY UPDATE SKIP LOCKED)`);
  }
  return database.execute(sql`
    SELECT FROM orders WHERE status = 'pending'
    UNION ALL SELECT FROM payments WHERE due_at IS NOT NULL
    UNION ALL SELECT FROM refunds WHERE status <> 'succeeded'`);
}

/**
 * Ends the faults and lets the worker finish, one round standing for the minutes between sweeps.
 * The only human action is the clerk's retry of the refused refunds.
 */
export async function waitForRecovery(cluster, clerk) {
  const { paymentMock, database } = cluster;
  paymentMock.clearFaults();
  paymentMock.refuseRefunds({ count: 0 });
  paymentMock.expireOpenPayments();
  for (let round = 0; round < MAX_ROUNDS && cluster.crashes.length === 0; round += 1) {
    if ((await advanceDueTimes(cluster)) === 0) return;
    for (const task of SWEEP_TASKS) await enqueueJob(database, task, {}, { jobKey: task });
    await clerk.post('/staff/refunds/retry');
    await sleep(ROUND_INTERVAL_MS);
  }
  throw new Error('Orders, payments or refunds remain unfinished');
}
