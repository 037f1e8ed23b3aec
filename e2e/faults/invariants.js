import { sql } from '@kapualj/server/database/sql';

const selectMiscountedRows = (table, column) => sql`
  SELECT id, capacity, sold, ticket_count FROM ${table}, LATERAL (
    SELECT count(*) AS ticket_count FROM tickets WHERE ${column} = ${table}.id AND status <> 'void'
  ) AS counts
  WHERE sold <> ticket_count OR ticket_count > capacity`;

/** Compares each order with `ledgerEntries`, the payment service's own record. */
const selectUnbalancedOrders = (ledgerEntries) => sql`
  WITH amounts (order_id, service_huf, recorded_huf, ticket_huf) AS (
    SELECT "orderId", "chargedHuf" - "refundedHuf", 0, 0
    FROM json_to_recordset(${JSON.stringify(ledgerEntries)})
      AS entry ("orderId" uuid, "chargedHuf" integer, "refundedHuf" integer)
    UNION ALL SELECT order_id, 0, amount_huf, 0 FROM payments WHERE status = 'succeeded'
    UNION ALL SELECT order_id, 0, -amount_huf, 0 FROM refunds WHERE status = 'succeeded'
    UNION ALL SELECT order_id, 0, 0, price_huf FROM tickets WHERE status <> 'void')
  SELECT order_id, sum(service_huf) AS service_huf, sum(recorded_huf) AS recorded_huf,
    sum(ticket_huf) AS ticket_huf
  FROM amounts GROUP BY order_id
  HAVING sum(service_huf) <> sum(ticket_huf) OR sum(service_huf) <> sum(recorded_huf)`;

const buildViolationQueries = ({ ledgerEntries, acknowledgedOrderIds, acknowledgedReportIds }) => ({
  'oversold or leaked ticket type': selectMiscountedRows(sql`ticket_types`, sql`ticket_type_id`),
  'oversold or leaked event': selectMiscountedRows(sql`events`, sql`event_id`),
  'unbalanced order': selectUnbalancedOrders(ledgerEntries),
  'lost order': sql`SELECT unnest(${acknowledgedOrderIds}::uuid[]) AS id EXCEPT SELECT id FROM orders`,
  'paid order without its tickets': sql`
    SELECT id FROM orders WHERE status = 'paid' AND
      (SELECT sum(qty) FROM order_items WHERE order_id = orders.id) <>
      (SELECT count(*) FROM tickets WHERE order_id = orders.id AND status = 'valid')`,
  'ticket of a cancelled event': sql`
    SELECT tickets.id FROM tickets JOIN events ON events.id = event_id
    WHERE is_cancelled AND status <> 'void'`,
  'missing or repeated ticket notification': sql`
    SELECT user_id FROM orders JOIN tickets ON order_id = orders.id GROUP BY user_id
    HAVING count(DISTINCT order_id) <> (
      SELECT count(*) FROM notifications
      WHERE user_id = orders.user_id AND title = 'Megérkeztek a jegyei')`,
  'lost report or photo': sql`
    SELECT unnest(${acknowledgedReportIds}::uuid[]) AS id
    EXCEPT SELECT report_id FROM report_photos GROUP BY report_id HAVING count(*) = 1`,
  'repeated report': sql`SELECT user_id FROM reports GROUP BY user_id HAVING count(*) > 1`,
});

/** One line per row that breaks an invariant, once no order is pending. */
export async function findViolations(database, observations) {
  const violations = [];
  for (const [name, query] of Object.entries(buildViolationQueries(observations))) {
    const rows = await database.queryRows(query);
    violations.push(...rows.map((row) => `${name}: ${JSON.stringify(row)}`));
  }
  return violations;
}

export const countOutcomes = (database) =>
  database.queryRow(sql`
    SELECT (SELECT count(*) FROM orders) AS order_count,
      (SELECT count(*) FROM tickets WHERE status <> 'void') AS ticket_count,
      (SELECT count(*) FROM refunds) AS refund_count,
      (SELECT count(*) FROM reports) AS report_count,
      (SELECT deadlocks FROM pg_stat_database WHERE datname = current_database()) AS deadlock_count`);
