import { encryptText } from '@kapualj/server/crypto/encryption';
import { buildInsertValues, sql } from '@kapualj/server/database/sql';
import { hashPassword } from '@kapualj/server/staff/passwords';
import { TEST_STAFF, TEST_STAFF_PASSWORD, TEST_TOTP_SECRET } from '../staff-logins.js';

export async function seedStaff({ database, settings, clock }) {
  const sharedColumns = {
    passwordHash: await hashPassword(TEST_STAFF_PASSWORD),
    encryptedTotpSecret: await encryptText(settings, TEST_TOTP_SECRET),
    createdAt: clock.now(),
  };
  for (const account of TEST_STAFF) {
    await database.execute(
      sql`INSERT INTO staff_accounts ${buildInsertValues({ ...account, ...sharedColumns })}`,
    );
  }
}
