import { format } from 'date-fns/format';
import { hu } from 'date-fns/locale/hu';
import { toBudapestDate, toCalendarDate, toLocalDateTime } from './budapest-time.js';

const NO_BREAK_SPACE = '\u00a0';

/** Formats `instant` in Budapest time with a date-fns `pattern` and Hungarian names. */
export const formatInstant = (instant, pattern) =>
  format(toBudapestDate(instant), pattern, { locale: hu });

/** `2027. 03. 28.` */
export const formatDate = (instant) => `${toCalendarDate(instant).replaceAll('-', '. ')}.`;

/** `19:00` */
export const formatTime = (instant) => toLocalDateTime(instant).slice(11);

/** `2027. 03. 28. 19:00` */
export const formatDateTime = (instant) => `${formatDate(instant)} ${formatTime(instant)}`;

/**
 * `3 500` or `392,15`. Intl.NumberFormat is not used: its Hungarian output differs between
 * operating systems and leaves four-digit numbers ungrouped.
 */
export function formatNumber(value, fractionDigits = 0) {
  const [integerPart, fractionPart] = value.toFixed(fractionDigits).split('.');
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  return fractionPart ? `${grouped},${fractionPart}` : grouped;
}

/** `3 500 Ft`, with no-break spaces. */
export const formatPriceHuf = (amountHuf, fractionDigits = 0) =>
  `${formatNumber(amountHuf, fractionDigits)}${NO_BREAK_SPACE}Ft`;

/** `240 m` or `1,2 km`. */
export function formatDistance(meters) {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000
    ? `${roundedMeters}${NO_BREAK_SPACE}m`
    : `${formatNumber(meters / 1000, 1)}${NO_BREAK_SPACE}km`;
}
