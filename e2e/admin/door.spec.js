import { createTestEvent } from '@kapualj/dev/testing/events';
import { buyTickets, getOrderTickets } from '@kapualj/dev/testing/orders';
import { expect, test } from '../support/admin.js';
import { getScanResult } from './event-steps.js';

test.use({ isSeeded: false });

/** Runs in the page. */
function recordTones() {
  const { start } = OscillatorNode.prototype;
  window.toneFrequencies = [];
  OscillatorNode.prototype.start = function startTone() {
    window.toneFrequencies.push(this.frequency.value);
    start.call(this);
  };
}

/** Runs in the page. */
async function hasOfflineCopy() {
  await navigator.serviceWorker.ready;
  const requests = await (await caches.open('kapualj-door')).keys();
  return requests.some(({ url }) => url.includes('qr-scanner-worker'));
}

test('a door takes typed and scanned codes, undoes a mistake and works offline', async ({
  admin,
  backend,
}) => {
  const { page } = admin;
  const event = await createTestEvent(backend);
  const { resident, order, tickets } = await buyTickets(await backend.signInResident(), event, 4);
  await page.setViewportSize({ width: 360, height: 740 });
  await page.addInitScript(recordTones);
  const otherDoor = await admin.open(`/door/${event.id}`, 'check_in');
  await expect(page.getByText('0 / 4 belépett')).toBeVisible();

  async function expectResult(text, expectedResult) {
    await admin.getField('Jegykód').fill(text);
    await page.keyboard.press('Enter');
    await expect(getScanResult(admin)).toContainText(expectedResult);
  }

  // A keyboard-wedge scanner types wherever the focus happens to be.
  await page.keyboard.type(tickets[0].qrPayload);
  await page.keyboard.press('Tab');
  await expect(getScanResult(admin)).toContainText('Beléphet');
  await expectResult(
    tickets[0].code.toLowerCase().replace('-', ' '),
    /Már felhasználták.*\d\d:\d\d/,
  );
  await expectResult('5998200000000', 'Ez nem jegy');
  expect(new Set(await page.evaluate(() => window.toneFrequencies)).size).toBe(3);

  await expectResult(tickets[1].code, 'Beléphet');
  await admin.getButton(`Visszavonás: Felnőtt · ${tickets[1].code}`).click();
  await expect(page.getByText('1 / 4 belépett')).toBeVisible();
  const getStatuses = async () =>
    (await getOrderTickets(resident, order)).map(({ status }) => status);
  await expect.poll(getStatuses).toEqual(['used', 'valid', 'valid', 'valid']);

  await expect.poll(() => page.evaluate(hasOfflineCopy)).toBe(true);
  await page.context().setOffline(true);
  await otherDoor.post('/staff/check-ins', { eventId: event.id, qrPayload: tickets[3].qrPayload });
  await expectResult(tickets[2].qrPayload, 'Beléphet');
  await page.reload();
  await expectResult(tickets[2].qrPayload, 'Már felhasználták');
  await expectResult(tickets[3].qrPayload, 'Beléphet');
  await expect(page.getByText('művelet vár feltöltésre')).toBeVisible();

  await page.context().setOffline(false);
  const conflicts = page.locator('section', { hasText: 'Ütközések' });
  await expect(conflicts.getByRole('listitem')).toHaveText([new RegExp(tickets[3].code)]);
  expect(await getStatuses()).toEqual(['used', 'valid', 'used', 'used']);
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  await conflicts.getByRole('button', { name: 'Láttam' }).click();
  await expect(conflicts).toBeHidden();
});
