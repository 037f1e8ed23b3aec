import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from '@kapualj/server/database/sql';
import { enqueueJob } from '@kapualj/server/jobs/enqueue-job';

const SWEEP_TASKS = ['expire_orders', 'reconcile_payments', 'send_due_refunds'];
const ROUND_INTERVAL_MS = 1000;
const MAX_ROUNDS = 180;

/** Brings every deadline and lease forward to now, and resolves to the unfinished rows. */
async function advanceDueTimes({ database, clock }) {
  const now = clock.now();
  const updates = [
    [sql`orders`, sql`status = 'pending'`, sql`expires_at = ${now}`],
    [sql`payments`, sql`due_at IS NOT NULL`, sql`due_at = ${now}, leased_until = ${now}`],
    [sql`refunds`, sql`due_at IS NOT NULL`, sql`due_at = ${now}`],
  ];
  for (const [table, condition, assignments] of updates) {
    await database.execute(sql`
      UPDATE ${table} SET ${assignments}
      WHERE id IN (SELECT id FROM ${table} WHERE ${condition} FOR NO KEY UPDATE SKIP LOCKED)`);
  }
  return database.queryRows(sql`
    SELECT to_json(orders) AS row FROM orders WHERE status = 'pending'
    UNION ALL SELECT to_json(payments) FROM payments WHERE due_at IS NOT NULL
    UNION ALL SELECT to_json(refunds) FROM refunds WHERE status <> 'succeeded'`);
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
  let unfinishedRows = [];
  for (let round = 0; round < MAX_ROUNDS && cluster.crashes.length === 0; round += 1) {
    unfinishedRows = await advanceDueTimes(cluster);
    if (unfinishedRows.length === 0) return;
    for (const task of SWEEP_TASKS) await enqueueJob(database, task, {}, { jobKey: task });
    await clerk.post('/staff/refunds/retry');
    await sleep(ROUND_INTERVAL_MS);
  }
  throw new Error(
    `Recovery left ${unfinishedRows.length} rows unfinished: ${JSON.stringify(unfinishedRows.slice(0, 3))}`,
  );
}
