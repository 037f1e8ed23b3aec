import { deleteUnusedTransportData } from './load-transport-data.js';
import { registerTransportRoutes } from './routes.js';

export const transportFeature = {
  routes: [registerTransportRoutes],
  tasks: [
    { name: 'delete_unused_transport_data', cron: '*/15 * * * *', run: deleteUnusedTransportData },
  ],
};
