import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { getInstantFromNow } from '../clock.js';
import { sql } from '../database/sql.js';
import { EVENT_SUMMARY_COLUMNS, queryEventPage } from '../events/event-store.js';
import { assertFound } from '../http/api-error.js';
import { getPublicKeys } from '../tickets/signing-keys.js';
import { TICKET_COLUMNS, TICKET_COUNT_COLUMNS } from '../tickets/ticket-store.js';

// An event stays listed this long after its end, for a door that reconnects late.
const LISTING_GRACE_MS = 12 * HOUR_MS;

const DOOR_EVENT_COLUMNS = sql`${EVENT_SUMMARY_COLUMNS}, ${TICKET_COUNT_COLUMNS}`;

export const DOOR_TICKET_JSON = sql`json_build_object(
  'id', tickets.id, 'code', code, 'status', status, 'usedAt', format_instant(used_at),
  'eventId', tickets.event_id,
  'eventTitle', (SELECT title FROM events WHERE id = tickets.event_id),
  'ticketTypeName', (SELECT name FROM ticket_types WHERE id = ticket_type_id))`;

export function listDoorEvents(context, page) {
  const condition = sql`NOT is_draft AND NOT is_cancelled
    AND ends_at > ${getInstantFromNow(context.clock, -LISTING_GRACE_MS)}
    AND EXISTS (SELECT FROM ticket_types WHERE event_id = events.id)`;
  const selection = { ...page, conditions: [condition], isAscending: true };
  return queryEventPage(context, DOOR_EVENT_COLUMNS, selection);
}

export async function getDoorEvent({ database }, eventId) {
  const event = await database.queryRow(
    sql`SELECT ${DOOR_EVENT_COLUMNS} FROM events WHERE id = ${eventId} AND NOT is_draft`,
  );
  return assertFound(event, 'event');
}

export async function getCheckInCounts(context, eventId) {
  const { admittedCount, ticketCount } = await getDoorEvent(context, eventId);
  return { admittedCount, ticketCount };
}

export async function getManifest(context, eventId) {
  const { database, settings, clock } = context;
  return {
    generatedAt: clock.now().toISOString(),
    event: await getDoorEvent(context, eventId),
    publicKeys: getPublicKeys(settings),
    tickets: await database.queryRows(
      sql`SELECT ${TICKET_COLUMNS} FROM tickets WHERE event_id = ${eventId}`,
    ),
    conflicts: await database.queryRows(sql`
      SELECT id, result, scanned_at,
        (SELECT ${DOOR_TICKET_JSON} FROM tickets WHERE id = ticket_id) AS ticket
      FROM check_ins WHERE event_id = ${eventId} AND result <> 'admitted' AND NOT is_undone
      ORDER BY scanned_at DESC`),
  };
}
