export function createPushMock() {
  return { getEnvironment: () => ({}), registerRoutes() {} };
}
