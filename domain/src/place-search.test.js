import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDistanceMeters } from './geo.js';
import { createSearchEntries, filterPlaces, sortEntriesByDistance } from './place-search.js';

const SATURDAY_NIGHT = [{ weekday: 6, open: '18:00', close: '03:00' }];
const entries = createSearchEntries(
  [
    ['Művelődési Ház', 'institution', 'Hársfa utca 12.', []],
    ['Kisrév Kávézó', 'food', 'Révész tér 3.', SATURDAY_NIGHT],
    ['Hársfa Pékség', 'shop', '', []],
  ].map(([name, category, address, hours], index) => ({
    name,
    category,
    address,
    hours,
    lat: 47.5 + index / 100,
    lon: 19.06,
  })),
);
const findNames = (filters) => filterPlaces(entries, filters).map(({ name }) => name);

test('matches every word in the name or address, ignoring case, accents and punctuation', () => {
  expect(findNames({ query: 'muvelodesi' })).toEqual(['Művelődési Ház']);
  expect(findNames({ query: ' HAZ,  harsfa u. 12' })).toEqual(['Művelődési Ház']);
  expect(findNames({ query: 'hársfa', category: 'shop' })).toEqual(['Hársfa Pékség']);
  expect(findNames({ query: '(*' })).toEqual([]);
});

test('keeps only places that are known to be open at openAt', () => {
  expect(findNames({ openAt: new Date('2027-01-10T01:00:00+01:00') })).toEqual(['Kisrév Kávézó']);
  expect(findNames({ openAt: new Date('2027-01-09T01:00:00+01:00') })).toEqual([]);
});

test('lists all places from the nearest to the farthest for any origin', () => {
  fc.assert(
    fc.property(fc.double({ min: 47.4, max: 47.6, noNaN: true }), (lat) => {
      const origin = { lat, lon: 19.05 };
      const distances = filterPlaces(sortEntriesByDistance(entries, origin), {}).map((place) =>
        getDistanceMeters(origin, place),
      );
      expect(distances).toHaveLength(entries.length);
      expect(distances).toEqual(distances.toSorted((first, second) => first - second));
    }),
  );
});
