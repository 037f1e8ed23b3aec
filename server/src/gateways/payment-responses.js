import { z } from 'zod';
import { GatewayError, parseGatewayJson } from './gateway-request.js';

export const GATEWAY = 'payment';

// Every other status belongs to a payment that can still succeed.
const FINAL_STATUSES = {
  Succeeded: 'succeeded',
  Canceled: 'cancelled',
  Failed: 'cancelled',
  Expired: 'expired',
};
const REFUND_TYPES = ['Refund', 'RefundToBankCard'];
const REVERSAL_TYPES = ['StornoUnSuccessfulRefundToBankCard'];
const UNSUCCESSFUL_TRANSACTION_STATUSES = ['Failed', 'Rejected'];
// After these, a request may have been carried out or may succeed later.
const INCONCLUSIVE_HTTP_STATUSES = [408, 409, 429];

const transactionSchema = z.object({
  TransactionId: z.string(),
  POSTransactionId: z.string().nullish(),
  TransactionType: z.string().optional(),
  RelatedId: z.string().nullish(),
  Status: z.string().optional(),
  Total: z.number().optional(),
});

// Only the codes are read, because another member of an error echoes the POSKey.
const errorsSchema = z.object({ Errors: z.array(z.object({ ErrorCode: z.string() })).nullish() });

const notificationQuerySchema = z.object({ paymentId: z.string().regex(/^[\w-]{1,100}$/) });

const startSchema = z.object({
  PaymentId: z.string(),
  GatewayUrl: z.url({ protocol: /^https?$/ }),
  Transactions: z.array(transactionSchema),
});

const stateSchema = z.object({
  PaymentRequestId: z.string(),
  Currency: z.literal('HUF'),
  Status: z.string(),
  // A timestamp without a zone is ambiguous, so it counts as absent.
  CompletedAt: z.iso.datetime({ offset: true }).nullable().catch(null),
  FundingInformation: z.object({ ProcessResult: z.string().nullish() }).nullish(),
  Transactions: z.array(transactionSchema),
});

const refundSchema = z.object({ RefundedTransactions: z.array(transactionSchema) });

const isEffective = ({ Status }) => !UNSUCCESSFUL_TRANSACTION_STATUSES.includes(Status);

// A GUID comes with or without hyphens.
const normalizeGuid = (guid) => guid?.replaceAll('-', '').toLowerCase();

/** The reason why Barion did not carry out a request, or `null`. Errors also come with status 200. */
function getErrorCode(response) {
  const { Errors } = parseGatewayJson(GATEWAY, response, errorsSchema);
  return Errors?.[0]?.ErrorCode ?? (response.ok ? null : `status ${response.status}`);
}

/** The error code of a request that was certainly not carried out, otherwise `null`. */
export function getRefusalCode(response) {
  if (response.status >= 500 || INCONCLUSIVE_HTTP_STATUSES.includes(response.status)) return null;
  const errorCode = getErrorCode(response);
  return errorCode === 'InternalServerError' ? null : errorCode;
}

function assertResponse(condition, problem) {
  if (!condition) throw new GatewayError(GATEWAY, problem);
}

function parseSuccess(response, schema) {
  const errorCode = getErrorCode(response);
  assertResponse(!errorCode, `request failed (${errorCode})`);
  return parseGatewayJson(GATEWAY, response, schema);
}

/** The `paymentRef` in the query of a callback or a redirect, or `undefined`. */
export const readPaymentRef = (query) =>
  normalizeGuid(notificationQuerySchema.safeParse(query).data?.paymentId);

export function readStartResponse(response, reference) {
  const { PaymentId, GatewayUrl, Transactions } = parseSuccess(response, startSchema);
  // The list also holds fees.
  const transaction = Transactions.find(({ POSTransactionId }) => POSTransactionId === reference);
  assertResponse(transaction, 'Transactions lacks the POSTransactionId that was sent');
  return {
    paymentRef: normalizeGuid(PaymentId),
    transactionRef: transaction.TransactionId,
    paymentUrl: GatewayUrl,
  };
}

export function readStateResponse(response, reference, transactionRef) {
  const state = parseSuccess(response, stateSchema);
  assertResponse(state.PaymentRequestId === reference, 'PaymentRequestId names another payment');
  const isOwn = (guid) => normalizeGuid(guid) === normalizeGuid(transactionRef);
  // The payment's own Total decreases with each refund; its transaction's does not.
  const amountHuf = state.Transactions.find(({ TransactionId }) => isOwn(TransactionId))?.Total;
  assertResponse(
    state.Status !== 'Succeeded' || Number.isInteger(amountHuf),
    'Transactions lacks the Total of the charge',
  );
  const sumRelatedTransactions = (types) =>
    state.Transactions.filter(
      (item) => isOwn(item.RelatedId) && types.includes(item.TransactionType) && isEffective(item),
    ).reduce((totalHuf, { Total }) => totalHuf + Math.abs(Total), 0);
  const isDeclined = (state.FundingInformation?.ProcessResult ?? 'Successful') !== 'Successful';
  const reversedHuf = sumRelatedTransactions(REVERSAL_TYPES);
  return {
    status: FINAL_STATUSES[state.Status] ?? (isDeclined ? 'declined' : 'pending'),
    amountHuf,
    refundedHuf: sumRelatedTransactions(REFUND_TYPES) - reversedHuf,
    hasReversedRefund: reversedHuf > 0,
    completedAt: state.CompletedAt,
  };
}

export function assertRefundConfirmed(response, amountHuf) {
  const { RefundedTransactions } = parseSuccess(response, refundSchema);
  assertResponse(
    RefundedTransactions.some((item) => isEffective(item) && item.Total === amountHuf),
    'RefundedTransactions lacks the requested amount',
  );
}
