import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { DEPARTURES_REFRESH_MS } from '@kapualj/domain/transport';
import { findCacheEntry, refreshCacheEntry } from '../cache/gateway-cache.js';
import { sql } from '../database/sql.js';
import { GatewayError } from '../gateways/gateway-request.js';
import { TRANSPORT_TIMEOUT_MS } from '../gateways/transport.js';
import { ApiError } from '../http/api-error.js';

// BKK publishes no quota. This keeps 150 different stops live at once.
export const MAX_UPSTREAM_REQUESTS_PER_MINUTE = 600;
const KEY_PREFIX = 'transport:';
const POLL_INTERVAL_MS = 100;

async function countUpstreamRequest({ database, clock }) {
  const { requestCount } = await database.queryRow(sql`
    INSERT INTO transport_request_count AS counter (minute, request_count)
    VALUES (date_trunc('minute', ${clock.now()}::timestamptz), 1)
    ON CONFLICT (is_singleton) DO UPDATE SET minute = greatest(counter.minute, excluded.minute),
      request_count = CASE WHEN excluded.minute > counter.minute THEN 1 ELSE counter.request_count + 1 END
    RETURNING request_count`);
  if (requestCount > MAX_UPSTREAM_REQUESTS_PER_MINUTE) {
    throw new GatewayError(
      'transport',
      `over ${MAX_UPSTREAM_REQUESTS_PER_MINUTE} requests a minute`,
    );
  }
}

/** Reads an entry once the refresh that another request or process has claimed is over. */
async function waitForCacheEntry(context, key) {
  for (let waitedMs = 0; ; waitedMs += POLL_INTERVAL_MS) {
    const entry = await findCacheEntry(context, key);
    if (!entry.isRefreshing || waitedMs >= TRANSPORT_TIMEOUT_MS) return entry;
    await sleep(POLL_INTERVAL_MS);
  }
}

/**
 * Calls the gateway's `methodName` at most once per `maxAgeMs` and `parameters`, across all
 * processes. Resolves to `{content, fetchedAt, refreshAt}`, which is the last good answer while the
 * service fails or the request cap is reached.
 */
export async function loadTransportData(context, methodName, parameters, maxAgeMs) {
  // Hashed, so that no search text or grid cell is stored.
  const hash = createHash('sha256').update(JSON.stringify([methodName, parameters]));
  const key = KEY_PREFIX + hash.digest('base64url');
  await refreshCacheEntry(context, {
    key,
    retryDelayMs: DEPARTURES_REFRESH_MS,
    async fetchContent() {
      await countUpstreamRequest(context);
      return { content: await context.gateways.transport[methodName](...parameters), maxAgeMs };
    },
  });
  const entry = await waitForCacheEntry(context, key);
  if (!entry.fetchedAt) {
    throw new ApiError(503, 'transport_unavailable', 'The transport service is not answering');
  }
  return entry;
}

export const deleteUnusedTransportData = ({ database, clock }) =>
  database.execute(sql`
    DELETE FROM gateway_cache
    WHERE starts_with(key, ${KEY_PREFIX}) AND refresh_at < ${new Date(clock.now() - HOUR_MS)}`);
