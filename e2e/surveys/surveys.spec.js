import { expect, test } from '../support/fixtures.js';
import { signInWithGoogle } from '../support/purchase.js';

const OPEN_TITLE = 'Hogyan közlekedik a kerületben?';
const TEXT_ANSWER = 'A híd lehajtója <b>este</b>';

test('acceptance check 9: a survey is answered once, and no answer is lost on the way', async ({
  app,
  backend,
  page,
}) => {
  const pressButton = (name) => page.getByRole('button', { name }).click();
  const bicycle = page.getByRole('checkbox', { name: 'Kerékpárral' });
  const textField = page.getByRole('textbox');

  await app.open('/');
  await pressButton(OPEN_TITLE);
  await bicycle.click();
  await page.getByRole('radio', { name: '4 pont' }).click();
  await textField.fill(TEXT_ANSWER);
  await app.getButton('Vissza').click();
  await pressButton(OPEN_TITLE);
  await expect(app.getByText('3 / 4 kérdés megválaszolva')).toBeVisible();

  await app.getButton('Bejelentkezés').click();
  await signInWithGoogle(page);
  await app.getButton('Beküldés').click();
  await expect(app.getByText('Kérjük, válaszoljon erre a kérdésre.')).toBeInViewport();
  await expect(page.getByRole('heading', { name: /^2\. Hol lenne/ })).toBeFocused();
  await expect(bicycle).toBeChecked();
  await expect(textField).toHaveValue(TEXT_ANSWER);

  await app.goOffline();
  await page.getByRole('radio', { name: 'Az iskolánál' }).click();
  await expect(app.getByText(/A beküldéshez internet kell/)).toBeVisible();
  await expect(app.getButton('Beküldés')).toBeDisabled();
  await app.goOnline();
  await app.getButton('Beküldés').click();
  await expect(app.getByText('Köszönjük a válaszait!')).toBeVisible();

  await app.getButton('Rendben').click();
  await expect(app.getByText('Milyen legyen az új Révész tér?')).toBeVisible();
  await page.getByRole('tab', { name: 'Több' }).click();
  await pressButton('Kérdőívek, 1 nyitott');
  await pressButton(OPEN_TITLE);
  await expect(app.getByText('Ezt a kérdőívet már kitöltötte')).toBeVisible();
  await expect(app.getButton('Beküldés')).toBeHidden();

  const editor = await backend.signInStaff('editor');
  const { body } = await editor.get(`/staff${new URL(page.url()).pathname}/export.csv`);
  expect(body).toContain(`\r\nKerékpárral;Az iskolánál;4;${TEXT_ANSWER}\r\n`);

  await app.getButton('Vissza').click();
  await pressButton('Mire költsük a közösségi költségvetést?');
  await expect(app.getByText(/negyven új fát ültetünk/)).toBeVisible();
  const winningBar = page.getByRole('progressbar', { name: 'Negyven új fa: 297 válasz' });
  await expect(winningBar).toHaveAttribute('aria-valuenow', '49');
});
