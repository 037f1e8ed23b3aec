import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { getInstantFromNow } from '../clock.js';
import { createToken, hashToken } from '../crypto/tokens.js';
import { sql } from '../database/sql.js';
import { ApiError } from '../http/api-error.js';

export const STAFF_COOKIE_NAME = 'kapualj_staff';

// One working day plus an evening event.
const SESSION_LIFETIME_MS = 16 * HOUR_MS;

/** Returns the token for the session cookie. */
export async function createStaffSession({ database, clock }, accountId) {
  const token = createToken();
  await database.execute(sql`
    INSERT INTO staff_sessions (token_hash, account_id, expires_at)
    VALUES (${hashToken(token)}, ${accountId}, ${getInstantFromNow(clock, SESSION_LIFETIME_MS)})`);
  return token;
}

export async function findStaffAccount({ database, clock }, request) {
  const token = request.server.parseCookie(request.headers.cookie ?? '')[STAFF_COOKIE_NAME];
  if (!token) return undefined;
  return database.queryRow(sql`
    SELECT id, email, display_name, roles
    FROM staff_sessions JOIN staff_accounts ON id = account_id
    WHERE token_hash = ${hashToken(token)} AND expires_at > ${clock.now()} AND is_active`);
}

/** Another site cannot send a custom header without a CORS preflight, which `/staff` refuses. */
export function assertSameSiteRequest({ method, headers }) {
  if (['GET', 'HEAD'].includes(method) || headers['x-requested-with']) return;
  throw new ApiError(403, 'cross_site_request', 'The X-Requested-With header is required');
}
