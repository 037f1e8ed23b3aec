import { sendEventReminders } from './event-notifications.js';
import { registerEventRoutes } from './routes.js';
import {
  registerEventCancellationRoutes,
  registerEventEditingRoutes,
  registerEventReadingRoutes,
} from './staff-routes.js';

export const eventsFeature = {
  routes: [registerEventRoutes],
  staffRoutes: [
    registerEventReadingRoutes,
    registerEventEditingRoutes,
    registerEventCancellationRoutes,
  ],
  tasks: [{ name: 'send_event_reminders', cron: '*/5 * * * *', run: sendEventReminders }],
};
