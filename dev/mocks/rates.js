export function createRatesMock() {
  return { getEnvironment: () => ({}), registerRoutes() {} };
}
