import { z } from 'zod';
import {
  calendarDateSchema,
  createPageQuerySchema,
  idSchema,
  instantSchema,
  searchQuerySchema,
} from './common-schemas.js';
import { eventSummarySchema } from './events.js';
import {
  PAYMENT_STATUSES,
  REFUND_REASONS,
  REFUND_STATUSES,
  orderQuerySchema,
  orderSchema,
} from './orders.js';
import { ticketSchema } from './tickets.js';

/** `null` once the buyer has deleted the account. */
const buyerSchema = z.object({ displayName: z.string(), email: z.string() }).nullable();

/** `q` is part of a name or an e-mail address, a ticket code, an order id or a `paymentRef`. */
export const staffOrderQuerySchema = orderQuerySchema.extend({
  q: searchQuerySchema.optional(),
  eventId: idSchema.optional(),
});

export const staffOrderSchema = orderSchema.extend({ buyer: buyerSchema });

/** Why a refund failed. `reversed`: the card's bank sent a completed refund back. */
const REFUND_FAILURES = ['insufficient_balance', 'refused', 'unreachable', 'reversed'];

export const refundSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  eventTitle: z.string(),
  buyer: buyerSchema,
  amountHuf: z.int(),
  reason: z.enum(REFUND_REASONS),
  status: z.enum(REFUND_STATUSES),
  failure: z.enum(REFUND_FAILURES).nullable(),
  paymentRef: z.string(),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
});

export const refundQuerySchema = createPageQuerySchema().extend({
  status: z.enum(REFUND_STATUSES).optional(),
});

export const staffOrderDetailSchema = staffOrderSchema.extend({
  // A refund voids every ticket of the order, used ones too, and returns the whole price.
  isRefundable: z.boolean(),
  tickets: z.array(ticketSchema.omit({ event: true, qrPayload: true, refundStatus: true })),
  payments: z.array(
    z.object({
      id: idSchema,
      paymentRef: z.string(),
      amountHuf: z.int(),
      status: z.enum(PAYMENT_STATUSES),
      createdAt: instantSchema,
      completedAt: instantSchema.nullable(),
    }),
  ),
  refunds: z.array(refundSchema),
});

const amountsShape = { chargedHuf: z.int(), refundedHuf: z.int(), netHuf: z.int() };

/** Each `ticketCount` leaves out void tickets and the seats of pending orders. */
export const eventSalesSchema = eventSummarySchema.extend({
  ...amountsShape,
  ticketCount: z.int(),
  admittedCount: z.int(),
  ticketTypes: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      capacity: z.int(),
      ticketCount: z.int(),
      revenueHuf: z.int(),
    }),
  ),
});

/** The last `dayCount` Budapest days, ending today. */
export const dailySalesQuerySchema = z.object({
  dayCount: z.coerce.number().int().min(1).max(366).default(30),
});

export const dailySalesSchema = z.object({
  date: calendarDateSchema,
  paymentCount: z.int(),
  ...amountsShape,
});

/** Budapest calendar days, both included. */
export const ledgerQuerySchema = z
  .object({ from: calendarDateSchema, to: calendarDateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'end_before_start' });
