import { abandonOrdersOfDeletedUser, expirePendingOrders } from './close-orders.js';
import { listUserOrders } from './order-store.js';
import { registerOrderRoutes } from './routes.js';
import { registerOrderStaffRoutes } from './staff-routes.js';

export const ordersFeature = {
  routes: [registerOrderRoutes],
  staffRoutes: [registerOrderStaffRoutes],
  tasks: [
    { name: 'expire_orders', cron: '* * * * *', workerPool: 'payments', run: expirePendingOrders },
  ],
  exportUserData: async (context, userId) => ({
    orders: await listUserOrders(context, userId),
  }),
  deleteUserData: abandonOrdersOfDeletedUser,
};
