import { MAX_IMPORT_COLUMNS } from '@kapualj/domain/place-import';

// Above the limit of every field, so a cut value is still refused as too long.
const MAX_CELL_LENGTH = 2500;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
// What people, spreadsheets and statistics programs write for a missing value.
const MISSING_VALUE = /^(?:[-–—?]+|NA|NaN|NULL|null|[nN][/.] ?[aA]\.?|[nN]incs(?: adat)?)$/;
const SPREADSHEET_ERROR = /^#(?:N\/A|HIÁNYZIK|[\p{Lu}/0]+[!?])$/u;

/** A cell or tag as one trimmed line of composed text, which is empty for a missing value. */
export function toCellText(value) {
  if (value instanceof Date) return value.toJSON() ?? '';
  if (value === '' || value === undefined || typeof value === 'object') return '';
  const text = String(value)
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .toWellFormed();
  return MISSING_VALUE.test(text) || SPREADSHEET_ERROR.test(text) ? '' : text;
}

/** `{rowNumber, cells}`, or `null` for a row with no value. */
export function createTableRow(values, rowNumber) {
  const cells = values.slice(0, MAX_IMPORT_COLUMNS).map(toCellText);
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}

const MAX_QUOTED_LENGTH = 200;

/** `text` cut to a length that the import's report can repeat. */
export const truncateText = (text) =>
  text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…` : text;
