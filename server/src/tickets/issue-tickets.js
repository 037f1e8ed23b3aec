import { randomInt, randomUUID } from 'node:crypto';
import { formatDateTime } from '@kapualj/domain/format';
import { createTicketCode } from '@kapualj/domain/tickets';
import { sql } from '../database/sql.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { signTicket } from './signing-keys.js';

/** Gives each ticket a random code, and another where that code is taken. */
async function insertTickets(transaction, eventId, tickets) {
  const rows = tickets.map((ticket) => ({ ...ticket, code: createTicketCode(randomInt) }));
  const insertedRows = await transaction.queryRows(
    sql`
      INSERT INTO tickets (event_id, id, order_id, ticket_type_id, price_huf, code, qr_payload)
      SELECT ${eventId}, * FROM json_to_recordset(${JSON.stringify(rows)}) AS ticket (id uuid,
        "orderId" uuid, "ticketTypeId" uuid, "priceHuf" integer, code text, "qrPayload" text)
      ON CONFLICT (code) DO NOTHING
      RETURNING id`,
    { name: 'insert_tickets' },
  );
  const insertedIds = new Set(insertedRows.map(({ id }) => id));
  const remainingTickets = tickets.filter(({ id }) => !insertedIds.has(id));
  if (remainingTickets.length > 0) await insertTickets(transaction, eventId, remainingTickets);
}

/** Creates the tickets of `orders` and tells the buyers, in the transaction that marks them paid. */
export async function issueTickets(transaction, context, event, orders) {
  function createTicket(orderId, { ticketTypeId, priceHuf }) {
    const id = randomUUID();
    const qrPayload = signTicket(context.settings, id, event.id);
    return { id, orderId, ticketTypeId, priceHuf, qrPayload };
  }

  const tickets = orders.flatMap(({ id, items }) =>
    items.flatMap((item) => Array.from({ length: item.qty }, () => createTicket(id, item))),
  );
  await insertTickets(transaction, event.id, tickets);
  await createNotifications(transaction, context, {
    recipients: orders.map(({ userId }) => userId),
    kind: 'order',
    title: 'Megérkeztek a jegyei',
    body: `${event.title}, ${formatDateTime(event.startsAt)}`,
    url: '/tickets',
  });
}
