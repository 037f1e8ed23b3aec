import { idSchema } from '@kapualj/domain/common-schemas';
import { parseQrPayload } from '@kapualj/domain/qr-payload';
import { normalizeSearchText } from '@kapualj/domain/search-text';
import { parseTicketCode } from '@kapualj/domain/tickets';
import { buildSearchCondition, sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';
import { BUYER_JSON, findRefunds } from '../refunds/refund-store.js';
import { TICKET_COLUMNS } from '../tickets/ticket-store.js';
import { ORDER_COLUMNS, queryOrderPage } from './order-store.js';

const STAFF_ORDER_COLUMNS = sql`${ORDER_COLUMNS}, ${BUYER_JSON} AS buyer`;

/** The trigram index finds one or two letters only at the start of a word. */
function buildBuyerCondition(query) {
  const text = normalizeSearchText(query);
  return /^[a-z0-9]{1,2}$/.test(text)
    ? sql`search_text LIKE ${`${text}%`} OR search_text LIKE ${`% ${text}%`}`
    : buildSearchCondition(sql`search_text`, query);
}

/** An exact identifier wins. A name such as `Hegedus2` may also have the form of a ticket code. */
async function buildOrderSearchCondition({ database }, query) {
  const match = await database.queryRow(sql`
    SELECT id FROM orders WHERE id = ${idSchema.safeParse(query).data ?? null}
    UNION ALL SELECT order_id FROM payments WHERE payment_ref = ${query}
    UNION ALL SELECT order_id FROM tickets WHERE code = ${parseTicketCode(query)}
    UNION ALL SELECT order_id FROM tickets WHERE id = ${parseQrPayload(query)?.ticketId ?? null}`);
  return match
    ? sql`id = ${match.id}`
    : sql`user_id IN (SELECT id FROM users WHERE ${buildBuyerCondition(query)})`;
}

export async function listStaffOrders(context, { q, eventId, ...selection }) {
  const conditions = [
    eventId && sql`event_id = ${eventId}`,
    q && (await buildOrderSearchCondition(context, q)),
  ];
  return queryOrderPage(context, STAFF_ORDER_COLUMNS, { ...selection, conditions });
}

export async function getStaffOrder({ database }, id) {
  const order = await database.queryRow(sql`
    SELECT ${STAFF_ORDER_COLUMNS}, status = 'paid' AND voided_at IS NULL AS is_refundable
    FROM orders WHERE id = ${id}`);
  assertFound(order, 'order');
  const [tickets, payments, refunds] = await Promise.all([
    database.queryRows(
      sql`SELECT ${TICKET_COLUMNS} FROM tickets WHERE order_id = ${id} ORDER BY code`,
    ),
    database.queryRows(sql`
      SELECT * FROM payments WHERE order_id = ${id} AND payment_url IS NOT NULL ORDER BY created_at`),
    findRefunds(database, sql`refunds.order_id = ${id}`),
  ]);
  return { ...order, tickets, payments, refunds };
}
