import { freezeClock } from '@kapualj/dev/testing/frozen-clock';
import { expect, test } from '../support/fixtures.js';
import { createMapDriver } from '../support/map-driver.js';

// 09:41 in Budapest.
const START_TIME_MS = Date.parse('2027-03-12T08:41:00Z');
const NEAR_REVESZ_SQUARE = { latitude: 47.5298, longitude: 19.0601 };

/** Stops the server's and the phone's clock at `seconds` after the start time. */
async function setElapsedTime({ page, backend }, seconds) {
  freezeClock(backend.clock);
  backend.clock.setTime(START_TIME_MS + seconds * 1000);
  await page.clock.setFixedTime(backend.clock.now());
}

const getDepartures = (page, name) => page.getByRole('button', { name });

test.beforeEach(({ page, backend }) => setElapsedTime({ page, backend }, 0));

test('acceptance 10: with location denied, Transport asks for a stop search', async ({
  app,
  page,
}) => {
  await page.context().route(/^https:/, (route) => route.fulfill({ contentType: 'text/html' }));
  await app.open('/');
  await app.getButton('Közlekedés').click();
  await expect(app.getByText('Keressen rá egy megállóra')).toBeVisible();

  await app.getButton('A 9-es busz vasárnap terelve jár.').click();
  await expect(app.getByText('Burkolatjavítás miatt a 9-es busz vasárnap')).toBeVisible();
  await app.getButton('Vissza').click();
  await page.getByRole('searchbox').fill('revesz');
  await app.getByText('Révész tér').click();
  for (const status of ['Pontos', '3 perc késés', 'Menetrend szerint', 'Kimarad']) {
    await expect(app.getByText(status).first()).toBeVisible();
  }
  await app.getButton('Hozzáadás a kedvencekhez').click();
  await expect(app.getButton('Eltávolítás a kedvencek közül')).toBeVisible();

  await app.open('/transport');
  await expect(app.getByText('Kedvencek')).toBeVisible();
  await expect(app.getByText('Révész tér')).toBeVisible();
  await app.getButton('E-matrica').click();
  await expect(app.getByText('ematrica.nemzetiutdij.hu')).toBeVisible();
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: NEAR_REVESZ_SQUARE });

  test('follows a vehicle from a nearby stop, and ages the departures offline', async ({
    app,
    page,
    backend,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.open('/transport');
    await expect(app.getByText('Frissítve: 09:41')).toBeVisible();
    await expect(page.getByRole('button', { name: /\d\sm$/ }).first()).toContainText('Révész tér');
    expect(app.requests.filter((request) => request.url().includes('47.529'))).toEqual([]);

    await getDepartures(page, /Pontos|késés/)
      .first()
      .click();
    await expect(app.getByText('Élő helyzet')).toBeVisible();
    await expect(app.getByText('Az Ön megállója')).toBeVisible();
    await createMapDriver(page).waitUntilDrawn();
    const captureMap = async () =>
      (await page.getByTestId('district-map').screenshot()).toString('base64');
    const firstImage = await captureMap();
    await setElapsedTime({ page, backend }, 20);
    await expect.poll(async () => (await captureMap()) !== firstImage).toBe(true);

    await app.getButton('Vissza').click();
    await app.setAppState('background');
    await app.goOffline();
    await setElapsedTime({ page, backend }, 610);
    await app.setAppState('active');
    await expect(
      app.getByText('Nincs élő adat. Utoljára 10 perce frissült.').first(),
    ).toBeVisible();
    await expect(getDepartures(page, /Várhatóan 09:5/).first()).toBeVisible();
    await expect(getDepartures(page, /Várhatóan 09:4|Pontos|késés/)).toHaveCount(0);
  });
});
