import { randomUUID } from 'node:crypto';
import { buildInsertValues, sql } from '@kapualj/server/database/sql';
import { STAFF_COOKIE_NAME, createStaffSession } from '@kapualj/server/staff/staff-sessions';

/** Creates a staff account with `roles`, and the headers of a session for it. */
export async function createStaffHeaders(context, roles) {
  const id = randomUUID();
  const account = {
    id,
    email: `teszt-${id.slice(0, 8)}@example.com`,
    displayName: 'Teszt Munkatárs',
    roles,
    createdAt: context.clock.now(),
  };
  await context.database.execute(sql`INSERT INTO staff_accounts ${buildInsertValues(account)}`);
  const cookie = { name: STAFF_COOKIE_NAME, value: await createStaffSession(context, id) };
  return {
    account,
    cookie,
    headers: { cookie: `${cookie.name}=${cookie.value}`, 'x-requested-with': 'kapualj' },
  };
}
