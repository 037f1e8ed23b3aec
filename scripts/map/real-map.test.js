import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildRealMap } from '@kapualj/dev/real-map';
import { getDistanceMeters, isInsideBoundary, toPosition } from '@kapualj/domain/geo';
import { ARCHIVE_FILE_NAME } from '@kapualj/domain/map-format';
import { locateAddress } from '@kapualj/domain/streets';
import { loadDistrictMap } from '@kapualj/server/map/district-map';
import { beforeAll, describe, expect, test } from 'vitest';

const { REAL_DATA_DIR } = process.env;

describe.skipIf(!REAL_DATA_DIR)('district VIII', () => {
  let districtMap;
  beforeAll(async () => {
    districtMap = await loadDistrictMap(await buildRealMap(REAL_DATA_DIR));
  });

  test('bundles in at most 1.5 MB', () => {
    expect(districtMap.files.get(ARCHIVE_FILE_NAME).length).toBeLessThanOrEqual(1_500_000);
  });

  test('offers only positions inside the boundary', () => {
    const { streets, boundary } = districtMap;
    const points = streets.flatMap(({ center, houses }) => [
      center,
      ...houses.map((house) => house.slice(1)),
    ]);
    expect(points.length).toBeGreaterThan(2000);
    expect(points.filter((point) => !isInsideBoundary(toPosition(point), boundary))).toEqual([]);
  });

  test('locates 85% of the addresses of real places within 75 m', async () => {
    const { elements } = JSON.parse(
      await readFile(path.join(REAL_DATA_DIR, 'district-8/places.overpass.json')),
    );
    const addressed = elements.filter(
      ({ tags }) => tags['addr:street'] && tags['addr:housenumber'],
    );
    const located = addressed.filter(({ tags, center, lat, lon }) => {
      const match = locateAddress(
        districtMap.streets,
        `${tags['addr:street']} ${tags['addr:housenumber']}`,
      );
      return match && getDistanceMeters(match.position, center ?? { lat, lon }) <= 75;
    });
    expect(located.length / addressed.length).toBeGreaterThanOrEqual(0.85);
  });
});
