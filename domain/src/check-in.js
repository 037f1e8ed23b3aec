import { base64urlnopad } from '@scure/base';
import { z } from 'zod';
import { idSchema, instantSchema } from './common-schemas.js';
import { eventSummarySchema } from './events.js';
import { getEventTag, parseQrPayload } from './qr-payload.js';
import { parseTicketCode, ticketSchema } from './tickets.js';

/** Each result but `admitted` is also the `code` of a refusal by `POST /staff/check-ins`. */
const CHECK_IN_RESULTS = ['admitted', 'already_used', 'void', 'wrong_event', 'not_a_ticket'];
export const MAX_ADMISSIONS_PER_UPLOAD = 200;

const doorTicketSchema = ticketSchema.pick({
  id: true,
  code: true,
  ticketTypeName: true,
  status: true,
  usedAt: true,
});

/** `ticketCount` leaves out void tickets. */
export const checkInCountsSchema = z.object({ admittedCount: z.int(), ticketCount: z.int() });

export const checkInInputSchema = z.object({
  // Made by the door. A request or an offline upload that repeats it gets the first result.
  id: idSchema.optional(),
  eventId: idSchema,
  // A scanned payload or a typed ticket code.
  qrPayload: z.string().min(1).max(8000),
});

const checkInSchema = z.object({
  id: idSchema,
  result: z.enum(CHECK_IN_RESULTS),
  scannedAt: instantSchema,
  ticket: doorTicketSchema.extend({ eventTitle: z.string() }).nullable(),
});

/** The body of an admission. A refusal's problem details have the same members. */
export const checkInResponseSchema = checkInSchema.extend(checkInCountsSchema.shape);

export const offlineUploadSchema = z.object({
  eventId: idSchema,
  admissions: z
    .array(z.object({ id: idSchema, ticketId: idSchema, scannedAt: instantSchema }))
    .max(MAX_ADMISSIONS_PER_UPLOAD),
});

/** One item per uploaded admission. An item whose result is not `admitted` is a conflict. */
export const offlineUploadResponseSchema = checkInCountsSchema.extend({
  items: z.array(checkInSchema),
});

export const doorEventSchema = eventSummarySchema.extend(checkInCountsSchema.shape);

/** What a door needs to work offline. It holds no personal data. */
export const manifestSchema = z.object({
  event: doorEventSchema,
  generatedAt: instantSchema,
  // Ed25519 public keys in base64url.
  publicKeys: z.array(z.object({ id: z.string(), publicKey: z.string() })),
  tickets: z.array(doorTicketSchema),
  // Every door's offline admissions that the server refused, latest first.
  conflicts: z.array(checkInSchema),
});

const RESULT_BY_TICKET_STATUS = { valid: 'admitted', used: 'already_used', void: 'void' };

/** The result for a ticket of the event at whose door it is shown. */
export const getCheckInResult = (ticket) => RESULT_BY_TICKET_STATUS[ticket.status];

const describeTicket = (ticket) => ({
  result: getCheckInResult(ticket),
  ticketId: ticket.id,
  ticket,
});

const describeRefusal = (result) => ({ result, ticketId: null, ticket: null });

function verifyQrPayload({ publicKeys }, text, verifyEd25519) {
  const payload = parseQrPayload(text);
  const key = publicKeys.find(({ id }) => id === payload?.keyId);
  if (!key) return null;
  const publicKey = base64urlnopad.decode(key.publicKey);
  return verifyEd25519(payload.signature, payload.message, publicKey) ? payload : null;
}

/**
 * Decides on a scanned or typed `text` without the server, as `{result, ticketId, ticket}`.
 * `manifest.tickets` must already show this door's own admissions as `used`. A signed ticket that
 * is newer than the manifest is admitted with a `null` ticket. `verifyEd25519` takes
 * `(signature, message, publicKey)`.
 */
export function checkInOffline(manifest, text, verifyEd25519) {
  const code = parseTicketCode(text);
  const payload = verifyQrPayload(manifest, text, verifyEd25519);
  const ticket = manifest.tickets.find(
    (candidate) => candidate.code === code || candidate.id === payload?.ticketId,
  );
  if (ticket) return describeTicket(ticket);
  if (!payload) return describeRefusal('not_a_ticket');
  if (payload.eventTag !== getEventTag(manifest.event.id)) return describeRefusal('wrong_event');
  if (manifest.event.isCancelled) return describeRefusal('void');
  return { result: 'admitted', ticketId: payload.ticketId, ticket: null };
}
