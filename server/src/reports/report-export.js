import { toCalendarDate } from '@kapualj/domain/budapest-time';
import { formatDateTime } from '@kapualj/domain/format';
import { REPORT_CATEGORY_LABELS, REPORT_STATUS_LABELS } from '@kapualj/domain/reports';
import { sql } from '../database/sql.js';
import { STAFF_REPORT_COLUMNS, buildFilterCondition } from './staff-queue.js';

// The file goes to contractors, so it names no reporter.
const COLUMNS = {
  Sorszám: (report) => report.referenceNumber,
  Beküldve: (report) => formatDateTime(report.createdAt),
  Kategória: (report) => REPORT_CATEGORY_LABELS[report.category],
  Állapot: (report) => REPORT_STATUS_LABELS[report.status],
  Leírás: (report) => report.description,
  Cím: (report) => report.address,
  Szélesség: (report) => report.lat,
  Hosszúság: (report) => report.lon,
  Felelős: (report) => report.assigneeName,
  Követők: (report) => report.followerCount,
  Lezárva: (report) => report.closedAt && formatDateTime(report.closedAt),
  'Összevonva ezzel': (report) => report.mergedIntoNumber,
  Azonosító: (report) => report.id,
};

async function* streamExportRows(context, filter) {
  const cellGetters = Object.values(COLUMNS);
  const reports = context.database.streamRows(sql`
    SELECT ${STAFF_REPORT_COLUMNS},
      (SELECT reference_number FROM reports AS targets WHERE id = reports.merged_into_id
      ) AS merged_into_number
    FROM reports WHERE ${buildFilterCondition(context, filter)} ORDER BY created_at DESC, id DESC`);
  for await (const report of reports) yield cellGetters.map((getCell) => getCell(report));
}

/** The `sendCsv` options for the reports that match `filter`. */
export const createReportExport = (context, filter) => ({
  fileName: `bejelentesek-${toCalendarDate(context.clock.now())}.csv`,
  header: Object.keys(COLUMNS),
  rows: streamExportRows(context, filter),
});
