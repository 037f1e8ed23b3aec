import { DAY_MS } from '@kapualj/domain/budapest-time';
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  QUIET_HOURS_KINDS,
  getQuietHoursEnd,
} from '@kapualj/domain/notifications';
import { getInstantFromNow } from '../clock.js';
import { sql } from '../database/sql.js';
import { GatewayError } from '../gateways/gateway-request.js';

const CLAIM_SIZE = 500;
const MAX_RETRY_DELAY_MINUTES = 8;

/** Leases due deliveries, personal messages first. The lease doubles as the delay before a retry. */
const claimDeliveries = ({ database, clock }) =>
  database.queryRows(sql`
    WITH claimed AS (
      UPDATE push_deliveries SET
        attempt_count = attempt_count + 1,
        due_at = ${clock.now()}::timestamptz
          + least(2 ^ attempt_count, ${MAX_RETRY_DELAY_MINUTES}) * interval '1 minute'
      WHERE id = ANY (ARRAY(
        SELECT id FROM push_deliveries WHERE due_at <= ${clock.now()}
        ORDER BY is_broadcast, due_at, id LIMIT ${CLAIM_SIZE} FOR UPDATE SKIP LOCKED))
      RETURNING id, notification_id, session_id)
    SELECT claimed.id, claimed.notification_id, message.*
    FROM claimed LEFT JOIN LATERAL (
      SELECT token, platform, kind, title, body, url, notification_preferences
      FROM notifications
        JOIN users ON users.id = notifications.user_id
        JOIN push_devices ON push_devices.session_id = claimed.session_id
      WHERE notifications.id = claimed.notification_id
        AND notifications.created_at > ${getInstantFromNow(clock, -DAY_MS)}
      LIMIT 1) AS message ON true`);

/** Sends one request's worth of deliveries, and returns the ids of those that need a retry. */
async function sendBatch({ database, gateways, logger }, platform, deliveries) {
  const messages = deliveries.map(({ id, token, title, body, url, notificationId }) => ({
    id,
    token,
    title,
    body,
    data: { url, notificationId },
  }));
  try {
    const failures = await gateways.push.sendMessages(platform, messages);
    const deadIds = failures.filter(({ isTokenDead }) => isTokenDead).map(({ id }) => id);
    if (deadIds.length > 0) {
      const tokens = messages.filter(({ id }) => deadIds.includes(id)).map(({ token }) => token);
      await database.execute(sql`DELETE FROM push_devices WHERE token = ANY (${tokens})`);
    }
    return failures.filter(({ isTokenDead }) => !isTokenDead).map(({ id }) => id);
  } catch (error) {
    if (!(error instanceof GatewayError)) throw error;
    logger.warn({ err: error }, 'Push delivery failed and will be retried');
    return messages.map(({ id }) => id);
  }
}

async function sendDeliveries(context, deliveries) {
  const batchPromises = [];
  for (const platform of ['ios', 'android']) {
    const remaining = deliveries.filter((delivery) => delivery.platform === platform);
    while (remaining.length > 0) {
      const batch = remaining.splice(0, context.gateways.push.maxBatchSize);
      batchPromises.push(sendBatch(context, platform, batch));
    }
  }
  return (await Promise.all(batchPromises)).flat();
}

/**
 * Sends every due push message. One is dropped if its device is gone, its kind is switched off or it
 * is 24 hours old; the inbox keeps it in each case.
 */
export async function sendDuePushMessages(context) {
  const { database, clock, gateways } = context;
  while (gateways.push) {
    const claimed = await claimDeliveries(context);
    if (claimed.length === 0) return;
    const quietHoursEnd = getQuietHoursEnd(clock.now());
    const sendable = [];
    const deferredIds = [];
    for (const delivery of claimed) {
      const preferences = {
        ...DEFAULT_NOTIFICATION_PREFERENCES,
        ...delivery.notificationPreferences,
      };
      if (!delivery.token || !preferences[delivery.kind]) continue;
      if (quietHoursEnd && preferences.quietHours && QUIET_HOURS_KINDS.includes(delivery.kind)) {
        deferredIds.push(delivery.id);
      } else {
        sendable.push(delivery);
      }
    }

    const retryIds = await sendDeliveries(context, sendable);
    const keptIds = new Set([...deferredIds, ...retryIds]);
    const completedIds = claimed.map(({ id }) => id).filter((id) => !keptIds.has(id));
    await database.execute(sql`
      WITH deferred AS (
        UPDATE push_deliveries SET due_at = ${quietHoursEnd}, attempt_count = 0
        WHERE id = ANY (${deferredIds}))
      DELETE FROM push_deliveries WHERE id = ANY (${completedIds})`);
    // While the relay is down, the rest waits for the next sweep.
    if (retryIds.length > 0 && retryIds.length === sendable.length) return;
  }
}
