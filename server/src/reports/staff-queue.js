import { DAY_MS } from '@kapualj/domain/budapest-time';
import { getInstantFromNow } from '../clock.js';
import { createPage, decodeCursor } from '../database/pagination.js';
import { buildSearchCondition, joinConditions, raw, sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';
import { IS_IN_QUEUE, buildNearbyQuery } from './nearby-reports.js';
import { getPhotoUrls } from './report-photos.js';

// More than a district has open at a time, and few enough for a browser to draw at once.
const MAX_MARKER_COUNT = 2000;

const ORDERINGS = {
  newest: { comparison: raw('<'), columns: raw('created_at DESC, id DESC') },
  oldest: { comparison: raw('>'), columns: raw('created_at, id') },
};

export const STAFF_REPORT_COLUMNS = sql`
  reports.*,
  (SELECT display_name FROM staff_accounts WHERE id = assignee_id) AS assignee_name,
  (SELECT count(DISTINCT user_id) FROM report_followers WHERE report_id = ANY (
    reports.id || ARRAY(SELECT id FROM reports AS duplicates WHERE merged_into_id = reports.id))
  ) AS follower_count`;

export const buildFilterCondition = ({ clock }, { q, status, category, minAgeDays, assigneeId }) =>
  joinConditions([
    buildSearchCondition(sql`search_text`, q),
    status && (status === 'open' ? IS_IN_QUEUE : sql`status = ${status}`),
    category && sql`category = ${category}`,
    minAgeDays && sql`created_at <= ${getInstantFromNow(clock, -minAgeDays * DAY_MS)}`,
    assigneeId &&
      (assigneeId === 'none' ? sql`assignee_id IS NULL` : sql`assignee_id = ${assigneeId}`),
  ]);

const addPhotoUrls = ({ settings }, row) => ({
  ...row,
  photos: getPhotoUrls(`${settings.publicUrl}/staff`, row),
});

export async function listStaffReports(context, { cursor, limit, order, ...filter }) {
  const key = decodeCursor(cursor);
  const { comparison, columns } = ORDERINGS[order];
  const conditions = joinConditions([
    buildFilterCondition(context, filter),
    key && sql`(created_at, id) ${comparison} (${key[0]}, ${key[1]})`,
  ]);
  const rows = await context.database.queryRows(sql`
    SELECT ${STAFF_REPORT_COLUMNS} FROM reports
    WHERE ${conditions} ORDER BY ${columns} LIMIT ${limit + 1}`);
  const reports = rows.map((row) => addPhotoUrls(context, row));
  return createPage(reports, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function listReportMarkers(context, filter) {
  const rows = await context.database.queryRows(sql`
    SELECT id, reference_number, category, status, lat, lon, created_at FROM reports
    WHERE ${buildFilterCondition(context, filter)}
    ORDER BY ${ORDERINGS.newest.columns} LIMIT ${MAX_MARKER_COUNT + 1}`);
  return { markers: rows.slice(0, MAX_MARKER_COUNT), isTruncated: rows.length > MAX_MARKER_COUNT };
}

export async function getStaffReport(context, id) {
  const { queryRow, queryRows } = context.database;
  const report = await queryRow(sql`SELECT ${STAFF_REPORT_COLUMNS} FROM reports WHERE id = ${id}`);
  const { userId, mergedIntoId } = assertFound(report, 'report');
  const [reporter, statusHistory, internalNotes, mergedInto, duplicates, nearbyReports] =
    await Promise.all([
      queryRow(sql`SELECT display_name, email FROM users WHERE id = ${userId}`),
      queryRows(sql`
        SELECT *, created_at AS at FROM report_status_entries WHERE report_id = ${id} ORDER BY id`),
      queryRows(sql`SELECT * FROM report_internal_notes WHERE report_id = ${id} ORDER BY id`),
      queryRow(sql`SELECT * FROM reports WHERE id = ${mergedIntoId}`),
      queryRows(sql`SELECT * FROM reports WHERE merged_into_id = ${id} ORDER BY created_at`),
      queryRows(buildNearbyQuery(report)),
    ]);
  return {
    ...addPhotoUrls(context, report),
    reporter: reporter ?? null,
    statusHistory,
    internalNotes,
    mergedInto: mergedInto ?? null,
    duplicates,
    nearbyReports: nearbyReports.filter((other) => ![id, mergedIntoId].includes(other.id)),
  };
}
