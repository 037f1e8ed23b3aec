import { parseCronItems, run } from 'graphile-worker';
import { recordHeartbeat } from './heartbeat.js';
import { createQueuePool } from './queue-pool.js';
import { createWorkerLogger } from './worker-logger.js';

// Payment tasks have workers of their own, so a large push fan-out cannot delay them.
const CONCURRENCY_BY_WORKER_POOL = { default: 4, payments: 8 };

/** Every feature's tasks: `{name, run(context, payload), cron?, workerPool?}`. `cron` is in UTC. */
export const getTasks = ({ features }) => features.flatMap(({ tasks = [] }) => tasks);

const toCronItem = ({ name, cron }) => ({
  task: name,
  match: cron,
  // The next tick is the retry, and the job key keeps ticks from piling up behind a busy worker.
  options: { maxAttempts: 1, jobKey: `cron:${name}`, backfillPeriod: 0, priority: -1 },
});

/** Starts processing jobs and returns a function that stops once the running ones have ended. */
export async function startWorker(context, { isCronEnabled = true } = {}) {
  let isStopping = false;
  const pgPool = createQueuePool(context, () => !isStopping);
  const runners = [];
  for (const [poolName, concurrency] of Object.entries(CONCURRENCY_BY_WORKER_POOL)) {
    const tasks = getTasks(context).filter(({ workerPool = 'default' }) => workerPool === poolName);
    runners.push(
      await run({
        pgPool,
        concurrency,
        noHandleSignals: true,
        logger: createWorkerLogger(context.logger),
        taskList: Object.fromEntries(
          tasks.map((task) => [
            task.name,
            async (payload) => void (await task.run(context, payload)),
          ]),
        ),
        parsedCronItems: parseCronItems(
          tasks.filter(({ cron }) => isCronEnabled && cron).map(toCronItem),
        ),
      }),
    );
  }
  // The unhandled rejection ends the process, so that its supervisor starts a working one.
  Promise.race(runners.map(({ promise }) => promise)).then(() => {
    if (!isStopping) throw new Error('A job runner stopped unexpectedly');
  });
  await recordHeartbeat(context);
  return async function stopWorker() {
    isStopping = true;
    await Promise.all(runners.map((runner) => runner.stop()));
    await pgPool.end();
  };
}
