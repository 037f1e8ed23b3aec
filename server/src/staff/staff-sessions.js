import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { getInstantFromNow } from '../clock.js';
import { createToken, hashToken } from '../crypto/tokens.js';
import { sql } from '../database/sql.js';
import { ApiError } from '../http/api-error.js';

export const STAFF_COOKIE_NAME = 'kapualj_staff';

// One working day plus an evening event.
const SESSION_LIFETIME_MS = 16 * HOUR_MS;

export const getCookieOptions = ({ publicUrl }) => ({
  path: '/staff',
  httpOnly: true,
  sameSite: 'strict',
  secure: publicUrl.startsWith('https:'),
  maxAge: SESSION_LIFETIME_MS / 1000,
});

const getSessionToken = ({ server, headers }) =>
  server.parseCookie(headers.cookie ?? '')[STAFF_COOKIE_NAME];

/** Returns the token for the session cookie. */
export async function createStaffSession({ database, clock }, accountId) {
  const token = createToken();
  await database.execute(sql`
    INSERT INTO staff_sessions (token_hash, account_id, expires_at)
    VALUES (${hashToken(token)}, ${accountId}, ${getInstantFromNow(clock, SESSION_LIFETIME_MS)})`);
  return token;
}

export async function findStaffAccount({ database, clock }, request) {
  const token = getSessionToken(request);
  if (!token) return undefined;
  return database.queryRow(
    sql`
      SELECT id, email, display_name, roles
      FROM staff_sessions JOIN staff_accounts ON id = account_id
      WHERE token_hash = ${hashToken(token)} AND expires_at > ${clock.now()} AND is_active`,
    { name: 'find_staff_account' },
  );
}

export const deleteStaffSession = ({ database }, request) =>
  database.execute(
    sql`DELETE FROM staff_sessions WHERE token_hash = ${hashToken(getSessionToken(request))}`,
  );

export const deleteAccountSessions = (database, accountId) =>
  database.execute(sql`DELETE FROM staff_sessions WHERE account_id = ${accountId}`);

/** Another site cannot send a custom header without a CORS preflight, which `/staff` refuses. */
export function assertSameSiteRequest({ method, headers }) {
  if (['GET', 'HEAD'].includes(method)) return;
  const { 'x-requested-with': requestedWith, 'sec-fetch-site': site = 'same-origin' } = headers;
  if (requestedWith && site === 'same-origin') return;
  throw new ApiError(
    403,
    'cross_site_request',
    'A same-origin request with the X-Requested-With header is required',
  );
}
