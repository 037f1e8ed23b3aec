import { readFile } from 'node:fs/promises';
import { createTestEvent } from '@kapualj/dev/testing/events';
import { getSuccessBody } from '@kapualj/dev/testing/http-client';
import { buyTickets } from '@kapualj/dev/testing/orders';
import { expect, test } from '../support/fixtures.js';

test('a resident renames, exports and deletes their account', async ({ app, page, backend }) => {
  const resident = await backend.signInResident('anna');
  const otherDevice = await backend.signInResident('anna');
  const { tickets } = await buyTickets(resident, await createTestEvent(backend), 2);
  const dialog = page.getByRole('dialog');
  await app.open('/more', { resident });
  await page.getByRole('button', { name: 'Profil és adataim' }).click();

  await test.step('a blank name is refused, and a failed save keeps the text', async () => {
    await app.getButton('Név módosítása').click();
    const nameField = dialog.getByRole('textbox', { name: 'Név' });
    await nameField.fill('  ');
    await app.getButton('Mentés').click();
    await expect(dialog.getByRole('alert')).toContainText('Adja meg a nevét');
    await expect(nameField).toBeFocused();

    await nameField.fill(' Őri Űrsula ');
    await app.goOffline();
    await app.getButton('Mentés').click();
    await expect(dialog.getByRole('alert')).toContainText('Nincs internetkapcsolat');
    await app.goOnline();
    await app.getButton('Mentés').click();
    await expect(dialog).toBeHidden();
    await expect(app.getByText('Őri Űrsula')).toBeVisible();
  });

  await test.step('the export holds the profile and the tickets', async () => {
    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Adataim letöltése' }).click();
    const content = await readFile(await (await downloadPromise).path(), 'utf8');

    expect(content).toContain('"displayName": "Őri Űrsula"');
    expect(content).toContain(tickets[0].code);
  });

  await test.step('deletion warns about valid tickets and ends every session', async () => {
    await app.getButton('Fiók törlése').click();
    await expect(dialog).toContainText('Önnek 2 érvényes jegye van');
    await app.getButton('Mégse').click();
    await expect(dialog).toBeHidden();
    expect((await otherDevice.get('/me')).status).toBe(200);

    await app.getButton('Fiók törlése').click();
    await app.getButton('Végleges törlés').click();
    await expect(
      page.getByRole('button', { name: /^Bejelentkezés Jegyvásárláshoz/ }),
    ).toBeVisible();
    expect((await otherDevice.get('/me')).status).toBe(401);
  });
});

test('settings reach the profile, About has the legal pages, and sign-out ends the session', async ({
  app,
  page,
  backend,
}) => {
  const resident = await backend.signInResident();
  const { district } = await getSuccessBody(backend.guest.get('/config'));
  await app.open('/more', { resident });

  await page.getByRole('switch', { name: 'Adattakarékos mód' }).check();
  await expect.poll(async () => (await resident.get('/me')).body.dataSaver).toBe(true);

  await app.getButton('Névjegy').click();
  for (const text of [
    /^Verzió: \d+\.\d+\.\d+$/,
    district.contacts.phone,
    'MET Norway',
    'OpenStreetMap',
  ]) {
    await expect(app.getByText(text)).toBeVisible();
  }
  await app.getButton('Adatkezelési tájékoztató').click();
  await expect(page.getByRole('heading', { name: 'Ki kezeli az adatait?' })).toBeVisible();
  await app.getButton('Vissza').click();
  await expect(app.getByText('MET Norway')).toBeVisible();
  await app.getButton('Vissza').click();

  await page.getByRole('button', { name: 'Profil és adataim' }).click();
  await app.getButton('Kijelentkezés').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Kijelentkezés' }).click();
  await expect(page.getByRole('button', { name: /^Bejelentkezés Jegyvásárláshoz/ })).toBeVisible();
  await expect.poll(async () => (await resident.get('/me')).status).toBe(401);
});

test("follows the district's features and minimum version, and still shows tickets", async ({
  app,
  page,
  backend,
}) => {
  const resident = await backend.signInResident();
  const admin = await backend.signInStaff('admin');
  await buyTickets(resident, await createTestEvent(backend));
  async function updateSettings(getChanges) {
    const settings = await getSuccessBody(admin.get('/staff/settings'));
    await getSuccessBody(admin.put('/staff/settings', { ...settings, ...getChanges(settings) }));
    await app.setAppState('background');
    await app.setAppState('active');
  }
  await app.open('/', { resident });
  await expect(app.getButton('Közlekedés')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(5);

  await updateSettings(({ features }) => ({
    features: { ...features, reports: false, transport: false },
  }));
  await expect(page.getByRole('tab', { name: 'Bejelentések' })).toBeHidden();
  await expect(app.getButton('Közlekedés')).toBeHidden();

  await updateSettings(() => ({ minimumAppVersion: '999.0.0' }));
  await expect(page.getByRole('heading', { name: 'Frissítse az alkalmazást' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await app.getButton('Jegyeim').click();
  await page.getByRole('button', { name: 'Próbakoncert' }).click();
  await expect(page.getByRole('img', { name: /QR-kód/ })).toBeVisible();
});
