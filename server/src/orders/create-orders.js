import { ORDER_TIMEOUT_MS } from '@kapualj/domain/orders';
import { getEnabledFeatures } from '../config/district-settings.js';
import { sql } from '../database/sql.js';
import { adjustSoldCounts, invalidateEvent, lockEvent, negateItems } from '../events/seats.js';
import { issueTickets } from '../tickets/issue-tickets.js';
import { allocateSeats, createUnknownTypeError } from './allocate-seats.js';
import { ORDER_ITEMS_JSON, findOrders } from './order-store.js';

const getIds = (records) => records.map(({ id }) => id);

async function loadBuyers(transaction, eventId, userIds) {
  // A payment is settled without the event's lock, so the orders to be replaced need their own.
  const pendingOrders = await transaction.queryRows(sql`
    SELECT id, user_id, ${ORDER_ITEMS_JSON} AS items FROM orders
    WHERE user_id = ANY (${userIds}) AND event_id = ${eventId} AND status = 'pending'
    FOR NO KEY UPDATE`);
  // An account that is being deleted is left out: its deletion may be waiting for the event's lock.
  const buyers = await transaction.queryRows(sql`
    SELECT id, (
      SELECT count(*) FROM orders JOIN tickets ON order_id = orders.id
      WHERE user_id = users.id AND orders.event_id = ${eventId} AND orders.status = 'paid'
        AND price_huf = 0 AND tickets.status <> 'void') AS free_ticket_count
    FROM users WHERE id = ANY (${userIds}) FOR KEY SHARE SKIP LOCKED`);
  return new Map(
    buyers.map((buyer) => [
      buyer.id,
      { ...buyer, pendingOrder: pendingOrders.find(({ userId }) => userId === buyer.id) },
    ]),
  );
}

/** Locks the event, and reads what `allocateSeats` needs to decide `requests`. */
async function loadSale(transaction, { clock, gateways }, eventId, requests) {
  const features = await getEnabledFeatures({ database: transaction, gateways });
  const event = await lockEvent(transaction, eventId);
  const existingOrders = await transaction.queryRows(
    sql`SELECT id, user_id FROM orders WHERE id = ANY (${getIds(requests)})`,
  );
  const userIds = requests.map(({ userId }) => userId);
  return {
    event,
    now: clock.now(),
    isSalesEnabled: features.ticketSales,
    isPaymentAvailable: 'payment' in gateways,
    ownerIdsByOrderId: new Map(existingOrders.map(({ id, userId }) => [id, userId])),
    buyersById: await loadBuyers(transaction, eventId, userIds),
  };
}

const insertOrders = (transaction, { event, now }, orders) =>
  transaction.execute(
    sql`
      WITH new_orders AS (
        SELECT * FROM json_to_recordset(${JSON.stringify(orders)})
          AS new_order (id uuid, "userId" uuid, status text, "totalHuf" integer, items json)),
      inserted_orders AS (
        INSERT INTO orders (id, user_id, event_id, status, total_huf, created_at, expires_at)
        SELECT id, "userId", ${event.id}, status, "totalHuf", ${now},
          ${new Date(now.getTime() + ORDER_TIMEOUT_MS)}
        FROM new_orders)
      INSERT INTO order_items (order_id, ticket_type_id, qty, price_huf)
      SELECT id, item.* FROM new_orders,
        json_to_recordset(items) AS item ("ticketTypeId" uuid, qty integer, "priceHuf" integer)`,
    { name: 'insert_orders' },
  );

async function storeAllocation(transaction, context, sale, { newOrders, replacedOrders }) {
  await insertOrders(transaction, sale, newOrders);
  if (replacedOrders.length > 0) {
    await transaction.execute(
      sql`UPDATE orders SET status = 'failed' WHERE id = ANY (${getIds(replacedOrders)})`,
    );
  }
  await adjustSoldCounts(transaction, sale.event.id, [
    ...newOrders.flatMap(({ items }) => items),
    ...replacedOrders.flatMap(({ items }) => negateItems(items)),
  ]);
  const freeOrders = newOrders.filter(({ status }) => status === 'paid');
  if (freeOrders.length > 0) await issueTickets(transaction, context, sale.event, freeOrders);
}

async function runOrderTransaction(context, ticketTypeId, requests) {
  let changedEventId;
  const results = await context.database.runInTransaction(async (transaction) => {
    const ticketType = await transaction.queryRow(
      sql`SELECT event_id FROM ticket_types WHERE id = ${ticketTypeId}`,
      { name: 'find_ticket_type' },
    );
    if (!ticketType) return requests.map(() => createUnknownTypeError(0));
    const sale = await loadSale(transaction, context, ticketType.eventId, requests);
    const allocation = allocateSeats(sale, requests);
    if (allocation.errors.every(Boolean)) return allocation.errors;
    if (allocation.newOrders.length > 0) {
      await storeAllocation(transaction, context, sale, allocation);
      changedEventId = sale.event.id;
    }
    const orders = await findOrders(transaction, getIds(requests));
    const newIds = new Set(getIds(allocation.newOrders));
    return requests.map(
      ({ id }, index) =>
        allocation.errors[index] ?? {
          order: orders.find((order) => order.id === id),
          isNew: newIds.delete(id),
        },
    );
  });
  if (changedEventId) await invalidateEvent(context, changedEventId);
  return results;
}

/**
 * Creates, in one transaction, the orders of `requests` (`{id, userId, items}`), whose first item
 * has `ticketTypeId`. Resolves to an ApiError or `{order, isNew}` per request.
 */
export const createOrders = (context, ticketTypeId, requests) =>
  runOrderTransaction(context, ticketTypeId, requests).catch((error) => {
    // An order for another event has just taken one of the ids, and the next attempt sees it.
    if (error.constraint !== 'orders_pkey') throw error;
    return runOrderTransaction(context, ticketTypeId, requests);
  });
