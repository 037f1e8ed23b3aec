import { TEMPLATE_HEADER, joinCsv, listCodes, postImport } from '@kapualj/dev/testing/place-import';
import { createHours } from '@kapualj/dev/testing/places';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@kapualj/domain/limits';
import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

const backend = setUpBackend();
let editor;
beforeAll(async () => void (editor = await backend.signInStaff('editor')));

const ROWS = [
  ['Hűtőház', 'látnivaló', 'Fő utca 4.', 47.5301, 19.0602, '+3615550101', 'a.example', 'K 9-17'],
  ['Kisrév Kávézó', 'étel-ital', 'Révész tér 3.', 47.5305, 19.0611, '', '', ''],
];
const TABLE = [TEMPLATE_HEADER, ...ROWS];
const CLEAN_CSV = joinCsv(TABLE);
const EXPECTED_PLACES = [
  {
    ...{ name: 'Hűtőház', category: 'sight', address: 'Fő utca 4.', lat: 47.5301, lon: 19.0602 },
    ...{
      phone: '+3615550101',
      web: 'https://a.example',
      hours: createHours('09:00', '17:00', [2]),
    },
  },
  { name: 'Kisrév Kávézó', category: 'food', lat: 47.5305, phone: null, web: null, hours: [] },
];
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const previewImport = (content, options) =>
  postImport(editor, content, { dryRun: true, ...options });

const createWorkbook = (...tables) =>
  writeExcelFile(tables.map((data, index) => ({ data, sheet: `Munka${index + 1}` }))).toBuffer();

function editWorkbook(workbook, path, editXml) {
  const files = unzipSync(workbook);
  return Buffer.from(zipSync({ ...files, [path]: strToU8(editXml(strFromU8(files[path]))) }));
}

async function expectCleanResult(content, options) {
  expect((await previewImport(content, options)).body).toMatchObject({
    createdCount: 2,
    rejectedRows: [],
    warnings: [],
    previewRows: EXPECTED_PLACES,
  });
}

describe('CSV', () => {
  const mapCells = (convertCell) => TABLE.map((row) => row.map(convertCell));

  it.each([
    ['commas', joinCsv(TABLE, ',')],
    ['tabs', joinCsv(TABLE, '\t')],
    ['a BOM and Windows line ends', `\ufeff${joinCsv(TABLE, ';', '\r\n')}`],
    ['decimal commas', CLEAN_CSV.replace(/(\d)\.(\d)/g, '$1,$2')],
    [
      'quotes and spaces',
      joinCsv(
        mapCells((cell) => `"${cell} "`),
        ', ',
      ),
    ],
    ['title rows', `sep=;\nIntézmények neve, címe, telefonszáma\n;;;;;;;\n\n${CLEAN_CSV}`],
    ['a repeated header and a total', joinCsv([...TABLE, TEMPLATE_HEADER, ['Összesen:', 2]])],
    ['empty rows', joinCsv(TABLE, ';', '\n;;;\n  \n\n')],
    ['quoted empty rows', joinCsv(TABLE, ';', '\r"";""\r')],
    ['300,000 ragged empty rows before the header', ';\n;;\n'.repeat(150_000) + CLEAN_CSV],
    ['other column order', joinCsv(TABLE.map((row) => [...row, 'más'].reverse()))],
    ['capitals', CLEAN_CSV.replace(/^.*|látnivaló|étel-ital/g, (text) => text.toUpperCase())],
    [
      'decomposed accents and no-break spaces',
      CLEAN_CSV.normalize('NFD').replaceAll(' ', '\u00a0'),
    ],
    ['placeholders for missing values', CLEAN_CSV.replace(';;;\n', ';-;nincs;#HIÁNYZIK\n')],
  ])('reads a file with %s like a clean one', (description, content) => expectCleanResult(content));

  it('refuses Windows-1250 until it is named, then reads ő and ű', async () => {
    const content = Buffer.from(
      CLEAN_CSV.replaceAll('ő', '\xf5').replaceAll('ű', '\xfb'),
      'latin1',
    );
    const { status, body } = await previewImport(content);
    expect([status, body.code]).toEqual([400, 'invalid_encoding']);
    await expectCleanResult(content, { encoding: 'windows-1250' });
    await expectCleanResult(content, { encoding: 'CP1250' });
  });

  it('asks for the mapping of unknown headers and follows it', async () => {
    const content = joinCsv([['Mi', 'Milyen', 'Hol', 'Y', 'X', 'Szám', 'Link', 'Mikor'], ...ROWS]);
    const { body } = await previewImport(content);
    expect(body).toMatchObject({ code: 'missing_columns', missingFields: ['name', 'address'] });
    expect(body.table.columns[0]).toEqual({ title: 'Mi', sample: 'Hűtőház', field: '' });
    await expectCleanResult(content, { columns: 'name,category,address,lat,lon,phone,web,hours' });
  });

  it('reads hours from columns for workdays and the weekend', async () => {
    const content = joinCsv([
      [...TEMPLATE_HEADER.slice(0, 5), 'Nyitvatartás (H–P)', 'Szombat-vasárnap'],
      [...ROWS[0].slice(0, 5), '8-16', '9-12'],
    ]);
    expect((await previewImport(content)).body.previewRows[0].hours).toEqual([
      ...createHours('08:00', '16:00', [1, 2, 3, 4, 5]),
      ...createHours('09:00', '12:00', [6, 0]),
    ]);
  });

  it('reads the template once it is filled in', async () => {
    const { body } = await editor.get('/staff/places/import/template.csv');
    await expectCleanResult(body + joinCsv(ROWS));
  });

  it('accounts for every row, whatever its cells hold', async () => {
    const cell = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...ROWS.flat()));
    const edit = fc.tuple(fc.nat(TEMPLATE_HEADER.length - 1), cell);
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 1 }), async (edits) => {
        const rows = edits.map(([index, value]) =>
          ROWS[0].with(index, `"${String(value).replaceAll('"', '""')}"`),
        );
        const { body } = await previewImport(joinCsv([TEMPLATE_HEADER, ...rows]));
        expect(body.createdCount + body.rejectedRows.length).toBe(rows.length);
      }),
      { numRuns: 30 },
    );
  });
});

