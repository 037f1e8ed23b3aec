import { gunzipSync, gzipSync } from 'node:zlib';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { valuesByKey as secureValuesByKey } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

export const VERSIONS_DIRECTORY = path.join(__dirname, '../../dev/release-fixtures/versions');

const DATABASE_NAME = 'kapualj.db';

const listFiles = (directory) =>
  directory.list().flatMap((entry) => (entry instanceof File ? [entry] : listFiles(entry)));

async function readDatabase() {
  const database = await openDatabaseAsync(DATABASE_NAME);
  const objects = await database.getAllAsync('SELECT * FROM sqlite_schema WHERE sql IS NOT NULL');
  const { user_version: version } = await database.getFirstAsync('PRAGMA user_version');
  const rowsByTable = {};
  for (const { name } of objects.filter(({ type }) => type === 'table')) {
    rowsByTable[name] = await database.getAllAsync(`SELECT * FROM ${name}`);
  }
  return {
    schema: [...objects.map(({ sql }) => sql), `PRAGMA user_version = ${version}`],
    rowsByTable,
  };
}

/** Everything that the app has saved on the mocked phone. Files are gzipped and in Base64. */
export async function readDeviceSnapshot() {
  const files = {};
  for (const file of listFiles(Paths.document)) {
    files[file.uri.slice(Paths.document.uri.length)] = gzipSync(await file.bytes()).toString(
      'base64',
    );
  }
  return {
    database: await readDatabase(),
    storage: Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    secureStore: Object.fromEntries(secureValuesByKey),
    files,
  };
}

export async function restoreDeviceSnapshot({
  database: { schema, rowsByTable },
  storage,
  secureStore,
  files,
}) {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync(schema.join(';'));
  for (const [table, rows] of Object.entries(rowsByTable)) {
    for (const values of rows.map(Object.values)) {
      await database.runAsync(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`, values);
    }
  }
  await AsyncStorage.multiSet(Object.entries(storage));
  for (const entry of Object.entries(secureStore)) secureValuesByKey.set(...entry);
  for (const [name, content] of Object.entries(files)) {
    const file = new File(Paths.document, name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(new Uint8Array(gunzipSync(Buffer.from(content, 'base64'))));
  }
}
