import { z } from 'zod';
import { createListSchema, idSchema, instantSchema } from './common-schemas.js';
import { eventSummarySchema } from './events.js';
import { REFUND_STATUSES } from './orders.js';

const TICKET_STATUSES = ['valid', 'used', 'void'];

// Leaves out the symbols that look alike (0 and O; 1, I and L), and Y and Z, which change places
// between the Hungarian and the English keyboard layout.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWX';
const CODE_LENGTH = 8;
const CODE_SYMBOLS = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export const ticketSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  eventId: idSchema,
  event: eventSummarySchema,
  ticketTypeId: idSchema,
  ticketTypeName: z.string(),
  priceHuf: z.int(),
  code: z.string(),
  qrPayload: z.string(),
  status: z.enum(TICKET_STATUSES),
  usedAt: instantSchema.nullable(),
  // Set on a void ticket whose order was charged.
  refundStatus: z.enum(REFUND_STATUSES).nullable(),
});

export const ticketListSchema = createListSchema(ticketSchema);

const formatTicketCode = (symbols) => `${symbols.slice(0, 4)}-${symbols.slice(4)}`;

/** A code such as `7K4M-92QD`. `getRandomIndex(length)` returns an integer below `length`. */
export const createTicketCode = (getRandomIndex) =>
  formatTicketCode(
    Array.from(
      { length: CODE_LENGTH },
      () => CODE_ALPHABET[getRandomIndex(CODE_ALPHABET.length)],
    ).join(''),
  );

/** The code in `text`, whatever its case, spaces and dashes, or `null` if it is not one. */
export function parseTicketCode(text) {
  const symbols = text.toUpperCase().replace(/[\s\u2010-\u2015._-]/g, '');
  return CODE_SYMBOLS.test(symbols) ? formatTicketCode(symbols) : null;
}
