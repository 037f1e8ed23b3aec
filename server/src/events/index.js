import { sendEventReminders } from './event-notifications.js';
import { registerEventRoutes } from './routes.js';
import { registerEventCancellationRoutes, registerEventStaffRoutes } from './staff-routes.js';

export const eventsFeature = {
  routes: [registerEventRoutes],
  staffRoutes: [registerEventStaffRoutes, registerEventCancellationRoutes],
  tasks: [{ name: 'send_event_reminders', cron: '*/5 * * * *', run: sendEventReminders }],
};
