import { SIGN_IN_LOCK_MINUTES } from '@kapualj/domain/staff';
import { decryptText, encryptText } from '../crypto/encryption.js';
import { hashToken } from '../crypto/tokens.js';
import { buildAssignments, sql } from '../database/sql.js';
import { ApiError, createFieldError } from '../http/api-error.js';
import { insertAuditEntry } from './audit-log.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { countAttempt, discountAttempt } from './sign-in-throttle.js';
import { createStaffSession } from './staff-sessions.js';
import { findTotpStep } from './totp.js';

/**
 * A whole office may share one address. Only a caller who knows the password counts against the
 * account itself, so that a stranger cannot lock its owner out.
 */
const getAttemptCounters = (email, address) => ({
  address: { key: `address ${address}`, limit: 100 },
  password: { key: `password ${email} ${address}`, limit: 10 },
  totp: { key: `totp ${email}`, limit: 10 },
});

const createCredentialsError = () =>
  new ApiError(
    401,
    'invalid_credentials',
    'email, password or code is wrong, or code was used before',
  );

const createSetupLinkError = () =>
  new ApiError(410, 'invalid_setup_link', 'token is unknown, used or expired');

/** Applies `changes` and opens a session. Resolves to `null` if `condition` no longer holds. */
function openSession(context, { account, route, changes, condition }) {
  return context.database.runInTransaction(async (database) => {
    const updatedCount = await database.execute(sql`
      UPDATE staff_accounts SET ${buildAssignments({ ...changes, lastSignInAt: context.clock.now() })}
      WHERE id = ${account.id} AND is_active AND ${condition}`);
    if (updatedCount === 0) return null;
    await insertAuditEntry({ ...context, database }, account, { route, statusCode: 200 });
    return { account, token: await createStaffSession({ ...context, database }, account.id) };
  });
}

/** Resolves to `{account, token}`. Every wrong credential gets the same error. */
export async function signInStaff(context, { email, password, code }, address) {
  const { database, settings, clock } = context;
  const counters = getAttemptCounters(email, address);
  if (
    !(await countAttempt(context, counters.address)) ||
    !(await countAttempt(context, counters.password))
  ) {
    throw new ApiError(
      429,
      'sign_in_throttled',
      `Too many failed sign-ins in ${SIGN_IN_LOCK_MINUTES} minutes`,
    );
  }

  const account = await database.queryRow(sql`SELECT * FROM staff_accounts WHERE email = ${email}`);
  if (!(await verifyPassword(password, account?.passwordHash))) throw createCredentialsError();
  if (!(await countAttempt(context, counters.totp))) throw createCredentialsError();
  const totpSecret = await decryptText(settings, account.encryptedTotpSecret);
  const lastTotpStep = findTotpStep(totpSecret, code, clock.now());
  if (lastTotpStep === null) throw createCredentialsError();

  const session = await openSession(context, {
    account,
    route: 'POST /auth/staff/sign-in',
    // Encrypting again moves the secret to the current key after a rotation.
    changes: { lastTotpStep, encryptedTotpSecret: await encryptText(settings, totpSecret) },
    condition: sql`password_hash = ${account.passwordHash} AND last_totp_step < ${lastTotpStep}`,
  });
  if (!session) throw createCredentialsError();
  await Promise.all(Object.values(counters).map((counter) => discountAttempt(context, counter)));
  return session;
}

/** The account that a set-up link's `token` belongs to, with its `totpSecret`. */
export async function getAccountBySetupToken({ database, settings, clock }, token) {
  const account = await database.queryRow(sql`
    SELECT * FROM staff_accounts
    WHERE setup_token_hash = ${hashToken(token)} AND setup_expires_at > ${clock.now()} AND is_active`);
  if (!account) throw createSetupLinkError();
  return { ...account, totpSecret: await decryptText(settings, account.encryptedTotpSecret) };
}

/** Sets the password once `code` shows that the authenticator works, and signs the account in. */
export async function completeSetup(context, { token, password, code }) {
  const account = await getAccountBySetupToken(context, token);
  const lastTotpStep = findTotpStep(account.totpSecret, code, context.clock.now());
  if (lastTotpStep === null)
    throw createFieldError('code', 'does not match the TOTP secret', 'invalid_totp_code');
  const passwordHash = await hashPassword(password);
  const session = await openSession(context, {
    account,
    route: 'POST /auth/staff/setup',
    changes: { passwordHash, lastTotpStep, setupTokenHash: null, setupExpiresAt: null },
    condition: sql`setup_token_hash = ${hashToken(token)}`,
  });
  if (!session) throw createSetupLinkError();
  return session;
}
