import { listDevices } from './device-store.js';
import { deleteOldNotifications, listAllNotifications } from './inbox-store.js';
import { sendDuePushMessages } from './push-delivery.js';
import { registerNotificationRoutes } from './routes.js';

export const notificationsFeature = {
  routes: [registerNotificationRoutes],
  tasks: [
    { name: 'send_push_messages', cron: '* * * * *', run: sendDuePushMessages },
    { name: 'delete_old_notifications', cron: '20 2 * * *', run: deleteOldNotifications },
  ],
  exportUserData: async (context, userId) => ({
    devices: await listDevices(context.database, userId),
    notifications: await listAllNotifications(context, userId),
  }),
};
