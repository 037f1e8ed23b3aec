import { generateTotpCode } from '@kapualj/dev/staff-logins';
import { createAdminDriver } from '../support/admin-driver.js';
import { expect, test } from '../support/admin.js';

test.use({ isSeeded: false });

const PASSWORD = 'hárs fa virágzik júniusban';

test('an invited colleague sets up an account on a phone, and is signed out by deactivation', async ({
  admin,
  page,
  backend,
}) => {
  await admin.open('/accounts/create', 'admin');
  await admin.fillFields({ Név: 'Őri Ödön', 'E-mail-cím': 'Ori.Odon@example.com' });
  await admin.page.getByRole('checkbox', { name: 'Beléptető' }).check();
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  await admin.getButton('Mentés').click();
  const setupUrl = await admin.getField('Beállító link').inputValue();
  await admin.confirmDialog('Kész');
  await expect(admin.page.getByRole('row', { name: 'Őri Ödön' })).toContainText('Beállításra vár');

  const colleague = createAdminDriver(page, backend);
  const response = await page.goto(setupUrl);
  expect(response.headers()['content-security-policy']).toMatch(
    /^default-src 'self';.*frame-ancestors 'none'/,
  );
  const totpSecret = (await page.locator('code').innerText()).replaceAll(' ', '');
  expect(await colleague.findAccessibilityViolations()).toEqual([]);
  await colleague.fillFields({ 'Új jelszó': PASSWORD, 'Jelszó még egyszer': PASSWORD });
  await colleague.fillFields({ 'Hitelesítő kód': generateTotpCode(backend.clock, totpSecret) });
  await colleague.getButton('Beállítás és belépés').click();
  await expect(page.getByText('Nincs közelgő jegyes esemény.')).toBeVisible();
  await colleague.getButton('Menü').click();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Áttekintés',
    'Beléptetés',
  ]);

  await admin.page.getByRole('link', { name: 'Őri Ödön' }).click();
  await admin.getField('Beléphet').uncheck();
  await admin.getButton('Mentés').click();
  await expect(admin.page.getByRole('row', { name: 'Őri Ödön' })).toContainText('Letiltva');
  await page.getByRole('link', { name: 'Beléptetés' }).click();
  await page
    .getByRole('dialog', { name: 'A munkamenet lejárt' })
    .getByRole('button', { name: 'Kijelentkezés' })
    .click();
  await expect(page).toHaveTitle('Munkatársi belépés – Kapualj');
  expect(await colleague.findAccessibilityViolations()).toEqual([]);

  await admin.page.getByRole('link', { name: 'Napló' }).click();
  await admin.fillFields({ 'Munkatárs, művelet vagy cím': 'fiok modositasa' });
  await expect(admin.page.locator('tbody tr')).toHaveText([
    /ori\.odon@example\.com · Beléptető · letiltva/,
  ]);
  expect(await admin.findAccessibilityViolations()).toEqual([]);
});

test('settings reach the app, and the dashboard names a failing service', async ({
  admin,
  backend,
}) => {
  const getConfig = async () => (await backend.guest.get('/config')).body;
  await admin.open('/settings', 'admin');
  await admin.fillFields({
    'A kerület neve': 'Dunaliget',
    Mobilparkolás: 'https://parkolas.example',
  });
  await admin.getButton('Mentés').click();
  await expect(admin.page.getByText('Mentve.')).toBeVisible();
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  await admin.getField('Hibabejelentés').uncheck();
  await admin.getButton('Mentés').click();
  await expect.poll(getConfig).toMatchObject({
    district: { name: 'Dunaliget' },
    links: { parking: 'https://parkolas.example' },
    features: { reports: false },
  });
  await expect(admin.getButton('Mentés')).toBeEnabled();

  backend.mocks.google.addFault({ mode: 'fail', count: 1 });
  await expect(backend.signInResident()).rejects.toThrow('sign_in_unavailable');
  await admin.page.getByRole('link', { name: 'Áttekintés' }).click();
  await expect(admin.page.getByText(/Google-belépés: .* óta nem érhető el/)).toBeVisible();
  expect(await admin.findAccessibilityViolations()).toEqual([]);
});
