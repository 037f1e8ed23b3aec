import { buildInsertValues, sql } from '../database/sql.js';

export const removeDevice = (database, session) =>
  database.execute(sql`DELETE FROM push_devices WHERE session_id = ${session.id}`);

/** Makes `token` the session's only token, taking it from any session that had it before. */
export const registerDevice = (database, session, { token, platform }) =>
  database.runInTransaction(async (transaction) => {
    // Serialises this session's registrations, and finds no row after a concurrent sign-out.
    const sessionCount = await transaction.execute(
      sql`SELECT FROM sessions WHERE id = ${session.id} FOR NO KEY UPDATE`,
    );
    if (sessionCount === 0) return;
    await removeDevice(transaction, session);
    await transaction.execute(sql`
      INSERT INTO push_devices
      ${buildInsertValues({ token, platform, sessionId: session.id, userId: session.userId })}
      ON CONFLICT (token) DO UPDATE
      SET session_id = excluded.session_id, user_id = excluded.user_id, platform = excluded.platform`);
  });

export const listDevices = (database, userId) =>
  database.queryRows(sql`SELECT platform, token FROM push_devices WHERE user_id = ${userId}`);
