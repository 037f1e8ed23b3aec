import { parseJson } from '../../utils/parse-json';

// Several thousand articles. Images are in expo-image's own cache.
export const MAX_CACHE_BYTES = 20 * 1024 * 1024;

const ROW_CONDITION = 'owner_id = ? AND path = ?';

/** API responses in SQLite. Past `maxByteCount` the oldest are evicted, except the pinned ones. */
export function createResponseStore(database, maxByteCount = MAX_CACHE_BYTES) {
  const deleteEntry = ({ ownerId, path }) =>
    database.runAsync(`DELETE FROM cached_responses WHERE ${ROW_CONDITION}`, [ownerId, path]);

  const evictOldestEntries = () =>
    database.runAsync(
      `DELETE FROM cached_responses WHERE rowid IN (
         SELECT id FROM (
           SELECT rowid AS id,
             sum(byte_count) OVER (ORDER BY updated_at DESC ROWS UNBOUNDED PRECEDING) AS total
           FROM cached_responses WHERE is_pinned = 0)
         WHERE total > ?)`,
      [maxByteCount],
    );

  async function readListItem({ ownerId, path, listPath, schema }) {
    const id = path.split('/').at(-1);
    const row = await database.getFirstAsync(
      `SELECT body, updated_at FROM cached_responses
       WHERE owner_id = ? AND instr(path || '?', ?) = 1 AND instr(body, ?) ORDER BY updated_at DESC`,
      [ownerId, `${listPath}?`, id],
    );
    const { data } = schema.safeParse(parseJson(row?.body)?.items?.find((item) => item.id === id));
    return data && { data, updatedAt: row.updated_at };
  }

  return {
    deleteEntry,

    /** A row that does not match `resource.schema` is deleted and reported as missing. */
    async readEntry(resource) {
      const row = await database.getFirstAsync(
        `SELECT body, etag, updated_at, is_invalidated FROM cached_responses WHERE ${ROW_CONDITION}`,
        [resource.ownerId, resource.path],
      );
      if (!row) return resource.listPath && readListItem(resource);
      const data = parseJson(row.body, resource.schema);
      if (data === undefined) return void (await deleteEntry(resource));
      const isInvalidated = Boolean(row.is_invalidated);
      return { data, etag: row.etag, updatedAt: row.updated_at, isInvalidated };
    },

    async writeEntry({ ownerId, path, isPinned = false }, { text, etag = null, updatedAt }) {
      await database.runAsync(
        `REPLACE INTO cached_responses (owner_id, path, etag, updated_at, is_pinned, byte_count, body)
         VALUES (?1, ?2, ?3, ?4, ?5, length(CAST(?6 AS BLOB)), ?6)`,
        [ownerId, path, etag, updatedAt, Number(isPinned), text],
      );
      await evictOldestEntries();
    },

    renewEntry: ({ ownerId, path }, updatedAt) =>
      database.runAsync(
        `UPDATE cached_responses SET updated_at = ?, is_invalidated = 0 WHERE ${ROW_CONDITION}`,
        [updatedAt, ownerId, path],
      ),

    invalidateEntries: (pathPrefix) =>
      database.runAsync('UPDATE cached_responses SET is_invalidated = 1 WHERE instr(path, ?) = 1', [
        pathPrefix,
      ]),

    deleteOwnerEntries: (ownerId) =>
      database.runAsync('DELETE FROM cached_responses WHERE owner_id = ?', [ownerId]),
  };
}
