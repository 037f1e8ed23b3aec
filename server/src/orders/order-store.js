import { createPage, decodeCursor } from '../database/pagination.js';
import { joinConditions, sql } from '../database/sql.js';
import { EVENT_SUMMARY_JSON } from '../events/event-store.js';

export const ORDER_ITEMS_JSON = sql`(
  SELECT json_agg(json_build_object('ticketTypeId', ticket_type_id, 'name', name, 'qty', qty,
    'priceHuf', order_items.price_huf) ORDER BY sort_index)
  FROM order_items JOIN ticket_types ON ticket_types.id = ticket_type_id
  WHERE order_id = orders.id)`;

// Of an order's refunds, an unfinished one matters most to the buyer.
const selectFromRefund = (column) => sql`(
  SELECT ${column} FROM refunds WHERE order_id = orders.id
  ORDER BY completed_at DESC NULLS FIRST, id LIMIT 1)`;

const BASE_COLUMNS = sql`
  id, user_id, event_id, status, total_huf, payment_ref, created_at, expires_at,
  ${ORDER_ITEMS_JSON} AS items,
  (SELECT ${EVENT_SUMMARY_JSON} FROM events WHERE events.id = orders.event_id) AS event`;

export const ORDER_COLUMNS = sql`${BASE_COLUMNS},
  (SELECT status FROM payments WHERE order_id = orders.id AND payment_url IS NOT NULL
    ORDER BY is_open DESC, created_at DESC LIMIT 1) AS last_payment_status,
  ${selectFromRefund(sql`status`)} AS refund_status,
  ${selectFromRefund(sql`reason`)} AS refund_reason`;

export const findOrder = (database, id) =>
  database.queryRow(sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE id = ${id}`, {
    name: 'find_order',
  });

export const lockOrder = (transaction, id) =>
  transaction.queryRow(sql`SELECT ${BASE_COLUMNS} FROM orders WHERE id = ${id} FOR NO KEY UPDATE`, {
    name: 'lock_order',
  });

export const findOrders = (database, ids) =>
  database.queryRows(sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE id = ANY (${ids})`, {
    name: 'find_orders',
  });

export const listUserOrders = ({ database }, userId) =>
  database.queryRows(
    sql`SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = ${userId} ORDER BY created_at`,
  );

/** A page of `columns` for the orders that meet `conditions`, latest first. */
export async function queryOrderPage({ database }, columns, selection) {
  const { conditions, status, cursor, limit } = selection;
  const key = decodeCursor(cursor);
  const condition = joinConditions([
    ...conditions,
    status && sql`status = ${status}`,
    key && sql`(created_at, id) < (${key[0]}, ${key[1]})`,
  ]);
  const rows = await database.queryRows(sql`
    SELECT ${columns} FROM orders WHERE ${condition}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return createPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
