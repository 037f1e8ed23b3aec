import { CsvError, parse } from 'csv-parse/sync';
import { createTableRow } from './cell-text.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  assertRowCount,
  createFileError,
  createLimitError,
} from './import-errors.js';
import { findHeader, selectBest } from './table-header.js';

const DELIMITERS = [';', ',', '\t'];
const SAMPLE_LENGTH = 16_384;
// A spreadsheet can save all of its 1,048,576 rows, however few of them hold a value.
const MAX_LINE_COUNT = 1_100_000;
const MAX_LINE_LENGTH = 50_000;
const BLANK_LINE = /^[\s;,]*$/;

/** Strips the separators from lines without a value, which the parser is slow to discard. */
function clearBlankLines(text) {
  const lines = text.split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT)
    throw createLimitError('too_many_rows', `${MAX_LINE_COUNT} lines`);
  if (lines.some(({ length }) => length > MAX_LINE_LENGTH)) {
    throw createLimitError('line_too_long', `${MAX_LINE_LENGTH} characters in a line`);
  }
  return lines
    .map((line) => (BLANK_LINE.test(line.replaceAll('""', '')) ? '' : line))
    .join('\n')
    .trimEnd();
}

/** Refuses a file that is far too long by counting its lines, which is quicker than parsing them. */
function assertLineCount(text) {
  const unquotedText = text.replace(/"[^"]*"/g, (quoted) => (quoted === '""' ? '' : 'x'));
  const filledLine = /[^\s;,].*/g;
  for (let lineCount = 1; filledLine.test(unquotedText); lineCount += 1) {
    assertRowCount(lineCount - HEADER_SEARCH_ROW_COUNT);
  }
}

function parseRows(text, { columnCount = 1, ...options }) {
  // The parser builds an Error for each row whose length differs from the first one's, which is slow
  // after a title row. So an added, uncounted first row has the header's length.
  return parse(`${options.delimiter.repeat(columnCount - 1)}\n${text}`, {
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ltrim: true,
    ...options,
    on_record: (values, info) => createTableRow(values, info.records + info.empty_lines - 1),
  });
}

/** Counting characters would be misled by decimal commas, so the most plausible header decides. */
function detectLayout(text) {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    header: findHeader(parseRows(sample, { delimiter, skip_records_with_error: true })),
  }));
  const { delimiter, header } = selectBest(candidates, (candidate) => candidate.header.score);
  return { delimiter, columnCount: header.fields.length || 1 };
}

/** The rows that are not empty, numbered as a spreadsheet shows them. */
export function readCsvRows(fileText) {
  const text = clearBlankLines(fileText);
  assertLineCount(text);
  try {
    return parseRows(text, detectLayout(text));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = error.records + error.empty_lines;
    throw createFileError('invalid_csv', `row ${rowNumber}: ${error.code}`, { rowNumber });
  }
}
