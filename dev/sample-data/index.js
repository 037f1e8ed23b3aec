import { sql } from '@kapualj/server/database/sql';
import { seedDailyInfo } from './daily-info.js';
import { seedDistrictSettings } from './district-settings.js';
import { seedEvents } from './events.js';
import { seedNews } from './news.js';
import { seedPlaces } from './places.js';
import { seedReports } from './reports.js';
import { seedStaff } from './staff.js';
import { seedSurveys } from './surveys.js';

const SEED_STEPS = [
  seedDistrictSettings,
  seedStaff,
  seedPlaces,
  seedNews,
  seedDailyInfo,
  seedEvents,
  seedReports,
  seedSurveys,
];

/**
 * Fills a database that has no staff account with the sample district, in one transaction. With
 * `options.realDataDirectory`, the district is district VIII.
 */
export function seedSampleData(context, options = {}) {
  return context.database.runInTransaction(async (database) => {
    if ((await database.execute(sql`SELECT FROM staff_accounts LIMIT 1`)) > 0) return;
    for (const seedStep of SEED_STEPS) await seedStep({ ...context, database }, options);
  });
}
