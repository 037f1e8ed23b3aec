import { createAdminDriver } from './admin-driver.js';
import { recordConsoleProblems } from './console-problems.js';
import { test as appTest, expect } from './fixtures.js';

export { expect };

export const test = appTest.extend({
  /** The back office in a desktop browser of its own, so that a test can use `app` beside it. */
  async admin({ browser, backend }, provideFixture) {
    const context = await browser.newContext({ viewport: { width: 1360, height: 900 } });
    const problems = recordConsoleProblems(context);
    const page = await context.newPage();
    page.on('dialog', (dialog) => dialog.accept());
    await provideFixture(createAdminDriver(page, backend));
    await context.close();
    expect(problems, 'console errors and warnings of the back office').toEqual([]);
  },
});
