import { joinConditions, sql } from '../database/sql.js';
import { buildNewsSearchCondition } from './news-search.js';

// A word that does not fill a page from this many rows is rare enough for the trigram index.
const SEARCH_WINDOW_SIZE = 1000;

/**
 * Selects `columns` of the `rowCount` newest items by `sortColumn` that come after `cursorKey`,
 * meet `conditions` and contain the words of `q`.
 *
 * PostgreSQL cannot estimate how common a word is in long texts, so a search chooses the plan
 * itself: a common word fills the page from the newest rows, and only a rare one uses the index.
 */
export async function selectNewestRows(database, query) {
  const { columns, sortColumn = sql`published_at`, conditions, cursorKey, q, rowCount } = query;
  const filter = joinConditions([
    ...conditions,
    cursorKey && sql`(${sortColumn}, id) < (${cursorKey[0]}, ${cursorKey[1]})`,
  ]);
  const order = sql`ORDER BY ${sortColumn} DESC, id DESC`;
  const selectFrom = (source) =>
    database.queryRows(sql`SELECT ${columns} FROM ${source} ${order} LIMIT ${rowCount}`);
  if (!q) return selectFrom(sql`news WHERE ${filter}`);

  const isMatch = buildNewsSearchCondition(q);
  const recentRows = await selectFrom(sql`
    (SELECT * FROM news WHERE ${filter} ${order} LIMIT ${SEARCH_WINDOW_SIZE}) news WHERE ${isMatch}`);
  if (recentRows.length === rowCount) return recentRows;
  // OFFSET 0 keeps the outer order and limit out of the subquery's plan.
  return selectFrom(sql`(SELECT * FROM news WHERE ${filter} AND ${isMatch} OFFSET 0) news`);
}
