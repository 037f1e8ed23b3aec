import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { expect, test } from 'vitest';
import { loadDistrictMap } from './district-map.js';

const backend = setUpBackend();

test('serves the district, its streets and its tiles with a cache lifetime', async () => {
  const district = await backend.guest.get('/map/district.json');
  expect(district.body.center).toEqual({ lat: 47.53, lon: 19.06 });
  const streets = await backend.guest.get('/map/streets.json');
  expect(streets.body.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Fő utca', 'Hársfa utca', 'Révész tér']),
  );
  const tile = await backend.guest.get('/map/tiles/15/18118/11454');
  expect(tile.body.includes('Fő utca')).toBe(true);
  expect(tile.headers.get('cache-control')).toBe('public, max-age=3600');
});

test('serves an empty tile outside the map and refuses other file names', async () => {
  expect(await backend.guest.get('/map/tiles/15/1/1')).toMatchObject({
    status: 200,
    body: undefined,
  });
  expect((await backend.guest.get('/map/..%2Fpackage.json')).status).toBe(400);
});

test('names MAP_DIR when the directory holds no map', async () => {
  await expect(loadDistrictMap(import.meta.dirname)).rejects.toThrow(/^MAP_DIR/);
});
