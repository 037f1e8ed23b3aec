import { createTestImage, createTestPhoto, fileReport } from '@kapualj/dev/testing/reports';
import { expect, test } from '../support/fixtures.js';
import { signInWithGoogle } from '../support/purchase.js';
import { getDescriptionField, pickPhotos, searchLocation, tapToast } from './report-steps.js';

const listReports = async (resident) => (await resident.get('/reports')).body.items;

/** Runs in the page. */
async function inspectStoredPhotos() {
  const responses = await (await caches.open('report-photos')).matchAll();
  return Promise.all(
    responses.map(async (response) => {
      const content = await response.blob();
      const { width, height } = await createImageBitmap(content);
      return { width, height, isWithinLimit: content.size <= 500_000 };
    }),
  );
}

test('a report filed offline with a photo waits, outlives restarts, and is submitted on reconnect', async ({
  app,
  page,
  context,
  backend,
}) => {
  const { lat, lon } = backend.context.districtMap.center;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lon });
  const resident = await backend.signInResident();
  await app.open('/reports', { resident });
  await app.getButton('Új bejelentés').click();
  await page.getByRole('button', { name: 'Út, járda' }).click();
  await app.goOffline();

  const photo = createTestImage({ width: 2400, height: 1800, noiseSigma: 12 }).withMetadata({
    orientation: 6,
  });
  await pickPhotos(page, [await photo.jpeg({ quality: 95 }).toBuffer()]);
  await app.getButton('Tovább').click();
  await expect(app.getByText('Hozzávetőleges cím')).toBeVisible();
  await app.getButton('Tovább').click();
  await getDescriptionField(page).fill('Kátyú');
  await app.getButton('Beküldés').click();
  await expect(app.getByText('legalább 10 karaktert')).toBeVisible();
  await expect(getDescriptionField(page)).toBeFocused();
  await getDescriptionField(page).fill('Kátyú a zebra előtt');
  await app.getButton('Beküldés').evaluate((button) => [button.click(), button.click()]);
  await app.getButton('Most nem').click();

  const card = page.getByRole('button', { name: 'Kátyú a zebra előtt' });
  await expect(card).toContainText('Küldésre vár');
  await app.restartOffline('/reports');
  await expect(card).toContainText('Küldésre vár');
  expect(await page.evaluate(inspectStoredPhotos)).toEqual([
    { width: 1200, height: 1600, isWithinLimit: true },
  ]);
  expect(await listReports(resident)).toEqual([]);

  await app.goOnline();
  await expect(card).toContainText('Beküldve');
  expect(await listReports(resident)).toMatchObject([
    { status: 'submitted', lat, lon, address: expect.any(String), photos: [expect.any(String)] },
  ]);
  await expect.poll(() => page.evaluate(inspectStoredPhotos)).toEqual([]);
  await card.click();
  await app.getButton('1. fénykép megnyitása').click();
  await expect(page.getByRole('img', { name: '1. fénykép' })).toHaveJSProperty(
    'naturalHeight',
    1600,
  );
});

test('a guest with location denied signs in, searches for the street and follows a report there', async ({
  app,
  page,
}) => {
  await app.open('/reports');
  await app.getButton('Új bejelentés').click();
  await signInWithGoogle(page);
  await page.getByRole('button', { name: /^Út, járda/ }).click();
  await Promise.all([
    tapToast(page, 'Ezt a képet nem sikerült csatolni'),
    pickPhotos(page, [Buffer.from('nem kép')]),
  ]);
  await pickPhotos(page, Array(4).fill(await createTestPhoto()));
  await expect(page.getByRole('button', { name: 'fénykép eltávolítása' })).toHaveCount(3);
  await app.getButton('Tovább').click();
  await expect(app.getByText('Hol van a hiba?')).toBeVisible();
  await app.getButton('Tovább').click();
  await expect(app.getByText('jelölje meg a hiba helyét')).toBeVisible();

  await searchLocation(page, 'harsfa 12', 'Hársfa utca 12.');
  await page.getByRole('button', { name: 'Én is jelzem' }).first().click();
  await app.getButton('Most nem').click();
  await expect(app.getButton('Új bejelentés')).toBeVisible();
  const card = page.getByRole('button', { name: 'Követett bejelentés, Út' });
  await card.click();
  await expect(app.getByText('Ezt a hibát más jelentette be')).toBeVisible();
  await app.getButton('Nem követem tovább').click();
  await expect(app.getButton('Új bejelentés')).toBeVisible();
  await expect(card).toBeHidden();
});

test('a refused report shows the reason, and is sent once it has been edited', async ({
  app,
  page,
  backend,
}) => {
  const resident = await backend.signInResident();
  await Promise.all(Array.from({ length: 30 }, () => fileReport(resident)));
  await app.open('/reports/new', { resident });
  await page.getByRole('button', { name: 'Egyéb' }).click();
  await app.getButton('Tovább fénykép nélkül').click();
  await searchLocation(page, 'malom u 3', 'Malom utca 3.');
  await app.getButton('Tovább').click();
  await getDescriptionField(page).fill('Eltört a pad támlája.');
  await app.getButton('Beküldés').click();
  await app.getButton('Most nem').click();

  const card = page.getByRole('button', { name: 'Eltört a pad' });
  await expect(card).toContainText('Naponta legfeljebb 30');
  await backend.advanceClock(25 * 60);
  await card.click();
  await app.getButton('Javítás').click();
  await page.getByRole('button', { name: /^Egyéb/ }).click();
  await app.getButton('Tovább fénykép nélkül').click();
  await app.getButton('Tovább').click();
  await expect(getDescriptionField(page)).toHaveValue('Eltört a pad támlája.');
  await getDescriptionField(page).fill('Eltört a pad ülőkéje is.');
  await app.getButton('Beküldés').click();
  await expect(card).toContainText(/ülőkéje.*Beküldve/);
});
