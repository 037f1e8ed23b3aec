import { formatPriceHuf } from '@kapualj/domain/format';
import { expect, test } from '../support/fixtures.js';
import { isImageRequest, isPrefetch, setClocksToNoon } from './home-steps.js';

const { REAL_DATA_DIR } = process.env;

/** The responses to Home's own requests. The offline prefetch starts once they have all arrived. */
async function getHomeResponses(app) {
  const requests = app.requests.filter(
    (request) => !isPrefetch(request) && !isImageRequest(request),
  );
  return Promise.all(requests.map((request) => request.response()));
}

test("acceptance check 1: a guest sees the weather, today's name day, three rates and news", async ({
  app,
  page,
  backend,
}) => {
  await setClocksToNoon(page, backend);
  const { body: daily } = await backend.guest.get('/daily');
  const { body: feed } = await backend.guest.get('/news');
  const formatDegrees = (value) => String(Math.round(value)).replace('-', '−');
  const { tempC, minC, maxC } = daily.weather;

  await app.open();

  await expect(app.getByText(`${formatDegrees(tempC)} °C`, { exact: true })).toBeVisible();
  await expect(
    app.getByText(`min. ${formatDegrees(minC)}° · max. ${formatDegrees(maxC)}°`),
  ).toBeVisible();
  await expect(
    app.getByText(daily.nameDays.join(', ') || 'Szökőnap', { exact: true }),
  ).toBeVisible();
  expect(daily.rates.map(({ currency }) => currency)).toEqual(['EUR', 'USD', 'CHF']);
  for (const { currency, huf } of daily.rates) {
    await expect(app.getByText(`${currency} ${formatPriceHuf(huf, 2)}`)).toBeVisible();
  }
  await expect(page.getByTestId('news-card').getByText(feed.items[0].title)).toBeVisible();
  await expect(app.getByText(/bejelentkezés/i)).toHaveCount(0);

  await test.step('the first load takes at most 4 requests and 12 KB', async () => {
    await expect.poll(() => app.requests.some(isPrefetch)).toBe(true);
    const responses = await getHomeResponses(app);
    const sizes = await Promise.all(responses.map((response) => response.request().sizes()));

    expect(responses.length).toBeLessThanOrEqual(4);
    expect(sizes.reduce((sum, size) => sum + size.responseBodySize, 0)).toBeLessThanOrEqual(12_000);
  });

  await test.step('an unchanged reload gets only 304s', async () => {
    const expectedStatuses = (await getHomeResponses(app)).map(() => 304);
    app.requests.length = 0;
    await app.open();

    await expect
      .poll(async () => (await getHomeResponses(app)).map((response) => response.status()))
      .toEqual(expectedStatuses);
  });
});

test("shows old values with their age, and never yesterday's name day", async ({
  app,
  page,
  backend,
}) => {
  await setClocksToNoon(page, backend);
  backend.mocks.weather.addFault({ mode: 'fail' });
  await backend.advanceClock(180);
  await page.clock.setSystemTime(backend.clock.now());

  await app.open();
  await expect(app.getByText(/^Időjárás frissítve: \d\d:\d\d$/)).toBeVisible();
  await expect.poll(() => app.requests.some(isPrefetch)).toBe(true);

  // 00:30 in Budapest, while the UTC date is still 11 March.
  await page.clock.setSystemTime(new Date('2099-03-11T23:30:00Z'));
  await app.stallConnection();
  await app.open();

  await expect(app.getByText('Gergely', { exact: true })).toBeVisible();
  await expect(app.getByText(/^Időjárás frissítve: \d{4}\./)).toBeVisible();
  await expect(app.getByText(/^MNB-árfolyam: \d{4}\./)).toBeVisible();
  await expect(app.getByText(/^min\./)).toHaveCount(0);
  await expect(page.getByTestId('news-card').first()).toBeVisible();
});

test('shows the values of the recorded weather and rate responses', async ({ app, backend }) => {
  test.skip(!REAL_DATA_DIR, 'REAL_DATA_DIR is not set');
  await backend.mocks.weather.replayRecording(REAL_DATA_DIR);
  await backend.mocks.rates.replayRecording(REAL_DATA_DIR);
  await backend.advanceClock(61);

  await app.open();

  // The forecast starts at 26.5 °C.
  for (const text of ['27 °C', 'EUR 363,18 Ft', 'USD 324,47 Ft', 'CHF 396,71 Ft']) {
    await expect(app.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(app.getByText('MNB-árfolyam: 2026. 11. 09.')).toBeVisible();
});
