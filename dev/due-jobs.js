import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { sql } from '@kapualj/server/database/sql';
import { getTasks } from '@kapualj/server/jobs/worker';

const POLL_INTERVAL_MS = 20;

/** Resolves once no job is running or due. A lock left by a killed worker counts for a minute. */
export async function waitForIdleQueue({ database }) {
  const activeJobQuery = sql`
    SELECT FROM graphile_worker.jobs
    WHERE coalesce(locked_at > now() - interval '1 minute', run_at <= now() AND attempts < max_attempts)
    LIMIT 1`;
  while ((await database.execute(activeJobQuery)) > 0) await sleep(POLL_INTERVAL_MS);
}

/** Runs every scheduled sweep at the clock's time, and waits for the jobs that they cause. */
export async function runDueJobs(context) {
  await waitForIdleQueue(context);
  for (const task of getTasks(context).filter(({ cron }) => cron)) await task.run(context, {});
  await waitForIdleQueue(context);
}

export async function advanceClock(context, minutes) {
  context.clock.advanceBy(minutes * MINUTE_MS);
  await runDueJobs(context);
}
