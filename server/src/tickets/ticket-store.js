import { sql } from '../database/sql.js';
import { EVENT_SUMMARY_JSON } from '../events/event-store.js';

export const TICKET_COLUMNS = sql`
  tickets.id, order_id, tickets.event_id, ticket_type_id, price_huf, code, qr_payload,
  tickets.status, used_at,
  (SELECT name FROM ticket_types WHERE ticket_types.id = ticket_type_id) AS ticket_type_name`;

/** For a query on `events`. */
export const TICKET_COUNT_COLUMNS = sql`
  (SELECT count(*) FROM tickets WHERE event_id = events.id AND status <> 'void') AS ticket_count,
  (SELECT count(*) FROM tickets WHERE event_id = events.id AND status = 'used') AS admitted_count`;

/** All of a user's tickets, by the start of their event. An order's tickets are adjacent. */
export const listUserTickets = ({ database }, userId) =>
  database.queryRows(
    sql`
      SELECT ${TICKET_COLUMNS}, ${EVENT_SUMMARY_JSON} AS event,
        CASE WHEN tickets.status = 'void' THEN (
          SELECT refunds.status FROM payments JOIN refunds ON payment_id = payments.id
          WHERE payments.payment_ref = orders.payment_ref) END AS refund_status
      FROM orders
      JOIN events ON events.id = orders.event_id
      JOIN tickets ON order_id = orders.id
      WHERE user_id = ${userId}
      ORDER BY starts_at, orders.created_at, order_id, price_huf DESC, tickets.id`,
    { name: 'list_user_tickets' },
  );
