import { eventInputSchema } from '@kapualj/domain/events';
import { createFieldError } from '../http/api-error.js';
import { createEvent } from './edit-event.js';
import { getStaffEvent } from './event-store.js';

/** Copies an event, with its duration and ticket types, to a draft that begins at `startsAt`. */
export async function duplicateEvent(context, id, startsAt) {
  const { status, ...event } = await getStaffEvent(context, id);
  const durationMs = Date.parse(event.endsAt) - Date.parse(event.startsAt);
  const endsAt = new Date(Date.parse(startsAt) + durationMs).toISOString();
  const { data, error } = eventInputSchema.safeParse({ ...event, startsAt, endsAt, isDraft: true });
  if (error) throw createFieldError('startsAt', error.issues[0].message);
  return createEvent(context, data);
}
