export function createPaymentMock() {
  return { getEnvironment: () => ({}), registerRoutes() {} };
}
