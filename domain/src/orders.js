import { z } from 'zod';
import { MINUTE_MS } from './budapest-time.js';
import {
  createListSchema,
  createPageQuerySchema,
  idSchema,
  instantSchema,
} from './common-schemas.js';
import { eventSummarySchema } from './events.js';

export const ORDER_TIMEOUT_MS = 15 * MINUTE_MS;
export const MAX_TICKETS_PER_ORDER = 10;
export const MAX_FREE_TICKETS_PER_EVENT = 10;

const ORDER_STATUSES = ['pending', 'paid', 'failed', 'expired', 'refunded'];
/** A `declined` attempt is still open: the buyer can try another card at the same address. */
export const PAYMENT_STATUSES = ['pending', 'declined', 'succeeded', 'cancelled', 'expired'];
export const REFUND_STATUSES = ['pending', 'succeeded', 'failed'];
export const REFUND_REASONS = [
  'event_cancelled',
  'staff',
  'late_payment',
  'duplicate_payment',
  'wrong_amount',
];

export const countTickets = (items) => items.reduce((count, { qty }) => count + qty, 0);

export const getTotalHuf = (items) =>
  items.reduce((totalHuf, { qty, priceHuf }) => totalHuf + qty * priceHuf, 0);

/** The largest `qty` of `ticketType` that fits beside the other `items` (`{ticketTypeId, qty}`). */
export function getMaxQuantity(event, ticketType, items = []) {
  const otherCount = countTickets(items.filter((item) => item.ticketTypeId !== ticketType.id));
  const orderLimit = Math.min(MAX_TICKETS_PER_ORDER, event.remainingCount ?? Infinity);
  return Math.max(0, Math.min(ticketType.remainingCount, orderLimit - otherCount));
}

export const hasSeatsForItems = (event, items) =>
  items.every(({ ticketTypeId, qty }) => {
    const ticketType = event.ticketTypes.find(({ id }) => id === ticketTypeId);
    return qty <= getMaxQuantity(event, ticketType, items);
  });

const itemInputSchema = z.object({
  ticketTypeId: idSchema,
  qty: z.int().min(1).max(MAX_TICKETS_PER_ORDER),
});

export const orderInputSchema = z.object({
  id: idSchema,
  items: z
    .array(itemInputSchema)
    .min(1)
    .max(MAX_TICKETS_PER_ORDER)
    .refine((items) => countTickets(items) <= MAX_TICKETS_PER_ORDER, 'more_than_10_tickets')
    .refine(
      (items) => new Set(items.map(({ ticketTypeId }) => ticketTypeId)).size === items.length,
      'duplicate_ticket_type',
    ),
});

/** `status` becomes `refunded` once the money is back; until then `refundStatus` tells. */
export const orderSchema = z.object({
  id: idSchema,
  userId: idSchema.nullable(),
  eventId: idSchema,
  event: eventSummarySchema,
  items: z.array(itemInputSchema.extend({ name: z.string(), priceHuf: z.int() })),
  totalHuf: z.int(),
  status: z.enum(ORDER_STATUSES),
  paymentRef: z.string().nullable(),
  lastPaymentStatus: z.enum(PAYMENT_STATUSES).nullable(),
  refundStatus: z.enum(REFUND_STATUSES).nullable(),
  refundReason: z.enum(REFUND_REASONS).nullable(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});

export const orderListSchema = createListSchema(orderSchema);

export const orderQuerySchema = createPageQuerySchema().extend({
  status: z.enum(ORDER_STATUSES).optional(),
});

export const paymentStartSchema = z.object({ paymentUrl: z.url() });
