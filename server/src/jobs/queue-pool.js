import { createPool } from '../database/database.js';
import { isTransientError } from '../database/transient-errors.js';

// graphile-worker expects at least the concurrency of the largest worker pool.
const QUEUE_CONNECTION_COUNT = 8;
// graphile-worker repeats a statement after this SQLSTATE, for several minutes.
const SERIALIZATION_FAILURE = '40001';

/**
 * The pool for graphile-worker's own statements. A connection that is lost while it records a job's
 * outcome ends the process (or, with batching, stops or hangs the runner). So while `isRunning()`
 * holds, every transient error is reported under a code that it retries.
 */
export function createQueuePool({ settings, logger }, isRunning) {
  function rethrowAsRetryable(error) {
    if (!isRunning() || !isTransientError(error)) throw error;
    throw Object.assign(new Error(error.message, { cause: error }), {
      code: SERIALIZATION_FAILURE,
    });
  }

  function mapRejections(target, methodName) {
    const method = target[methodName].bind(target);
    // A call with a callback returns no promise.
    target[methodName] = (...parameters) => method(...parameters)?.catch(rethrowAsRetryable);
  }

  const pool = createPool(settings.databaseUrl, QUEUE_CONNECTION_COUNT, logger);
  mapRejections(pool, 'connect');
  pool.on('connect', (client) => mapRejections(client, 'query'));
  return pool;
}
