export const createTransportGateway = () => ({});
