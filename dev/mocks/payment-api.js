import { addRefund, getChargedHuf, getRefundedHuf } from './payment-ledger.js';
import {
  formatErrorResponse,
  formatRefundTransaction,
  formatStartResponse,
  formatStateResponse,
  refundRequestSchema,
  startRequestSchema,
} from './payment-wire-format.js';

export const MOCK_POS_KEY = 'mock-pos-key';

const RATE_LIMIT_WINDOW_MS = 5000;
const MAX_QUERIES_PER_WINDOW = 2;

const createSuccess = (body) => ({ status: 200, body });

const createFailure = (request, errorCode, status = 400) => ({
  status,
  body: formatErrorResponse(request, errorCode),
});

function startPayment({ ledger, callbacks, getBaseUrl }, request) {
  const { data } = startRequestSchema.safeParse(request.body);
  if (!data) return createFailure(request, 'ModelValidationError');
  const payment = ledger.addPayment({
    requestId: data.PaymentRequestId,
    posTransactionId: data.Transactions[0].POSTransactionId,
    amountHuf: data.Transactions[0].Total,
    items: data.Transactions[0].Items,
    redirectUrl: data.RedirectUrl,
    callbackUrl: data.CallbackUrl,
    validUntilMs: Date.now() + data.PaymentWindow,
  });
  callbacks.scheduleExpiry(payment);
  return createSuccess(formatStartResponse(payment, `${getBaseUrl()}/Pay?id=${payment.id}`));
}

function getPaymentState({ ledger }, request) {
  const payment = ledger.findPayment(request.params.id);
  if (!payment) return createFailure(request, 'NotExistingPaymentId');
  const nowMs = performance.now();
  payment.queryTimesMs = payment.queryTimesMs.filter((ms) => nowMs - ms < RATE_LIMIT_WINDOW_MS);
  if (payment.queryTimesMs.length >= MAX_QUERIES_PER_WINDOW) {
    return { status: 429, body: { Message: 'Too many requests' } };
  }
  payment.queryTimesMs.push(nowMs);
  return createSuccess(formatStateResponse(payment));
}

function findRefundErrorCode(payment, { TransactionId, AmountToRefund }) {
  if (!payment) return 'NotExistingPaymentId';
  if (payment.status !== 'Succeeded') return 'PaymentStatusNotValid';
  if (TransactionId !== payment.transactionId) return 'InvalidTransactionType';
  if (AmountToRefund > getChargedHuf(payment) - getRefundedHuf(payment)) {
    return 'AmountToRefundIsGreaterThanTransactionAmount';
  }
  return null;
}

function refundPayment({ ledger, callbacks, takeRefundRefusal }, request) {
  const { data } = refundRequestSchema.safeParse(request.body);
  if (!data) return createFailure(request, 'ModelValidationError');
  const payment = ledger.findPayment(data.PaymentId);
  const [transaction] = data.TransactionsToRefund;
  const errorCode = findRefundErrorCode(payment, transaction) ?? takeRefundRefusal();
  if (errorCode) return createFailure(request, errorCode);
  const refund = addRefund(payment, transaction.AmountToRefund);
  callbacks.sendCallback(payment);
  return createSuccess({
    PaymentId: payment.id,
    RefundedTransactions: [formatRefundTransaction(payment, refund)],
    Errors: [],
  });
}

const isAuthenticated = ({ method, headers, body }) =>
  headers['x-pos-key'] === MOCK_POS_KEY && (method === 'GET' || body?.POSKey === MOCK_POS_KEY);

/** The Barion Smart Gateway routes that the server calls. */
export function registerPaymentApi(app, service) {
  const responsesByRequest = new Map();

  /** An identical Idempotency-Key and payload repeat the first response. */
  function runIdempotently(operation, request) {
    const idempotencyKey = request.headers['idempotency-key'];
    if (!idempotencyKey || !service.isIdempotencyEnforced) return operation(service, request);
    const requestKey = `${idempotencyKey} ${JSON.stringify(request.body)}`;
    if (!responsesByRequest.has(requestKey)) {
      responsesByRequest.set(requestKey, operation(service, request));
    }
    return responsesByRequest.get(requestKey);
  }

  const createHandler = (operation) => (request, reply) => {
    const { status, body } = isAuthenticated(request)
      ? runIdempotently(operation, request)
      : createFailure(request, 'AuthenticationFailed', 401);
    return reply.code(status).send(body);
  };

  app.post('/v2/Payment/Start', createHandler(startPayment));
  app.get('/v4/Payment/:id/PaymentState', createHandler(getPaymentState));
  app.post('/v2/Payment/Refund', createHandler(refundPayment));
}
