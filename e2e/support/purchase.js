import { SUCCESSFUL_CARD_NUMBER } from '@kapualj/dev/mocks/payment-ledger';

/** From the sign-in screen, through the mock provider's account chooser. */
export async function signInWithGoogle(page, accountName = 'Minta Anna') {
  await page.getByRole('button', { name: 'Folytatás a Google-lal' }).click();
  const chooser = page.frameLocator('iframe[title="Bejelentkezés"]');
  await chooser.getByRole('button', { name: accountName }).click();
}

/** Fills in and submits the open payment sheet. */
export async function submitPaymentSheet(page, cardNumber = SUCCESSFUL_CARD_NUMBER) {
  const sheet = page.frameLocator('iframe[title="Fizetés"]');
  await sheet.getByLabel('Kártyaszám').fill(cardNumber);
  await sheet.getByRole('button', { name: 'Fizetés' }).click();
}
