import { assert, date, property } from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  HOUR_MS,
  MINUTE_MS,
  TIME_ZONE,
  getDayEnd,
  getDayStart,
  resolveLocalDateTime,
  toCalendarDate,
  toLocalDateTime,
} from './budapest-time.js';
import { getQuietHoursEnd } from './notifications.js';

const instantArbitrary = date({
  min: new Date('2020'),
  max: new Date('2037'),
  noInvalidDate: true,
});
const checkInstants = (check) => assert(property(instantArbitrary, check));

describe('Budapest time', () => {
  it('agrees with Intl at any instant', () => {
    const options = { timeZone: TIME_ZONE, dateStyle: 'short', timeStyle: 'short' };
    const formatter = new Intl.DateTimeFormat('sv-SE', options);
    checkInstants((instant) => {
      expect(toLocalDateTime(instant)).toBe(formatter.format(instant).replace(' ', 'T'));
    });
  });

  it('resolves the wall clock of any instant back to that instant', () => {
    checkInstants((instant) => {
      const minuteStartMs = instant.getTime() - (instant.getTime() % MINUTE_MS);
      expect(resolveLocalDateTime(toLocalDateTime(instant)).map(Number)).toContain(minuteStartMs);
    });
  });

  it('puts any instant inside the bounds of its calendar day', () => {
    checkInstants((instant) => {
      const day = toCalendarDate(instant);
      expect(getDayStart(day) <= instant && instant < getDayEnd(day)).toBe(true);
    });
  });

  it('finds no instant in the skipped hour and two in the repeated one', () => {
    expect(resolveLocalDateTime('2027-03-28T02:30')).toEqual([]);
    expect(resolveLocalDateTime('2027-10-31T02:30')).toEqual([
      new Date('2027-10-31T00:30Z'),
      new Date('2027-10-31T01:30Z'),
    ]);
    expect(getDayEnd('2027-03-28') - getDayStart('2027-03-28')).toBe(23 * HOUR_MS);
  });
});

describe('getQuietHoursEnd', () => {
  it.each([
    ['2027-01-07T19:59Z', null],
    ['2027-01-07T20:00Z', new Date('2027-01-08T06:00Z')],
    ['2027-01-08T05:59Z', new Date('2027-01-08T06:00Z')],
    ['2027-01-08T06:00Z', null],
    ['2027-03-27T22:00Z', new Date('2027-03-28T05:00Z')],
  ])('at %s returns %s', (instant, expected) => {
    expect(getQuietHoursEnd(instant)).toEqual(expected);
  });
});
