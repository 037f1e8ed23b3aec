import { TZDate, tzOffset } from '@date-fns/tz';

export const TIME_ZONE = 'Europe/Budapest';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The Budapest wall clock at `instant`, as a Date that is read through its UTC fields. */
function getWallClock(instant) {
  const date = new Date(instant);
  return new Date(date.getTime() + tzOffset(TIME_ZONE, date) * MINUTE_MS);
}

/** `instant` as a Date whose getters, and date-fns functions, work in Budapest time. */
export const toBudapestDate = (instant) => new TZDate(new Date(instant).getTime(), TIME_ZONE);

/** The Budapest date and time of `instant`: `2027-03-28T19:00`. */
export const toLocalDateTime = (instant) => getWallClock(instant).toISOString().slice(0, 16);

/** The Budapest calendar day of `instant`: `2027-03-28`. */
export const toCalendarDate = (instant) => toLocalDateTime(instant).slice(0, 10);

/** The weekday of a calendar day, where 0 is Sunday. */
export const getWeekday = (calendarDate) => new Date(calendarDate).getUTCDay();

export const addCalendarDays = (calendarDate, dayCount) =>
  new Date(Date.parse(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);

/** The first day of the month that is `monthCount` months after that of `day`. */
export function getMonthStart(day, monthCount = 0) {
  const [year, month] = day.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthCount)).toISOString().slice(0, 10);
}

/**
 * The instants at which Budapest clocks show `localDateTime` (`2027-10-31T02:30`), earliest first:
 * none in the hour that spring skips, two in the hour that autumn repeats, otherwise one.
 */
export function resolveLocalDateTime(localDateTime) {
  const wallClockMs = Date.parse(`${localDateTime}Z`);
  if (Number.isNaN(wallClockMs)) return [];
  const offsets = [-DAY_MS, DAY_MS].map((shift) =>
    tzOffset(TIME_ZONE, new Date(wallClockMs + shift)),
  );
  return [...new Set(offsets)]
    .map((offset) => new Date(wallClockMs - offset * MINUTE_MS))
    .filter((instant) => toLocalDateTime(instant) === localDateTime);
}

/** The instant at which a Budapest calendar day starts. */
export const getDayStart = (calendarDate) => resolveLocalDateTime(`${calendarDate}T00:00`)[0];

/** The first instant after a Budapest calendar day. */
export const getDayEnd = (calendarDate) => getDayStart(addCalendarDays(calendarDate, 1));
