export function createTransportMock() {
  return { getEnvironment: () => ({}), registerRoutes() {} };
}
