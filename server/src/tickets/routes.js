import { ticketListSchema } from '@kapualj/domain/tickets';
import { listUserTickets } from './ticket-store.js';

export function registerTicketRoutes(app, context) {
  // One page, so that a single response is the app's complete offline copy.
  app.get(
    '/tickets',
    { config: { access: 'resident' }, schema: { response: { 200: ticketListSchema } } },
    async ({ session }) => ({
      items: await listUserTickets(context, session.userId),
      nextCursor: null,
    }),
  );
}
