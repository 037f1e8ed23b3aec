import { DAY_MS, MINUTE_MS } from '@kapualj/domain/budapest-time';
import { getInstantFromNow } from '../clock.js';
import { decryptText, encryptText } from '../crypto/encryption.js';
import { buildInsertValues, sql } from '../database/sql.js';
import { enqueueJob } from '../jobs/enqueue-job.js';

const REVOCATION_LEASE_MS = 5 * MINUTE_MS;

/** Keeps a provider's refresh token until the sign-in with `nonceHash` claims it. */
export async function storeGrant({ database, settings, clock }, { provider, nonceHash, grant }) {
  if (!grant) return;
  const row = {
    provider,
    nonceHash,
    clientId: grant.clientId,
    encryptedRefreshToken: await encryptText(settings, grant.refreshToken),
    createdAt: clock.now(),
  };
  await database.execute(sql`INSERT INTO provider_grants ${buildInsertValues(row)}`);
}

export const claimGrant = (transaction, nonceHash, userId) =>
  transaction.execute(sql`
    UPDATE provider_grants SET user_id = ${userId}
    WHERE user_id IS NULL AND revoke_at IS NULL AND nonce_hash = ${nonceHash}`);

export async function scheduleGrantRevocation(transaction, { clock }, userId) {
  const grantCount = await transaction.execute(
    sql`UPDATE provider_grants SET revoke_at = ${clock.now()} WHERE user_id = ${userId}`,
  );
  if (grantCount > 0) await enqueueJob(transaction, 'revoke_due_grants');
}

export async function revokeDueGrants({ database, settings, gateways, clock, logger }) {
  const grants = await database.queryRows(sql`
    UPDATE provider_grants SET revoke_at = ${getInstantFromNow(clock, REVOCATION_LEASE_MS)}
    WHERE revoke_at <= ${clock.now()}
    RETURNING id, provider, client_id, encrypted_refresh_token`);
  for (const { id, provider, clientId, encryptedRefreshToken } of grants) {
    try {
      const refreshToken = await decryptText(settings, encryptedRefreshToken);
      await gateways[provider].revokeGrant({ clientId, refreshToken });
      await database.execute(sql`DELETE FROM provider_grants WHERE id = ${id}`);
    } catch (error) {
      logger.warn({ err: error, grantId: id }, 'Grant revocation failed and will be retried');
    }
  }
}

// They are not revoked: that would also end a later, completed sign-in of the same person.
export const deleteUnclaimedGrants = ({ database, clock }) =>
  database.execute(sql`
    DELETE FROM provider_grants
    WHERE user_id IS NULL AND revoke_at IS NULL AND created_at < ${getInstantFromNow(clock, -DAY_MS)}`);
