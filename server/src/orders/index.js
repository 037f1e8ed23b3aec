import { sql } from '../database/sql.js';
import { abandonOrdersOfDeletedUser, expirePendingOrders } from './close-orders.js';
import { findOrders } from './order-store.js';
import { registerOrderRoutes } from './routes.js';
import { registerOrderStaffRoutes } from './staff-routes.js';

export const ordersFeature = {
  routes: [registerOrderRoutes],
  staffRoutes: [registerOrderStaffRoutes],
  tasks: [
    { name: 'expire_orders', cron: '* * * * *', workerPool: 'payments', run: expirePendingOrders },
  ],
  exportUserData: async ({ database }, userId) => ({
    orders: await findOrders(database, sql`user_id = ${userId}`),
  }),
  deleteUserData: abandonOrdersOfDeletedUser,
};
