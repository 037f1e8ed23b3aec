import { startDeployment } from '@kapualj/dev/testing/server-process';
import { connectDatabase } from '@kapualj/server/database/database';
import { sql } from '@kapualj/server/database/sql';
import { createLogger } from '@kapualj/server/logger';

export const PROCESS_ROLES = ['api', 'api', 'worker'];

const APPLICATION_NAME = 'fault-test';

/** Two API processes and a worker on a temporary database. `database` is spared by the faults. */
export async function startCluster() {
  const deployment = await startDeployment();
  const databaseUrl = new URL(deployment.databaseUrl);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const database = await connectDatabase(
    { databaseUrl: databaseUrl.href, databasePoolSize: 3 },
    createLogger('silent'),
  );
  const crashes = [];

  async function startProcess(role, port) {
    const serverProcess = await deployment.startProcess({ PROCESS_ROLE: role, PORT: port });
    serverProcess.child.once('close', (code, signal) => {
      if (signal === 'SIGKILL') return;
      crashes.push(
        `${role} exited with ${code}: ${serverProcess.problemLines.slice(-40).join('\n')}`,
      );
    });
    return serverProcess;
  }

  const processPromises = PROCESS_ROLES.map((role) => startProcess(role));

  return {
    database,
    clock: deployment.clock,
    paymentMock: deployment.mocks.payment,
    crashes,

    /** Resolves to the addresses of the API processes once every process is running. */
    async waitForProcesses() {
      const processes = await Promise.all(processPromises);
      return processes
        .filter((item, index) => PROCESS_ROLES[index] === 'api')
        .map(({ url }) => url);
    },

    /** Sends SIGKILL to a process and starts its replacement on the same port. */
    async killProcess(index) {
      processPromises[index] = processPromises[index].then(async ({ stop, port }) => {
        await stop('SIGKILL');
        return startProcess(PROCESS_ROLES[index], port);
      });
      await processPromises[index];
    },

    cutConnections: () =>
      database.execute(sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND backend_type = 'client backend'
          AND application_name <> ${APPLICATION_NAME}`),

    async stop() {
      await Promise.allSettled(processPromises);
      await database.close();
      await deployment.stop();
    },
  };
}
