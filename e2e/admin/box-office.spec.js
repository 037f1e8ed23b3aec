import { createTestEvent } from '@kapualj/dev/testing/events';
import { buyTickets, getLedgerEntries } from '@kapualj/dev/testing/orders';
import { expect, test } from '../support/admin.js';

test('a clerk finds an order by ticket code, refunds it and retries the refused refund', async ({
  admin,
  backend,
}) => {
  const { page } = admin;
  const { order, tickets } = await buyTickets(
    await backend.signInResident(),
    await createTestEvent(backend),
    2,
  );
  const rows = page.locator('tbody tr');
  await admin.open('/orders', 'box_office');
  await expect(rows).toHaveCount(25);
  await admin.getButton('Továbbiak betöltése').click();
  await expect(rows).toHaveCount(50);
  await admin.fillFields({ 'Név, e-mail-cím vagy jegykód': tickets[1].code.toLowerCase() });
  await admin.getButton('Kifizetve').click();
  await expect(rows).toHaveCount(1);
  expect(await admin.findAccessibilityViolations()).toEqual([]);

  backend.mocks.payment.refuseRefunds({ count: 1 });
  await rows.click();
  await admin.getButton('Visszatérítés').click();
  await admin.confirmDialog(/7\s000\sFt visszatérítése/);
  await expect(admin.getButton('Újrapróbálás')).toBeVisible();
  await expect(page.getByText('Érvénytelen', { exact: true })).toHaveCount(2);
  expect(await admin.findAccessibilityViolations()).toEqual([]);

  await page.getByRole('link', { name: 'Vissza', exact: true }).click();
  await expect(rows).toHaveText([/Sikertelen visszatérítés/]);
  await expect(admin.getButton('Kifizetve')).toHaveAttribute('aria-pressed', 'true');

  await page.getByRole('link', { name: 'Áttekintés' }).click();
  await expect(page.getByLabel('Napi befizetések és visszatérítések')).toBeVisible();
  expect(await admin.findAccessibilityViolations()).toEqual([]);
  await page.getByRole('link', { name: 'Sikertelen visszatérítések 1' }).click();
  await admin.getButton('Újrapróbálás').click();
  await expect(page.getByText('Nincs ilyen visszatérítés.')).toBeVisible();
  await expect
    .poll(() => getLedgerEntries(backend, order))
    .toMatchObject([{ chargedHuf: 7000, refundedHuf: 7000 }]);
});
