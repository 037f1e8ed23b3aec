import { createStaffHeaders } from '@kapualj/dev/staff-headers';
import { createHttpClient } from '@kapualj/dev/testing/http-client';
import { findFreePort, startDeployment } from '@kapualj/dev/testing/server-process';
import { signInResident } from '@kapualj/dev/testing/test-backend';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { sql } from '../database/sql.js';
import { createNotifications } from '../notifications/create-notifications.js';

const POLL_OPTIONS = { timeout: 20_000 };

let deployment, firstApi, secondApi, worker, metricsPort;

beforeAll(async () => {
  deployment = await startDeployment();
  metricsPort = await findFreePort();
  [firstApi, secondApi, worker] = await Promise.all([
    deployment.startProcess({ PROCESS_ROLE: 'api', METRICS_PORT: String(metricsPort) }),
    deployment.startProcess({ PROCESS_ROLE: 'api' }),
    deployment.startProcess({ PROCESS_ROLE: 'worker' }),
  ]);
});
afterAll(() => deployment.stop());

const signInAt = ({ url }) => signInResident({ url, mocks: deployment.mocks });

it('applies each migration once when three processes start together', async () => {
  const counts = await deployment.database.queryRows(
    sql`SELECT DISTINCT count(*) FROM migrations GROUP BY name`,
  );
  expect(counts).toEqual([{ count: 1 }]);
  expect([firstApi, secondApi, worker].flatMap(({ problemLines }) => problemLines)).toEqual([]);
});

it('accepts a session on another process, and ends it on both', async () => {
  const resident = await signInAt(firstApi);
  const secondClient = createHttpClient(secondApi.url, resident.headers);
  expect((await secondClient.get('/me')).body.id).toBe(resident.user.id);
  await resident.post('/auth/logout', { refreshToken: resident.refreshToken });
  expect((await secondClient.get('/me')).status).toBe(401);
});

it("invalidates another process's cache", async () => {
  const admin = createHttpClient(
    firstApi.url,
    (await createStaffHeaders(deployment, ['admin'])).headers,
  );
  const getName = async () =>
    (await createHttpClient(secondApi.url).get('/config')).body.district.name;
  expect(await getName()).toBe('Budapest');
  await admin.put('/staff/settings', {
    ...(await admin.get('/staff/settings')).body,
    name: 'Új név',
  });
  await expect.poll(getName, POLL_OPTIONS).toBe('Új név');
});

it('runs jobs in the separate worker', async () => {
  const resident = await signInAt(secondApi);
  await resident.put('/me/push-token', { token: 'device-token', platform: 'android' });
  await createNotifications(
    deployment.database,
    { clock: deployment.clock, gateways: { push: {} } },
    { recipients: [resident.user.id], kind: 'event', title: 'Elmarad', body: '', url: '/tickets' },
  );
  await expect
    .poll(() => deployment.mocks.push.messages, POLL_OPTIONS)
    .toMatchObject([{ title: 'Elmarad' }]);
});

it('serves metrics on their own port only', async () => {
  const client = createHttpClient(firstApi.url);
  await client.get('/health');
  expect((await client.get('/metrics')).status).toBe(404);
  const { body } = await client.get(`http://127.0.0.1:${metricsPort}/metrics`);
  expect(body).toContain('route="/health"');
  expect(body).toContain('kapualj_worker_stalled 0');
});

it('finishes an open request on SIGTERM, then exits with code 0', async () => {
  const { apple } = deployment.mocks;
  apple.addFault({ mode: 'delay', path: '/keys', count: 1 });
  const signInPromise = signInResident({ ...deployment, url: secondApi.url }, 'late', 'apple');
  await expect.poll(() => apple.getRequestCount('/keys'), POLL_OPTIONS).toBe(1);
  const exitCodes = await Promise.all([secondApi.stop(), worker.stop()]);
  expect((await signInPromise).user.authId).toBe('apple:late');
  expect(exitCodes).toEqual([0, 0]);
});
