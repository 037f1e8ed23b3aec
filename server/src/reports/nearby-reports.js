import { joinConditions, sql } from '../database/sql.js';

// About a city block, which also covers GPS error between tall buildings.
const NEARBY_RADIUS_METERS = 150;
const MAX_NEARBY_COUNT = 10;

/** The staff work queue. Partial indexes repeat this condition. */
export const IS_IN_QUEUE = sql`closed_at IS NULL AND merged_into_id IS NULL`;

/** Selects the open reports around a position, nearest first. */
export function buildNearbyQuery({ lat, lon, category }) {
  const center = sql`project_position(${lat}, ${lon})`;
  const conditions = joinConditions([
    IS_IN_QUEUE,
    sql`project_position(lat, lon) <@ circle(${center}, ${NEARBY_RADIUS_METERS})`,
    category && sql`category = ${category}`,
  ]);
  return sql`
    SELECT *, project_position(lat, lon) <-> ${center} AS distance FROM reports
    WHERE ${conditions} ORDER BY distance LIMIT ${MAX_NEARBY_COUNT}`;
}
