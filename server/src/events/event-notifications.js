import { DAY_MS } from '@kapualj/domain/budapest-time';
import { formatDateTime } from '@kapualj/domain/format';
import { getInstantFromNow } from '../clock.js';
import { sql } from '../database/sql.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { EVENT_SUMMARY_COLUMNS } from './event-store.js';

const selectTicketHolders = (eventId) => sql`
  SELECT user_id FROM orders WHERE event_id = ${eventId} AND status = 'paid' AND voided_at IS NULL`;

const formatOccasion = ({ startsAt, place }) => `${formatDateTime(startsAt)}, ${place.name}`;

export const notifyEventMoved = (transaction, context, event) =>
  createNotifications(transaction, context, {
    recipients: selectTicketHolders(event.id),
    kind: 'event',
    title: `Változás: ${event.title}`,
    body: `Az esemény időpontja és helyszíne mostantól: ${formatOccasion(event)}. Jegyei érvényesek maradnak.`,
    url: `/events/${event.id}`,
  });

/** Call before the tickets are voided. */
export const notifyEventCancelled = (transaction, context, event) =>
  createNotifications(transaction, context, {
    recipients: selectTicketHolders(event.id),
    kind: 'event',
    title: `Elmarad: ${event.title}`,
    body: `Az esemény (${formatDateTime(event.startsAt)}) elmarad. Jegyeit érvénytelenítettük; ha fizetett értük, az árukat visszatérítjük.`,
    url: `/events/${event.id}`,
  });

/** Reminds ticket holders a day before the start, except those who ordered since then. */
export const sendEventReminders = (context) =>
  context.database.runInTransaction(async (transaction) => {
    const events = await transaction.queryRows(sql`
      UPDATE events SET reminded_starts_at = starts_at
      WHERE starts_at > ${context.clock.now()}
        AND starts_at <= ${getInstantFromNow(context.clock, DAY_MS)}
        AND reminded_starts_at IS DISTINCT FROM starts_at
      RETURNING ${EVENT_SUMMARY_COLUMNS}`);
    for (const event of events) {
      const dueAt = new Date(Date.parse(event.startsAt) - DAY_MS);
      await createNotifications(transaction, context, {
        recipients: sql`${selectTicketHolders(event.id)} AND created_at < ${dueAt}`,
        kind: 'reminder',
        title: `Emlékeztető: ${event.title}`,
        body: `${formatOccasion(event)}. Jegyeit internetkapcsolat nélkül is felmutathatja.`,
        url: '/tickets',
      });
    }
  });
