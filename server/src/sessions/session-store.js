import { createHmac } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kapualj/domain/budapest-time';
import { getInstantFromNow } from '../clock.js';
import { createToken, hashToken } from '../crypto/tokens.js';
import { buildAssignments, buildInsertValues, sql } from '../database/sql.js';
import { ApiError } from '../http/api-error.js';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
// Counted from the last refresh: a resident who opens the app twice a year stays signed in.
const SESSION_LIFETIME_MS = 200 * DAY_MS;
// Lets a duplicate refresh that was already in flight succeed after the new tokens are in use.
const REPLAY_WINDOW_MS = MINUTE_MS;

const getTokenColumns = (clock, { accessToken, refreshToken }) => ({
  accessTokenHash: hashToken(accessToken),
  accessExpiresAt: getInstantFromNow(clock, ACCESS_TOKEN_LIFETIME_MS),
  refreshTokenHash: hashToken(refreshToken),
  expiresAt: getInstantFromNow(clock, SESSION_LIFETIME_MS),
});

/** Successors are derived, so a repeated refresh gets the same tokens although none is stored. */
function deriveSuccessorTokens(refreshToken, salt) {
  const deriveToken = (purpose) =>
    createHmac('sha256', refreshToken).update(`${purpose}:${salt}`).digest('base64url');
  return { accessToken: deriveToken('access'), refreshToken: deriveToken('refresh') };
}

export async function createSession({ database, clock }, userId) {
  const tokens = { accessToken: createToken(), refreshToken: createToken() };
  const row = { userId, createdAt: clock.now(), ...getTokenColumns(clock, tokens) };
  await database.execute(sql`INSERT INTO sessions ${buildInsertValues(row)}`);
  return tokens;
}

/** Reads the database on every request, so an ended session stops working at once everywhere. */
export async function findSession({ database, clock }, accessToken) {
  const tokenHash = hashToken(accessToken);
  const session = await database.queryRow(
    sql`
      SELECT id, user_id,
        rotation_salt IS NOT NULL AND rotation_acknowledged_at IS NULL AS is_first_use
      FROM sessions WHERE access_token_hash = ${tokenHash} AND access_expires_at > ${clock.now()}`,
    { name: 'find_session' },
  );
  if (session?.isFirstUse) {
    await database.execute(sql`
      UPDATE sessions SET rotation_acknowledged_at = ${clock.now()}
      WHERE access_token_hash = ${tokenHash}`);
  }
  return session;
}

/** Exchanges `refreshToken` for `{userId, accessToken, refreshToken}`. */
export function rotateSession({ database, clock }, refreshToken) {
  const tokenHash = hashToken(refreshToken);
  return database.runInTransaction(async (transaction) => {
    const session = await transaction.queryRow(sql`
      SELECT id, user_id, rotation_salt, refresh_token_hash = ${tokenHash} AS is_current
      FROM sessions
      WHERE expires_at > ${clock.now()} AND (
        refresh_token_hash = ${tokenHash} OR (
          previous_refresh_token_hash = ${tokenHash} AND
          coalesce(rotation_acknowledged_at > ${getInstantFromNow(clock, -REPLAY_WINDOW_MS)}, true)))
      FOR NO KEY UPDATE`);
    if (!session) throw new ApiError(401, 'session_expired', 'refreshToken is unknown or expired');
    const rotationSalt = session.isCurrent ? createToken() : session.rotationSalt;
    const tokens = deriveSuccessorTokens(refreshToken, rotationSalt);
    const changes = {
      ...getTokenColumns(clock, tokens),
      rotationSalt,
      previousRefreshTokenHash: tokenHash,
      rotationAcknowledgedAt: session.isCurrent ? null : undefined,
    };
    await transaction.execute(
      sql`UPDATE sessions SET ${buildAssignments(changes)} WHERE id = ${session.id}`,
    );
    return { userId: session.userId, ...tokens };
  });
}

export async function endSession({ database }, refreshToken) {
  const tokenHash = hashToken(refreshToken);
  await database.execute(sql`
    DELETE FROM sessions
    WHERE refresh_token_hash = ${tokenHash} OR previous_refresh_token_hash = ${tokenHash}`);
}
