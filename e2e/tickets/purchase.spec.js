import { DECLINED_CARD_NUMBER } from '@kapualj/dev/mocks/payment-ledger';
import { createTestEvent, createTicketType } from '@kapualj/dev/testing/events';
import { createTestOrder } from '@kapualj/dev/testing/orders';
import { expect, test } from '../support/fixtures.js';
import { signInWithGoogle, submitPaymentSheet } from '../support/purchase.js';
import { scanQrCode } from '../support/qr-code.js';

test.use({ isSeeded: false, deviceScaleFactor: 2 });

const tapThreeTimes = (button) => button.evaluate((node) => [1, 2, 3].forEach(() => node.click()));

async function expectQrCode(page, { qrPayload }) {
  await expect.poll(async () => (await scanQrCode(page))?.text).toBe(qrPayload);
  expect((await scanQrCode(page)).marginModuleCount).toBeGreaterThanOrEqual(4);
}

test('a guest signs in, buys two tickets and shows them offline', async ({
  app,
  page,
  backend,
}) => {
  await createTestEvent(backend);
  await app.open('/events');
  await page.getByRole('button', { name: 'Próbakoncert' }).click();
  await app.getButton('Felnőtt: több').click();
  await app.getButton('Vásárlás').click();
  await signInWithGoogle(page, 'Mégse');
  await signInWithGoogle(page);
  await expect(app.getByText('2 × Felnőtt')).toBeVisible();
  await expect(page.getByRole('timer')).toContainText(/Hátralévő idő: 1\d:\d\d/);

  await app.getButton('Fizetés').click();
  await submitPaymentSheet(page, DECLINED_CARD_NUMBER);
  await expect(app.getByText('Fizetés elutasítva')).toBeVisible();
  await app.getButton('Újrapróbálom').click();
  await submitPaymentSheet(page);
  await app.getButton('Most nem').click();
  await expect(app.getByText('Érvényes', { exact: true })).toHaveCount(2);
  expect(backend.mocks.payment.listPayments()).toMatchObject([{ chargedHuf: 7000 }]);

  const resident = await backend.signInResident('minta-anna');
  const tickets = (await resident.get('/tickets')).body.items;
  await app.restartOffline('/tickets');
  await expect(app.getByText('Utoljára frissítve')).toBeVisible();
  await page.getByRole('button', { name: tickets[1].code }).click();
  await expectQrCode(page, tickets[1]);
  await expect(page.locator('html')).toHaveAttribute('data-brightness-raised');

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.getButton('Előző jegy').click();
  await expectQrCode(page, tickets[0]);
  await page.getByRole('img', { name: tickets[0].code }).hover();
  await page.mouse.wheel(400, 0);
  await expect(app.getByText('2 / 2')).toBeVisible();
  await app.getButton('Vissza').click();
  await expect(page.locator('html')).not.toHaveAttribute('data-brightness-raised');
});

test('the last seat is held for 15 minutes and then released', async ({ app, page, backend }) => {
  const event = await createTestEvent(backend, {
    ticketTypes: [createTicketType({ capacity: 1 })],
  });
  await app.open(`/events/${event.id}`, { resident: await backend.signInResident() });
  await expect(app.getByText('Még 1 jegy')).toBeVisible();
  await expect(app.getButton('Felnőtt: több')).toBeDisabled();
  await expect(app.getButton('Felnőtt: kevesebb')).toBeDisabled();

  await app.getButton('Vásárlás').click();
  await expect(app.getByText('1 × Felnőtt')).toBeVisible();
  await app.getButton('Vissza').click();
  await expect(app.getByText('Elfogyott')).toBeVisible();
  await page.getByRole('button', { name: 'Fizetés folytatása' }).click();
  await backend.advanceClock(15);
  await expect(app.getByText('A foglalás lejárt')).toBeVisible();
  await app.getButton('Vissza az eseményhez').click();
  await expect(app.getByText('Még 1 jegy')).toBeVisible();

  await createTestOrder(await backend.signInResident(), event);
  await app.getButton('Vásárlás').click();
  await expect(app.getByText('Minden jegy elkelt.')).toBeVisible();
});

test('a purchase is blocked offline, and triple taps charge once', async ({
  app,
  page,
  backend,
}) => {
  const event = await createTestEvent(backend);
  await app.open(`/events/${event.id}`, { resident: await backend.signInResident() });
  backend.mocks.payment.addFault({ mode: 'delay', path: 'Start' });

  for (const button of ['Vásárlás', 'Fizetés'].map(app.getButton)) {
    await expect(button).toBeEnabled();
    await app.goOffline();
    await expect(app.getByText('A vásárláshoz internet kell.')).toBeVisible();
    await expect(button).toBeDisabled();
    await app.goOnline();
    await expect(button).toBeEnabled();
    await tapThreeTimes(button);
  }
  await submitPaymentSheet(page);
  await app.getButton('Most nem').click();

  await expect(app.getByText('Érvényes', { exact: true })).toHaveCount(1);
  expect(app.requests.filter((request) => request.method() === 'POST')).toHaveLength(2);
  expect(backend.mocks.payment.listPayments()).toMatchObject([{ chargedHuf: 3500 }]);
});
