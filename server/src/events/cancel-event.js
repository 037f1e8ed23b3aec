import { sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';
import { closePendingOrders } from '../orders/close-orders.js';
import { voidPaidOrders } from '../refunds/void-orders.js';
import { TICKET_COUNT_COLUMNS } from '../tickets/ticket-store.js';
import { notifyEventCancelled } from './event-notifications.js';
import { lockEvent } from './seats.js';

export async function previewCancellation(database, eventId) {
  const isLive = sql`status = 'paid' AND voided_at IS NULL`;
  const cancellation = await database.queryRow(sql`
    SELECT count(*) FILTER (WHERE ${isLive}) AS order_count,
      count(*) FILTER (WHERE status = 'pending') AS pending_order_count,
      coalesce(sum(total_huf) FILTER (WHERE ${isLive}), 0) AS refund_huf,
      ${TICKET_COUNT_COLUMNS}
    FROM events LEFT JOIN orders ON orders.event_id = events.id
    WHERE events.id = ${eventId} GROUP BY events.id`);
  return assertFound(cancellation, 'event');
}

/** Closes the pending orders, voids the tickets and queues the refunds. Repeating it does nothing. */
export const cancelEvent = (context, eventId) =>
  context.database.runInTransaction(async (transaction) => {
    const event = await lockEvent(transaction, eventId);
    await transaction.execute(sql`
      UPDATE events SET is_cancelled = true, version = version + 1
      WHERE id = ${eventId} AND NOT is_cancelled`);
    // Pending orders come first: this waits for payments that are being settled, so the statements
    // after it see those orders as paid.
    const pendingOrderCount = await closePendingOrders(transaction, eventId, 'failed');
    const cancellation = await previewCancellation(transaction, eventId);
    await notifyEventCancelled(transaction, context, event);
    await voidPaidOrders(transaction, context, { eventId, reason: 'event_cancelled' });
    return { ...cancellation, pendingOrderCount };
  });
