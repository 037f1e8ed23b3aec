import { instantSchema } from '@kapualj/domain/common-schemas';
import { z } from 'zod';
import { sql } from '../database/sql.js';
import { isWorkerStalled } from '../jobs/heartbeat.js';

const systemStatusSchema = z.object({
  failedJobs: z.array(z.object({ task: z.string(), count: z.int(), lastError: z.string() })),
  failingGateways: z.array(
    z.object({
      gateway: z.string(),
      message: z.string(),
      firstFailedAt: instantSchema,
      lastFailedAt: instantSchema,
    }),
  ),
  isWorkerStalled: z.boolean(),
});

export async function getSystemStatus(context) {
  const { database } = context;
  return {
    failedJobs: await database.queryRows(sql`
      SELECT task_identifier AS task, count(*),
        (array_agg(last_error ORDER BY updated_at DESC))[1] AS last_error
      FROM graphile_worker.jobs WHERE last_error IS NOT NULL GROUP BY task ORDER BY task`),
    failingGateways: await database.queryRows(sql`SELECT * FROM gateway_failures ORDER BY gateway`),
    isWorkerStalled: await isWorkerStalled(context),
  };
}

/** A job that has used all its attempts stays on the dashboard over a weekend. */
export const deleteExhaustedJobs = ({ database }) =>
  database.execute(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(
      SELECT id FROM graphile_worker.jobs
      WHERE attempts >= max_attempts AND updated_at < now() - interval '3 days'))`);

export function registerSystemStatusRoutes(app, context) {
  app.get(
    '/system-status',
    { config: { roles: ['admin'] }, schema: { response: { 200: systemStatusSchema } } },
    () => getSystemStatus(context),
  );
}
