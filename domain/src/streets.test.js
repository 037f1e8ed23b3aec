import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findNearestAddress, locateAddress, searchStreets } from './streets.js';

// Parallel streets about 220 m apart, each with houses about 75 m apart.
const streets = [
  ['József körút', '35', '36', '37-39', '41/A', '41/B'],
  ['József utca', '1'],
  ['Nagy Templom utca', '2'],
  ['Templom utca', '2', '4'],
  ['Üllői út', '12'],
  ['II. János Pál pápa tér', '7'],
  ['Szent István tér'],
  ['Hársfa utca', '12'],
].map(([name, ...numbers], row) => {
  const lat = 47.5 + row * 0.002;
  return {
    name,
    center: [19.065, lat],
    lines: [[19.06, 19.07].map((lon) => [lon, lat])],
    houses: numbers.map((number, column) => [number, 19.06 + column * 0.001, lat + 0.0001]),
  };
});
const searchLabels = (query) => searchStreets(streets, query).map(({ label }) => label);

describe('locateAddress', () => {
  test.each([
    ['József krt. 37-39.', 'József körút 37-39.'],
    ['JOZSEF KORUT 37 – 39', 'József körút 37-39.'],
    ['1085 Budapest, József krt.39. II. em. 4.', 'József körút 37-39.'],
    ['Bp. VIII. ker. József körút 41/b', 'József körút 41/B'],
    ['H-1085 Dunaliget József u. 1', 'József utca 1.'],
    ['Üllői u. 12', 'Üllői út 12.'],
    ['Nagy Templom u. 2.', 'Nagy Templom utca 2.'],
    ['Nagytemplom utca 2', 'Nagy Templom utca 2.'],
    ['Budapest, II. János Pál pápa tér 7.', 'II. János Pál pápa tér 7.'],
    ['Szt. István tér', 'Szent István tér'],
    ['Hársfa 12', 'Hársfa utca 12.'],
  ])('reads %s as %s', (address, label) => {
    expect(locateAddress(streets, address).label).toBe(label);
  });

  test.each(['Kis Templom utca 2.', 'József 1', 'Hársfa köz 12', 'constructor', '12', ''])(
    'returns null for the unknown or ambiguous street in %j',
    (address) => expect(locateAddress(streets, address)).toBeNull(),
  );

  test('uses the closest number on the same side when the house is unknown', () => {
    expect(locateAddress(streets, 'József körút 38.')).toEqual({
      label: 'József körút',
      hasHouseNumber: false,
      position: locateAddress(streets, 'József körút 36.').position,
    });
  });

  test('does not take a trailing postcode for a house number', () => {
    expect(locateAddress(streets, 'József körút, 1085 Budapest')).toEqual(
      locateAddress(streets, 'József körút'),
    );
  });

  test('finds the same house whatever follows the address', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (note) => {
        expect(locateAddress(streets, `Templom utca 4., ${note}`).label).toBe('Templom utca 4.');
      }),
    );
  });
});

describe('searchStreets', () => {
  test('ignores accents and case, and ranks names that start with the query first', () => {
    expect(searchLabels('ULLO')).toEqual(['Üllői út']);
    expect(searchLabels('templ')).toEqual(['Templom utca', 'Nagy Templom utca']);
    expect(searchLabels('jozsef krt')).toEqual(['József körút']);
    expect(searchLabels(' 12 ')).toEqual([]);
  });

  test('ranks the street that has the typed house number first', () => {
    expect(searchLabels('jozsef 1')).toEqual(['József utca 1.', 'József körút']);
  });
});

describe('findNearestAddress', () => {
  test('is the inverse of locateAddress for every house', () => {
    for (const [, lon, lat] of streets.flatMap(({ houses }) => houses)) {
      const { label } = findNearestAddress(streets, { lat, lon });
      expect(locateAddress(streets, label).position).toEqual({ lat, lon });
    }
  });

  test('gives the street alone away from its houses, and null away from all streets', () => {
    expect(findNearestAddress(streets, { lat: 47.5, lon: 19.069 }).label).toBe('József körút');
    expect(findNearestAddress(streets, { lat: 47.6, lon: 19.06 })).toBeNull();
  });
});
