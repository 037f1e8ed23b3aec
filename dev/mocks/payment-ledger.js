import { randomUUID } from 'node:crypto';
import { findSampleOrder } from '../sample-data/order-list.js';

export const SUCCESSFUL_CARD_NUMBER = '4444888888885559';
export const DECLINED_CARD_NUMBER = '4444888888883331';

// Barion's sandbox cards. Any other number is declined.
const PROCESS_RESULTS_BY_CARD = new Map([
  [SUCCESSFUL_CARD_NUMBER, 'Successful'],
  ['4444888888884446', 'ProblemWithCard'],
  ['4444888888889999', 'LowFunds'],
  ['4444888888881111', 'LostOrStolenCard'],
  ['4444888888886664', 'FraudulentTransaction'],
  ['4444888888887779', 'CardSystemError'],
]);
const ORDER_ID_LENGTH = 36;

export const createGuid = () => randomUUID().replaceAll('-', '');

export const isPaymentOpen = ({ status }) => ['Prepared', 'Started'].includes(status);

export const getChargedHuf = ({ status, amountHuf }) => (status === 'Succeeded' ? amountHuf : 0);

/** A reversed refund is an entry with a negative amount. */
export const getRefundedHuf = ({ refunds }) =>
  refunds.reduce((totalHuf, { amountHuf }) => totalHuf + amountHuf, 0);

export function addRefund(payment, amountHuf) {
  const refund = { transactionId: createGuid(), amountHuf };
  payment.refunds.push(refund);
  return refund;
}

/** A declined card leaves the payment open. */
export function chargeCard(payment, cardNumber) {
  payment.processResult = PROCESS_RESULTS_BY_CARD.get(cardNumber.replace(/\D/g, '')) ?? 'Declined';
  const isCharged = payment.processResult === 'Successful';
  payment.status = isCharged ? 'Succeeded' : 'Started';
  payment.completedAt = isCharged ? new Date().toISOString() : null;
}

/** The mock's payments, in memory. */
export function createPaymentLedger() {
  const paymentsById = new Map();

  function addPayment(fields) {
    const payment = {
      id: createGuid(),
      transactionId: createGuid(),
      feeTransactionId: createGuid(),
      status: 'Prepared',
      processResult: null,
      completedAt: null,
      refunds: [],
      queryTimesMs: [],
      ...fields,
    };
    paymentsById.set(payment.id, payment);
    return payment;
  }

  /** The sample orders are older than the mock, and enter its ledger when one is refunded. */
  function restoreSamplePayment(id) {
    const order = findSampleOrder(id);
    if (!order) return undefined;
    const reference = `${order.id}_${order.paymentId}`;
    return addPayment({
      id,
      transactionId: id,
      requestId: reference,
      posTransactionId: reference,
      amountHuf: order.totalHuf,
      status: 'Succeeded',
      validUntilMs: Date.now(),
    });
  }

  return {
    addPayment,
    findPayment: (id) => paymentsById.get(id) ?? restoreSamplePayment(id),
    /** Ends every open payment's window now, without a callback. */
    expireOpenPayments() {
      for (const payment of [...paymentsById.values()].filter(isPaymentOpen)) {
        payment.status = 'Expired';
      }
    },
    listPayments: () =>
      [...paymentsById.values()].map((payment) => ({
        orderId: payment.requestId.slice(0, ORDER_ID_LENGTH),
        chargedHuf: getChargedHuf(payment),
        refundedHuf: getRefundedHuf(payment),
      })),
  };
}
