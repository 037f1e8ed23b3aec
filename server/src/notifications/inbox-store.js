import { DAY_MS } from '@kapualj/domain/budapest-time';
import { getInstantFromNow } from '../clock.js';
import { createPage, decodeCursor } from '../database/pagination.js';
import { joinConditions, sql } from '../database/sql.js';

const RETENTION_MS = 180 * DAY_MS;
const COLUMNS = sql`id, kind, title, body, url, is_read, created_at`;

export async function getInboxPage({ database }, userId, { cursor, limit }) {
  const key = decodeCursor(cursor);
  const rows = await database.queryRows(sql`
    SELECT ${COLUMNS} FROM notifications
    WHERE ${joinConditions([sql`user_id = ${userId}`, key && sql`(created_at, id) < (${key[0]}, ${key[1]})`])}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  const { unreadCount } = await database.queryRow(sql`
    SELECT count(*) AS unread_count FROM notifications WHERE user_id = ${userId} AND NOT is_read`);
  return { ...createPage(rows, limit, ({ createdAt, id }) => [createdAt, id]), unreadCount };
}

export const listAllNotifications = ({ database }, userId) =>
  database.queryRows(
    sql`SELECT ${COLUMNS} FROM notifications WHERE user_id = ${userId} ORDER BY created_at`,
  );

/** Marks the user's messages with `ids` as read, or all of them without `ids`. */
export const markNotificationsRead = ({ database }, userId, ids) =>
  database.execute(sql`
    UPDATE notifications SET is_read = true
    WHERE ${joinConditions([sql`user_id = ${userId} AND NOT is_read`, ids && sql`id = ANY (${ids})`])}`);

export const deleteOldNotifications = ({ database, clock }) =>
  database.execute(
    sql`DELETE FROM notifications WHERE created_at < ${getInstantFromNow(clock, -RETENTION_MS)}`,
  );
