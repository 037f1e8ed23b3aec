import { DAY_MS } from '@kapualj/domain/budapest-time';
import { REPORT_CATEGORIES } from '@kapualj/domain/reports';
import { AGE_GROUP_THRESHOLDS_DAYS, RESOLUTION_PERIOD_DAYS } from '@kapualj/domain/staff-reports';
import { getInstantFromNow } from '../clock.js';
import { sql } from '../database/sql.js';
import { IS_IN_QUEUE } from './nearby-reports.js';

/** Open reports by age and the median time to resolve, by category. Duplicates do not count. */
export async function getReportStatistics({ database, clock }) {
  const [openRows, resolutionRows] = await Promise.all([
    database.queryRows(sql`
      SELECT category, count(*), width_bucket(
        date_part('day', ${clock.now()} - created_at), ${AGE_GROUP_THRESHOLDS_DAYS}::float8[]
      ) AS age_group
      FROM reports WHERE ${IS_IN_QUEUE} GROUP BY category, age_group`),
    database.queryRows(sql`
      SELECT category, count(*) AS resolved_count,
        percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', closed_at - created_at))
          / 3600 AS median_resolution_hours
      FROM reports
      WHERE status = 'resolved' AND merged_into_id IS NULL
        AND closed_at > ${getInstantFromNow(clock, -RESOLUTION_PERIOD_DAYS * DAY_MS)}
      GROUP BY category`),
  ]);
  const countOpenReports = (category, ageGroup) =>
    openRows.find((row) => row.category === category && row.ageGroup === ageGroup)?.count ?? 0;
  const ageGroups = [0, ...AGE_GROUP_THRESHOLDS_DAYS].map((startDay, index) => index);
  return {
    categories: REPORT_CATEGORIES.map((category) => ({
      category,
      openCounts: ageGroups.map((ageGroup) => countOpenReports(category, ageGroup)),
      resolvedCount: 0,
      medianResolutionHours: null,
      ...resolutionRows.find((row) => row.category === category),
    })),
  };
}
