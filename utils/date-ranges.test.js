import { getWeekday, getMonthStart } from '@kapualj/domain/budapest-time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getMonthWeeks, getPresetRanges, selectRangeDay } from './date-ranges';

it('offers ranges that cross the end of a year', () => {
  expect(getPresetRanges('2027-12-31')).toEqual({
    today: { from: '2027-12-31', to: '2027-12-31' },
    tomorrow: { from: '2028-01-01', to: '2028-01-01' },
    weekend: { from: '2028-01-01', to: '2028-01-02' },
    week: { from: '2027-12-31', to: '2028-01-02' },
    month: { from: '2027-12-31', to: '2027-12-31' },
  });
});

it('ends the week and the weekend on a Sunday itself', () => {
  const { today, week, weekend } = getPresetRanges('2027-03-28');
  expect([week, weekend]).toEqual([today, today]);
});

it('lays out every day of a month once, in its weekday column', () => {
  fc.assert(
    fc.property(fc.nat(600), (monthCount) => {
      const weeks = getMonthWeeks(getMonthStart('2027-01-31', monthCount));
      const dayCount = new Date(Date.UTC(2027, monthCount + 1, 0)).getUTCDate();
      expect(new Set(weeks.flat().filter(Boolean)).size).toBe(dayCount);
      weeks.flat().forEach((day, index) => day && expect(getWeekday(day)).toBe((index + 1) % 7));
    }),
  );
});

it('selects a range in either direction, and starts again at the third tap', () => {
  const days = ['2027-03-20', '2027-03-10', '2027-03-15'];
  expect(days.slice(0, 2).reduce(selectRangeDay, undefined)).toEqual({
    from: days[1],
    to: days[0],
  });
  expect(days.reduce(selectRangeDay, undefined)).toEqual({ from: days[2], to: days[2] });
});
