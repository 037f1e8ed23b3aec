import { randomUUID } from 'node:crypto';
import { hasEventEnded } from '@kapualj/domain/events';
import { buildInsertValues, sql } from '../database/sql.js';
import { updateVersionedRow } from '../database/versioned-update.js';
import { ApiError, createFieldError } from '../http/api-error.js';
import { resolveImageId } from '../images/image-store.js';
import { notifyEventMoved } from './event-notifications.js';
import { getStaffEvent } from './event-store.js';
import { lockEvent } from './seats.js';

/** Runs `callback` with a context whose `database` is a transaction. */
const runInTransactionContext = (context, callback) =>
  context.database.runInTransaction((database) => callback({ ...context, database }));

const createFieldConflict = (code, field, detail) =>
  new ApiError(409, code, `${field}: ${detail}`, { errors: [{ field, message: code }] });

function assertCapacityCoversSold(field, capacity, sold) {
  if (capacity !== null && capacity < sold) {
    throw createFieldConflict('capacity_below_sold', field, `${capacity} is below sold (${sold})`);
  }
}

async function toEventRow(context, { imageUrl, ticketTypes, status, version, ...columns }) {
  const placeCount = await context.database.execute(
    sql`SELECT FROM places WHERE id = ${columns.placeId} FOR KEY SHARE`,
  );
  if (placeCount === 0) throw createFieldError('placeId', 'unknown_place');
  return { ...columns, imageId: await resolveImageId(context, imageUrl) };
}

async function upsertTicketTypes({ database }, eventId, ticketTypes) {
  for (const [sortIndex, ticketType] of ticketTypes.entries()) {
    const row = { ...ticketType, id: ticketType.id ?? randomUUID(), eventId, sortIndex };
    await database.execute(sql`
      INSERT INTO ticket_types ${buildInsertValues(row)}
      ON CONFLICT (id) DO UPDATE SET (sort_index, name, price_huf, capacity) =
        (excluded.sort_index, excluded.name, excluded.price_huf, excluded.capacity)`);
  }
}

async function replaceTicketTypes(context, storedEvent, ticketTypes) {
  for (const [index, { id, capacity }] of ticketTypes.entries()) {
    const storedType = storedEvent.ticketTypes.find((candidate) => candidate.id === id);
    if (id && !storedType) throw createFieldError(`ticketTypes.${index}.id`, 'unknown_ticket_type');
    assertCapacityCoversSold(`ticketTypes.${index}.capacity`, capacity, storedType?.sold ?? 0);
  }
  const keptIds = new Set(ticketTypes.map(({ id }) => id));
  for (const { id } of storedEvent.ticketTypes.filter((type) => !keptIds.has(type.id))) {
    const deletedCount = await context.database.execute(sql`
      DELETE FROM ticket_types
      WHERE id = ${id} AND NOT EXISTS (SELECT FROM order_items WHERE ticket_type_id = ${id})`);
    if (deletedCount === 0) {
      throw createFieldConflict('ticket_type_has_orders', 'ticketTypes', `${id} has orders`);
    }
  }
  await upsertTicketTypes(context, storedEvent.id, ticketTypes);
}

/** `input` is the output of `eventInputSchema`. */
export const createEvent = (outerContext, input) =>
  runInTransactionContext(outerContext, async (context) => {
    const row = {
      ...(await toEventRow(context, input)),
      isCancelled: input.status === 'cancelled',
    };
    const { id } = await context.database.queryRow(
      sql`INSERT INTO events ${buildInsertValues(row)} RETURNING id`,
    );
    const ticketTypes = input.ticketTypes.map((type) => ({ ...type, id: null }));
    await upsertTicketTypes(context, id, ticketTypes);
    return getStaffEvent(context, id);
  });

export const updateEvent = (outerContext, id, input) =>
  runInTransactionContext(outerContext, async (context) => {
    const { database, clock } = context;
    const storedEvent = await lockEvent(database, id);
    if (storedEvent.isCancelled) {
      throw new ApiError(409, 'event_cancelled', 'A cancelled event cannot be changed');
    }
    if (input.status === 'cancelled') {
      throw createFieldError('status', 'only POST /staff/events/:id/cancel cancels an event');
    }
    assertCapacityCoversSold('capacity', input.capacity, storedEvent.sold);
    const row = await toEventRow(context, input);
    await updateVersionedRow(database, 'events', { id, version: input.version }, row);
    await replaceTicketTypes(context, storedEvent, input.ticketTypes);
    const event = await getStaffEvent(context, id);
    if (event.isDraft && event.hasOrders) {
      throw createFieldConflict('event_has_orders', 'isDraft', 'an event with orders stays public');
    }
    const isMoved = ['startsAt', 'placeId'].some((name) => event[name] !== storedEvent[name]);
    if (isMoved && !hasEventEnded(event, clock.now())) {
      await notifyEventMoved(database, context, event);
    }
    return event;
  });

export const deleteEvent = (outerContext, id) =>
  runInTransactionContext(outerContext, async (context) => {
    await lockEvent(context.database, id);
    if ((await getStaffEvent(context, id)).hasOrders) {
      throw new ApiError(409, 'event_has_orders', 'An event with orders cannot be deleted');
    }
    await context.database.execute(sql`DELETE FROM events WHERE id = ${id}`);
  });
