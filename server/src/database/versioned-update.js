import { ApiError, assertFound } from '../http/api-error.js';
import { buildAssignments, raw, sql } from './sql.js';

/**
 * Updates a row of `table` under optimistic locking and returns it. A stale `version` is a 409 that
 * changes nothing. Without a `version`, the row is overwritten.
 */
export async function updateVersionedRow(database, table, { id, version }, changes) {
  const row = await database.queryRow(sql`
    UPDATE ${raw(table)} SET ${buildAssignments({ ...changes, version: sql`version + 1` })}
    WHERE id = ${id} AND version = coalesce(${version ?? null}, version)
    RETURNING *`);
  if (row) return row;
  const current = assertFound(
    await database.queryRow(sql`SELECT version FROM ${raw(table)} WHERE id = ${id}`),
  );
  throw new ApiError(
    409,
    'version_conflict',
    `version ${version} is stale; the stored version is ${current.version}`,
  );
}
