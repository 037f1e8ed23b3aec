import { createPage, decodeCursor } from '../database/pagination.js';
import { joinConditions, sql } from '../database/sql.js';

export const BUYER_JSON = sql`(
  SELECT json_build_object('displayName', display_name, 'email', email)
  FROM users WHERE users.id = orders.user_id)`;

/** The refunds that meet `condition`, latest first. */
export const findRefunds = (database, condition, limit = null) =>
  database.queryRows(sql`
    SELECT refunds.*, payments.payment_ref, title AS event_title, ${BUYER_JSON} AS buyer
    FROM (
      SELECT * FROM refunds WHERE ${condition} ORDER BY created_at DESC, id DESC LIMIT ${limit}
    ) AS refunds
    JOIN payments ON payments.id = payment_id
    JOIN orders ON orders.id = refunds.order_id
    JOIN events ON events.id = refunds.event_id
    ORDER BY refunds.created_at DESC, refunds.id DESC`);

export async function listRefunds({ database }, { status, cursor, limit }) {
  const key = decodeCursor(cursor);
  const conditions = [
    status && sql`status = ${status}`,
    key && sql`(created_at, id) < (${key[0]}, ${key[1]})`,
  ];
  const refunds = await findRefunds(database, joinConditions(conditions), limit + 1);
  return createPage(refunds, limit, ({ createdAt, id }) => [createdAt, id]);
}
