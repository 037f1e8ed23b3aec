import { z } from 'zod';
import { getRefundedHuf } from './payment-ledger.js';

const MIN_TOTAL_HUF = 10;
const FEE_RATE = 0.01;

const itemSchema = z
  .object({
    Name: z.string().min(1),
    Description: z.string().min(1),
    Unit: z.string().min(1),
    Quantity: z.number().positive(),
    UnitPrice: z.int(),
    ItemTotal: z.int(),
  })
  .refine((item) => item.Quantity * item.UnitPrice === item.ItemTotal);

export const startRequestSchema = z.object({
  PaymentType: z.literal('Immediate'),
  FundingSources: z.tuple([z.literal('All')]),
  Currency: z.literal('HUF'),
  Locale: z.enum(['hu-HU', 'en-US']),
  GuestCheckOut: z.boolean(),
  PaymentRequestId: z.string().min(1).max(100),
  PaymentWindow: z.iso
    .time({ precision: 0 })
    .prefault('00:30:00')
    .transform((time) => Date.parse(`1970-01-01T${time}Z`))
    .pipe(z.number().min(60_000)),
  RedirectUrl: z.url(),
  CallbackUrl: z.url(),
  Transactions: z.tuple([
    z.object({
      POSTransactionId: z.string().min(1),
      Payee: z.email(),
      Total: z.int().min(MIN_TOTAL_HUF),
      Items: z.array(itemSchema).min(1),
    }),
  ]),
});

export const refundRequestSchema = z.object({
  PaymentId: z.string(),
  TransactionsToRefund: z.tuple([
    z.object({
      TransactionId: z.string(),
      POSTransactionId: z.string(),
      AmountToRefund: z.int().positive(),
    }),
  ]),
});

const formatTransactions = (payment) => [
  {
    TransactionId: payment.feeTransactionId,
    POSTransactionId: null,
    TransactionType: 'GatewayFee',
    Status: payment.status,
    Total: Math.round(payment.amountHuf * FEE_RATE),
    RelatedId: null,
  },
  {
    TransactionId: payment.transactionId,
    POSTransactionId: payment.posTransactionId,
    TransactionType: 'CardPayment',
    Status: payment.status,
    Total: payment.amountHuf,
    RelatedId: null,
  },
  ...payment.refunds.map((refund) => formatRefundTransaction(payment, refund)),
];

export const formatRefundTransaction = (payment, { transactionId, amountHuf }) => ({
  TransactionId: transactionId,
  POSTransactionId: payment.posTransactionId,
  TransactionType: amountHuf > 0 ? 'RefundToBankCard' : 'StornoUnSuccessfulRefundToBankCard',
  Status: 'Succeeded',
  Total: Math.abs(amountHuf),
  RelatedId: payment.transactionId,
});

export const formatStartResponse = (payment, gatewayUrl) => ({
  PaymentId: payment.id,
  PaymentRequestId: payment.requestId,
  Status: payment.status,
  GatewayUrl: gatewayUrl,
  Transactions: formatTransactions(payment).map(({ TransactionId, POSTransactionId, Status }) => ({
    TransactionId,
    POSTransactionId,
    Status,
  })),
  Errors: [],
});

export const formatStateResponse = (payment) => ({
  PaymentId: payment.id,
  PaymentRequestId: payment.requestId,
  Status: payment.status,
  Total: payment.amountHuf - getRefundedHuf(payment),
  Currency: 'HUF',
  ValidUntil: new Date(payment.validUntilMs).toISOString(),
  CompletedAt: payment.completedAt,
  FundingInformation: payment.processResult && {
    BankCard: {},
    ProcessResult: payment.processResult,
  },
  Transactions: formatTransactions(payment),
  Errors: [],
});

export const formatErrorResponse = (request, errorCode) => ({
  Errors: [
    {
      ErrorCode: errorCode,
      Title: errorCode,
      Description: errorCode,
      EndPoint: request.url,
      AuthData: request.headers['x-pos-key'],
      HappenedAt: new Date().toISOString(),
    },
  ],
});
