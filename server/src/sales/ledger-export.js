import { formatDateTime } from '@kapualj/domain/format';
import { sql } from '../database/sql.js';
import { sendCsv } from '../http/csv.js';
import { buildCompletionCondition } from './sales-store.js';

const HEADER = [
  'Időpont',
  'Típus',
  'Összeg (Ft)',
  'Fizetésazonosító',
  'Rendelésazonosító',
  'Esemény',
  'Jegyek',
  'Vásárló',
];

async function* readLedgerRows(database, range) {
  const isInRange = buildCompletionCondition(range);
  const entries = database.streamRows(sql`
    SELECT entries.*, title, display_name, (
      SELECT string_agg(qty || ' × ' || name || ' (' || order_items.price_huf || ' Ft)', ', '
        ORDER BY sort_index)
      FROM order_items JOIN ticket_types ON ticket_types.id = ticket_type_id
      WHERE order_id = orders.id) AS items
    FROM (
      SELECT completed_at, amount_huf, order_id, payment_ref FROM payments WHERE ${isInRange}
      UNION ALL
      SELECT completed_at, -amount_huf, order_id,
        (SELECT payment_ref FROM payments WHERE id = payment_id)
      FROM refunds WHERE ${isInRange}
    ) AS entries
    JOIN orders ON orders.id = order_id
    JOIN events ON events.id = event_id
    LEFT JOIN users ON users.id = user_id
    ORDER BY completed_at`);
  for await (const entry of entries) {
    yield [
      formatDateTime(entry.completedAt),
      entry.amountHuf < 0 ? 'Visszatérítés' : 'Fizetés',
      entry.amountHuf,
      entry.paymentRef,
      entry.orderId,
      entry.title,
      entry.items,
      entry.displayName,
    ];
  }
}

/** One row per completed payment, and a negative one per completed refund. */
export const sendLedgerCsv = ({ database }, reply, range) =>
  sendCsv(reply, {
    fileName: `penzforgalom_${range.from}_${range.to}.csv`,
    header: HEADER,
    rows: readLedgerRows(database, range),
  });
