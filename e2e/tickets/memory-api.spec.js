import { startMemoryApi } from '@kapualj/dev/memory-api/memory-api';
import { test as baseTest, expect } from '../support/fixtures.js';
import { signInWithGoogle, submitPaymentSheet } from '../support/purchase.js';

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  async backend({}, provideFixture) {
    const memoryApi = await startMemoryApi();
    await provideFixture(memoryApi);
    await memoryApi.stop();
  },
});

test('the app runs from Home to a ticket on the in-memory API', async ({ app, page }) => {
  await app.open('/');
  await expect(app.getByText(/^EUR/)).toBeVisible();
  await page.getByRole('tab', { name: 'Események' }).click();
  await page.getByRole('button', { name: 'Ligeti dzsesszest' }).click();
  await app.getButton('Vásárlás').click();
  await signInWithGoogle(page);
  await app.getButton('Fizetés').click();
  await submitPaymentSheet(page);
  await app.getByText('Érvényes').click();
  await expect(page.getByRole('img', { name: 'QR-kód' })).toBeVisible();

  const responses = await Promise.all(app.requests.map((request) => request.response()));
  expect(
    responses.filter((response) => response?.status() >= 400).map((response) => response.url()),
  ).toEqual([]);
});
