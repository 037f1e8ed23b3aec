import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { expect, it } from 'vitest';
import { sql } from '../database/sql.js';
import { enqueueJob } from '../jobs/enqueue-job.js';

const backend = setUpBackend({ environment: { LOG_LEVEL: 'silent' } });

const getStatus = async () =>
  (await (await backend.signInStaff('admin')).get('/staff/system-status')).body;
const expectStatus = (expected) =>
  expect.poll(getStatus, { timeout: 20_000 }).toMatchObject(expected);

it('lists a failing gateway until a call succeeds', async () => {
  backend.mocks.google.addFault({ mode: 'fail', count: 1 });
  await expect(backend.signInResident()).rejects.toThrow('sign_in_unavailable');
  await expectStatus({ failingGateways: [{ gateway: 'google' }] });
  await backend.signInResident();
  await expectStatus({ failingGateways: [] });
});

it('reports a worker whose heartbeat is older than five minutes', async () => {
  await expectStatus({ isWorkerStalled: false });
  backend.clock.advanceBy(6 * 60_000);
  await expectStatus({ isWorkerStalled: true });
});

it('lists a failed job with its error', async () => {
  await backend.database.execute(sql`ALTER TABLE worker_heartbeat ADD CHECK (false) NOT VALID`);
  await enqueueJob(backend.database, 'record_heartbeat');
  await expectStatus({
    failedJobs: [
      { task: 'record_heartbeat', count: 1, lastError: expect.stringContaining('check') },
    ],
  });
});
