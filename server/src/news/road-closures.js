import { sql } from '../database/sql.js';
import { toRoadClosure } from './news-rows.js';

/** `{items, changesAt}`: the published closures in force, and when that list next changes. */
export async function getRoadClosuresInForce({ database, clock }) {
  const now = clock.now();
  const rows = await database.queryRows(sql`
    SELECT id, title, closure_line, closure_starts_at, closure_ends_at,
      greatest(published_at, closure_starts_at) AS visible_at
    FROM news WHERE NOT is_draft AND closure_ends_at > ${now} ORDER BY closure_ends_at, id`);
  const isVisible = ({ visibleAt }) => new Date(visibleAt) <= now;
  return {
    items: rows.filter(isVisible).map((row) => ({ ...row, ...toRoadClosure(row) })),
    changesAt: rows.map((row) => (isVisible(row) ? row.closureEndsAt : row.visibleAt)).sort()[0],
  };
}
