import { createTestNewsItem } from '@kapualj/dev/testing/news';
import { createHours, createTestPlace } from '@kapualj/dev/testing/places';
import { expect, test } from '../support/fixtures.js';
import { createMapDriver } from '../support/map-driver.js';

// The middle of the area between the filters and the tab bar.
const MAP_CENTER = { x: 195, y: 442 };
const NORTH_POSITION = { lat: 47.538, lon: 19.06 };

test.use({ isSeeded: false, contextOptions: { reducedMotion: 'reduce' } });

const createSight = (backend, overrides) =>
  createTestPlace(backend, { name: 'Révész-kút', category: 'sight', ...overrides });

test('centres on the district with location denied, and works offline', async ({
  app,
  page,
  backend,
}) => {
  const map = createMapDriver(page);
  await createSight(backend);
  await app.open('/map');
  await map.waitUntilDrawn();
  await map.expectSightPin(MAP_CENTER);
  await expect(page.getByRole('link', { name: /OpenStreetMap/ })).toBeVisible();

  await map.dragMap({ x: 200, y: 250 }, { x: 140, y: 250 });
  await expect.poll(async () => (await map.findSightPin()).x).toBeLessThan(MAP_CENTER.x - 30);
  await app.getButton('Saját helyzetem').click();
  await map.expectSightPin(MAP_CENTER);

  await app.restartOffline('/map');
  await map.waitUntilDrawn();
  await expect(app.getByText(/Nincs kapcsolat/)).toBeVisible();
  await map.expectSightPin(MAP_CENTER);
  await page.mouse.click(MAP_CENTER.x, MAP_CENTER.y);
  await page.getByRole('button', { name: /Révész-kút/ }).click();
  await expect(page).toHaveURL(/\/places\//);
});

test('moves by buttons, splits a cluster, and opens a closure from its line', async ({
  app,
  page,
  backend,
}) => {
  const map = createMapDriver(page);
  await createSight(backend);
  await createTestPlace(backend, { lon: 19.0604 });
  const closure = await createTestNewsItem(backend, {
    type: 'road_closure',
    roadClosure: {
      line: [19.05, 19.09].map((lon) => ({ lat: 47.53, lon })),
      startsAt: '2020-01-01T00:00:00Z',
      endsAt: '2090-01-01T00:00:00Z',
    },
  });
  await app.open('/map');
  await map.waitUntilDrawn();
  await app.getButton('Listanézet').click();
  await expect(page.getByRole('button', { name: /Útlezárás|Révész-kút/ })).toHaveCount(2);
  await app.getButton('Térképnézet').click();
  await map.expectSightPin(null);
  await page.mouse.click(MAP_CENTER.x + 9, MAP_CENTER.y);
  await map.expectSightPin({ ...MAP_CENTER, x: MAP_CENTER.x - 37 });

  await app.getButton('Nagyítás').click();
  await map.expectSightPin({ ...MAP_CENTER, x: MAP_CENTER.x - 75 });
  await app.getButton('Iránygombok').click();
  await app.getButton('Mozgatás nyugatra').click();
  await map.expectSightPin({ ...MAP_CENTER, x: MAP_CENTER.x + 62 });

  await page.mouse.click(60, MAP_CENTER.y + 10);
  await expect(page).toHaveURL(new RegExp(`/news/${closure.id}`));
});

test('searches, filters, sorts by distance and follows a link to a place', async ({
  app,
  page,
  context,
  backend,
}) => {
  const map = createMapDriver(page);
  await createSight(backend, NORTH_POSITION);
  const venue = await createTestPlace(backend, {
    name: 'Művelődési Ház',
    hours: createHours('00:00', '00:00'),
  });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: NORTH_POSITION.lat,
    longitude: NORTH_POSITION.lon - 0.002,
  });
  await app.open('/map');
  await map.expectSightPin({ ...MAP_CENTER, x: MAP_CENTER.x + 93 });

  await app.getButton('Listanézet').click();
  const rows = page.getByRole('button', { name: /Hársfa utca/ });
  await expect(rows).toHaveText([/Révész-kút.*150\sm/, /Művelődési Ház.*900\sm/]);
  await app.getButton('Most nyitva').click();
  await expect(rows).toHaveText([/Művelődési Ház/]);
  await app.getButton('Látnivalók').click();
  await app.getButton('Szűrők törlése').click();
  await page.getByRole('searchbox').pressSequentially('muvelodesi');
  await expect(rows).toHaveText([/Művelődési Ház/]);
  await app.getButton('Térképnézet').click();
  await expect(page.getByRole('searchbox')).toHaveValue('muvelodesi');
  await page.getByRole('searchbox').fill('harsfa 12');
  await expect(app.getButton('Hársfa utca 12. (hozzávetőleges)')).toBeVisible();

  await app.open(`/map?placeId=${venue.id}`);
  await expect(page.getByRole('button', { name: /Művelődési Ház.*900\sm/ })).toBeVisible();
});
