import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/admin.js';

async function selectOption(page, label, optionName) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: optionName }).click();
  await page.getByRole('listbox').waitFor({ state: 'detached' });
}

test('a handler filters, exports, annotates, merges, rejects and prints reports', async ({
  admin,
}) => {
  const { page } = admin;
  const expectAccessiblePage = async () =>
    expect(await admin.findAccessibilityViolations()).toEqual([]);
  await admin.open('/', 'report_handler');
  await expect(page.getByRole('row', { name: 'Út, járda' })).toContainText('7,9 nap');
  await page.getByRole('link', { name: 'Út, járda' }).click();
  const rows = page.getByRole('row').filter({ hasText: /\d{4}\/\d{4}/ });
  await expect(rows).toHaveCount(3);
  await expectAccessiblePage();
  await selectOption(page, 'Felelős', 'Nincs felelős');
  await expect(rows).toHaveCount(1);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    admin.getButton('Exportálás').click(),
  ]);
  expect((await readFile(await download.path(), 'utf8')).trim().split('\n')).toEqual([
    expect.stringContaining('Sorszám'),
    expect.stringContaining('Nagy gödör'),
  ]);

  await admin.getButton('Térkép').click();
  await page.getByRole('button', { name: 'Út, járda · Beküldve' }).click();
  await expect(page.getByText('teszt.edit@example.com')).toBeVisible();
  await expectAccessiblePage();
  await page.getByRole('radio', { name: 'Elutasítva' }).check();
  await admin.getButton('Állapot módosítása').click();
  await expect(page.getByText('az elutasítás okát').first()).toBeVisible();
  await selectOption(page, 'Felelős', 'Utas Ubul');
  await admin.getField('Új jegyzet').fill('Ugyanaz, mint a szomszédos.');
  await admin.getButton('Jegyzet mentése').click();
  await expect(page.getByRole('listitem').getByText('Ugyanaz, mint')).toBeVisible();
  await expect(admin.getField('Új jegyzet')).toHaveValue('');

  await page.getByRole('row', { name: 'Mély kátyú' }).getByRole('button').click();
  await admin.confirmDialog('Összevonás');
  await page.getByRole('alert').getByRole('link').click();
  await expect(page.getByRole('row', { name: 'Nagy gödör' })).toContainText('Ezzel összevonva');

  await page.getByRole('link', { name: 'Munkalap' }).click();
  await expect(admin.getButton('Nyomtatás')).toBeVisible();
  await expect(page.getByAltText('3. fénykép')).toHaveJSProperty('naturalWidth', 720);
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(page.getByRole('main')).not.toContainText('Próba Béla');
});

test('a handler saves a reusable reply and records a report that came by phone', async ({
  admin,
}) => {
  const { page } = admin;
  await admin.open('/report-replies/create', 'report_handler');
  await admin.fillFields({ Név: 'Fagy', 'Az üzenet szövege': 'Fagyban nem tudunk aszfaltozni.' });
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  await admin.getButton('Mentés').click();
  await expect(page.getByRole('row', { name: 'Fagyban nem' })).toBeVisible();

  await admin.open('/reports/create');
  await selectOption(page, 'Kategória', 'Hulladék');
  await admin.getField('Leírás').fill('Hűtőszekrény a járdán.');
  await page.getByRole('combobox', { name: /keresés/i }).fill('posta 4');
  await page.getByRole('option', { name: 'Posta utca 4.' }).click();
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  await admin.getButton('Mentés').click();
  await page.getByRole('link', { name: 'Hűtőszekrény' }).click();
  await admin.getButton('Fagy').click();
  await expect(admin.getField('Üzenet a bejelentőnek')).toHaveValue(
    'Fagyban nem tudunk aszfaltozni.',
  );
});
