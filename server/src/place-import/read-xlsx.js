import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { ApiError } from '../http/api-error.js';
import { createTableRow } from './cell-text.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  assertRowCount,
  createFileError,
  createLimitError,
} from './import-errors.js';
import { listVisibleSheets, unpackXmlFiles } from './xlsx-archive.js';

// The reader allocates the whole rectangle up to the last value, however empty it is.
const MAX_CELL_COUNT = 10_000_000;
const ROW_OR_CELL_TAG = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br=["']([A-Z]*)(\d+)["'][^<>]*>/g;
const MERGED_RANGE = /<(?:\w+:)?mergeCell ref="([A-Z]+)(\d+):([A-Z]+)(\d+)"/g;

function toColumnNumber(letters) {
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
  return columnNumber;
}

/** Refuses an oversized sheet from its cell references, which is far quicker than reading it. */
function assertSheetSize(xml) {
  const filledRows = new Set();
  let lastRowNumber = 1;
  let lastColumnNumber = 1;
  for (const [tag, letters, digits] of xml.matchAll(ROW_OR_CELL_TAG)) {
    lastRowNumber = Math.max(lastRowNumber, Number(digits));
    if (!letters || tag.endsWith('/>')) continue;
    lastColumnNumber = Math.max(lastColumnNumber, toColumnNumber(letters));
    assertRowCount(filledRows.add(digits).size - HEADER_SEARCH_ROW_COUNT);
  }
  if (lastRowNumber * lastColumnNumber > MAX_CELL_COUNT) {
    throw createLimitError('workbook_too_large', `${MAX_CELL_COUNT} cells in a sheet`);
  }
}

/** A merged range stores its value once, but hours merged over five weekdays hold for all five. */
function fillMergedCells(grid, xml) {
  for (const [, firstLetters, firstRow, lastLetters, lastRow] of xml.matchAll(MERGED_RANGE)) {
    const startIndex = toColumnNumber(firstLetters) - 1;
    const value = grid[firstRow - 1]?.[startIndex];
    for (const values of grid.slice(firstRow - 1, Number(lastRow))) {
      values.fill(value, startIndex, toColumnNumber(lastLetters));
    }
  }
  return grid;
}

/** `{name, rows}` for each visible sheet. */
export async function readXlsxSheets(content) {
  try {
    const files = unpackXmlFiles(content);
    const visibleSheets = listVisibleSheets(files);
    for (const { xml } of visibleSheets) assertSheetSize(xml);
    // The reader has no size limit of its own, so it gets only the files that were measured.
    const sheets = await readExcelFile(zipSync(files, { level: 0 }).buffer, {
      sheets: visibleSheets.map(({ sheetNumber }) => sheetNumber),
    });
    return sheets.map(({ sheet, data }, sheetIndex) => ({
      name: sheet,
      rows: fillMergedCells(data, visibleSheets[sheetIndex].xml)
        .map((values, index) => createTableRow(values, index + 1))
        .filter(Boolean),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createFileError('invalid_xlsx', `is not a readable XLSX workbook: ${error.message}`);
  }
}
