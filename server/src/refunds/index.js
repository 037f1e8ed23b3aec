import { SEND_REFUND_TASK, enqueueDueRefunds } from './create-refunds.js';
import { sendRefund } from './send-refund.js';
import { registerRefundStaffRoutes } from './staff-routes.js';

export const refundsFeature = {
  staffRoutes: [registerRefundStaffRoutes],
  tasks: [
    { name: 'send_due_refunds', cron: '* * * * *', workerPool: 'payments', run: enqueueDueRefunds },
    { name: SEND_REFUND_TASK, workerPool: 'payments', run: sendRefund },
  ],
};
