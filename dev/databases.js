import { randomBytes } from 'node:crypto';
import { createConnectionError } from '@kapualj/server/database/database';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/kapualj_dev';

const UNDEFINED_DATABASE = '3D000';

const getQuotedName = (databaseUrl) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));

export const replaceDatabaseName = (databaseUrl, name) =>
  Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  await client.connect().catch((error) => {
    throw createConnectionError(databaseUrl, error);
  });
  await client.query(statement).finally(() => client.end());
}

const runMaintenanceStatement = (databaseUrl, statement) =>
  runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);

const createDatabase = (databaseUrl, templateUrl) =>
  runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${getQuotedName(databaseUrl)} ENCODING 'UTF8'
     TEMPLATE ${templateUrl ? getQuotedName(templateUrl) : 'template0'}`,
  );

export async function createDatabaseIfMissing(databaseUrl) {
  await runStatement(databaseUrl, 'SELECT 1').catch((error) => {
    if (error.cause?.code !== UNDEFINED_DATABASE) throw error;
    return createDatabase(databaseUrl);
  });
}

/** A new database on the server of `DATABASE_URL`, empty or copied from `templateUrl`. */
export async function createTemporaryDatabase(templateUrl) {
  const url = replaceDatabaseName(
    process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    `kapualj_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(url, templateUrl);
  return {
    url,
    drop: () => runMaintenanceStatement(url, `DROP DATABASE ${getQuotedName(url)} WITH (FORCE)`),
  };
}
