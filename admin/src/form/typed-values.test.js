import { resolveLocalDateTime } from '@kapualj/domain/budapest-time';
import { formatDateTime, formatPriceHuf } from '@kapualj/domain/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCalendarDate, parseInteger, parseLocalDateTime } from './typed-values.js';

test.each(['2027. 03. 08. 09:05', '2027.3.8 9.05', ' 2027-03-08T09:05 ', '2027/03/08, 9:05:00'])(
  'reads the time %j',
  (text) => {
    expect(parseLocalDateTime(text)).toBe('2027-03-08T09:05');
  },
);

test.each([
  '2027. 02. 29. 10:00',
  '2027. 13. 01. 10:00',
  '2027. 03. 08. 24:00',
  '2027. 03. 08.',
  '03/08/2027 10:00',
])('refuses the time %j', (text) => {
  expect(parseLocalDateTime(text)).toBeNull();
});

test('reads a day with or without its final full stop', () => {
  expect(['2028. 02. 29.', '2028.2.29', '2027. 02. 29.'].map(parseCalendarDate)).toEqual([
    '2028-02-29',
    '2028-02-29',
    null,
  ]);
});

test('reads every displayed time back as its own instant', () => {
  fc.assert(
    fc.property(fc.integer({ min: 16e6, max: 60e6 }), (minuteCount) => {
      const instant = new Date(minuteCount * 60_000);
      expect(resolveLocalDateTime(parseLocalDateTime(formatDateTime(instant)))).toContainEqual(
        instant,
      );
    }),
  );
});

test('reads every displayed price back', () => {
  fc.assert(
    fc.property(fc.nat(), (amountHuf) => parseInteger(formatPriceHuf(amountHuf)) === amountHuf),
  );
});

test('reads thousands separators, and refuses fractions and exponents', () => {
  expect(['3.500', '3 500,-', '3500ft'].map(parseInteger)).toEqual([3500, 3500, 3500]);
  expect(['3.5', '3,500', '1e3', ''].map(parseInteger)).toEqual([null, null, null, null]);
});
