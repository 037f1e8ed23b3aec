import { sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';
import { TICKET_TYPES_JSON } from './event-store.js';

/**
 * Locks an event's seats until the transaction ends, and returns the event with its counters.
 * Locks are always taken in this order: event, order, then the order's payments and tickets.
 */
export async function lockEvent(transaction, eventId) {
  await transaction.execute(sql`SELECT FROM events WHERE id = ${eventId} FOR NO KEY UPDATE`, {
    name: 'lock_event',
  });
  // A statement that waited for the lock would still read the ticket types from before the wait.
  const event = await transaction.queryRow(
    sql`
      SELECT id, title, starts_at, ends_at, place_id, is_draft, is_cancelled, capacity, sold,
        ${TICKET_TYPES_JSON} AS ticket_types
      FROM events WHERE id = ${eventId}`,
    { name: 'get_event_seats' },
  );
  return assertFound(event, 'event');
}

export const negateItems = (items) => items.map((item) => ({ ...item, qty: -item.qty }));

/** Adds each `{ticketTypeId, qty}` to the `sold` counters of a locked event. `qty` may be negative. */
export async function adjustSoldCounts(transaction, eventId, items) {
  if (items.length === 0) return;
  await transaction.execute(
    sql`
      WITH changes AS (
        SELECT id, sum(qty) AS qty
        FROM unnest(${items.map(({ ticketTypeId }) => ticketTypeId)}::uuid[],
          ${items.map(({ qty }) => qty)}::integer[]) AS item (id, qty)
        GROUP BY id),
      changed_types AS (
        UPDATE ticket_types SET sold = sold + qty FROM changes
        WHERE event_id = ${eventId} AND ticket_types.id = changes.id)
      UPDATE events SET sold = sold + (SELECT sum(qty) FROM changes) WHERE id = ${eventId}`,
    { name: 'adjust_sold_counts' },
  );
}

export const EVENT_LIST_CACHE_TAG = 'events';

export const getEventCacheTag = (eventId) => `event:${eventId}`;

/** Call after committing a change to an event's counters. */
export const invalidateEvent = ({ responseCache }, eventId) =>
  responseCache.invalidate([EVENT_LIST_CACHE_TAG, getEventCacheTag(eventId)]);
