import { addCalendarDays } from '@kapualj/domain/budapest-time';
import { formatDayMinute, formatInterval, getWeekTable } from '@kapualj/domain/opening-hours';
import { placeInputSchema } from '@kapualj/domain/places';
import { isPublicHoliday } from '@kapualj/domain/public-holidays';
import * as fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { describe, expect, it } from 'vitest';
import { BUDAPEST_LOCATION } from './osm-hours.js';
import { parseHours, parseWeekdayHours } from './parse-hours.js';

/** The days from Monday, separated by bars, without leading zeros and whole-hour minutes. */
const formatWeek = ({ hours }) =>
  getWeekTable(hours)
    .map(({ intervals }) => intervals.map(formatInterval).join(' '))
    .join('|')
    .replace(/:00|\b0(?=\d:)/g, '')
    .replaceAll('–', '-');

const WORKDAYS = '9-17:30|9-17:30|9-17:30|9-17:30|9-17:30||';
const ALWAYS = '0-24|0-24|0-24|0-24|0-24|0-24|0-24';

describe('parseHours', () => {
  it.each([
    ['H-P 9:00-17:30', WORKDAYS],
    ['h–p: 09.00 – 17.30', WORKDAYS],
    ['H.-P. 9-17,30', WORKDAYS],
    ['Hétfőtől péntekig 9 órától 17:30-ig', WORKDAYS],
    ['HÉTFŐ - PÉNTEK 9-17:30 ÓRÁIG', WORKDAYS],
    ['Nyitva hétköznap 9-17:30, hétvégén és ünnepnapokon zárva', WORKDAYS],
    ['9:00-17:30 (H-P)', WORKDAYS],
    ['9-17:30, Szo-V zárva', WORKDAYS],
    ['Mo-Fr 09:00-17:30; PH off', WORKDAYS],
    ['MO-FR 9:00–17:30', WORKDAYS],
    ['0-24', ALWAYS],
    ['Éjjel-nappal', ALWAYS],
    ['24/7', ALWAYS],
    ['Mo-Su 00:00-24:00', ALWAYS],
    ['H, Sze 8-12, 13-16; Szo 9-13', '8-12 13-16||8-12 13-16|||9-13|'],
    ['Kedden és csütörtökön 14-18', '|14-18||14-18|||'],
    ['H-P 8-16, P 8-12', '8-16|8-16|8-16|8-16|8-12||'],
    ['H-P 8-16, Sz 9-13', '8-16|8-16|8-16|8-16|8-16|9-13|'],
    ['H, Sz, P 8-12', '8-12||8-12||8-12||'],
    ['P 18-02; Szo 18-03', '||||18-2|18-3|'],
    ['V-K 10-12', '10-12|10-12|||||10-12'],
    ['Su 18:00-03:00', '||||||18-3'],
    ['Fr 18:00-24:00; Sa 00:00-24:00; Su 00:00-06:00', '||||18-24|0-24|0-6'],
  ])('reads %s', (text, expected) => {
    expect(formatWeek(parseHours(text))).toBe(expected);
  });

  it.each([
    ['Apr-Oct 09:00-17:00', 'hours_not_weekly'],
    ['Mo-Fr 09:00-17:00 "by appointment"', 'hours_not_weekly'],
    ['Sa[1] 10:00-12:00', 'hours_not_weekly'],
    ['sunrise-sunset', 'hours_not_weekly'],
    ['Mo-Fr 18:00+', 'hours_not_weekly'],
    ['Mo-Fr', 'hours_not_weekly'],
    ['nyáron H-P 9-17', 'hours_not_weekly'],
    ['H-P 9-17 előzetes bejelentkezéssel', 'hours_not_weekly'],
    ['H-P 8-16, ebédszünet 12-13', 'hours_not_weekly'],
    ['H-P 25-30', 'hours_not_weekly'],
    ['2019-2023', 'hours_not_weekly'],
    ['05.01.-09.30.', 'hours_not_weekly'],
    ['zárva', 'hours_not_weekly'],
    ['H-Sz 9-17', 'hours_ambiguous'],
    ['H-P 9-5', 'hours_ambiguous'],
    ['H-P 8-12, Sze 14-18', 'hours_ambiguous'],
    ['Zárva: hétfő; K-V 10-18', 'hours_ambiguous'],
    ['H-P', 'hours_ambiguous'],
  ])('makes %s unknown', (text, warningCode) => {
    expect(parseHours(text)).toEqual({ hours: [], warningCode });
  });

  it('reads back any week that is typed day by day', () => {
    const time = fc.integer({ min: 0, max: 1439 }).map(formatDayMinute);
    const day = fc.record({ open: time, close: time });
    const dayNames = ['H', 'kedd', 'Sze', 'CS', 'Péntek', 'szo', 'V'];
    fc.assert(
      fc.property(fc.array(day, { minLength: 1, maxLength: 7 }), (days) => {
        const text = days.map((item, index) => `${dayNames[index]}: ${formatInterval(item)}`);
        expect(parseHours(text.join(', ')).hours).toEqual(
          days.map((item, index) => ({ weekday: (index + 1) % 7, ...item })),
        );
      }),
    );
  });

  it('gives valid hours or a warning for any text', () => {
    const word = fc.constantFrom(...'H P Sz V Mo Su PH off zárva - , ; 9 17:30 24 9-17'.split(' '));
    fc.assert(
      fc.property(fc.array(fc.oneof(word, word, fc.string()), { minLength: 1 }), (words) => {
        const { hours, warningCode } = parseHours(words.join(' '));
        expect(placeInputSchema.shape.hours.parse(hours)).toEqual(hours);
        expect(Boolean(warningCode)).toBe(hours.length === 0);
      }),
    );
  });
});

describe('parseWeekdayHours', () => {
  it('reads two intervals in a cell, and an empty cell as closed', () => {
    const cells = ['Zárva', '8:00-12:00 12:30-15:30', '8-16', '', '', '18-02', 'zárva'];
    expect(formatWeek(parseWeekdayHours(cells))).toBe('8-12 12:30-15:30|8-16|||18-2||');
  });

  it('makes the whole week unknown when one day is unreadable', () => {
    const cells = ['', '8-16', 'páros héten 8-12', '', '', '', ''];
    expect(parseWeekdayHours(cells)).toEqual({ hours: [], warningCode: 'hours_not_weekly' });
  });
});

describe('isPublicHoliday', () => {
  it('agrees with the opening_hours library for 15 years', () => {
    const holidays = new OpeningHours('PH 00:00-24:00', BUDAPEST_LOCATION);
    const dates = Array.from({ length: 15 * 365 }, (_, day) => addCalendarDays('2027-01-01', day));
    expect(dates.filter(isPublicHoliday)).toEqual(
      dates.filter((date) => holidays.getState(new Date(`${date}T12:00`))),
    );
  });
});
