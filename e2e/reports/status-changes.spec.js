import { fileReport } from '@kapualj/dev/testing/reports';
import { expect, test } from '../support/admin.js';
import { tapToast } from './report-steps.js';

test('a report resolved in the back office arrives as a push, and its reporter can reopen it', async ({
  app,
  admin,
  page,
  backend,
}) => {
  const resident = await backend.signInResident();
  const report = await fileReport(resident, { description: 'Kidőlt tábla a sarkon.' });
  await app.open('/settings/notifications', { resident });
  await page.getByRole('switch', { name: 'Hírek, A követett' }).click();
  await expect
    .poll(async () => (await resident.get('/me')).body.notificationPreferences.news)
    .toBe(false);
  const registration = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('switch', { name: 'Értesítések ezen a készüléken' }).click();
  await registration;
  await app.getButton('Vissza').click();

  await admin.open('/reports', 'report_handler');
  await admin.page.getByRole('link', { name: 'Kidőlt tábla' }).click();
  await admin.page.getByRole('radio', { name: 'Megoldva' }).check();
  await admin.getButton('Elkészült').click();
  await Promise.all([
    tapToast(page, 'A bejelentett hibát megoldottuk'),
    admin.getButton('Állapot módosítása').click(),
  ]);

  await expect(page).toHaveURL(new RegExp(`/reports/${report.id}`));
  const newestEntry = page.getByRole('listitem').first();
  await expect(newestEntry).toContainText(/Megoldva.*A hibát kijavítottuk/);
  await expect(app.getByText(report.referenceNumber)).toBeVisible();

  await app.getButton('A hiba még fennáll').click();
  await page.getByRole('textbox').fill('Megint a földön van.');
  await app.getButton('Újranyitom').click();
  await expect(newestEntry).toContainText('Újranyitva');
  await admin.open('/reports');
  await admin.page
    .getByRole('row', { name: /Kidőlt tábla.*Újranyitva/ })
    .getByRole('link')
    .click();
  await expect(admin.page.getByText('Megint a földön van.')).toBeVisible();

  await admin.page.getByRole('radio', { name: 'Folyamatban' }).check();
  await admin.getButton('Állapot módosítása').click();
  await expect(admin.page.getByRole('radio', { name: 'Folyamatban' })).toBeHidden();
  await app.open('/');
  await app.getButton('Értesítések, 1 olvasatlan').click();
  await page.getByRole('button', { name: 'Dolgozunk a bejelentett hibán' }).last().click();
  await expect(newestEntry).toContainText('Folyamatban');
  await expect.poll(async () => (await resident.get('/me/notifications')).body.unreadCount).toBe(0);

  await Promise.all([
    tapToast(page, 'Elmarad egy rendezvény'),
    page.evaluate(() => globalThis.kapualjPush.emitEventCancellation()),
  ]);
  await expect(page).toHaveURL(/\/tickets/);
});
