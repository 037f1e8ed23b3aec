import { ALL_TAGS } from '../cache/response-cache.js';
import { sql } from '../database/sql.js';
import { getUser } from './user-store.js';

/** Everything that the features store about a user. */
export async function exportAccount(context, userId) {
  const data = { exportedAt: context.clock.now(), user: await getUser(context, userId) };
  for (const { exportUserData } of context.features) {
    Object.assign(data, await exportUserData?.(context, userId));
  }
  return data;
}

/** Lets each feature detach its records, then deletes the user; foreign keys remove the rest. */
export async function deleteAccount(context, userId) {
  await context.database.runInTransaction(async (transaction) => {
    // The lock blocks new rows that refer to the user, which the features would not see.
    await transaction.execute(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
    for (const { deleteUserData } of context.features) {
      await deleteUserData?.(transaction, context, userId);
    }
    await transaction.execute(sql`DELETE FROM users WHERE id = ${userId}`);
  });
  await context.responseCache.invalidate([ALL_TAGS]);
}
