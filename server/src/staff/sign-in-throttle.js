import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { SIGN_IN_LOCK_MINUTES } from '@kapualj/domain/staff';
import { getInstantFromNow } from '../clock.js';
import { hashToken } from '../crypto/tokens.js';
import { sql } from '../database/sql.js';

/**
 * Counts an attempt under `key` and returns whether it is within `limit`. Counting comes before the
 * check of the credentials, so that parallel requests cannot exceed the limit.
 */
export async function countAttempt({ database, clock }, { key, limit }) {
  const isExpired = sql`stored.expires_at <= ${clock.now()}`;
  const { attemptCount } = await database.queryRow(sql`
    INSERT INTO staff_sign_in_attempts AS stored (key_hash, attempt_count, expires_at)
    VALUES (${hashToken(key)}, 1, ${getInstantFromNow(clock, SIGN_IN_LOCK_MINUTES * MINUTE_MS)})
    ON CONFLICT (key_hash) DO UPDATE SET
      attempt_count = CASE WHEN ${isExpired} THEN 1 ELSE stored.attempt_count + 1 END,
      expires_at = CASE WHEN ${isExpired} THEN excluded.expires_at ELSE stored.expires_at END
    RETURNING attempt_count`);
  return attemptCount <= limit;
}

/** Takes back the count of an attempt that succeeded. */
export const discountAttempt = ({ database }, { key }) =>
  database.execute(sql`
    UPDATE staff_sign_in_attempts SET attempt_count = attempt_count - 1
    WHERE key_hash = ${hashToken(key)}`);
