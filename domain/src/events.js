import { z } from 'zod';
import {
  calendarDateSchema,
  createListSchema,
  createPageQuerySchema,
  createTextSchema,
  idSchema,
  instantSchema,
  positionSchema,
  searchQuerySchema,
  versionSchema,
} from './common-schemas.js';

const EVENT_STATUSES = ['scheduled', 'cancelled', 'sold_out'];
export const MAX_TICKET_TYPE_COUNT = 20;
export const MAX_CAPACITY = 1_000_000;
const MAX_PRICE_HUF = 1_000_000;
// The payment service refuses smaller payments.
export const MIN_PRICE_HUF = 10;

const categorySchema = createTextSchema(60);
const capacitySchema = z.int().min(0).max(MAX_CAPACITY);

/** `sold` includes the seats that pending orders hold. */
const ticketTypeSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string(),
  priceHuf: z.int(),
  capacity: z.int(),
  sold: z.int(),
  remainingCount: z.int(),
});

/** What an order or a ticket carries of its event. */
export const eventSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  isCancelled: z.boolean(),
  place: positionSchema.extend({ id: idSchema, name: z.string(), address: z.string() }),
});

/** A list item and a detail are the same, so a cached list opens every event offline. */
export const eventSchema = eventSummarySchema.extend({
  description: z.string(),
  category: z.string(),
  placeId: idSchema,
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  imageAlt: z.string(),
  status: z.enum(EVENT_STATUSES),
  // Of the total capacity that the ticket types share; `null` for an event without one.
  remainingCount: z.int().nullable(),
  // Empty for free entry.
  ticketTypes: z.array(ticketTypeSchema),
});

export const eventListSchema = createListSchema(eventSchema);
export const eventCategoryListSchema = createListSchema(z.string());

export const eventQuerySchema = createPageQuerySchema().extend({
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
  category: categorySchema.optional(),
  price: z.enum(['free', 'paid']).optional(),
  placeId: idSchema.optional(),
});

const ticketTypeInputSchema = z.object({
  // Absent for a new ticket type.
  id: idSchema.nullish(),
  name: createTextSchema(80),
  priceHuf: z
    .int()
    .min(0)
    .max(MAX_PRICE_HUF)
    .refine((priceHuf) => priceHuf <= 0 || priceHuf >= MIN_PRICE_HUF, 'price_below_minimum'),
  capacity: capacitySchema,
});

function hasDistinctIds(records) {
  const ids = records.map(({ id }) => id).filter(Boolean);
  return new Set(ids).size === ids.length;
}

export const eventInputSchema = z
  .object({
    title: createTextSchema(200),
    // Plain text.
    description: z.string().trim().max(10_000).default(''),
    category: categorySchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    placeId: idSchema,
    imageUrl: z.string().max(2000).nullish(),
    imageAlt: z.string().trim().max(300).default(''),
    capacity: capacitySchema.nullable().default(null),
    isDraft: z.boolean().default(false),
    // `sold_out` is derived, so it means the same as `scheduled` here.
    status: z.enum(EVENT_STATUSES).optional(),
    ticketTypes: z
      .array(ticketTypeInputSchema)
      .max(MAX_TICKET_TYPE_COUNT)
      .refine(hasDistinctIds, 'duplicate_ticket_type')
      .default([]),
    version: versionSchema.optional(),
  })
  .refine(({ startsAt, endsAt }) => !(Date.parse(endsAt) <= Date.parse(startsAt)), {
    path: ['endsAt'],
    message: 'end_before_start',
  });

export const eventDuplicationSchema = z.object({ startsAt: instantSchema });

export const staffEventSchema = eventSchema.extend({
  capacity: z.int().nullable(),
  sold: z.int(),
  isDraft: z.boolean(),
  // An event with orders can be neither deleted nor turned back into a draft.
  hasOrders: z.boolean(),
  version: versionSchema,
});

/** `upcoming` lists the earliest event first; every other list the latest. */
export const staffEventQuerySchema = createPageQuerySchema().extend({
  q: searchQuerySchema.optional(),
  state: z.enum(['upcoming', 'past', 'draft', 'cancelled']).optional(),
  category: categorySchema.optional(),
});

/** What cancelling an event would do, or has done. `orderCount` counts the paid orders. */
export const cancellationSchema = z.object({
  orderCount: z.int(),
  pendingOrderCount: z.int(),
  ticketCount: z.int(),
  refundHuf: z.int(),
});

/** The unsold part of an event's total capacity, or `null` if it has none. */
const getSharedRemainingCount = ({ capacity, sold }) =>
  capacity === null ? null : capacity - sold;

/** Derives `status` and every `remainingCount` from the `capacity` and `sold` counters. */
export function deriveAvailability(event) {
  const remainingCount = getSharedRemainingCount(event);
  const ticketTypes = event.ticketTypes.map((ticketType) => ({
    ...ticketType,
    remainingCount: Math.min(ticketType.capacity - ticketType.sold, remainingCount ?? Infinity),
  }));
  const isSoldOut = ticketTypes.length > 0 && ticketTypes.every((type) => !type.remainingCount);
  const activeStatus = isSoldOut ? 'sold_out' : 'scheduled';
  const status = event.isCancelled ? 'cancelled' : activeStatus;
  return { ...event, status, remainingCount, ticketTypes };
}

export const hasEventEnded = (event, now) => Date.parse(event.endsAt) <= new Date(now).getTime();

/** Whether sales are open, whatever the number of remaining seats. */
export const isEventOnSale = (event, now) => !event.isCancelled && !hasEventEnded(event, now);

export const isFreeEntry = (event) => event.ticketTypes.length === 0;

/** The lowest price that can still be bought, or the lowest of all once sold out; 0 for free entry. */
export function getLowestPriceHuf({ ticketTypes }) {
  const availableTypes = ticketTypes.filter(({ remainingCount }) => remainingCount > 0);
  const prices = (availableTypes.length > 0 ? availableTypes : ticketTypes).map(
    ({ priceHuf }) => priceHuf,
  );
  return prices.length > 0 ? Math.min(...prices) : 0;
}
