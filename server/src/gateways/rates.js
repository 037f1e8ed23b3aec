export const createRatesGateway = () => ({});
