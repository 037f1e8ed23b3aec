import { DAY_MS, MINUTE_MS } from '@kapualj/domain/budapest-time';
import { ORDER_TIMEOUT_MS } from '@kapualj/domain/orders';
import { normalizeSearchText } from '@kapualj/domain/search-text';
import { getInstantFromNow } from '@kapualj/server/clock';
import { sql } from '@kapualj/server/database/sql';
import { adjustSoldCounts } from '@kapualj/server/events/seats';
import { upsertUser } from '@kapualj/server/profile/user-store';
import { issueTickets } from '@kapualj/server/tickets/issue-tickets';
import { SAMPLE_ORDERS } from './order-list.js';

const FAMILY_NAMES = ['Bakos', 'Erdélyi', 'Fodor', 'Győri', 'Halász', 'Kelemen', 'Szűcs'];
const GIVEN_NAMES = ['Ágnes', 'Bence', 'Dóra', 'Gergő', 'Júlia', 'Márton'];
const BUYER_COUNT = 29;
const SALES_PERIOD_MINUTES = (24 * DAY_MS) / MINUTE_MS;

async function createBuyers(context) {
  const userIds = [];
  for (let index = 0; index < BUYER_COUNT; index += 1) {
    const displayName = `${FAMILY_NAMES[index % FAMILY_NAMES.length]} ${GIVEN_NAMES[index % GIVEN_NAMES.length]}`;
    const subject = normalizeSearchText(displayName).replace(' ', '.');
    const identity = { provider: 'google', subject, displayName, email: `${subject}@example.com` };
    userIds.push((await upsertUser(context, identity)).user.id);
  }
  return userIds;
}

/** Spreads the orders, by their id, over the weeks that ended two days ago. */
function getCreationTime(clock, { id }) {
  const ageMinutes = parseInt(id.slice(0, 8), 16) % SALES_PERIOD_MINUTES;
  return getInstantFromNow(clock, -2 * DAY_MS - ageMinutes * MINUTE_MS);
}

const insertPaidOrders = (database, orders) =>
  database.execute(sql`
    WITH samples AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(orders)}) AS sample (id uuid, "userId" uuid,
        "eventId" uuid, "ticketTypeId" uuid, qty integer, "priceHuf" integer, "totalHuf" integer,
        "paymentId" uuid, "paymentRef" text, "createdAt" timestamptz)),
    inserted_orders AS (
      INSERT INTO orders (id, user_id, event_id, status, total_huf, payment_ref, created_at, expires_at)
      SELECT id, "userId", "eventId", 'paid', "totalHuf", "paymentRef", "createdAt",
        "createdAt" + ${`${ORDER_TIMEOUT_MS} milliseconds`}::interval
      FROM samples),
    inserted_items AS (
      INSERT INTO order_items SELECT id, "ticketTypeId", qty, "priceHuf" FROM samples)
    INSERT INTO payments (id, order_id, event_id, amount_huf, status, payment_ref, transaction_ref,
      payment_url, created_at, completed_at)
    SELECT "paymentId", id, "eventId", "totalHuf", 'succeeded', "paymentRef", "paymentRef", '',
      "createdAt", "createdAt" + interval '1 minute'
    FROM samples WHERE "totalHuf" > 0`);

/** `events` are the stored records of SAMPLE_EVENTS, in the same order. */
export async function seedOrders(context, events) {
  const { database, clock } = context;
  const userIds = await createBuyers(context);
  const orders = SAMPLE_ORDERS.map((order, index) => ({
    ...order,
    userId: userIds[index % userIds.length],
    eventId: events[order.eventIndex].id,
    ticketTypeId: events[order.eventIndex].ticketTypes[order.typeIndex].id,
    createdAt: getCreationTime(clock, order),
  }));
  await insertPaidOrders(database, orders);
  for (const event of events.filter(({ ticketTypes }) => ticketTypes.length > 0)) {
    // A sample order has one item, whose fields it carries itself.
    const items = orders.filter(({ eventId }) => eventId === event.id);
    await adjustSoldCounts(database, event.id, items);
    const eventOrders = items.map((item) => ({ ...item, items: [item] }));
    await issueTickets(database, context, event, eventOrders);
  }
}
