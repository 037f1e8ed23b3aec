import { sql } from '../database/sql.js';

/**
 * Stores a message in each recipient's inbox. Call it inside the transaction that causes it.
 * `recipients` is an array of user ids or an SQL query that selects them. A user gets one message
 * per `deduplicationKey`.
 */
export async function createNotifications(transaction, { clock }, message) {
  const { recipients, kind, title, body, url, deduplicationKey = null } = message;
  const userIds = Array.isArray(recipients)
    ? sql`SELECT unnest(${recipients}::uuid[])`
    : recipients;
  await transaction.execute(sql`
    INSERT INTO notifications (user_id, kind, title, body, url, deduplication_key, created_at)
    SELECT id, ${kind}, ${title}, ${body}, ${url}, ${deduplicationKey}, ${clock.now()}
    FROM users WHERE id IN (${userIds})
    ON CONFLICT DO NOTHING`);
}