describe('XLSX', () => {
  it('reads below a merged title, and restores a phone number stored as a number', async () => {
    const title = [{ value: 'Helyek neve és címe', columnSpan: 3 }, null, null];
    const rows = [ROWS[0].with(5, 3615550101), ROWS[1]];
    await expectCleanResult(await createWorkbook([title, [], TEMPLATE_HEADER, ...rows]));
  });

  it('applies hours that are merged across weekday columns to each day', async () => {
    const dayTitles = ['Hétfő', 'Kedd', 'Szerda', 'Csütörtök', 'Péntek'];
    const workbook = await createWorkbook([
      [...TEMPLATE_HEADER.slice(0, 5), ...dayTitles],
      [...ROWS[0].slice(0, 5), { value: '8-16', columnSpan: 4 }, null, null, null, 'zárva'],
    ]);
    const { body } = await previewImport(workbook);
    expect(body.previewRows[0].hours).toEqual(createHours('08:00', '16:00', [1, 2, 3, 4]));
  });

  it('finds the sheet with the table, names the others and ignores a hidden one', async () => {
    const { body } = await previewImport(await createWorkbook([['Készítette', 'Dátum']], TABLE));
    expect([body.createdCount, listCodes(body.warnings)]).toEqual([2, [[null, 'sheet_skipped']]]);
    const workbook = await createWorkbook(TABLE.slice(0, 2), TABLE);
    const hideFirstSheet = (xml) => xml.replace('<sheet ', '<sheet state="hidden" ');
    await expectCleanResult(editWorkbook(workbook, 'xl/workbook.xml', hideFirstSheet));
  });

  it('serves a template that has the header and no place', async () => {
    const { body } = await editor.get('/staff/places/import/template.xlsx');
    const xml = Object.values(unzipSync(body)).map((file) => strFromU8(file));
    expect(xml.join()).toMatch(new RegExp(TEMPLATE_HEADER.join('.*'), 's'));
    expect((await previewImport(body)).body.code).toBe('empty_file');
  });
});

describe('refused files', () => {
  async function expectRefusal(content, status, code, options) {
    const response = await postImport(editor, content, options);
    expect([response.status, response.body.code]).toEqual([status, code]);
    expect((await editor.get('/staff/places')).body.items).toEqual([]);
  }

  it.each([
    ['empty_file', '', 'helyek.csv'],
    ['invalid_csv', `${CLEAN_CSV}"Lezáratlan;üzlet`, 'helyek.csv'],
    ['invalid_json', '{"elements": [', 'helyek.json'],
    ['not_overpass_json', '{"type": "FeatureCollection"}', 'helyek.json'],
    ['invalid_xlsx', 'PK\x03\x04 csonka', 'helyek.xlsx'],
    ['unsupported_format', Buffer.from('d0cf11e0', 'hex'), 'helyek.xls'],
  ])('returns 400 %s', (code, content, fileName) =>
    expectRefusal(content, 400, code, { fileName }),
  );

  it('returns 413 past the size limit and one row past the row limit', async () => {
    await expectRefusal(Buffer.alloc(MAX_IMPORT_BYTES + 1), 413, 'file_too_large');
    const elements = Array(MAX_IMPORT_ROWS + 1).fill({});
    await expectRefusal(`Név;Cím\n${'a;b\n'.repeat(elements.length)}`, 413, 'too_many_rows');
    await expectRefusal(JSON.stringify({ elements }), 413, 'too_many_rows');
  });

  it('returns 413 for a CSV of separators, in one line or in millions', async () => {
    await expectRefusal(';'.repeat(MAX_IMPORT_BYTES), 413, 'line_too_long');
    await expectRefusal(';\n'.repeat(MAX_IMPORT_BYTES / 2), 413, 'too_many_rows');
  });

  it('returns 413 for a workbook that unpacks past the limit, whatever size it declares', async () => {
    const archive = Buffer.from(zipSync({ [SHEET_PATH]: new Uint8Array(101 * 2 ** 20) }));
    await expectRefusal(archive, 413, 'workbook_too_large');
    const uncompressedSizeOffset = 22;
    archive.writeUInt32LE(1000, uncompressedSizeOffset);
    await expectRefusal(archive, 413, 'workbook_too_large');
  });

  it('returns 413 for a small workbook with a value in its last cell', async () => {
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const addLastRow = (xml) => xml.replace('</sheetData>', lastRow);
    const workbook = editWorkbook(await createWorkbook(TABLE), SHEET_PATH, addLastRow);
    await expectRefusal(workbook, 413, 'workbook_too_large');
  });
});
