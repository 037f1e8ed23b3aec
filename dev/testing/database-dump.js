import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '../databases.js';
import { startTestBackend } from './test-backend.js';

const executeFile = promisify(execFile);

export const dumpDatabase = ({ context }, dumpPath) =>
  executeFile('pg_dump', ['--no-owner', '--file', dumpPath, context.settings.databaseUrl]);

/** A test backend on a new database into which the SQL file `dumpPath` was restored. */
export async function startRestoredBackend(dumpPath, options) {
  const { url, drop } = await createTemporaryDatabase();
  try {
    await executeFile('psql', [
      '--quiet',
      '--single-transaction',
      '--set=ON_ERROR_STOP=1',
      '--file',
      dumpPath,
      url,
    ]);
    return await startTestBackend({ templateUrl: url, ...options });
  } finally {
    await drop();
  }
}
