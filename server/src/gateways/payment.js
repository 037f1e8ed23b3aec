import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { GatewayError, parseGatewayJson, sendGatewayRequest } from './gateway-request.js';
import {
  createRefundResponseSchema,
  createStartResponseSchema,
  createStateResponseSchema,
  errorCodesSchema,
  notificationQuerySchema,
} from './payment-responses.js';

const GATEWAY = 'payment';
// With one wait for the rate limit, a callback is still answered within Barion's 15 s.
const TIMEOUT_MS = 9000;
// Barion answers two state queries per payment in this time.
const RATE_LIMIT_WINDOW_MS = 5000;
const MIN_PAYMENT_WINDOW_MS = MINUTE_MS;
// After these, a request may have been carried out or may succeed later.
const INCONCLUSIVE_STATUSES = [408, 409, 429];

const getReference = ({ orderId, paymentId }) => `${orderId}_${paymentId}`;

const formatPaymentWindow = (windowMs) =>
  new Date(Math.max(windowMs, MIN_PAYMENT_WINDOW_MS)).toISOString().slice(11, 19);

/** The reason why Barion did not carry out a request, or `null`. Errors also come with status 200. */
function getErrorCode(response) {
  const [errorCode] = parseGatewayJson(GATEWAY, response, errorCodesSchema);
  return errorCode ?? (response.ok ? null : `status ${response.status}`);
}

function parseSuccess(response, schema) {
  const errorCode = getErrorCode(response);
  if (errorCode) throw new GatewayError(GATEWAY, `request failed (${errorCode})`);
  return parseGatewayJson(GATEWAY, response, schema);
}

function getRefusalCode(response) {
  if (response.status >= 500 || INCONCLUSIVE_STATUSES.includes(response.status)) return null;
  const errorCode = getErrorCode(response);
  return errorCode === 'InternalServerError' ? null : errorCode;
}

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
    const schema = createStateResponseSchema(getReference(payment), payment.transactionRef);
    return parseSuccess(response, schema);
  }

  return {
    getPaymentState,

    /** The `paymentRef` in the query of a callback or a redirect, or `undefined`. */
    readPaymentRef: (query) => notificationQuerySchema.safeParse(query).data,

    /**
     * `payment` also has `{title, items, windowMs, returnUrl, callbackUrl}`. Resolves to
     * `{paymentRef, transactionRef, paymentUrl}`.
     */
    async startPayment(payment) {
      const body = buildStartRequest(payee, payment);
      const response = await postJson('/v2/Payment/Start', payment.paymentId, body);
      return parseSuccess(response, createStartResponseSchema(getReference(payment)));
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
      parseSuccess(response, createRefundResponseSchema(payment.amountHuf));
      return { failure: null };
    },
  };
}
