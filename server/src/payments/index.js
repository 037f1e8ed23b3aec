import { CHECK_PAYMENT_TASK, checkPayment, enqueueDuePaymentChecks } from './check-payment.js';
import { catchGatewayError } from './payment-gateway.js';
import { registerPaymentRoutes } from './routes.js';

export const paymentsFeature = {
  routes: [registerPaymentRoutes],
  tasks: [
    {
      name: 'reconcile_payments',
      cron: '* * * * *',
      workerPool: 'payments',
      run: (context) => enqueueDuePaymentChecks(context),
    },
    {
      name: CHECK_PAYMENT_TASK,
      workerPool: 'payments',
      run: (context, { id }) => catchGatewayError(context, checkPayment(context, id)),
    },
  ],
};
