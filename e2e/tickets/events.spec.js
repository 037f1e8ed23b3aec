import { readFile } from 'node:fs/promises';
import { createTestEvent } from '@kapualj/dev/testing/events';
import { buyTickets } from '@kapualj/dev/testing/orders';
import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { expect, test } from '../support/fixtures.js';

// A Wednesday evening in Budapest, and Thursday already in the browser's time zone.
const START_TIME = '2027-03-10T18:00:00Z';

test.use({ isSeeded: false, backendOptions: { startTime: START_TIME } });
test.beforeEach(({ page }) => page.clock.setSystemTime(START_TIME));

test('filters events by date, category and price', async ({ app, page, backend }) => {
  for (const overrides of [
    { title: 'Holnapi est', startsAt: '2027-03-11T18:00:00Z' },
    { title: 'Vásár', startsAt: '2027-03-13T09:00:00Z', category: 'Család', ticketTypes: [] },
    { title: 'Áprilisi est', startsAt: '2027-04-02T17:00:00Z' },
  ]) {
    await createTestEvent(backend, overrides);
  }
  const titles = app.getByText(/^(Holnapi est|Vásár|Áprilisi est)$/);
  async function pressButtons(...names) {
    for (const name of names) await app.getButton(name).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await app.open('/events');
  await expect(titles).toHaveCount(3);
  await pressButtons('Időpont', 'Holnap');
  await expect(titles).toHaveText(['Holnapi est']);
  await pressButtons(
    'Holnap',
    'március 13., szombat',
    'Következő hónap',
    'április 2., péntek',
    'Szűrés ezekre a napokra',
  );
  await expect(titles).toHaveCount(2);
  await pressButtons('Fizetős');
  await expect(titles).toHaveText(['Áprilisi est']);
  await app.getButton('Kategória').click();
  await page.getByRole('radio', { name: 'Család' }).click();
  await expect(app.getByText('Nincs ilyen esemény')).toBeVisible();
  await pressButtons('Szűrők törlése', 'Ingyenes');
  await expect(titles).toHaveText(['Vásár']);

  // The detail has never been loaded, so it comes from the saved list.
  await app.goOffline();
  await page.getByRole('button', { name: 'Vásár,' }).click();
  await expect(app.getByText('2027. 03. 13., szombat')).toBeVisible();
  await expect(app.getByText('10:00–12:00')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons('Hozzáadás a naptárhoz'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270313T090000Z');
  await pressButtons('Megosztás');
  await expect(app.getByText(`${backend.url}/esemenyek/`)).toBeVisible();
});

test('scrolls on to the next page, and links a venue to the map', async ({
  app,
  page,
  backend,
}) => {
  const { place } = await createTestEvent(backend, { title: 'Záróest' });
  for (let hourCount = 1; hourCount <= 26; hourCount += 1) {
    const startsAt = new Date(Date.parse(START_TIME) + hourCount * HOUR_MS).toISOString();
    await createTestEvent(backend, { startsAt, placeId: place.id });
  }
  await app.open('/events');
  await page.getByRole('button', { name: 'Próbakoncert' }).first().hover();
  const lastCard = page.getByRole('button', { name: 'Záróest' });
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await lastCard.isVisible()).toBe(true);
  }).toPass();
  await lastCard.click();
  await page.getByRole('button', { name: place.address }).click();
  await expect(page).toHaveURL(/\/map/);
  await expect(app.getByText(place.name, { exact: true })).toBeVisible();
});

test("shows a cancelled event's void ticket and its refund", async ({ app, page, backend }) => {
  const event = await createTestEvent(backend);
  const resident = await backend.signInResident();
  const { tickets } = await buyTickets(resident, event);
  await (await backend.signInStaff('box_office')).post(`/staff/events/${event.id}/cancel`);
  await backend.runDueJobs();

  await app.open('/tickets', { resident });
  const card = page.getByRole('button', { name: tickets[0].code });
  await expect(card).toContainText(/Érvénytelen.*Elmarad.*Visszatérítve/);
  await card.click();
  await expect(app.getByText('A jegy árát visszautaltuk.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR-kód' })).toHaveCount(0);
  await app.getButton('Az esemény részletei').click();
  await expect(app.getByText('A megvásárolt jegyek árát visszatérítjük.')).toBeVisible();
  await expect(app.getButton('Vásárlás')).toHaveCount(0);
});
