import { WEEKDAY_FIELDS } from '@kapualj/domain/place-import';
import { createFieldError } from '../http/api-error.js';
import { truncateText } from './cell-text.js';
import { assertRowCount, createFileError } from './import-errors.js';
import { findHeader, selectBest } from './table-header.js';

const SAMPLE_ROW_COUNT = 20;
const TOTAL_LABEL = /^(mind)?összesen(:.*)?$/i;

/** A printed list repeats its header on each page and ends in a total. */
const isDataRow = ({ cells }, headerRow) =>
  !TOTAL_LABEL.test(cells.find(Boolean)) &&
  cells.some((cell, index) => cell !== headerRow.cells[index]);

function selectSheet(sheets, sheetName) {
  if (sheets.length === 0) throw createFileError('empty_file', 'has no rows');
  if (!sheetName) return selectBest(sheets, ({ header }) => header.score);
  const sheet = sheets.find(({ name }) => name === sheetName);
  if (!sheet) throw createFieldError('sheetName', 'no visible sheet with rows has this name');
  return sheet;
}

function getMissingFields(fields) {
  const hasField = (field) => fields.includes(field);
  const hasPosition = hasField('address') || (hasField('lat') && hasField('lon'));
  // A day without a column counts as closed, which is plausible only for the weekend.
  const hasDayColumn = [...WEEKDAY_FIELDS, 'weekend'].some(hasField);
  const workdayFields = hasDayColumn && !hasField('workdays') ? WEEKDAY_FIELDS.slice(1, 6) : [];
  return ['name', ...(hasPosition ? [] : ['address']), ...workdayFields].filter(
    (field) => !hasField(field),
  );
}

/** A field that has no column stays undefined, so that an update leaves it alone. */
function toRecord({ rowNumber, cells }, fields, columnCount) {
  const record = { rowNumber, extraCell: cells.slice(columnCount).find(Boolean) };
  fields.forEach((field, index) => {
    if (field) record[field] = cells[index] ?? '';
  });
  return record;
}

/** Turns one of `allSheets` into `{records, table, warnings}`, where `table` describes its layout. */
export function readTable(allSheets, { sheetName, columns }) {
  const sheets = allSheets
    .filter(({ rows }) => rows.length > 0)
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows) }));
  const { name, rows, header } = selectSheet(sheets, sheetName);
  const headerRow = rows[header.index];
  const dataRows = rows.slice(header.index + 1).filter((row) => isDataRow(row, headerRow));
  if (dataRows.length === 0) throw createFileError('empty_file', 'has no rows below its header');
  assertRowCount(dataRows.length);

  const fields = header.fields.map((field, index) => (columns ? (columns[index] ?? '') : field));
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const table = {
    sheetNames: sheets.map((sheet) => sheet.name),
    sheetName: name,
    headerRowNumber: headerRow.rowNumber,
    columns: fields.map((field, index) => ({
      field,
      title: truncateText(headerRow.cells[index]),
      sample: truncateText(sampleRows.map(({ cells }) => cells[index]).find(Boolean) ?? ''),
    })),
  };
  const missingFields = getMissingFields(fields);
  if (missingFields.length > 0) {
    const detail = `has no column for: ${missingFields.join(', ')}`;
    throw createFileError('missing_columns', detail, { missingFields, table });
  }
  return {
    table,
    records: dataRows.map((row) => toRecord(row, fields, headerRow.cells.length)),
    // A sheet with one column holds notes, not places.
    warnings: sheets
      .filter((sheet) => sheet.name !== name && sheet.header.score > 1)
      .map((sheet) => ({ code: 'sheet_skipped', value: sheet.name })),
  };
}
