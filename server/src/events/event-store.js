import { getDayEnd, getDayStart } from '@kapualj/domain/budapest-time';
import { deriveAvailability } from '@kapualj/domain/events';
import { createPage, decodeCursor } from '../database/pagination.js';
import { buildSearchCondition, joinConditions, raw, sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';
import { getImageUrls } from '../images/image-store.js';

const PLACE_JSON = sql`(
  SELECT json_build_object('id', id, 'name', name, 'address', address, 'lat', lat, 'lon', lon)
  FROM places WHERE places.id = events.place_id)`;

export const EVENT_SUMMARY_COLUMNS = sql`
  events.id, title, starts_at, ends_at, is_cancelled, ${PLACE_JSON} AS place`;

export const EVENT_SUMMARY_JSON = sql`json_build_object(
  'id', events.id, 'title', title, 'startsAt', format_instant(starts_at),
  'endsAt', format_instant(ends_at), 'isCancelled', is_cancelled, 'place', ${PLACE_JSON})`;

export const TICKET_TYPES_JSON = sql`(
  SELECT coalesce(json_agg(json_build_object('id', id, 'eventId', event_id, 'name', name,
    'priceHuf', price_huf, 'capacity', capacity, 'sold', sold) ORDER BY sort_index), '[]')
  FROM ticket_types WHERE event_id = events.id)`;

const EVENT_COLUMNS = sql`${EVENT_SUMMARY_COLUMNS}, description, category, place_id, image_id,
  image_alt, capacity, sold, ${TICKET_TYPES_JSON} AS ticket_types`;

// The planner may answer an EXISTS by hashing every order; a LIMIT keeps it on the index.
const STAFF_EVENT_COLUMNS = sql`${EVENT_COLUMNS}, is_draft, version,
  (SELECT id FROM orders WHERE event_id = events.id ORDER BY created_at LIMIT 1) IS NOT NULL AS has_orders`;

const toEvent = ({ settings }, row) => ({
  ...deriveAvailability(row),
  ...getImageUrls(settings, row.imageId),
});

/** A page of `columns` for the events that meet `conditions`, ordered by their start. */
export async function queryEventPage({ database }, columns, selection) {
  const { conditions, isAscending, cursor, limit } = selection;
  const key = decodeCursor(cursor);
  const order = raw(isAscending ? 'starts_at, id' : 'starts_at DESC, id DESC');
  const keyCondition =
    key && sql`(starts_at, id) ${raw(isAscending ? '>' : '<')} (${key[0]}, ${key[1]})`;
  // Ascending lists hold the events that have not ended. Materialising them first keeps the planner
  // from walking the starts_at index through every past event.
  const rows = await database.queryRows(sql`
    WITH matches AS ${raw(isAscending ? 'MATERIALIZED' : '')} (
      SELECT id, starts_at FROM events WHERE ${joinConditions([...conditions, keyCondition])})
    SELECT ${columns} FROM events
    WHERE id = ANY (ARRAY(SELECT id FROM matches ORDER BY ${order} LIMIT ${limit + 1}))
    ORDER BY ${order}`);
  return createPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
}

async function listEvents(context, columns, selection) {
  const page = await queryEventPage(context, columns, selection);
  return { ...page, items: page.items.map((row) => toEvent(context, row)) };
}

/** Without `from`, the list starts with the events that have not ended. */
export function listPublishedEvents(context, { from, to, category, price, placeId, ...page }) {
  const hasPaidType = sql`EXISTS (SELECT FROM ticket_types WHERE event_id = events.id AND price_huf > 0)`;
  const conditions = [
    sql`NOT is_draft AND ends_at > ${from ? getDayStart(from) : context.clock.now()}`,
    to && sql`starts_at < ${getDayEnd(to)}`,
    category && sql`category = ${category}`,
    price && (price === 'paid' ? hasPaidType : sql`NOT ${hasPaidType}`),
    placeId && sql`place_id = ${placeId}`,
  ];
  return listEvents(context, EVENT_COLUMNS, { ...page, conditions, isAscending: true });
}

export async function findPublishedEvent(context, id) {
  const row = await context.database.queryRow(
    sql`SELECT ${EVENT_COLUMNS} FROM events WHERE id = ${id} AND NOT is_draft`,
    { name: 'find_published_event' },
  );
  return row && toEvent(context, row);
}

/** The `queryEventPage` selection for a `staffEventQuerySchema` query. */
export function buildStaffSelection({ clock }, { q, state, category, ...page }) {
  const conditionsByState = {
    upcoming: sql`NOT is_draft AND NOT is_cancelled AND ends_at > ${clock.now()}`,
    past: sql`NOT is_draft AND ends_at <= ${clock.now()}`,
    draft: sql`is_draft`,
    cancelled: sql`is_cancelled`,
  };
  const conditions = [
    conditionsByState[state],
    category && sql`category = ${category}`,
    buildSearchCondition(sql`search_text`, q),
  ];
  return { ...page, conditions, isAscending: state === 'upcoming' };
}

export const listStaffEvents = (context, query) =>
  listEvents(context, STAFF_EVENT_COLUMNS, buildStaffSelection(context, query));

export async function getStaffEvent(context, id) {
  const row = await context.database.queryRow(
    sql`SELECT ${STAFF_EVENT_COLUMNS} FROM events WHERE id = ${id}`,
  );
  return toEvent(context, assertFound(row, 'event'));
}

/** The categories of the events that meet `condition`, in Hungarian alphabetical order. */
export async function listCategories({ database }, condition) {
  const rows = await database.queryRows(
    sql`SELECT DISTINCT category FROM events WHERE ${condition}`,
  );
  const items = rows.map(({ category }) => category).sort(new Intl.Collator('hu').compare);
  return { items, nextCursor: null };
}
