import { CsvError, parse } from 'csv-parse/sync';
import { createTableRow } from './cell-text.js';
import { HEADER_SEARCH_ROW_COUNT, assertRowCount, createFileError } from './import-errors.js';
import { findHeader, selectBest } from './table-header.js';

const DELIMITERS = [';', ',', '\t'];
const SAMPLE_LENGTH = 16_384;

/** Refuses a file that is far too long by counting its lines, which is quicker than parsing them. */
function assertLineCount(text) {
  const unquotedText = text.replace(/"[^"]*"/g, (quoted) => (quoted === '""' ? '' : 'x'));
  const filledLine = /[^\s;,].*/g;
  for (let lineCount = 1; filledLine.test(unquotedText); lineCount += 1) {
    assertRowCount(lineCount - HEADER_SEARCH_ROW_COUNT);
  }
}

function parseRows(text, options) {
  return parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ltrim: true,
    ...options,
    on_record: (values, info) => createTableRow(values, info.records + info.empty_lines),
  });
}

/** Counting characters would be misled by decimal commas, so the most plausible header decides. */
function selectDelimiter(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    header: findHeader(parseRows(sample, { delimiter, skip_records_with_error: true })),
  }));
  return selectBest(candidates, ({ header }) => header.score).delimiter;
}

/** The rows that are not empty, numbered as a spreadsheet shows them. */
export function readCsvRows(text) {
  assertLineCount(text);
  try {
    return parseRows(text, { delimiter: selectDelimiter(text) });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = error.records + error.empty_lines + 1;
    throw createFileError('invalid_csv', `row ${rowNumber}: ${error.message}`, { rowNumber });
  }
}
