import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { Unzip, UnzipInflate } from 'fflate';
import { createLimitError } from './import-errors.js';

// Twice what Excel writes for 50,000 rows of 20 columns.
const MAX_UNPACKED_MEGABYTES = 100;
// Deflate expands at most a thousandfold, so one chunk passes the limit by at most 16 MB.
const CHUNK_BYTES = 16_384;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => name === 'sheet' || name === 'Relationship',
});

function assertUnpackedSize(byteCount) {
  if (byteCount <= MAX_UNPACKED_MEGABYTES * 2 ** 20) return;
  throw createLimitError('workbook_too_large', `${MAX_UNPACKED_MEGABYTES} MB when unpacked`);
}

/** The archive's XML files by path. The output is counted, because a declared size can be false. */
export function unpackXmlFiles(content) {
  const files = {};
  let byteCount = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    assertUnpackedSize(byteCount + (file.originalSize ?? 0));
    const chunks = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      byteCount += chunk.length;
      assertUnpackedSize(byteCount);
      chunks.push(chunk);
      if (isLast) files[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < content.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    unzip.push(content.subarray(start, end), end >= content.length);
  }
  return files;
}

/** `{sheetNumber, xml}` for each worksheet that is not hidden. */
export function listVisibleSheets(files) {
  const { workbook } = xmlParser.parse(files['xl/workbook.xml']);
  const { Relationships } = xmlParser.parse(files['xl/_rels/workbook.xml.rels']);
  return workbook.sheets.sheet.flatMap(({ id, state = 'visible' }, index) => {
    const { Target, Type } = Relationships.Relationship.find(({ Id }) => Id === id);
    if (state !== 'visible' || !Type.endsWith('/worksheet')) return [];
    const xml = files[path.posix.resolve('/xl', Target).slice(1)].toString();
    return [{ sheetNumber: index + 1, xml }];
  });
}
