import { describe, expect, it } from 'vitest';
import { addCalendarDays } from './budapest-time.js';
import { getNameDays } from './name-days.js';

const listNameDays = (year, dayCount) =>
  Array.from({ length: dayCount }, (_, index) =>
    getNameDays(addCalendarDays(`${year}-01-01`, index)),
  );

describe('getNameDays', () => {
  it.each([
    ['2027-03-12', ['Gergely']],
    ['2027-02-24', ['Mátyás']],
    ['2028-02-24', []],
    ['2028-02-25', ['Mátyás']],
    ['2028-02-28', ['Ákos', 'Bátor']],
    ['2028-02-29', ['Elemér']],
    ['2100-02-24', ['Mátyás']],
    ['2027-07-07', ['Apollónia']],
  ])('gives the names of %s', (date, expected) => {
    expect(getNameDays(date)).toEqual(expected);
  });

  it('has well-formed names for every day of a common year', () => {
    for (const names of listNameDays(2027, 365)) {
      expect(names.join()).toMatch(/^\p{Lu}\p{Ll}+(,\p{Lu}\p{Ll}+)*$/u);
    }
  });

  it('celebrates the same names in the same order in a leap year', () => {
    expect(listNameDays(2028, 366).flat()).toEqual(listNameDays(2027, 365).flat());
  });
});
