import path from 'node:path';
import { startBackend } from './backend.js';
import { DEFAULT_DATABASE_URL, createDatabaseIfMissing, replaceDatabaseName } from './databases.js';
import { buildRealMap } from './real-map.js';
import { seedSampleData } from './sample-data/index.js';

/** Starts the seeded backend of `npm run dev` and `npm run dev:api`, configured by `process.env`. */
export async function startDevBackend({ environment, logDestination } = {}) {
  const { HOST, PORT, MOCK_SERVER_PORT, DATABASE_URL, REAL_DATA_DIR } = process.env;
  const realDataDirectory = REAL_DATA_DIR ? path.resolve(REAL_DATA_DIR) : undefined;
  const databaseUrl =
    DATABASE_URL ||
    (realDataDirectory
      ? replaceDatabaseName(DEFAULT_DATABASE_URL, 'kapualj_dev_real')
      : DEFAULT_DATABASE_URL);
  await createDatabaseIfMissing(databaseUrl);
  return startBackend({
    host: HOST || undefined,
    port: Number(PORT || 4000),
    mockServerPort: Number(MOCK_SERVER_PORT || 4010),
    realDataDirectory,
    logDestination,
    environment: {
      ...(realDataDirectory && { MAP_DIR: await buildRealMap(realDataDirectory) }),
      ...environment,
      ...process.env,
      DATABASE_URL: databaseUrl,
    },
    seedDatabase: (context) => seedSampleData(context, { realDataDirectory }),
  });
}
