import {
  HOUR_MS,
  addCalendarDays,
  resolveLocalDateTime,
  toCalendarDate,
} from '@kapualj/domain/budapest-time';
import { eventInputSchema } from '@kapualj/domain/events';
import { sql } from '@kapualj/server/database/sql';
import { createEvent } from '@kapualj/server/events/edit-event';
import { storeCoverArt } from './cover-art.js';
import { SAMPLE_EVENTS } from './event-list.js';
import { seedOrders } from './orders.js';

export function getEventTimes(clock, { schedule: [dayOffset, time, hours], extraDayCount = 0 }) {
  const getStartMs = (dayCount) => {
    const date = addCalendarDays(toCalendarDate(clock.now()), dayCount);
    return resolveLocalDateTime(`${date}T${time}`)[0].getTime();
  };
  return {
    startsAt: new Date(getStartMs(dayOffset)).toISOString(),
    endsAt: new Date(getStartMs(dayOffset + extraDayCount) + hours * HOUR_MS).toISOString(),
  };
}

export async function seedEvents(context) {
  const venues = await context.database.queryRows(sql`
    SELECT id, name FROM places WHERE name = ANY (${SAMPLE_EVENTS.map(({ venueName }) => venueName)})`);
  const covers = await Promise.all(
    SAMPLE_EVENTS.map(({ cover }) => storeCoverArt(context, ...cover)),
  );
  const events = [];
  for (const [index, sample] of SAMPLE_EVENTS.entries()) {
    const input = eventInputSchema.parse({
      ...sample,
      ...getEventTimes(context.clock, sample),
      placeId: venues.find(({ name }) => name === sample.venueName).id,
      imageUrl: covers[index].imageUrl,
    });
    events.push(await createEvent(context, input));
  }
  await seedOrders(context, events);
}
