import { createContext } from './context.js';
import { migrateDatabase } from './database/migrate.js';
import { createApp } from './http/create-app.js';
import { startWorker } from './jobs/worker.js';
import { startMetricsServer } from './operations/metrics-server.js';

// Requests that are still open after this long are cut, so that a stalled upload cannot block a stop.
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_SWEEP_MS = 50;

async function closeApp(app) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
  const timeout = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(timeout);
}

/**
 * Migrates the database and builds the server from `{settings, database, gateways, clock, logger}`.
 * `start` runs the API, the worker or both, by `settings.processRole`. `stop` finishes open requests
 * and running jobs, then closes the database.
 */
export async function createServer(dependencies) {
  const { settings, database, logger } = dependencies;
  await migrateDatabase(database, logger);
  const context = await createContext(dependencies);
  const app = await createApp(context);
  let stopWorker;
  let stopMetricsServer;
  return {
    app,
    context,
    async start(workerOptions) {
      const { processRole, host, port, metricsPort } = settings;
      if (metricsPort) stopMetricsServer = await startMetricsServer(context);
      if (processRole !== 'api') stopWorker = await startWorker(context, workerOptions);
      if (processRole !== 'worker') await app.listen({ host, port, backlog: 4096 });
    },
    async stop() {
      await Promise.all([closeApp(app), stopWorker?.(), stopMetricsServer?.()]);
      await context.responseCache.close();
      await database.close();
    },
  };
}
