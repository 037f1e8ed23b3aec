import { DAY_MS, toCalendarDate } from '@kapualj/domain/budapest-time';
import { isInsideBoundary } from '@kapualj/domain/geo';
import { MAX_REPORTS_PER_DAY } from '@kapualj/domain/reports';
import { findNearestAddress } from '@kapualj/domain/streets';
import { getInstantFromNow } from '../clock.js';
import { assertFeatureEnabled } from '../config/district-settings.js';
import { buildInsertValues, join, sql } from '../database/sql.js';
import { ApiError, createFieldError } from '../http/api-error.js';
import { encodePhotos } from './report-photos.js';

/** Refuses a report outside the district. Returns it, with the nearest address if it has none. */
export function locateReport({ districtMap }, report) {
  if (!isInsideBoundary(report, districtMap.boundary)) {
    throw createFieldError('lat', 'the position is outside the district', 'outside_district');
  }
  const address = report.address || findNearestAddress(districtMap.streets, report)?.label;
  return { ...report, address };
}

async function allocateReferenceNumber(transaction, createdAt) {
  const year = toCalendarDate(createdAt).slice(0, 4);
  const { lastNumber } = await transaction.queryRow(sql`
    INSERT INTO report_counters (year, last_number) VALUES (${year}, 1)
    ON CONFLICT (year) DO UPDATE SET last_number = report_counters.last_number + 1
    RETURNING last_number`);
  return `${year}/${String(lastNumber).padStart(4, '0')}`;
}

/** Stores a checked report with its encoded `photos` and its first timeline entry. */
export async function insertReport(transaction, { photos = [], ...report }) {
  const { id, createdAt } = report;
  const row = {
    ...report,
    photoCount: photos.length,
    referenceNumber: await allocateReferenceNumber(transaction, createdAt),
  };
  await transaction.execute(sql`
    WITH report AS (INSERT INTO reports ${buildInsertValues(row)} RETURNING id, status, created_at)
    INSERT INTO report_status_entries (report_id, status, created_at) SELECT * FROM report`);
  if (photos.length === 0) return;
  await transaction.execute(sql`
    INSERT INTO report_photos (report_id, photo_index, content)
    VALUES ${join(photos.map((content, index) => sql`(${id}, ${index}, ${content})`))}`);
}

/** Whether this user has already stored the report. Throws if they may not store it now. */
async function isRepeatedUpload(database, clock, { id, userId }) {
  const { isOwnReport, recentCount } = await database.queryRow(sql`
    SELECT
      (SELECT user_id IS NOT DISTINCT FROM ${userId} FROM reports WHERE id = ${id}) AS is_own_report,
      (SELECT count(*) FROM reports
       WHERE user_id = ${userId} AND created_at > ${getInstantFromNow(clock, -DAY_MS)}
      ) AS recent_count`);
  if (isOwnReport) return true;
  if (isOwnReport === false) throw new ApiError(409, 'id_conflict', 'id is already in use');
  if (recentCount >= MAX_REPORTS_PER_DAY) {
    const detail = `The limit is ${MAX_REPORTS_PER_DAY} reports a day`;
    throw new ApiError(429, 'report_limit_reached', detail);
  }
  return false;
}

/** Stores a resident's upload once. Resolves to `false` if an earlier upload has stored it. */
export async function createReport(context, report, photoPaths) {
  const { database, clock } = context;
  // A repeat is acknowledged first, whatever has changed since the report was stored.
  if (await isRepeatedUpload(database, clock, report)) return false;
  await assertFeatureEnabled(context, 'reports');
  const locatedReport = locateReport(context, report);
  const photos = await encodePhotos(photoPaths);
  return database.runInTransaction(async (transaction) => {
    // The locks serialise simultaneous uploads by one user, and of one id.
    const userCount = await transaction.execute(sql`
      SELECT pg_advisory_xact_lock(hashtextextended(${report.id}, 0))
      FROM users WHERE id = ${report.userId} FOR NO KEY UPDATE`);
    if (userCount === 0) throw new ApiError(401, 'unauthorized', 'The account has been deleted');
    if (await isRepeatedUpload(transaction, clock, report)) return false;
    await insertReport(transaction, { ...locatedReport, photos, createdAt: clock.now() });
    return true;
  });
}
