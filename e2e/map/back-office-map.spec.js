import { createTestNewsItem } from '@kapualj/dev/testing/news';
import { createTestPlace } from '@kapualj/dev/testing/places';
import { getDistanceMeters } from '@kapualj/domain/geo';
import { locateAddress } from '@kapualj/domain/streets';
import { expect, test } from '../support/admin.js';

test.use({ isSeeded: false });

test('picks a position with the keyboard alone', async ({ admin, backend }) => {
  const { page } = admin;
  const place = await createTestPlace(backend);
  const staff = await admin.open(`/places/${place.id}`, 'editor');
  const addressText = page.getByText(/^Hozzávetőleges cím/);
  await expect(addressText).toBeVisible();
  await page.locator('.leaflet-tile-loaded').first().waitFor();

  await admin.getField('Utca keresése a térképen').fill('harsfa 12');
  await page.getByRole('option', { name: 'Hársfa utca 12.' }).waitFor();
  await page.keyboard.press('Enter');
  await expect(addressText).toHaveText(/Hársfa utca 12\./);
  await page.getByRole('application').press('ArrowRight');
  await expect(page.locator('.leaflet-pan-anim')).toHaveCount(0);
  await page.keyboard.press('Enter');
  await expect(addressText).not.toHaveText(/Hársfa utca 12\./);
  expect(await admin.findAccessibilityViolations()).toEqual([]);

  await admin.getButton('Mentés').click();
  const { position } = locateAddress(backend.context.districtMap.streets, 'Hársfa utca 12.');
  const getSavedDistance = async () =>
    getDistanceMeters((await staff.get(`/staff/places/${place.id}`)).body, position);
  // One arrow key moves the map by 80 px, which is 32 m at this zoom.
  await expect.poll(getSavedDistance).toBeCloseTo(32, -1);
});

test('extends a closure by clicks, and undoes the last point', async ({ admin, backend }) => {
  const line = [19.059, 19.061].map((lon) => ({ lat: 47.53, lon }));
  const { id } = await createTestNewsItem(backend, {
    type: 'road_closure',
    roadClosure: { line, startsAt: '2030-01-01T08:00:00Z', endsAt: '2030-01-02T08:00:00Z' },
  });
  const staff = await admin.open(`/news/${id}`, 'editor');
  await expect(admin.page.locator('.map-marker')).toHaveCount(2);
  for (const x of [500, 600])
    await admin.page.getByRole('application').click({ position: { x, y: 90 } });
  await admin.getButton('Utolsó pont visszavonása').click();
  await expect(admin.page.locator('.map-marker')).toHaveCount(3);
  await admin.getButton('Mentés').click();
  await expect
    .poll(async () => (await staff.get(`/staff/news/${id}`)).body.roadClosure.line)
    .toEqual([...line, { lat: expect.closeTo(47.5307, 3), lon: expect.closeTo(19.06, 2) }]);
});
