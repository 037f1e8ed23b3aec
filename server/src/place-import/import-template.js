import { TEMPLATE_TITLES } from '@kapualj/domain/place-import';

const WIDE_FIELDS = ['name', 'address', 'web', 'hours'];

/** An XLSX workbook with the header alone: an example row could be imported by mistake. */
export async function createXlsxTemplate() {
  // Loaded on demand, since few processes ever serve the template.
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const entries = Object.entries(TEMPLATE_TITLES);
  return writeExcelFile([entries.map(([, value]) => ({ value, fontWeight: 'bold' }))], {
    sheet: 'Helyek',
    stickyRowsCount: 1,
    columns: entries.map(([field]) => ({ width: WIDE_FIELDS.includes(field) ? 36 : 16 })),
  }).toBuffer();
}
