import { on as getCommonYearEntry } from 'nevnap';

const SPELLING_CORRECTIONS = { Appolónia: 'Apollónia', Irisz: 'Írisz', Őrs: 'Örs' };
// The Hungarian calendar inserts the leap day here and moves the rest of February a day later.
const LEAP_DAY_OF_FEBRUARY = 24;

const isLeapYear = (year) => new Date(Date.UTC(year, 1, 29)).getUTCMonth() === 1;

/** The names celebrated on a calendar day such as `2027-03-12`. The leap day has none. */
export function getNameDays(calendarDate) {
  const [year, month, day] = calendarDate.split('-');
  const dayOffset = month === '02' && isLeapYear(year) ? Number(day) - LEAP_DAY_OF_FEBRUARY : -1;
  if (dayOffset === 0) return [];
  return getCommonYearEntry(`${month}-${dayOffset > 0 ? Number(day) - 1 : day}`)
    .split(', ')
    .map((name) => SPELLING_CORRECTIONS[name] ?? name);
}
