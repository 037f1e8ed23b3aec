import { startTestBackend } from '@kapualj/dev/testing/test-backend';
import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './app-driver.js';
import { recordConsoleProblems } from './console-problems.js';

export { expect };

export const test = baseTest.extend({
  /** With `test.use({isSeeded: false})`, the backend starts without the sample district. */
  isSeeded: [true, { option: true }],
  /** Options of `startTestBackend`. */
  backendOptions: [{}, { option: true }],

  /** The real server and the mock services, on a database of this test's own. */
  async backend({ isSeeded, backendOptions }, provideFixture) {
    const templateUrl = isSeeded ? process.env.TEMPLATE_DATABASE_URL : undefined;
    const backend = await startTestBackend({ templateUrl, ...backendOptions });
    await provideFixture(backend);
    await backend.stop();
  },

  async app({ page, backend }, provideFixture) {
    await provideFixture(await createAppDriver(page, { appUrl: process.env.APP_URL, backend }));
    // A request that reached the stopping backend would log a CORS error.
    await page.close();
  },

  /** Fails the test unless this list is empty at its end. Splice out the messages that it expects. */
  consoleProblems: [
    async ({ context }, provideFixture) => {
      const problems = recordConsoleProblems(context);
      await provideFixture(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});
