import { createTestEvent } from '@kapualj/dev/testing/events';
import { createTestOrder } from '@kapualj/dev/testing/orders';
import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { expect, test } from '../support/fixtures.js';

const getPaths = ({ requests }) => requests.map((request) => new URL(request.url()).pathname);
const countRequests = (app, path) => getPaths(app).filter((item) => item === path).length;

async function visitEvents({ app, page }) {
  await page.getByRole('tab', { name: 'Események' }).click();
  await expect(app.getByText(/^(Ingyenes|.* Ft.*)$/).nth(1)).toBeVisible();
  await page.getByRole('tab', { name: 'Kezdőlap' }).click();
  await expect(app.getByText(/^EUR/)).toBeVisible();
}

test('data saver on cellular loads no image, and each list once in 30 minutes', async ({
  app,
  page,
}) => {
  // Unlike `fastForward`, this does not time out a request that is still open.
  const setClockAhead = (minutes) => page.clock.setSystemTime(Date.now() + minutes * MINUTE_MS);
  await setClockAhead(0);
  await app.open('/', { settings: { dataSaver: true }, connectionType: 'cellular' });
  await visitEvents({ app, page });
  await setClockAhead(20);
  await visitEvents({ app, page });
  expect(getPaths(app).filter((path) => path.startsWith('/images'))).toEqual([]);
  expect(getPaths(app)).toEqual([...new Set(getPaths(app))]);
  expect(getPaths(app)).not.toContain('/places');

  await setClockAhead(31);
  await visitEvents({ app, page });
  await expect
    .poll(() => ['/news', '/events'].map((path) => countRequests(app, path)))
    .toEqual([2, 2]);
});

test('a backgrounded app stops polling until it returns', async ({ app, page, backend }) => {
  const resident = await backend.signInResident();
  const { id } = await createTestOrder(resident, await createTestEvent(backend));
  const countPolls = () => countRequests(app, `/orders/${id}`);
  await page.clock.install();
  await app.open(`/checkout/${id}`, { resident, settings: { dataSaver: true } });
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward('00:10');
  await expect.poll(countPolls).toBeGreaterThan(1);

  await app.setAppState('background');
  // Once this has been answered, every request sent before it has been recorded.
  await page.evaluate(async () => void (await fetch('/')));
  const [paths, pollCount] = [getPaths(app), countPolls()];
  const timeLeft = await page.getByRole('timer').textContent();
  await page.clock.fastForward('05:00');
  await app.goOffline();
  await app.goOnline();
  await expect(page.getByRole('timer')).toHaveText(timeLeft);
  expect(getPaths(app)).toEqual(paths);

  await app.setAppState('active');
  await expect.poll(countPolls).toBeGreaterThan(pollCount);
});
