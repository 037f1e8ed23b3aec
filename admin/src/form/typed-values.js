const DATE_PATTERN = String.raw`(\d{4})[-./\s]+(\d{1,2})[-./\s]+(\d{1,2})`;
const DATE = new RegExp(String.raw`^${DATE_PATTERN}\.?$`);
const DATE_TIME = new RegExp(String.raw`^(${DATE_PATTERN})[.,T\s]+(\d{1,2})[:.](\d{2})(?::00)?$`);
const INTEGER = /^(-?\d+|-?\d{1,3}(?:\.\d{3})+)(?:,-)?(?:Ft)?$/i;

const padNumber = (digits) => digits.padStart(2, '0');

/** `2027. 03. 28.`, `2027.3.28` or `2027-03-28` as `2027-03-28`; `null` if it is not a real day. */
export function parseCalendarDate(text) {
  const [, year, month, day] = text.trim().match(DATE) ?? [];
  if (!year) return null;
  const calendarDate = `${year}-${padNumber(month)}-${padNumber(day)}`;
  return new Date(calendarDate).toJSON()?.startsWith(calendarDate) ? calendarDate : null;
}

/** A day followed by `19:00` or `19.00`, as `2027-03-28T19:00`; otherwise `null`. */
export function parseLocalDateTime(text) {
  const match = text.trim().match(DATE_TIME);
  const calendarDate = match && parseCalendarDate(match[1]);
  if (!calendarDate) return null;
  const [hour, minute] = match.slice(-2);
  return hour < 24 && minute < 60 ? `${calendarDate}T${padNumber(hour)}:${minute}` : null;
}

/** `3500`, `3 500 Ft` or `3.500,-` as a number; otherwise `null`. */
export function parseInteger(text) {
  const digits = text.replace(/\s/g, '').match(INTEGER)?.[1];
  return digits ? Number(digits.replaceAll('.', '')) : null;
}
