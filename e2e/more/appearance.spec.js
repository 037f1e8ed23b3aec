import { expect, test } from '../support/fixtures.js';

const DARK_BACKGROUND = 'rgb(10, 10, 10)';
const LIGHT_BACKGROUND = 'rgb(255, 255, 255)';

/** Runs in the page: the number of different looks that it has in `frameCount` frames. */
async function countRenderedStates(frameCount) {
  const states = new Set();
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
    const styles = [...document.querySelectorAll('#root *')].map((node) => getComputedStyle(node));
    states.add(styles.map(({ opacity, transform }) => opacity + transform).join());
  }
  return states.size;
}

test('acceptance check 12: the theme follows the system until the user chooses one', async ({
  app,
  page,
}) => {
  const expectBackground = (color) =>
    expect(page.getByRole('main')).toHaveCSS('background-color', color);
  await page.emulateMedia({ colorScheme: 'dark' });

  await app.open('/more');
  await expectBackground(DARK_BACKGROUND);
  await expect(app.getByText('Jegyeim')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await page.emulateMedia({ colorScheme: 'light' });
  await expectBackground(LIGHT_BACKGROUND);

  await app.getButton('Megjelenés, Rendszer').click();
  await page.getByRole('radio', { name: 'Sötét' }).check();
  await expectBackground(DARK_BACKGROUND);

  await app.open('/settings/appearance');
  await expectBackground(DARK_BACKGROUND);
  await page.getByRole('radio', { name: 'Rendszer' }).check();
  await expectBackground(LIGHT_BACKGROUND);
});

test('acceptance check 12: nothing animates with reduced motion', async ({
  app,
  page,
  backend,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  // Requests never time out, so the skeletons stay however slow the machine is.
  await page.addInitScript(() => {
    const startTimer = setTimeout;
    window.setTimeout = (callback, delayMs, ...values) =>
      delayMs >= 1000 ? 0 : startTimer(callback, delayMs, ...values);
  });
  await page.route(`${backend.url}/**`, () => {});
  await app.open();
  await expect(page.getByRole('progressbar', { name: 'Betöltés' }).first()).toBeVisible();

  await app.getButton('Témák beállítása').click();
  await expect(page.getByRole('heading', { name: 'Követett témák' })).toBeVisible();

  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
  await expect.poll(() => page.evaluate(countRenderedStates, 20)).toBe(1);

  await test.step('the same skeletons pulse without the setting', async () => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await app.open('/topics');
    await expect.poll(() => page.evaluate(countRenderedStates, 20)).toBeGreaterThan(10);
  });
});
