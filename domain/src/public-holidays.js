import { addCalendarDays } from './budapest-time.js';

const FIXED_HOLIDAYS = ['01-01', '03-15', '05-01', '08-20', '10-23', '11-01', '12-25', '12-26'];
// Good Friday, Easter Sunday and Monday, Whit Sunday and Monday.
const DAYS_FROM_EASTER = [-2, 0, 1, 49, 50];

/** Gauss's Easter algorithm, with the constants for the years 1900 to 2099. */
function getEasterSunday(year) {
  const daysToFullMoon = (19 * (year % 19) + 24) % 30;
  const daysToSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * daysToFullMoon + 5) % 7;
  const correction = daysToFullMoon >= 28 && daysToSunday === 6 ? -7 : 0;
  return addCalendarDays(`${year}-03-22`, daysToFullMoon + daysToSunday + correction);
}

/** Whether `calendarDate` (`2027-03-15`) is a Hungarian public holiday. */
export function isPublicHoliday(calendarDate) {
  if (FIXED_HOLIDAYS.includes(calendarDate.slice(5))) return true;
  const easterSunday = getEasterSunday(Number(calendarDate.slice(0, 4)));
  return DAYS_FROM_EASTER.some((days) => addCalendarDays(easterSunday, days) === calendarDate);
}
