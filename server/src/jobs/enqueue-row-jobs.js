import { sql } from '../database/sql.js';

/**
 * Queues one run of `taskName`, with the payload `{id}`, for each row of `idQuery`. A row's waiting
 * jobs collapse into one. A failed job is not retried: the row's own due time brings it back.
 */
export async function enqueueRowJobs(database, taskName, idQuery, { priority = 0 } = {}) {
  await database.execute(sql`
    WITH due_rows AS (${idQuery})
    SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
        'identifier', ${taskName}::text,
        'payload', json_build_object('id', id),
        'job_key', ${taskName}::text || ':' || id,
        'priority', ${priority}::integer,
        'max_attempts', 1))
      FROM due_rows))
    WHERE EXISTS (SELECT FROM due_rows)`);
}
