import { readFile } from 'node:fs/promises';
import { createTestPlace } from '@kapualj/dev/testing/places';
import { launchCameraBrowser } from '../support/admin-camera.js';
import { createAdminDriver } from '../support/admin-driver.js';
import { expect, test } from '../support/admin.js';
import { recordConsoleProblems } from '../support/console-problems.js';
import { submitPaymentSheet } from '../support/purchase.js';
import { fillEventForm, getScanResult } from './event-steps.js';

test.use({ isSeeded: false, deviceScaleFactor: 2 });

// qr-scanner logs the first on any plain HTTP page, loopback included, and causes the second.
const SCANNER_NOTICES = /^The camera stream is only accessible|^Canvas2D: Multiple readback/;

async function publishEvent(admin, event) {
  await admin.page.getByRole('link', { name: 'Új esemény' }).click();
  await fillEventForm(admin, event);
  await admin.getField('Piszkozat').uncheck();
  await admin.getButton('Mentés').click();
  await expect(admin.page.getByRole('row', { name: event.title })).toContainText('Közzétéve');
}

async function buyTwoTickets({ app, page }, resident, title) {
  await app.open('/events', { resident });
  await page.getByRole('button', { name: title }).click();
  await app.getButton('Felnőtt: több').click();
  await app.getButton('Vásárlás').click();
  await app.getButton('Fizetés').click();
  await submitPaymentSheet(page);
  await expect(page).toHaveURL(/\/tickets/);
}

async function admitByCamera(backend, title, qrCodeImage) {
  const browser = await launchCameraBrowser(qrCodeImage, test.info().outputDir);
  try {
    const door = createAdminDriver(await browser.newPage(), backend);
    const problems = recordConsoleProblems(door.page.context());
    await door.open('/door', 'check_in');
    await door.page.getByRole('link', { name: title }).click();
    await door.getButton('Kamera bekapcsolása').click();
    await expect(getScanResult(door)).toContainText('Beléphet');
    expect(await door.findAccessibilityViolations()).toEqual([]);
    // The code has stayed in view all along.
    await expect(getScanResult(door)).toContainText('Beléphet');
    await expect(door.page.getByText('1 / 2 belépett')).toBeVisible();
    await expect(door.page.getByText('Nincs kapcsolat')).toBeHidden();
    expect(problems.filter((text) => !SCANNER_NOTICES.test(text))).toEqual([]);
  } finally {
    await browser.close();
  }
}

async function downloadLedgerAmounts(admin) {
  await admin.page.getByRole('link', { name: 'Bevételek' }).click();
  await admin.getButton('Kimutatás a könyvelésnek').click();
  await admin.fillFields({ 'Első nap': '2020.1.1', 'Utolsó nap': '2099. 12. 31.' });
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  const downloadPromise = admin.page.waitForEvent('download');
  await admin.getButton('Letöltés').click();
  const lines = (await readFile(await (await downloadPromise).path(), 'utf8')).trim().split('\r\n');
  return lines.slice(1).map((line) => Number(line.split(';')[2]));
}

test('events are published, sold, admitted by camera and cancelled, and the ledger balances', async ({
  admin,
  app,
  page,
  backend,
}) => {
  const { name: placeName } = await createTestPlace(backend);
  await admin.open('/events', 'editor');
  await publishEvent(admin, { title: 'Tavaszi dzsessz', placeName, price: '3 500 Ft' });
  await publishEvent(admin, { title: 'Kerti mozi', placeName, price: '1.990' });

  const resident = await backend.signInResident();
  await buyTwoTickets({ app, page }, resident, 'Kerti mozi');
  await buyTwoTickets({ app, page }, resident, 'Tavaszi dzsessz');
  const getTickets = async () => (await resident.get('/tickets')).body.items;
  const { id, code } = (await getTickets()).find(({ event }) => event.title === 'Tavaszi dzsessz');
  await app.open(`/tickets/${id}`);
  await admitByCamera(
    backend,
    'Tavaszi dzsessz',
    await page.getByRole('img', { name: code }).screenshot(),
  );

  await admin.open('/events', 'box_office');
  await admin.page.getByRole('link', { name: 'Kerti mozi' }).click();
  await admin.getButton('Esemény lemondása').click();
  await expect(admin.page.getByRole('dialog')).toContainText(
    /Kifizetett rendelés\s*1\s*Visszatérítendő összeg\s*3\s980\sFt/,
  );
  await admin.confirmDialog('Igen, lemondom');
  await expect(admin.page.getByRole('main')).toContainText(
    /Visszatérítés\s*3\s980\sFt\s*Egyenleg\s*0\sFt/,
  );
  expect(await admin.findAccessibilityViolations()).toEqual([]);

  expect(backend.mocks.payment.listPayments()).toMatchObject([
    { chargedHuf: 3980, refundedHuf: 3980 },
    { chargedHuf: 7000, refundedHuf: 0 },
  ]);
  expect(await downloadLedgerAmounts(admin)).toEqual([3980, 7000, -3980]);
  expect((await getTickets()).map(({ status }) => status).sort()).toEqual([
    'used',
    'valid',
    'void',
    'void',
  ]);
  await app.open('/tickets');
  await expect(app.getByText('Visszatérítve').first()).toBeVisible();
});
