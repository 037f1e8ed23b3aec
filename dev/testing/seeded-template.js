import { startBackend } from '../backend.js';
import { createTemporaryDatabase } from '../databases.js';
import { seedSampleData } from '../sample-data/index.js';

/** A temporary database with the sample district, whose `url` is a test backend's `templateUrl`. */
export async function createSeededTemplate() {
  const template = await createTemporaryDatabase();
  const backend = await startBackend({
    isCronEnabled: false,
    environment: { DATABASE_URL: template.url, LOG_LEVEL: 'error' },
    seedDatabase: seedSampleData,
  });
  await backend.stop();
  return template;
}
