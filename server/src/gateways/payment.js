import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { sendGatewayRequest } from './gateway-request.js';
import {
  GATEWAY,
  assertRefundConfirmed,
  getRefusalCode,
  readPaymentRef,
  readStartResponse,
  readStateResponse,
} from './payment-responses.js';

// With one wait for the rate limit, a callback is still answered within Barion's 15 s.
const TIMEOUT_MS = 9000;
// Barion answers two state queries per payment in this time.
const RATE_LIMIT_WINDOW_MS = 5000;
const MIN_PAYMENT_WINDOW_MS = MINUTE_MS;

const getReference = ({ orderId, paymentId }) => `${orderId}_${paymentId}`;

const formatPaymentWindow = (windowMs) =>
  new Date(Math.max(windowMs, MIN_PAYMENT_WINDOW_MS)).toISOString().slice(11, 19);

const buildStartRequest = (payee, payment) => ({
  PaymentType: 'Immediate',
  FundingSources: ['All'],
  Currency: 'HUF',
  Locale: 'hu-HU',
  GuestCheckOut: true,
  PaymentRequestId: getReference(payment),
  PaymentWindow: formatPaymentWindow(payment.windowMs),
  RedirectUrl: payment.returnUrl,
  CallbackUrl: payment.callbackUrl,
  Transactions: [
    {
      POSTransactionId: getReference(payment),
      Payee: payee,
      Total: payment.amountHuf,
      Items: payment.items.map(({ name, qty, priceHuf }) => ({
        Name: payment.title,
        Description: name,
        Unit: 'db',
        Quantity: qty,
        UnitPrice: priceHuf,
        ItemTotal: qty * priceHuf,
      })),
    },
  ],
});

/**
 * The Barion Smart Gateway. A `payment` is `{orderId, paymentId, amountHuf}` and, once started, its
 * `paymentRef` and `transactionRef`. A GatewayError means that the outcome is unknown.
 */
export function createPaymentGateway({ url, posKey, payee }) {
  const headers = { 'x-pos-key': posKey };

  const postJson = (path, idempotencyKey, body) =>
    sendGatewayRequest(GATEWAY, `${url}${path}`, {
      method: 'POST',
      headers: {
        ...headers,
        'content-type': 'application/json',
        'idempotency-key': idempotencyKey,
      },
      body: JSON.stringify({ POSKey: posKey, ...body }),
      timeoutMs: TIMEOUT_MS,
    });

  const requestState = ({ paymentRef }) =>
    sendGatewayRequest(GATEWAY, `${url}/v4/Payment/${paymentRef}/PaymentState`, {
      headers,
      timeoutMs: TIMEOUT_MS,
    });

  /** Resolves to `{status, amountHuf, refundedHuf, hasReversedRefund, completedAt}`. */
  async function getPaymentState(payment) {
    let response = await requestState(payment);
    if (response.status === 429) {
      await sleep(RATE_LIMIT_WINDOW_MS);
      response = await requestState(payment);
    }
    return readStateResponse(response, getReference(payment), payment.transactionRef);
  }

  return {
    getPaymentState,
    readPaymentRef,

    /**
     * `payment` also has `{title, items, windowMs, returnUrl, callbackUrl}`. Resolves to
     * `{paymentRef, transactionRef, paymentUrl}`.
     */
    async startPayment(payment) {
      const body = buildStartRequest(payee, payment);
      const response = await postJson('/v2/Payment/Start', payment.paymentId, body);
      return readStartResponse(response, getReference(payment));
    },

    /** Refunds the whole payment. Resolves to `{failure}`, which is `null` once the money is back. */
    async refundPayment(payment, idempotencyKey) {
      const response = await postJson('/v2/Payment/Refund', idempotencyKey, {
        PaymentId: payment.paymentRef,
        TransactionsToRefund: [
          {
            TransactionId: payment.transactionRef,
            POSTransactionId: getReference(payment),
            AmountToRefund: payment.amountHuf,
          },
        ],
      });
      const refusalCode = getRefusalCode(response);
      if (refusalCode === 'TooLowBalanceToMakeRefund') return { failure: 'insufficient_balance' };
      if (refusalCode) {
        // An earlier request, or someone in Barion's own back office, may have refunded it.
        const { refundedHuf } = await getPaymentState(payment);
        return { failure: refundedHuf >= payment.amountHuf ? null : 'refused' };
      }
      assertRefundConfirmed(response, payment.amountHuf);
      return { failure: null };
    },
  };
}
