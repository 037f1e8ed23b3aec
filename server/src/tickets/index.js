import { registerTicketRoutes } from './routes.js';
import { listUserTickets } from './ticket-store.js';

export const ticketsFeature = {
  routes: [registerTicketRoutes],
  exportUserData: async (context, userId) => ({ tickets: await listUserTickets(context, userId) }),
};
