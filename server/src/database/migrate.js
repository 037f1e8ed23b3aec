import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import { createWorkerLogger } from '../jobs/worker-logger.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Brings the schema up to date. Processes that start together wait for each other. */
export async function migrateDatabase({ pool }, logger) {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('kapualj_migrations'))");
    await migrateJobQueue({ pgPool: pool, logger: createWorkerLogger(logger) });
    const migrations = await runSqlMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) logger.info({ migration: name }, 'Migration applied');
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
