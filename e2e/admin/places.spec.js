import { renderCoverArt } from '@kapualj/dev/sample-data/cover-art';
import { joinCsv } from '@kapualj/dev/testing/place-import';
import { createHours } from '@kapualj/dev/testing/places';
import { locateAddress } from '@kapualj/domain/streets';
import { expect, test } from '../support/admin.js';

test.use({ isSeeded: false });

const listPlaces = async ({ guest }) => (await guest.get('/places')).body.items;

test('an editor creates a place with a position, weekly hours and a photo', async ({
  admin,
  backend,
}) => {
  const { page } = admin;
  await admin.open('/places/create', 'editor');
  await admin.fillFields({ Név: 'Hárs Pékség', Cím: 'Hársfa utca 12.', Honlap: 'hars.example' });
  await page.getByRole('combobox', { name: 'Kategória' }).click();
  await page.getByRole('option', { name: 'Üzlet' }).click();
  await page.getByRole('combobox', { name: 'Utca keresése' }).fill('harsfa 12');
  await page.getByRole('option', { name: 'Hársfa utca' }).click();
  const buffer = await renderCoverArt('cafe', 'orange');
  await admin
    .getField('Fényképek')
    .setInputFiles({ name: 'a.webp', mimeType: 'image/webp', buffer });
  await expect(page.getByRole('img', { name: '1. feltöltött kép' })).toBeVisible();

  const monday = page.getByRole('group', { name: 'Hétfő' });
  await monday.getByRole('button', { name: 'Idősáv hozzáadása' }).click();
  await admin.fillFields({ Nyit: '6', Zár: '27' });
  await admin.getButton('Mentés').click();
  await expect(monday).toContainText('Így írja: 9:30');
  await admin.fillFields({ Zár: '17.30' });
  await admin.getButton('Hétfő másolása a hétköznapokra').click();
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  await admin.getButton('Mentés').click();

  await expect(page.getByRole('row', { name: 'Hárs Pékség' })).toContainText('H–P 06:00–17:30');
  expect(await listPlaces(backend)).toMatchObject([
    {
      ...locateAddress(backend.context.districtMap.streets, 'Hársfa utca 12.').position,
      category: 'shop',
      web: 'https://hars.example',
      hours: createHours('06:00', '17:30', [1, 2, 3, 4, 5]),
      photos: [expect.stringContaining('/images/')],
    },
  ]);
});

test("an editor imports an office's own Windows-1250 table after previewing it", async ({
  admin,
  backend,
}) => {
  const { page } = admin;
  const rows = [
    ['Telephely', 'Cím', 'Nyitvatartás'],
    ['H\xfbt\xf5ház', 'Malom utca 4.', 'H-P 9:00-17:30'],
    ['Raktár', 'Nemlétez\xf5 utca 1.', ''],
  ];
  const buffer = Buffer.from(joinCsv(rows), 'latin1');
  await admin.open('/places', 'editor');
  await page.getByRole('link', { name: 'Importálás' }).click();
  await admin
    .getField('Importálandó fájl')
    .setInputFiles({ name: 'helyek.csv', mimeType: 'text/csv', buffer });

  await admin.getButton('Beolvasás Windows-1250 kódolással').click();
  await expect(page.getByText('Hiányzik: Név.')).toBeVisible();
  await admin.getField('Telephely').selectOption('Név');
  await admin.getButton('Mind a kerületben vannak').click();
  await admin.getField('Alapértelmezett kategória').selectOption('Látnivaló');
  await expect(page.getByRole('row', { name: '2 Hűtőház' })).toContainText('Közelítő hely');
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  await admin.getButton('Kihagyott sorok (1)').click();
  await expect(page.getByRole('row', { name: '3 Raktár A cím nem található' })).toBeVisible();
  expect(await listPlaces(backend)).toEqual([]);

  await admin.getButton('Importálás').click();
  await expect(page.getByText('Az importálás kész: 1 új hely')).toBeVisible();
  await page.getByRole('link', { name: 'Tovább a helyekhez' }).click();
  await expect(page.getByRole('link', { name: 'Hűtőház' })).toBeVisible();
  expect(await listPlaces(backend)).toMatchObject([{ name: 'Hűtőház', category: 'sight' }]);
});
