import path from 'node:path';
import { createFileError } from './import-errors.js';
import { readCsvRows } from './read-csv.js';
import { readOverpass } from './read-overpass.js';
import { readTable } from './read-table.js';
import { readXlsxSheets } from './read-xlsx.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const TEXT_EXTENSIONS = ['', '.csv', '.tsv', '.txt', '.json'];

function decodeText(content, encoding) {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(content);
  } catch {
    const detail = `is not ${encoding.toUpperCase()} text; set encoding, such as windows-1250`;
    throw createFileError('invalid_encoding', detail);
  }
}

/**
 * Reads an uploaded file into `{records, table, warnings}`. A record has a `rowNumber` and the text
 * of each import field that the file provides.
 */
export async function readRecords({ fileName, content }, options) {
  if (content.length === 0) throw createFileError('empty_file', 'is empty');
  if (ZIP_SIGNATURE.equals(content.subarray(0, ZIP_SIGNATURE.length))) {
    return readTable(await readXlsxSheets(content), options);
  }
  const extension = path.extname(fileName ?? '').toLowerCase();
  if (!TEXT_EXTENSIONS.includes(extension)) {
    throw createFileError('unsupported_format', 'is not CSV, XLSX or Overpass JSON');
  }
  const text = decodeText(content, options.encoding);
  if (extension === '.json' || text.trimStart().startsWith('{')) return readOverpass(text);
  return readTable([{ name: '', rows: readCsvRows(text) }], options);
}
