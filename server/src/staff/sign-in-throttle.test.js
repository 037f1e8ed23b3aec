import { startDeployment } from '@kapualj/dev/testing/server-process';
import { createBackOfficeClient } from '@kapualj/dev/testing/staff';
import { expect, onTestFinished, test } from 'vitest';

test('two API processes share one limit of 10 failed sign-ins', async () => {
  const deployment = await startDeployment();
  onTestFinished(deployment.stop);
  const processes = await Promise.all(
    [1, 2].map(() => deployment.startProcess({ PROCESS_ROLE: 'api' })),
  );
  const credentials = { email: 'senki@example.com', password: 'wrong', code: '000000' };
  const responses = await Promise.all(
    processes.flatMap(({ url }) =>
      Array.from({ length: 6 }, () =>
        createBackOfficeClient(url).post('/auth/staff/sign-in', credentials),
      ),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
});
