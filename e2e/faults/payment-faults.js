const FAULT_PATHS = ['Start', 'PaymentState', 'Refund'];
const FAULT_MODES = ['fail', 'drop_response', 'delay', 'stall'];

/** Drops, repeats and reorders callbacks, and decides whether idempotency keys are honoured. */
export function configurePaymentMock(paymentMock, random) {
  paymentMock.setIdempotencyEnforced(random.drawItem([true, false]));
  paymentMock.setCallbackDelays(() =>
    Array.from({ length: random.drawItem([0, 1, 1, 3]) }, () => random.drawItem([1, 1, 100, 2000])),
  );
}

/** Queues one more round of every fault on every route of the payment service. */
export function addPaymentFaults(paymentMock, random) {
  for (const path of FAULT_PATHS) {
    for (const mode of FAULT_MODES) {
      paymentMock.addFault({
        mode,
        path,
        count: mode === 'stall' ? 1 : random.drawInteger(1, 4),
        skipCount: random.drawInteger(0, 10),
        delayMs: random.drawInteger(100, 2000),
        status: random.drawItem([500, 502, 503]),
      });
    }
  }
  paymentMock.refuseRefunds({ skipCount: random.drawInteger(0, 5) });
}
