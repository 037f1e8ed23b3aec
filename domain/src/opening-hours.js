import { getWeekday, toLocalDateTime } from './budapest-time.js';
import { isPublicHoliday } from './public-holidays.js';

export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

/** Weekday 0 is Sunday, but a Hungarian week starts on Monday. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const getDigit = (text, index) => text.charCodeAt(index) - 48;

// Allocates nothing, because the "open now" filter calls it for every place.
const toDayMinute = (time) =>
  getDigit(time, 0) * 600 + getDigit(time, 1) * 60 + getDigit(time, 3) * 10 + getDigit(time, 4);

/** `HH:mm` for a number of minutes after any midnight. */
export const formatDayMinute = (minute) =>
  [Math.floor(minute / 60) % 24, minute % 60].map((part) => `${part}`.padStart(2, '0')).join(':');

const getDuration = ({ open, close }) =>
  (toDayMinute(close) - toDayMinute(open) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;

const getStartMinute = ({ weekday, open }) => weekday * DAY_MINUTES + toDayMinute(open);

const getMinutesUntil = (fromWeekMinute, toWeekMinute) =>
  (((toWeekMinute - fromWeekMinute) % WEEK_MINUTES) + WEEK_MINUTES) % WEEK_MINUTES;

/** Minutes since Sunday 00:00 for a Budapest `localDateTime`. */
const toWeekMinute = (localDateTime) =>
  getWeekday(localDateTime.slice(0, 10)) * DAY_MINUTES + toDayMinute(localDateTime.slice(11));

function isOpenAtWeekMinute(hours, weekMinute) {
  const today = Math.floor(weekMinute / DAY_MINUTES) % 7;
  const yesterday = (today + 6) % 7;
  return hours.some(
    (interval) =>
      (interval.weekday === today || interval.weekday === yesterday) &&
      getMinutesUntil(getStartMinute(interval), weekMinute) < getDuration(interval),
  );
}

/** A `(place) => boolean` for filtering many places, which converts `instant` only once. */
export function createOpenFilter(instant) {
  const weekMinute = toWeekMinute(toLocalDateTime(instant));
  return ({ hours }) => isOpenAtWeekMinute(hours, weekMinute);
}

function findNextChange(hours, weekMinute, isOpen) {
  const minutesToChange = Math.min(
    ...hours
      .flatMap((interval) => [0, getDuration(interval)].map((n) => getStartMinute(interval) + n))
      .filter((minute) => isOpenAtWeekMinute(hours, minute) !== isOpen)
      .map((minute) => getMinutesUntil(weekMinute, minute)),
  );
  if (minutesToChange === Infinity) return null;
  const dayOffset = Math.floor(((weekMinute % DAY_MINUTES) + minutesToChange) / DAY_MINUTES);
  return {
    minutesToChange,
    dayOffset,
    weekday: (Math.floor(weekMinute / DAY_MINUTES) + dayOffset) % 7,
    time: formatDayMinute(weekMinute + minutesToChange),
  };
}

/**
 * `{state, nextChange, isHoliday}` at `instant`. `state` is `open`, `closed` or `unknown`.
 * `nextChange` is `{minutesToChange, dayOffset, weekday, time}`, or `null` if the state is constant.
 */
export function getOpeningStatus(hours, instant) {
  if (hours.length === 0) return { state: 'unknown', nextChange: null, isHoliday: false };
  const localDateTime = toLocalDateTime(instant);
  const weekMinute = toWeekMinute(localDateTime);
  const isOpen = isOpenAtWeekMinute(hours, weekMinute);
  return {
    state: isOpen ? 'open' : 'closed',
    nextChange: findNextChange(hours, weekMinute, isOpen),
    isHoliday: isPublicHoliday(localDateTime.slice(0, 10)),
  };
}

/** Seven rows of `{weekday, intervals}` from Monday, with each day's intervals in order. */
export const getWeekTable = (hours) =>
  WEEKDAYS_FROM_MONDAY.map((weekday) => ({
    weekday,
    intervals: hours
      .filter((interval) => interval.weekday === weekday)
      .sort((first, second) => toDayMinute(first.open) - toDayMinute(second.open)),
  }));

/** `hours` in the one order in which they are stored and compared. */
export const sortHours = (hours) => getWeekTable(hours).flatMap(({ intervals }) => intervals);

/** `10:00–02:00`, with a closing midnight as `24:00`. */
export const formatInterval = ({ open, close }) => `${open}–${close === '00:00' ? '24:00' : close}`;
