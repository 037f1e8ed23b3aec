import { sql } from '../database/sql.js';
import { enqueueJob } from '../jobs/enqueue-job.js';

const BROADCAST_KINDS = ['news', 'survey'];

/**
 * Stores a message in each recipient's inbox and queues it for their devices. Call it inside the
 * transaction that causes it. `recipients` is an array of user ids or an SQL query that selects
 * them. A user gets one message per `deduplicationKey`.
 */
export async function createNotifications(transaction, { clock, gateways }, message) {
  const { recipients, kind, title, body, url, deduplicationKey = null } = message;
  const isRecipient = Array.isArray(recipients)
    ? sql`id = ANY (${recipients})`
    : sql`id IN (${recipients})`;
  // Only an account that is being deleted holds a lock that conflicts with KEY SHARE.
  const deliveryCount = await transaction.execute(
    sql`
    WITH inserted AS (
      INSERT INTO notifications (user_id, kind, title, body, url, deduplication_key, created_at)
      SELECT id, ${kind}, ${title}, ${body}, ${url}, ${deduplicationKey}, ${clock.now()}
      FROM users WHERE ${isRecipient} FOR KEY SHARE OF users SKIP LOCKED
      ON CONFLICT DO NOTHING
      RETURNING id, user_id)
    INSERT INTO push_deliveries (notification_id, session_id, is_broadcast, due_at)
    SELECT id, session_id, ${BROADCAST_KINDS.includes(kind)}, ${clock.now()}
    FROM inserted JOIN push_devices USING (user_id)
    WHERE ${Boolean(gateways.push)}`,
    { name: recipients.length === 1 ? 'notify_user' : undefined },
  );
  if (deliveryCount > 0) await enqueueJob(transaction, 'send_push_messages');
}

/** Deletes a message that was created at `sentAt`, if ever, which also cancels its waiting pushes. */
export async function withdrawNotifications(transaction, deduplicationKey, sentAt) {
  if (!sentAt) return;
  await transaction.execute(sql`
    DELETE FROM notifications
    WHERE created_at >= ${sentAt} AND deduplication_key = ${deduplicationKey}`);
}
