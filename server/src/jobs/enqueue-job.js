import { sql } from '../database/sql.js';

// Work that must not be lost keeps its own due time and is found again by a scheduled sweep.
const MAX_ATTEMPTS = 5;

/**
 * Queues a run of the task `taskName`, which starts when `transaction` commits. Waiting jobs with
 * one `jobKey` collapse into one, at the cost of a row lock that is held until the commit.
 */
export async function enqueueJob(transaction, taskName, payload = {}, { jobKey = null } = {}) {
  await transaction.execute(sql`
    SELECT FROM graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json,
      max_attempts => ${MAX_ATTEMPTS}, job_key => ${jobKey})`);
}
