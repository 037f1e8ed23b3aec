import { assert, integer, property } from 'fast-check';
import { expect, it } from 'vitest';
import {
  formatDateTime,
  formatDistance,
  formatInstant,
  formatNumber,
  formatPriceHuf,
} from './format.js';

it('formats instants in Budapest time, whatever the process time zone', () => {
  expect(formatDateTime('2027-03-28T17:00:00Z')).toBe('2027. 03. 28. 19:00');
  expect(formatDateTime('2026-12-31T23:05:00Z')).toBe('2027. 01. 01. 00:05');
  expect(formatInstant('2027-03-12T22:30:00Z', 'MMMM d., EEEE')).toBe('március 12., péntek');
});

it('formats prices and distances with no-break spaces and a decimal comma', () => {
  expect(formatPriceHuf(3500)).toBe('3\u00a0500\u00a0Ft');
  expect(formatPriceHuf(361.4, 2)).toBe('361,40\u00a0Ft');
  expect([238, 996].map(formatDistance)).toEqual(['240\u00a0m', '1,0\u00a0km']);
});

it('groups the digits of any integer in threes without changing them', () => {
  assert(
    property(integer(), (value) => {
      expect(formatNumber(value)).toMatch(/^-?\d{1,3}(\u00a0\d{3})*$/);
      expect(Number(formatNumber(value).replaceAll('\u00a0', ''))).toBe(value);
    }),
  );
});
