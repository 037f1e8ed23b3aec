import { createPage, decodeCursor } from '../database/pagination.js';
import { sql } from '../database/sql.js';
import { ApiError, assertFound } from '../http/api-error.js';
import { buildNearbyQuery } from './nearby-reports.js';
import { getPhotoUrls } from './report-photos.js';

const STATUS_HISTORY = sql`(
  SELECT json_agg(
    json_build_object('status', status, 'at', format_instant(created_at), 'note', note) ORDER BY id)
  FROM report_status_entries WHERE report_id = reports.id) AS status_history`;

const buildFollowerCondition = (userId) =>
  sql`id IN (SELECT report_id FROM report_followers WHERE user_id = ${userId})`;

function toSummary({ id, category, status, lat, lon, createdAt }) {
  return { id, category, status, lat, lon, createdAt };
}

function toResidentReport({ publicUrl }, userId, row) {
  const { referenceNumber, description, address, statusHistory } = row;
  if (row.userId !== userId) {
    const publicHistory = statusHistory.map((entry) => ({ ...entry, note: null }));
    return { ...toSummary(row), relation: 'follower', statusHistory: publicHistory };
  }
  const photos = getPhotoUrls(publicUrl, row);
  const privateFields = { userId, referenceNumber, description, address, photos };
  return { ...toSummary(row), ...privateFields, relation: 'reporter', statusHistory };
}

/** The reports that a user has filed or follows, newest first. A `null` limit selects them all. */
async function findResidentReports({ database, settings }, userId, condition, limit) {
  const ordering = sql`ORDER BY created_at DESC, id DESC LIMIT ${limit}`;
  const rows = await database.queryRows(sql`
    SELECT *, ${STATUS_HISTORY} FROM (
      (SELECT * FROM reports WHERE user_id = ${userId} AND ${condition} ${ordering})
      UNION ALL
      (SELECT * FROM reports WHERE ${buildFollowerCondition(userId)} AND ${condition})
      ${ordering}
    ) AS reports ${ordering}`);
  return rows.map((row) => toResidentReport(settings, userId, row));
}

export async function listResidentReports(context, userId, { cursor, limit }) {
  const key = decodeCursor(cursor);
  const condition = key ? sql`(created_at, id) < (${key[0]}, ${key[1]})` : sql`true`;
  const reports = await findResidentReports(context, userId, condition, limit + 1);
  return createPage(reports, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function getResidentReport(context, userId, id) {
  const [report] = await findResidentReports(context, userId, sql`id = ${id}`, 1);
  return assertFound(report, 'report');
}

export const exportResidentReports = async (context, userId) => ({
  reports: await findResidentReports(context, userId, sql`true`, null),
});

export async function listNearbyReports({ database }, userId, query) {
  const rows = await database.queryRows(sql`
    SELECT *, CASE
      WHEN user_id = ${userId} THEN 'reporter'
      WHEN ${buildFollowerCondition(userId)} THEN 'follower' END AS relation
    FROM (${buildNearbyQuery(query)}) AS reports ORDER BY distance`);
  const items = rows.map((row) => ({ ...toSummary(row), relation: row.relation ?? undefined }));
  return { items, nextCursor: null };
}

/** The reporter already gets every status change, and so never counts as a follower. */
export async function followReport({ database }, userId, id) {
  const report = await database.queryRow(
    sql`SELECT user_id, closed_at FROM reports WHERE id = ${id}`,
  );
  if (assertFound(report, 'report').closedAt) {
    throw new ApiError(409, 'report_closed', 'A closed report cannot be followed');
  }
  if (report.userId === userId) return;
  await database.execute(sql`
    INSERT INTO report_followers (report_id, user_id)
    SELECT ${id}, id FROM users WHERE id = ${userId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);
}

export const unfollowReport = ({ database }, userId, id) =>
  database.execute(
    sql`DELETE FROM report_followers WHERE report_id = ${id} AND user_id = ${userId}`,
  );
