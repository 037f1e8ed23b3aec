/** The exports of dev/testing, such as `createTestEvent`, loaded outside Jest's module sandbox. */
export const { testHost } = globalThis;

/**
 * The real server and the mock services, on a new database for each test of the calling file. Takes
 * the options of `startTestBackend`, and `isSeeded: false` to start without the sample district.
 */
export function setUpBackend({ isSeeded = true, ...options } = {}) {
  const backend = {};
  beforeEach(async () => {
    const templateUrl = isSeeded ? process.env.TEMPLATE_DATABASE_URL : undefined;
    Object.assign(backend, await testHost.startTestBackend({ templateUrl, ...options }));
  });
  afterEach(() => backend.stop?.());
  return backend;
}
