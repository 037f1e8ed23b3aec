import { fileURLToPath } from 'node:url';
import { getSuccessBody } from '@kapualj/dev/testing/http-client';
import { buyTickets } from '@kapualj/dev/testing/orders';
import sharp from 'sharp';
import { expect, test } from '../support/admin.js';

const CORNER_RADIUS_PX = 36;

async function addFrame(screenshot) {
  const { width, height } = await sharp(screenshot).metadata();
  const drawOutline = (attributes) =>
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}" ${attributes}/></svg>`);
  return sharp(screenshot)
    .composite([
      { input: drawOutline('fill="none" stroke="#94a3b8" stroke-width="4"') },
      { input: drawOutline(''), blend: 'dest-in' },
    ])
    .png()
    .toBuffer();
}

async function saveSheet(name, screenshots) {
  const join = { across: screenshots.length, shim: 24, background: '#0000' };
  await sharp(await Promise.all(screenshots.map(addFrame)), { join })
    .webp({ quality: 80 })
    .toFile(fileURLToPath(new URL(`../../docs/images/${name}.webp`, import.meta.url)));
}

test('captures the app', async ({ app, page, backend }) => {
  const resident = await backend.signInResident('minta-anna');
  const findItem = async (path, isMatch) =>
    (await getSuccessBody(resident.get(path))).items.find(isMatch);
  const event = await findItem('/events', ({ title }) => title.includes('dzsessz'));
  const report = await findItem('/reports', ({ status }) => status === 'resolved');
  const place = await findItem('/places', ({ name }) => name === 'Kisrév Kávézó');
  const { tickets } = await buyTickets(resident, event, 2);

  const screenshots = [];
  for (const [path, text, colorScheme] of [
    ['/', 'EUR', 'light'],
    ['/events', 'Ft', 'dark'],
    [`/tickets/${tickets[0].id}`, 'perc', 'light'],
    [`/map?placeId=${place.id}`, 'Útvonal', 'dark'],
    [`/reports/${report.id}`, 'Megoldva', 'light'],
  ]) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await app.open(path, { resident });
    await expect(app.getByText(text).first()).toBeVisible();
    await page.waitForLoadState('networkidle');
    await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
    screenshots.push(await page.screenshot());
  }
  await saveSheet('app', screenshots);
});

test('captures the back office', async ({ admin }) => {
  const screenshots = [];
  for (const [path, colorScheme] of [
    ['/', 'light'],
    ['/reports', 'dark'],
  ]) {
    await admin.page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await admin.open(path, 'admin');
    await admin.page.waitForLoadState('networkidle');
    screenshots.push(await admin.page.screenshot());
  }
  await saveSheet('back-office', screenshots);
});
