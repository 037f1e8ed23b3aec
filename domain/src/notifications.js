import { z } from 'zod';
import { addCalendarDays, resolveLocalDateTime, toLocalDateTime } from './budapest-time.js';
import { createListSchema, idSchema, instantSchema } from './common-schemas.js';

/** Each kind has a switch of its own in the notification preferences. */
export const NOTIFICATION_KINDS = ['report', 'event', 'order', 'reminder', 'news', 'survey'];

export const notificationPreferencesSchema = z.object({
  ...Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, z.boolean()])),
  quietHours: z.boolean(),
});

export const DEFAULT_NOTIFICATION_PREFERENCES = {
  ...Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, true])),
  quietHours: false,
};

export const notificationSchema = z.object({
  id: idSchema,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  // The app route that the message opens, such as `/reports/<id>`.
  url: z.string(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});

export const inboxSchema = createListSchema(notificationSchema).extend({ unreadCount: z.int() });

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1000}$/),
  platform: z.enum(['ios', 'android']),
});

const QUIET_HOURS = { start: '21:00', end: '07:00' };

/** Cancellations and messages about money are absent: they never wait. */
export const QUIET_HOURS_KINDS = ['report', 'reminder', 'news', 'survey'];

/** When the quiet hours that contain `instant` end, or `null` if it is outside them. */
export function getQuietHoursEnd(instant) {
  const [date, time] = toLocalDateTime(instant).split('T');
  if (time >= QUIET_HOURS.end && time < QUIET_HOURS.start) return null;
  const endDate = time < QUIET_HOURS.end ? date : addCalendarDays(date, 1);
  return resolveLocalDateTime(`${endDate}T${QUIET_HOURS.end}`)[0];
}
