import { DAY_MS } from '@kapualj/domain/budapest-time';
import { hashToken } from '../crypto/tokens.js';
import { sql } from '../database/sql.js';
import { ApiError } from '../http/api-error.js';
import { upsertUser } from '../profile/user-store.js';
import { claimGrant, storeGrant } from './provider-grants.js';
import { createSession } from './session-store.js';

export function getIdentityGateway({ gateways }, provider) {
  if (gateways[provider]) return gateways[provider];
  throw new ApiError(404, 'feature_disabled', `provider ${provider} is not configured`);
}

/** Checks a provider's ID token against the raw `nonce`, which it accepts once, and opens a session. */
export async function signInWithIdToken(context, credentials) {
  const { provider, idToken, nonce, displayName, authorizationCode } = credentials;
  const gateway = getIdentityGateway(context, provider);
  const nonceHash = hashToken(nonce).toString('hex');
  const claims = await gateway.verifyIdToken(idToken, context.clock.now());
  if (claims?.nonce !== nonceHash) {
    throw new ApiError(401, 'invalid_id_token', 'idToken is invalid, expired or for another nonce');
  }
  if (provider === 'apple' && authorizationCode) {
    const { grant } = await gateway.exchangeNativeCode(authorizationCode);
    await storeGrant(context, { provider, nonceHash, grant });
  }
  return context.database.runInTransaction(async (database) => {
    // The extra day covers clock differences between processes.
    const nonceExpiresAt = new Date(claims.expiresAt.getTime() + DAY_MS);
    const insertedCount = await database.execute(sql`
      INSERT INTO used_nonces VALUES (${nonceHash}, ${nonceExpiresAt}) ON CONFLICT DO NOTHING`);
    if (insertedCount === 0) throw new ApiError(401, 'invalid_id_token', 'nonce was already used');
    const { user, isNewUser } = await upsertUser(
      { ...context, database },
      { ...claims, provider, displayName: claims.displayName || displayName || '' },
    );
    await claimGrant(database, nonceHash, user.id);
    return { ...(await createSession({ ...context, database }, user.id)), user, isNewUser };
  });
}
