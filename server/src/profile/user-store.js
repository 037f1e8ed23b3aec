import { DEFAULT_NOTIFICATION_PREFERENCES } from '@kapualj/domain/notifications';
import { buildAssignments, buildInsertValues, sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';

const USER_COLUMNS = sql`
  id, provider || ':' || subject AS auth_id, display_name, email, topics, theme, data_saver,
  ${DEFAULT_NOTIFICATION_PREFERENCES}::jsonb || notification_preferences AS notification_preferences,
  created_at`;

/** Finds or creates the account of `provider` and `subject`. A name that it already has is kept. */
export async function upsertUser({ database, clock }, { provider, subject, displayName, email }) {
  const row = { provider, subject, displayName, email, createdAt: clock.now() };
  const { isNewUser, ...user } = await database.queryRow(sql`
    INSERT INTO users ${buildInsertValues(row)}
    ON CONFLICT (provider, subject) DO UPDATE SET
      display_name = coalesce(nullif(users.display_name, ''), excluded.display_name),
      email = coalesce(nullif(excluded.email, ''), users.email)
    RETURNING ${USER_COLUMNS}, xmax = 0 AS is_new_user`);
  return { user, isNewUser };
}

export const getUser = async ({ database }, userId) =>
  assertFound(
    await database.queryRow(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`),
    'user',
  );

export async function updateUser({ database }, userId, update) {
  const { displayName, topics, theme, dataSaver, notificationPreferences = {} } = update;
  const assignments = buildAssignments({
    displayName,
    topics: topics && [...new Set(topics)],
    theme,
    dataSaver,
    notificationPreferences: sql`notification_preferences || ${notificationPreferences}::jsonb`,
  });
  return assertFound(
    await database.queryRow(
      sql`UPDATE users SET ${assignments} WHERE id = ${userId} RETURNING ${USER_COLUMNS}`,
    ),
    'user',
  );
}
