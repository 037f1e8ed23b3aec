import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isPaymentOpen } from './payment-ledger.js';

const RETRY_DELAYS_MS = [2000, 6000, 18_000, 54_000, 162_000];

/** Sends Barion's callbacks and expires its payments, in real time. */
export function createCallbackSender() {
  const stopController = new AbortController();
  const { signal } = stopController;
  setMaxListeners(0, signal);
  let getDelaysMs = null;

  /** Runs `action` after `delayMs`, unless the mock stops first. */
  const scheduleAction = (delayMs, action) =>
    void sleep(delayMs, undefined, { signal, ref: false }).then(action, () => {});

  async function deliverCallback(payment, retryIndex = 0) {
    const url = new URL(payment.callbackUrl);
    url.searchParams.set('paymentId', payment.id);
    const body = new URLSearchParams({ PaymentId: payment.id });
    const isAccepted = await fetch(url, { method: 'POST', body })
      .then((response) => response.text().then(() => response.status === 200))
      .catch(() => false);
    if (!isAccepted && retryIndex < RETRY_DELAYS_MS.length) {
      scheduleAction(RETRY_DELAYS_MS[retryIndex], () => deliverCallback(payment, retryIndex + 1));
    }
  }

  /** Resolves once the deliveries without a delay have been answered. */
  async function sendCallback(payment) {
    if (!payment.callbackUrl) return;
    await Promise.all(
      (getDelaysMs?.() ?? [0]).map((delayMs) =>
        delayMs > 0
          ? scheduleAction(delayMs, () => deliverCallback(payment))
          : deliverCallback(payment),
      ),
    );
  }

  return {
    sendCallback,
    scheduleExpiry: (payment) =>
      scheduleAction(payment.validUntilMs - Date.now(), async () => {
        if (!isPaymentOpen(payment)) return;
        payment.status = 'Expired';
        await sendCallback(payment);
      }),
    /**
     * `getDelays()` lists the delays in ms with which a callback is delivered: `[]` drops it,
     * `[0, 0]` repeats it. `null` restores a single immediate delivery.
     */
    setCallbackDelays(getDelays) {
      getDelaysMs = getDelays;
    },
    stop: () => stopController.abort(),
  };
}
