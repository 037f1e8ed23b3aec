import { DAY_MS } from '@kapualj/domain/budapest-time';
import { getInstantFromNow } from '../clock.js';
import { hashToken } from '../crypto/tokens.js';
import { sql } from '../database/sql.js';
import { ApiError } from '../http/api-error.js';

// A form can stay open over a long weekend.
const KEY_LIFETIME_MS = 7 * DAY_MS;

/** Calls `createRecord(context)`, unless a request with the same `Idempotency-Key` has succeeded. */
export function createRecordOnce(context, request, createRecord) {
  const key = request.headers['idempotency-key'];
  if (!key) return createRecord(context);
  return context.database.runInTransaction(async (database) => {
    const insertedCount = await database.execute(sql`
      INSERT INTO staff_creation_keys
      VALUES (${hashToken(key)}, ${getInstantFromNow(context.clock, KEY_LIFETIME_MS)})
      ON CONFLICT DO NOTHING`);
    if (insertedCount === 0) {
      throw new ApiError(409, 'already_created', 'This Idempotency-Key has created a record');
    }
    return createRecord({ ...context, database });
  });
}
