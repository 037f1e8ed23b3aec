import pLimit from 'p-limit';
import pg from 'pg';
import QueryStream from 'pg-query-stream';
import { StartupError } from '../settings.js';

// Below the app's 20 s timeout, so that an overloaded server answers 503 while the app still waits.
const CONNECTION_TIMEOUT_MS = 15_000;
const STREAM_BATCH_SIZE = 1000;
// A stream holds its connection for as long as its download lasts, so streams have their own pool.
const STREAM_POOL_SIZE = 2;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);
const TYPE_PARSERS = {
  [builtins.TIMESTAMPTZ]: (text) => parseTimestamp(text).toISOString(),
  [builtins.DATE]: String,
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
};
const types = { getTypeParser: (oid, format) => TYPE_PARSERS[oid] ?? getTypeParser(oid, format) };

const keysByColumn = new Map();

function toCamelCase(column) {
  if (!keysByColumn.has(column)) {
    keysByColumn.set(
      column,
      column.replace(/_(.)/g, (match, letter) => letter.toUpperCase()),
    );
  }
  return keysByColumn.get(column);
}

function createRecord(columns, values) {
  const record = {};
  columns.forEach((column, index) => (record[toCamelCase(column)] = values[index]));
  return record;
}

/**
 * Rows have camelCase keys, ISO strings for instants and dates, and numbers for bigint and numeric.
 * A `name` prepares the statement, for a hot query whose text and best plan never change.
 */
function createQueryMethods(client) {
  const runQuery = ({ text, values }, { name } = {}) =>
    client.query({ text, values, name, types, rowMode: 'array' });
  async function queryRows(query, options) {
    const { fields, rows } = await runQuery(query, options);
    const columns = fields.map(({ name }) => name);
    return rows.map((values) => createRecord(columns, values));
  }
  return {
    queryRows,
    /** The first row, or `undefined`. */
    queryRow: async (query, options) => (await queryRows(query, options))[0],
    /** The number of affected rows. */
    execute: async (query, options) => (await runQuery(query, options)).rowCount,
  };
}

/** A pool that survives lost connections: the query that was using one gets the error. */
export function createPool(connectionString, size, logger) {
  const pool = new pg.Pool({
    connectionString,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'kapualj',
    // JIT compilation costs more than any of this server's queries can gain from it.
    options: '-c timezone=UTC -c jit=off',
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost')),
  );
  return pool;
}

async function runTransaction(pool, callback) {
  const client = await pool.connect();
  // A connection runs one query at a time, also when the callback starts several.
  const runSerially = pLimit(1);
  const transaction = {
    ...createQueryMethods({ query: (config) => runSerially(() => client.query(config)) }),
    // A nested call joins the open transaction.
    runInTransaction: (nestedCallback) => nestedCallback(transaction),
  };
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(transaction);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await runSerially(() => client.query('ROLLBACK')).catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    client.release(rollbackError);
  }
}

async function* streamRows(pool, { text, values }) {
  const client = await pool.connect();
  let isComplete = false;
  try {
    const stream = new QueryStream(text, values, { types, batchSize: STREAM_BATCH_SIZE });
    for await (const row of client.query(stream))
      yield createRecord(Object.keys(row), Object.values(row));
    isComplete = true;
  } finally {
    client.release(!isComplete);
  }
}

export function createConnectionError(databaseUrl, cause) {
  const address = databaseUrl.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
  return new StartupError(
    `Cannot connect to PostgreSQL at ${address} (${cause.message || cause.code}). ` +
      'Start the database server or correct DATABASE_URL.',
    { cause },
  );
}

export async function connectDatabase({ databaseUrl, databasePoolSize }, logger) {
  const pool = createPool(databaseUrl, databasePoolSize, logger);
  await pool.query('SELECT 1').catch((error) => {
    throw createConnectionError(databaseUrl, error);
  });
  const streamPool = createPool(databaseUrl, STREAM_POOL_SIZE, logger);
  return {
    ...createQueryMethods(pool),
    pool,
    runInTransaction: (callback) => runTransaction(pool, callback),
    /** An async iterable over a server-side cursor. */
    streamRows: (query) => streamRows(streamPool, query),
    close: () => Promise.all([pool.end(), streamPool.end()]),
  };
}
