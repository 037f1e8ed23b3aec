import Fastify from 'fastify';
import { Gauge, collectDefaultMetrics } from 'prom-client';
import { getSystemStatus } from './system-status.js';

/** Serves Prometheus metrics on a port of their own, never the API's. Returns a stop function. */
export async function startMetricsServer(context) {
  const { settings, database, metrics, gateways, logger } = context;
  const { registry } = metrics;
  collectDefaultMetrics({ register: registry });
  const createGauge = (name, help, labelNames = []) =>
    new Gauge({ name: `kapualj_${name}`, help, labelNames, registers: [registry] });
  const queuedQueries = createGauge('queued_queries', 'Queries waiting for a database connection');
  const failedJobs = createGauge('failed_jobs', 'Jobs whose latest attempt failed');
  const workerStalled = createGauge('worker_stalled', '1 if no worker has run for five minutes');
  const gatewayFailing = createGauge('gateway_failing', '1 if the latest call failed', ['gateway']);

  async function updateStatusGauges() {
    const status = await getSystemStatus(context);
    failedJobs.set(status.failedJobs.reduce((total, { count }) => total + count, 0));
    workerStalled.set(Number(status.isWorkerStalled));
    for (const gateway of Object.keys(gateways)) {
      const isFailing = status.failingGateways.some((failure) => failure.gateway === gateway);
      gatewayFailing.set({ gateway }, Number(isFailing));
    }
  }

  const app = Fastify({ forceCloseConnections: true });
  app.get('/metrics', async (request, reply) => {
    queuedQueries.set(database.pool.waitingCount);
    await updateStatusGauges().catch((error) =>
      logger.warn({ err: error }, 'Status gauges are stale'),
    );
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  await app.listen({ host: settings.metricsHost, port: settings.metricsPort });
  return async function stopMetricsServer() {
    await app.close();
  };
}
