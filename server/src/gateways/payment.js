export const createPaymentGateway = () => ({});
