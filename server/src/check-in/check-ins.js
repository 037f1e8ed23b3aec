import { randomUUID } from 'node:crypto';
import { getCheckInResult } from '@kapualj/domain/check-in';
import { parseQrPayload } from '@kapualj/domain/qr-payload';
import { parseTicketCode } from '@kapualj/domain/tickets';
import { buildInsertValues, sql } from '../database/sql.js';
import { ApiError, assertFound } from '../http/api-error.js';
import { DOOR_TICKET_JSON } from './door-store.js';

/**
 * A payload must equal the one that was issued. That proves as much as its signature does, and
 * still holds after the signing key has left `TICKET_SIGNING_KEYS`.
 */
function buildTicketCondition(text) {
  const payload = parseQrPayload(text);
  return payload
    ? sql`id = ${payload.ticketId} AND qr_payload = ${payload.qrPayload}`
    : sql`code = ${parseTicketCode(text)}`;
}

async function lockTicket(transaction, condition) {
  const row = await transaction.queryRow(
    sql`SELECT ${DOOR_TICKET_JSON} AS ticket FROM tickets WHERE ${condition} FOR NO KEY UPDATE`,
  );
  return row?.ticket ?? null;
}

function decideResult(ticket, eventId) {
  if (!ticket) return 'not_a_ticket';
  return ticket.eventId === eventId ? getCheckInResult(ticket) : 'wrong_event';
}

/** The result that a check-in with this `id` already got, or `undefined`. */
async function findEarlierResult(transaction, { id, eventId }, ticket) {
  const earlier = await transaction.queryRow(sql`SELECT * FROM check_ins WHERE id = ${id}`);
  if (earlier && (earlier.eventId !== eventId || earlier.ticketId !== (ticket?.id ?? null))) {
    throw new ApiError(409, 'id_conflict', `id ${id} belongs to another check-in`);
  }
  return earlier?.result;
}

const recordCheckIn = ({ database }, scan) =>
  database.runInTransaction(async (transaction) => {
    const { id, eventId, scannedAt, isOffline } = scan;
    const ticket = await lockTicket(transaction, scan.ticketCondition);
    const earlierResult = await findEarlierResult(transaction, scan, ticket);
    if (earlierResult) return { id, scannedAt, result: earlierResult, ticket };

    const result = decideResult(ticket, eventId);
    // An offline door has let the holder in whatever the result, which makes a refusal a conflict.
    if (result === 'admitted' || isOffline) {
      const row = { id, eventId, ticketId: ticket?.id, result, scannedAt };
      await transaction.execute(
        sql`INSERT INTO check_ins ${buildInsertValues(row)} ON CONFLICT DO NOTHING`,
      );
    }
    if (result !== 'admitted') return { id, scannedAt, result, ticket };
    await transaction.execute(
      sql`UPDATE tickets SET status = 'used', used_at = ${scannedAt} WHERE id = ${ticket.id}`,
    );
    return { id, scannedAt, result, ticket: { ...ticket, status: 'used', usedAt: scannedAt } };
  });

export const checkInTicket = (context, { id = randomUUID(), eventId, qrPayload }) =>
  recordCheckIn(context, {
    id,
    eventId,
    scannedAt: context.clock.now().toISOString(),
    ticketCondition: buildTicketCondition(qrPayload),
  });

export async function uploadAdmissions(context, { eventId, admissions }) {
  const checkIns = [];
  for (const { id, ticketId, scannedAt } of admissions) {
    // A door's clock may run ahead.
    const scannedAtMs = Math.min(Date.parse(scannedAt), context.clock.now().getTime());
    const scan = {
      id,
      eventId,
      scannedAt: new Date(scannedAtMs).toISOString(),
      ticketCondition: sql`id = ${ticketId}`,
      isOffline: true,
    };
    checkIns.push(await recordCheckIn(context, scan));
  }
  return checkIns;
}

/**
 * Makes an admission's ticket valid again, or dismisses a conflict, and resolves to the event's id.
 * Repeating it leaves a later admission of the same ticket alone.
 */
export async function undoCheckIn({ database }, id) {
  const checkIn = await database.queryRow(sql`
    WITH undone AS (
      UPDATE check_ins SET is_undone = true WHERE id = ${id} AND NOT is_undone
      RETURNING ticket_id, result),
    restored AS (
      UPDATE tickets SET status = 'valid', used_at = NULL FROM undone
      WHERE tickets.id = ticket_id AND result = 'admitted' AND status = 'used')
    SELECT event_id FROM check_ins WHERE id = ${id}`);
  return assertFound(checkIn, 'check-in').eventId;
}
