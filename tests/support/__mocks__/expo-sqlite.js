import initSqlJs from 'sql.js';
import { addResetHandler } from '../device';

const databasesByName = new Map();
addResetHandler(() => databasesByName.clear());

/** expo-sqlite's asynchronous API on sql.js, which is SQLite compiled to WebAssembly. */
export async function openDatabaseAsync(name) {
  const { Database } = await initSqlJs();
  if (!databasesByName.has(name)) databasesByName.set(name, new Database());
  const database = databasesByName.get(name);

  async function getAllAsync(source, ...parameters) {
    const statement = database.prepare(source, parameters.flat());
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  return {
    getAllAsync,
    getFirstAsync: async (...query) => (await getAllAsync(...query))[0] ?? null,
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, ...parameters) => ({
      changes: database.run(source, parameters.flat()).getRowsModified(),
    }),
    async withTransactionAsync(runTask) {
      database.exec('BEGIN');
      try {
        await runTask();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
