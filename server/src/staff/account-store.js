import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { SETUP_LINK_LIFETIME_HOURS } from '@kapualj/domain/staff';
import { getInstantFromNow } from '../clock.js';
import { encryptText } from '../crypto/encryption.js';
import { createToken, hashToken } from '../crypto/tokens.js';
import { createPage, decodeCursor, textKeySchema } from '../database/pagination.js';
import { buildInsertValues, buildSearchCondition, joinConditions, sql } from '../database/sql.js';
import { updateVersionedRow } from '../database/versioned-update.js';
import { ApiError, assertFound } from '../http/api-error.js';
import { deleteAccountSessions } from './staff-sessions.js';
import { createTotpSecret } from './totp.js';

const toAccount = (row) => ({ ...row, isSetUp: row.setupTokenHash === null });

export async function listAccounts({ database }, { q, cursor, limit }) {
  const key = decodeCursor(cursor, textKeySchema);
  const conditions = joinConditions([
    buildSearchCondition(sql`normalize_search_text(display_name || ' ' || email)`, q),
    key && sql`(normalize_search_text(display_name), id) > (${key[0]}, ${key[1]})`,
  ]);
  const rows = await database.queryRows(sql`
    SELECT *, normalize_search_text(display_name) AS sort_name FROM staff_accounts
    WHERE ${conditions} ORDER BY sort_name, id LIMIT ${limit + 1}`);
  return createPage(rows.map(toAccount), limit, ({ sortName, id }) => [sortName, id]);
}

export async function getAccount({ database }, id) {
  const row = await database.queryRow(sql`SELECT * FROM staff_accounts WHERE id = ${id}`);
  return toAccount(assertFound(row, 'account'));
}

/** A one-time link, and the column values that replace an account's credentials with it. */
async function createSetupLink({ settings, clock }) {
  const token = createToken();
  return {
    // A fragment is not sent to the server, so no proxy logs it.
    setupUrl: `${settings.publicUrl}/admin/#/setup/${token}`,
    columns: {
      passwordHash: null,
      encryptedTotpSecret: await encryptText(settings, createTotpSecret()),
      setupTokenHash: hashToken(token),
      setupExpiresAt: getInstantFromNow(clock, SETUP_LINK_LIFETIME_HOURS * HOUR_MS),
    },
  };
}

function rethrowDuplicateEmail(error) {
  if (error.constraint !== 'staff_accounts_email_key') throw error;
  const errors = [{ field: 'email', message: 'email_taken' }];
  throw new ApiError(409, 'email_taken', 'email belongs to another account', { errors });
}

/** Returns the account with its `setupUrl`, which cannot be read again. */
export async function createAccount(context, { email, displayName, roles, isActive }) {
  const { setupUrl, columns } = await createSetupLink(context);
  const values = {
    email,
    displayName,
    roles,
    isActive,
    ...columns,
    createdAt: context.clock.now(),
  };
  const row = await context.database
    .queryRow(sql`INSERT INTO staff_accounts ${buildInsertValues(values)} RETURNING *`)
    .catch(rethrowDuplicateEmail);
  return { ...toAccount(row), setupUrl };
}

/** Deactivation also ends the account's sessions and its open set-up link. */
export async function updateAccount({ database }, id, { version, ...changes }) {
  const linkChanges = changes.isActive === false && { setupExpiresAt: null };
  const row = await updateVersionedRow(
    database,
    'staff_accounts',
    { id, version },
    { ...changes, ...linkChanges },
  ).catch(rethrowDuplicateEmail);
  if (!row.isActive) await deleteAccountSessions(database, id);
  return toAccount(row);
}

/** Ends the account's password, authenticator and sessions, and returns it with a new `setupUrl`. */
export async function resetAccount(context, id) {
  const { setupUrl, columns } = await createSetupLink(context);
  const row = await updateVersionedRow(context.database, 'staff_accounts', { id }, columns);
  await deleteAccountSessions(context.database, id);
  return { ...toAccount(row), setupUrl };
}

/** Runs `change(context)` in a transaction, unless it removes the last admin who can sign in. */
export function runWithAdminGuard(context, change) {
  return context.database.runInTransaction(async (database) => {
    const hasAdmin = async () =>
      (await database.execute(sql`
        SELECT FROM staff_accounts
        WHERE 'admin' = ANY(roles) AND is_active AND setup_token_hash IS NULL LIMIT 1`)) > 0;
    // Two admins who demote each other at the same time would each still see the other.
    await database.execute(sql`SELECT pg_advisory_xact_lock(hashtext('staff_accounts'))`);
    const hadAdmin = await hasAdmin();
    const result = await change({ ...context, database });
    if (hadAdmin && !(await hasAdmin())) {
      throw new ApiError(409, 'last_admin', 'At least one active admin must be able to sign in');
    }
    return result;
  });
}
