import { array, assert, integer, property, record } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS, resolveLocalDateTime } from './budapest-time.js';
import {
  createOpenFilter,
  formatDayMinute,
  getOpeningStatus,
  getWeekTable,
} from './opening-hours.js';

const createHours = (open, close, weekdays = [0, 1, 2, 3, 4, 5, 6]) =>
  weekdays.map((weekday) => ({ weekday, open, close }));
const getStatusAt = (hours, localDateTime) =>
  getOpeningStatus(hours, resolveLocalDateTime(localDateTime)[0]);

const SATURDAY_NIGHT = createHours('18:00', '03:00', [6]);
const LUNCH_BREAK = [...createHours('13:00', '17:00', [1]), ...createHours('08:00', '12:00', [1])];

// 2027-01-11 is a Monday. The tests run in Tokyo's time zone.
describe('getOpeningStatus', () => {
  it.each([
    ['open past midnight', createHours('10:00', '02:00', [1]), '2027-01-12T01:00', 'open'],
    ['by Budapest time', createHours('09:00', '17:00'), '2027-01-11T15:00', 'open'],
    ['by Budapest summer time', createHours('09:00', '17:00'), '2027-07-12T09:00', 'open'],
    ['closed in the closing minute', createHours('09:00', '17:00'), '2027-01-11T17:00', 'closed'],
    ['closed early on the opening day', SATURDAY_NIGHT, '2027-01-16T01:00', 'closed'],
    ['open across the end of the week', SATURDAY_NIGHT, '2027-01-17T01:00', 'open'],
    ['closed between two intervals', LUNCH_BREAK, '2027-01-11T12:30', 'closed'],
    ['equal times as 24 hours', createHours('08:00', '08:00', [1]), '2027-01-12T07:59', 'open'],
    ['no hours as unknown', [], '2027-01-11T12:00', 'unknown'],
  ])('reports %s', (description, hours, localDateTime, expected) => {
    expect(getStatusAt(hours, localDateTime).state).toBe(expected);
  });

  it('finds the next opening a week ahead', () => {
    expect(getStatusAt(LUNCH_BREAK, '2027-01-11T18:00').nextChange).toMatchObject({
      dayOffset: 7,
      weekday: 1,
      time: '08:00',
    });
  });

  it('reports no change where two intervals meet', () => {
    const hours = [...createHours('16:00', '00:00', [5]), ...createHours('00:00', '01:30', [6])];
    expect(getStatusAt(hours, '2027-01-15T23:00').nextChange.time).toBe('01:30');
    expect(getStatusAt(createHours('00:00', '00:00'), '2027-01-15T23:00').nextChange).toBeNull();
  });

  it('flags a public holiday by the Budapest date', () => {
    const hours = createHours('00:00', '00:00');
    expect(getStatusAt(hours, '2027-03-14T23:59').isHoliday).toBe(false);
    expect(getStatusAt(hours, '2027-03-15T00:00').isHoliday).toBe(true);
  });

  it('keeps its state until nextChange and changes it then', () => {
    const time = integer({ min: 0, max: 47 }).map((index) => formatDayMinute(index * 30));
    const interval = record({ weekday: integer({ min: 0, max: 6 }), open: time, close: time });
    const startMs = Date.parse('2027-01-11T00:00Z');
    assert(
      property(array(interval, { minLength: 1 }), integer({ min: 0, max: 336 }), (hours, step) => {
        const getInstant = (minutes) => startMs + (step * 30 + minutes) * MINUTE_MS;
        const { state, nextChange } = getOpeningStatus(hours, getInstant(0));
        for (let minutes = 0; minutes <= (nextChange?.minutesToChange ?? 0); minutes += 30) {
          const isUnchanged =
            createOpenFilter(getInstant(minutes))({ hours }) === (state === 'open');
          expect(isUnchanged).toBe(minutes !== nextChange?.minutesToChange);
        }
      }),
    );
  });
});

describe('getWeekTable', () => {
  it('starts on Monday and orders the intervals of a day', () => {
    const table = getWeekTable(LUNCH_BREAK);
    expect(table.map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5, 6, 0]);
    expect(table[0].intervals.map(({ open }) => open)).toEqual(['08:00', '13:00']);
  });
});
