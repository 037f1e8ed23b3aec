import { z } from 'zod';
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
  token: z.string().min(1).max(1000),
  platform: z.enum(['ios', 'android']),
});
