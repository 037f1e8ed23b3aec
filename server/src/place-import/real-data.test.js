import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildRealMap } from '@kapualj/dev/real-map';
import { postImport, setDistrictIdentity } from '@kapualj/dev/testing/place-import';
import { startTestBackend } from '@kapualj/dev/testing/test-backend';
import { addCalendarDays, resolveLocalDateTime } from '@kapualj/domain/budapest-time';
import { getDistanceMeters } from '@kapualj/domain/geo';
import { createOpenFilter, formatDayMinute } from '@kapualj/domain/opening-hours';
import OpeningHours from 'opening_hours';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { BUDAPEST_LOCATION } from './osm-hours.js';
import { parseHours } from './parse-hours.js';

const { REAL_DATA_DIR } = process.env;
const OVERPASS_PATH = 'district-8/places.overpass.json';

const readRealFile = (fileName) => readFile(path.join(REAL_DATA_DIR, fileName));
const readElements = async () => JSON.parse(await readRealFile(OVERPASS_PATH)).elements;

function countCodes(messages) {
  const counts = {};
  for (const { code } of messages) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

describe.skipIf(!REAL_DATA_DIR)('district VIII', () => {
  let backend;
  let editor;
  beforeAll(async () => {
    const environment = { MAP_DIR: await buildRealMap(REAL_DATA_DIR) };
    backend = await startTestBackend({ environment });
    await setDistrictIdentity(backend.database, 'Józsefváros', 8);
    editor = await backend.signInStaff('editor');
  });
  afterAll(() => backend?.stop());

  const importRealFile = async (fileName, options) =>
    (await postImport(editor, await readRealFile(fileName), { fileName, ...options })).body;

  it('converts 95% of the opening_hours values, each as the library evaluates it', async () => {
    const values = (await readElements()).map(({ tags }) => tags.opening_hours).filter(Boolean);
    const results = [...new Set(values)].map((value) => ({ value, ...parseHours(value) }));
    const converted = results.filter(({ warningCode }) => !warningCode);
    expect(converted.length / results.length).toBeGreaterThanOrEqual(0.95);

    const halfHours = Array.from({ length: 7 * 48 }, (_, index) => {
      const date = addCalendarDays('2027-06-07', Math.floor(index / 48));
      const time = `${date}T${formatDayMinute(index * 30)}`;
      return { time, isOpen: createOpenFilter(resolveLocalDateTime(time)[0]) };
    });
    const disagreements = converted.flatMap((result) => {
      const rules = new OpeningHours(result.value, BUDAPEST_LOCATION);
      return halfHours
        .filter(({ time, isOpen }) => isOpen(result) !== rules.getState(new Date(time)))
        .map(({ time }) => `${result.value} at ${time}`);
    });
    expect(disagreements).toEqual([]);
  });

  it('imports every named Overpass element, once', async () => {
    const first = await importRealFile(OVERPASS_PATH);
    expect(first.createdCount).toBe(754);
    expect(countCodes(first.rejectedRows)).toEqual({ missing_name: 122 });
    expect(Object.keys(countCodes(first.warnings))).toEqual(['hours_not_weekly']);
    const second = await importRealFile(OVERPASS_PATH);
    expect(second).toMatchObject({ createdCount: 0, updatedCount: 754, unchangedCount: 754 });
  });

  it("imports the district's post offices and says why it left the other rows", async () => {
    const result = await importRealFile('office-files/post-offices.xlsx');
    expect(result.previewRows.map(({ rowNumber }) => rowNumber)).toEqual([
      480, 481, 482, 483, 484, 485, 486, 487,
    ]);
    expect(countCodes(result.rejectedRows)).toEqual({ outside_district: 556 });
    expect(countCodes(result.warnings)).toEqual({ approximate_position: 8 });
    expect(result.table.columns.filter(({ field }) => field)).toHaveLength(11);

    const office = result.previewRows[1];
    expect(office).toMatchObject({ name: 'Budapest 8 posta', category: 'institution' });
    expect(office.hours).toHaveLength(6);
    expect(office.hours[0]).toEqual({ weekday: 1, open: '07:30', close: '18:00' });
    const distances = (await readElements())
      .filter(({ tags }) => tags.amenity === 'post_office')
      .map((element) => getDistanceMeters(office, element.center ?? element));
    expect(Math.min(...distances)).toBeLessThan(60);
  });

  it('refuses the Windows-1250 file as UTF-8 and reads its letters once told', async () => {
    const fileName = 'office-files/postcodes-windows-1250.csv';
    expect((await importRealFile(fileName)).code).toBe('invalid_encoding');
    const options = { encoding: 'windows-1250', dryRun: true };
    const { code, table } = await importRealFile(fileName, options);
    expect([code, table.columns[0].title]).toEqual(['missing_columns', 'Helység.megnevezése']);

    const { rejectedRows } = await importRealFile(fileName, {
      ...options,
      columns: 'name,address',
    });
    const names = rejectedRows.map(({ name }) => name);
    expect(names).toHaveLength(1500);
    expect(names).toContain('Balatonfűzfő');
    expect(names.join()).not.toMatch(/[õû\ufffd]/);
  });
});
