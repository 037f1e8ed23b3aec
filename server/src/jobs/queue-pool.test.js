import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { expect, it } from 'vitest';
import { sql } from '../database/sql.js';
import { enqueueJob } from './enqueue-job.js';

const backend = setUpBackend();

it('completes a job although the connection is lost twice while that is recorded', async () => {
  const { database } = backend;
  await database.execute(sql`
    CREATE SEQUENCE completion_attempts;
    CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      IF nextval('completion_attempts') <= 2 THEN PERFORM pg_terminate_backend(pg_backend_pid()); END IF;
      RETURN OLD;
    END $$;
    CREATE TRIGGER terminate_connection BEFORE DELETE ON graphile_worker._private_jobs
    FOR EACH ROW EXECUTE FUNCTION terminate_connection()`);
  await enqueueJob(database, 'expire_orders');
  await backend.waitForIdleQueue();
  expect(await database.queryRow(sql`SELECT last_value FROM completion_attempts`)).toEqual({
    lastValue: 3,
  });
  expect(await database.queryRows(sql`SELECT id FROM graphile_worker.jobs`)).toEqual([]);
});
