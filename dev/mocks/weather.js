export function createWeatherMock() {
  return { getEnvironment: () => ({}), registerRoutes() {} };
}
