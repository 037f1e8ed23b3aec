import { sql } from '../database/sql.js';
import { GatewayError } from '../gateways/gateway-request.js';

/** `{content, fetchedAt, refreshAt, isRefreshing}`. `fetchedAt` is `null` until a fetch succeeds. */
export const findCacheEntry = ({ database }, key) =>
  database.queryRow(sql`SELECT * FROM gateway_cache WHERE key = ${key}`, {
    name: 'find_gateway_cache_entry',
  });

/**
 * Refreshes the entry `key` if it is due and no other process has claimed it.
 * `fetchContent(previousContent)` resolves to `{content, maxAgeMs}`. If the service fails, or the
 * process dies, the previous content stays and the next attempt comes after `retryDelayMs`.
 */
export async function refreshCacheEntry(context, { key, retryDelayMs, fetchContent }) {
  const { database, clock, logger } = context;
  const now = clock.now();
  const addToNow = (durationMs) => new Date(now.getTime() + durationMs);
  // An entry fetched well after `now` means that the clock was set back.
  const claim = await database.queryRow(sql`
    INSERT INTO gateway_cache AS entry (key, refresh_at, is_refreshing)
    VALUES (${key}, ${addToNow(retryDelayMs)}, true)
    ON CONFLICT (key) DO UPDATE SET refresh_at = excluded.refresh_at, is_refreshing = true
    WHERE entry.refresh_at <= ${now} OR entry.fetched_at > excluded.refresh_at
    RETURNING content`);
  if (!claim) return false;
  try {
    const { content, maxAgeMs } = await fetchContent(claim.content);
    await database.execute(sql`
      UPDATE gateway_cache SET content = ${JSON.stringify(content)}, fetched_at = ${now},
        refresh_at = ${addToNow(maxAgeMs)}, is_refreshing = false
      WHERE key = ${key}`);
    return true;
  } catch (error) {
    await database.execute(sql`UPDATE gateway_cache SET is_refreshing = false WHERE key = ${key}`);
    if (!(error instanceof GatewayError)) throw error;
    logger.warn({ err: error }, 'Gateway cache entry was not refreshed');
    return false;
  }
}
