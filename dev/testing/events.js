import { DAY_MS, HOUR_MS } from '@kapualj/domain/budapest-time';
import { eventInputSchema } from '@kapualj/domain/events';
import { getInstantFromNow, systemClock } from '@kapualj/server/clock';
import { createEvent } from '@kapualj/server/events/edit-event';
import { invalidateEvent } from '@kapualj/server/events/seats';
import { getSuccessBody } from './http-client.js';
import { createPlaceInput, createTestPlace } from './places.js';

/**
 * A valid body for `POST /staff/events`: a two-hour concert in a week, with 100 seats at 3,500 Ft.
 * It creates a place unless `overrides` has a `placeId`.
 */
export async function createEventInput(backend, overrides = {}) {
  const startsAt = new Date(
    overrides.startsAt ?? getInstantFromNow(backend.context.clock, 7 * DAY_MS),
  );
  return {
    title: 'Próbakoncert',
    description: 'Kamarazene a nagyteremben.',
    category: 'Koncert',
    endsAt: new Date(startsAt.getTime() + 2 * HOUR_MS).toISOString(),
    placeId: overrides.placeId ?? (await createTestPlace(backend)).id,
    ticketTypes: [createTicketType()],
    ...overrides,
    startsAt: startsAt.toISOString(),
  };
}

export const createTicketType = (overrides) => ({
  name: 'Felnőtt',
  priceHuf: 3500,
  capacity: 100,
  ...overrides,
});

/** Stores an event, published by default, and returns its staff record. */
export async function createTestEvent(backend, overrides) {
  const input = eventInputSchema.parse(await createEventInput(backend, overrides));
  const event = await createEvent(backend.context, input);
  await invalidateEvent(backend.context, event.id);
  return event;
}

/** Creates a place and an event through the API of a server process, as `editor`. */
export async function postTestEvent(editor, overrides) {
  const { district } = await getSuccessBody(editor.get('/config'));
  const context = { clock: systemClock, districtMap: district };
  const place = await getSuccessBody(editor.post('/staff/places', createPlaceInput({ context })));
  const input = await createEventInput({ context }, { placeId: place.id, ...overrides });
  return getSuccessBody(editor.post('/staff/events', input));
}

/** Each ticket type's `remainingCount`, as a guest reads it. */
export async function getRemainingCounts({ guest }, event) {
  const { ticketTypes } = await getSuccessBody(guest.get(`/events/${event.id}`));
  return ticketTypes.map(({ remainingCount }) => remainingCount);
}
