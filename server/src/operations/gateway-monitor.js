import { sql } from '../database/sql.js';
import { GatewayError } from '../gateways/gateway-request.js';

// An unchanged state is written again this often, since another process may have overwritten it.
const REWRITE_INTERVAL_MS = 60_000;

function createOutcomeRecorder({ database, clock, logger }, gatewayName) {
  let lastWrite = { isFailure: null, timeMs: 0 };
  let writePromise = Promise.resolve();
  return function recordOutcome(error) {
    const now = clock.now();
    const isFailure = Boolean(error);
    if (isFailure === lastWrite.isFailure && now - lastWrite.timeMs < REWRITE_INTERVAL_MS) return;
    lastWrite = { isFailure, timeMs: now.getTime() };
    const statement = isFailure
      ? sql`
          INSERT INTO gateway_failures VALUES (${gatewayName}, ${error.message}, ${now}, ${now})
          ON CONFLICT (gateway) DO UPDATE
          SET message = excluded.message, last_failed_at = excluded.last_failed_at`
      : sql`DELETE FROM gateway_failures WHERE gateway = ${gatewayName}`;
    // The gateway's caller neither waits for this write nor fails with it.
    writePromise = writePromise
      .then(() => database.execute(statement))
      .catch((cause) => logger.warn({ err: cause }, 'Gateway status was not recorded'));
  };
}

function monitorGateway(gateway, recordOutcome) {
  const monitorMethod =
    (method) =>
    (...parameters) => {
      const result = method.apply(gateway, parameters);
      result?.then?.(
        () => recordOutcome(null),
        (error) => error instanceof GatewayError && recordOutcome(error),
      );
      return result;
    };
  return Object.fromEntries(
    Object.entries(gateway).map(([name, member]) => [
      name,
      typeof member === 'function' ? monitorMethod(member) : member,
    ]),
  );
}

/** The same gateways, with the outcome of their latest call kept for the staff dashboard. */
export const monitorGateways = (dependencies, gateways) =>
  Object.fromEntries(
    Object.entries(gateways).map(([name, gateway]) => [
      name,
      monitorGateway(gateway, createOutcomeRecorder(dependencies, name)),
    ]),
  );
