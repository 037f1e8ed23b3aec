import { execFile } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createGeoJsonTileSource } from '@kapualj/dev/sample-map-generator/geojson-tile-source';
import { createRectangle } from '@kapualj/dev/sample-map-generator/town-plan';
import { isInsideBoundary } from '@kapualj/domain/geo';
import { locateAddress } from '@kapualj/domain/streets';
import { loadDistrictMap } from '@kapualj/server/map/district-map';
import { afterAll, expect, test } from 'vitest';
import { buildDistrictMap } from './build-district-map.js';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kapualj-map-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

const createFeature = (type, coordinates, properties) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const createRoad = (name, [west, south, east, north]) =>
  createFeature(
    'LineString',
    [
      [west, south],
      [east, north],
    ],
    { name, kind_detail: 'residential' },
  );
const createHouse = (number, lon, lat = 47.5002) =>
  createFeature('Point', [lon, lat], { kind: 'address', addr_housenumber: number });
const createArea = (box) => createFeature('Polygon', [createRectangle(box)]);

const source = createGeoJsonTileSource({
  roads: [
    createRoad('Hosszú utca', [19.04, 47.5, 19.08, 47.5]),
    createRoad('Kereszt utca', [19.0511, 47.499, 19.0511, 47.501]),
    createRoad('Külső utca', [19.06, 47.499, 19.06, 47.501]),
  ],
  buildings: [
    createHouse('1', 19.0504),
    createHouse('3', 19.0507),
    createHouse('5', 19.051),
    createHouse('99', 19.0605),
  ],
});
const WEST_BOX = [19.045, 47.495, 19.055, 47.505];
const EAST_BOX = [19.07, 47.498, 19.075, 47.502];

async function buildMap(boundaryGeoJson) {
  await buildDistrictMap({ source, boundaryGeoJson, outputDirectory });
  return loadDistrictMap(outputDirectory);
}

test('keeps the centre, the streets and the houses of a MultiPolygon inside it', async () => {
  const boundary = {
    type: 'MultiPolygon',
    coordinates: [WEST_BOX, EAST_BOX].map((box) => [createRectangle(box)]),
  };
  const { center, bounds, streets } = await buildMap(boundary);

  expect(bounds).toEqual([19.045, 47.495, 19.075, 47.505]);
  expect(isInsideBoundary(center, boundary)).toBe(true);
  expect(streets.map(({ name }) => name)).toEqual(['Hosszú utca', 'Kereszt utca']);
  expect(streets[0].lines).toHaveLength(1);
  for (const address of ['Hosszú utca', 'Hosszú utca 99']) {
    expect(isInsideBoundary(locateAddress(streets, address).position, boundary)).toBe(true);
  }
});

test('gives a corner house to the street whose numbers it continues', async () => {
  const { streets } = await buildMap(createArea(WEST_BOX));
  expect(streets.map(({ houses }) => houses.map(([number]) => number))).toEqual([
    ['1', '3', '5'],
    [],
  ]);
});

test('joins the polygons of a FeatureCollection and ignores its label point', async () => {
  const features = [createArea(WEST_BOX), createFeature('Point', [19, 47]), createArea(EAST_BOX)];
  const { boundary } = await buildMap({ type: 'FeatureCollection', features });
  expect(boundary).toMatchObject({ type: 'MultiPolygon', coordinates: { length: 2 } });
});

test.each([
  [/no Polygon/, createRoad('Határ', WEST_BOX)],
  [/no Polygon/, null],
  [/malformed/, createFeature('Polygon', [[['19', '47']]])],
  [/WGS 84/, createArea([650_000, 238_000, 654_000, 241_000])],
  [/50 km/, createArea([18.1, 47.1, 19.9, 47.9])],
  [/does not cover/, createArea([47.49, 19.04, 47.5, 19.05])],
  [/no named street/, createArea([19.5, 47.5, 19.51, 47.51])],
])('fails with %s and keeps the previous map', async (message, boundaryGeoJson) => {
  await buildMap(createArea(WEST_BOX));
  await expect(buildMap(boundaryGeoJson)).rejects.toThrow(message);
  expect((await loadDistrictMap(outputDirectory)).bounds).toEqual(WEST_BOX);
});

test.each([
  [[], /^Usage/],
  [['missing.pmtiles', 'package.json'], /missing\.pmtiles is not a readable PMTiles file[^\n]*\n$/],
  [['package.json', 'package.json'], /package\.json is not a readable PMTiles file[^\n]*\n$/],
])('exits with one line for the arguments %j', async (commandArguments, message) => {
  const command = promisify(execFile)(process.execPath, [
    'scripts/build-map.js',
    ...commandArguments,
  ]);
  await expect(command).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(message) });
});
