import { WEEKDAY_FIELDS, getDayGroupField } from '@kapualj/domain/place-import';
import {
  MAX_PLACE_ADDRESS_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  phoneSchema,
  websiteSchema,
} from '@kapualj/domain/places';
import { findCategory } from './categories.js';
import { locateRecord } from './locate-record.js';
import { parseHours, parseWeekdayHours } from './parse-hours.js';

/** `{category, code, value}`. Without a `category`, `code` is the cause; with one, a warning. */
function selectCategory({ category: value, name }, { defaultCategory }) {
  if (value) {
    const category = findCategory(value);
    return category ? { category } : { category: defaultCategory, code: 'unknown_category', value };
  }
  // A Hungarian name ends in what the place is, as "Budapest 8 posta" does.
  const category = defaultCategory ?? (value === undefined && findCategory(name.split(' ').at(-1)));
  return category ? { category } : { code: 'missing_category' };
}

/** A spreadsheet stores a phone number with no spaces as a number, which loses its first sign. */
const restorePhonePrefix = (text) =>
  text
    .replace(/^'/, '')
    .replace(/^36\d{8,9}$/, '+$&')
    .replace(/^6\d{8,9}$/, '0$&');

// Each takes the first of several values.
const CONTACT_PARSERS = {
  phone: (text) => phoneSchema.safeParse(restorePhonePrefix(text.split(/[;,]/)[0])).data,
  web: (text) => websiteSchema.safeParse(text.split(/[;,](?: |(?=http|www))/)[0]).data,
};

/** Offices repeat a few schedules over many rows, so each distinct one is parsed once. */
function readHours(record, resultByText) {
  const cells = WEEKDAY_FIELDS.map((field, day) => record[field] ?? record[getDayGroupField(day)]);
  const hasDayCells = cells.some(Boolean);
  const text = hasDayCells ? cells.join('\n') : record.hours;
  if (!text) return { hours: [text, ...cells].includes('') ? '[]' : undefined };
  if (!resultByText.has(text)) {
    const { hours, warningCode } = hasDayCells ? parseWeekdayHours(cells) : parseHours(text);
    const value = hasDayCells ? [...new Set(cells.filter(Boolean))].join('; ') : text;
    resultByText.set(text, { hours: JSON.stringify(hours), code: warningCode, value });
  }
  return resultByText.get(text);
}

/**
 * Makes a function from a record to `{rejection}` or `{place, warnings}`, whose messages are
 * `{code, value}`. `place.hours` is JSON text, and a field that the file lacks is undefined.
 */
export function createRecordConverter(district, options) {
  const hoursResultByText = new Map();

  return function convertRecord(record) {
    const { name, houseNumber } = record;
    const address =
      record.address && houseNumber
        ? `${record.address} ${houseNumber.replace(/\d$/, '$&.')}`
        : record.address;
    if (!name) return { rejection: { code: 'missing_name', value: record.osmId ?? address } };
    if (record.extraCell) return { rejection: { code: 'too_many_cells', value: record.extraCell } };
    if (name.length > MAX_PLACE_NAME_LENGTH) return { rejection: { code: 'name_too_long' } };
    if (address?.length > MAX_PLACE_ADDRESS_LENGTH) {
      return { rejection: { code: 'address_too_long' } };
    }
    const location = locateRecord({ ...record, address }, district, options);
    if (!location.position) return { rejection: location };
    const classification = selectCategory(record, options);
    if (!classification.category) return { rejection: classification };

    const schedule = readHours(record, hoursResultByText);
    const warnings = [location, classification, schedule].filter(({ code }) => code);
    const place = {
      osmId: record.osmId,
      name,
      address,
      category: classification.category,
      lat: location.position.lat,
      lon: location.position.lon,
      isPositionApproximate: location.code === 'approximate_position',
      hours: schedule.hours,
    };
    for (const [field, parseContact] of Object.entries(CONTACT_PARSERS)) {
      const value = record[field];
      place[field] = value === '' ? null : value && parseContact(value);
      if (value && !place[field]) warnings.push({ code: `invalid_${field}`, value });
    }
    return { place, warnings };
  };
}
