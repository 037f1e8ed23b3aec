import { recordHeartbeat } from '../jobs/heartbeat.js';
import { registerHealthRoutes } from './health-routes.js';
import { deleteExhaustedJobs, registerSystemStatusRoutes } from './system-status.js';

export const operationsFeature = {
  routes: [registerHealthRoutes],
  staffRoutes: [registerSystemStatusRoutes],
  tasks: [
    { name: 'record_heartbeat', cron: '* * * * *', run: recordHeartbeat },
    { name: 'delete_exhausted_jobs', cron: '30 2 * * *', run: deleteExhaustedJobs },
  ],
};
