import { createSerialRunner } from '../../utils/create-serial-runner';
import { MIGRATIONS } from './migrations';

async function applyMigrations(connection) {
  const { user_version: appliedCount } = await connection.getFirstAsync('PRAGMA user_version');
  for (let index = appliedCount; index < MIGRATIONS.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
  return connection;
}

/** expo-sqlite's query methods, on a connection that is opened and migrated at the first query. */
export function createDatabase(openConnection) {
  let connectionPromise;
  // expo-sqlite runs statements on a thread pool, where a delete could overtake an earlier write.
  const runSerially = createSerialRunner();

  function getConnection() {
    connectionPromise ??= openConnection()
      .then(applyMigrations)
      .catch((error) => {
        connectionPromise = undefined;
        throw error;
      });
    return connectionPromise;
  }

  return {
    getAllAsync: async (...query) => (await getConnection()).getAllAsync(...query),
    getFirstAsync: async (...query) => (await getConnection()).getFirstAsync(...query),
    runAsync: (...query) => runSerially(async () => (await getConnection()).runAsync(...query)),
  };
}
