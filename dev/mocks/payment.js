import { z } from 'zod';
import { MOCK_POS_KEY, registerPaymentApi } from './payment-api.js';
import { createCallbackSender } from './payment-callbacks.js';
import { createPaymentLedger } from './payment-ledger.js';
import { registerPaymentSheet } from './payment-sheet.js';

const refusalSchema = z.object({
  count: z.int().min(0).max(100_000).default(1),
  skipCount: z.int().min(0).max(100_000).default(0),
  errorCode: z.string().default('TooLowBalanceToMakeRefund'),
});

const callbackControlSchema = z.object({ delaysMs: z.array(z.int().nonnegative()).default([0]) });

/** Barion's Smart Gateway. It keeps real time, so a payment can succeed after its order expired. */
export function createPaymentMock({ getBaseUrl }) {
  const ledger = createPaymentLedger();
  const callbacks = createCallbackSender();
  let refundErrorCodes = [];
  const service = {
    ledger,
    callbacks,
    getBaseUrl,
    isIdempotencyEnforced: true,
    takeRefundRefusal: () => refundErrorCodes.shift(),
  };

  /** After `skipCount` more refunds, refuses the next `count` with `errorCode`. */
  function refuseRefunds(options = {}) {
    const { count, skipCount, errorCode } = refusalSchema.parse(options);
    refundErrorCodes = [...Array(skipCount).fill(null), ...Array(count).fill(errorCode)];
  }

  return {
    refuseRefunds,
    expireOpenPayments: ledger.expireOpenPayments,
    listPayments: ledger.listPayments,
    setCallbackDelays: callbacks.setCallbackDelays,
    sendCallback: callbacks.sendCallback,
    /** The mutable record behind a `paymentUrl`, for the functions of payment-ledger.js. */
    findPayment: (paymentUrl) => ledger.findPayment(new URL(paymentUrl).searchParams.get('id')),
    /** Barion does not confirm that it enforces Idempotency-Key, so both cases are tested. */
    setIdempotencyEnforced(isEnforced) {
      service.isIdempotencyEnforced = isEnforced;
    },

    getEnvironment: () => ({
      PAYMENT_URL: getBaseUrl(),
      PAYMENT_POS_KEY: MOCK_POS_KEY,
      PAYMENT_PAYEE: 'penztar@example.com',
    }),
    registerRoutes(app) {
      registerPaymentApi(app, service);
      registerPaymentSheet(app, service);
      app.addHook('onClose', async () => callbacks.stop());
    },
    registerControlRoutes(app) {
      app.get('/payments', async () => ({ items: ledger.listPayments() }));
      app.post('/refund-refusals', async ({ body }, reply) => {
        refuseRefunds(body);
        return reply.code(204).send();
      });
      app.post('/payment-callbacks', async ({ body }, reply) => {
        const { delaysMs } = callbackControlSchema.parse(body ?? {});
        callbacks.setCallbackDelays(() => delaysMs);
        return reply.code(204).send();
      });
    },
  };
}
