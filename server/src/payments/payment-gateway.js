import { GatewayError } from '../gateways/gateway-request.js';

/** Orders and refunds can outlive the payment settings; they then wait as during an outage. */
export function getPaymentGateway({ gateways }) {
  if (!gateways.payment) throw new GatewayError('payment', 'PAYMENT_URL is not set');
  return gateways.payment;
}

/** Awaits `promise`. A GatewayError is logged and gives `null`; any other error is thrown. */
export const catchGatewayError = ({ logger }, promise) =>
  promise.catch((error) => {
    if (!(error instanceof GatewayError)) throw error;
    logger.warn({ err: error }, 'Payment service call failed and will be retried');
    return null;
  });
