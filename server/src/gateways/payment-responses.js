import { z } from 'zod';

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

const transactionSchema = z.object({
  TransactionId: z.string(),
  POSTransactionId: z.string().nullish(),
  TransactionType: z.string().optional(),
  RelatedId: z.string().nullish(),
  Status: z.string().optional(),
  Total: z.number().optional(),
});

const isEffective = ({ Status }) => !UNSUCCESSFUL_TRANSACTION_STATUSES.includes(Status);

// A GUID comes with or without hyphens.
const normalizeGuid = (guid) => guid?.replaceAll('-', '').toLowerCase();

/** Only the codes are read, because another member of an error echoes the POSKey. */
export const errorCodesSchema = z
  .object({ Errors: z.array(z.object({ ErrorCode: z.string() })).nullish() })
  .transform(({ Errors }) => (Errors ?? []).map(({ ErrorCode }) => ErrorCode));

/** The query of a callback or of the payer's redirect, as the `paymentRef` that it names. */
export const notificationQuerySchema = z
  .object({ paymentId: z.string().regex(/^[\w-]{1,100}$/) })
  .transform(({ paymentId }) => normalizeGuid(paymentId));

export const createStartResponseSchema = (reference) =>
  z
    .object({
      PaymentId: z.string(),
      GatewayUrl: z.url({ protocol: /^https?$/ }),
      Transactions: z.array(transactionSchema),
    })
    .transform(({ PaymentId, GatewayUrl, Transactions }) => ({
      paymentRef: normalizeGuid(PaymentId),
      paymentUrl: GatewayUrl,
      // The list also holds fees.
      transactionRef: Transactions.find((item) => item.POSTransactionId === reference)
        ?.TransactionId,
    }))
    .refine(({ transactionRef }) => transactionRef);

function toPaymentState(response, transactionRef) {
  const { Status, CompletedAt, FundingInformation, Transactions } = response;
  const isOwn = (guid) => normalizeGuid(guid) === normalizeGuid(transactionRef);
  const sumRelatedTransactions = (types) =>
    Transactions.filter(
      (item) => isOwn(item.RelatedId) && types.includes(item.TransactionType) && isEffective(item),
    ).reduce((totalHuf, { Total }) => totalHuf + Math.abs(Total), 0);
  const isDeclined = (FundingInformation?.ProcessResult ?? 'Successful') !== 'Successful';
  const reversedHuf = sumRelatedTransactions(REVERSAL_TYPES);
  return {
    status: FINAL_STATUSES[Status] ?? (isDeclined ? 'declined' : 'pending'),
    // The payment's own Total decreases with each refund; its transaction's does not.
    amountHuf: Transactions.find(({ TransactionId }) => isOwn(TransactionId))?.Total,
    refundedHuf: sumRelatedTransactions(REFUND_TYPES) - reversedHuf,
    hasReversedRefund: reversedHuf > 0,
    completedAt: CompletedAt,
  };
}

export const createStateResponseSchema = (reference, transactionRef) =>
  z
    .object({
      PaymentRequestId: z.literal(reference),
      Currency: z.literal('HUF'),
      Status: z.string(),
      // A timestamp without a zone is ambiguous, so it counts as absent.
      CompletedAt: z.iso.datetime({ offset: true }).nullable().catch(null),
      FundingInformation: z.object({ ProcessResult: z.string().nullish() }).nullish(),
      Transactions: z.array(transactionSchema),
    })
    .transform((response) => toPaymentState(response, transactionRef))
    .refine(({ status, amountHuf }) => status !== 'succeeded' || Number.isInteger(amountHuf));

export const createRefundResponseSchema = (amountHuf) =>
  z.object({
    RefundedTransactions: z
      .array(transactionSchema)
      .refine((items) => items.some((item) => isEffective(item) && item.Total === amountHuf)),
  });
