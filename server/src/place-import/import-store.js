import { raw, sql } from '../database/sql.js';

const COLUMNS = raw(
  'name, category, lat, lon, is_position_approximate, address, phone, web, hours, osm_id, import_key',
);
const VALUES = raw(`item.name, item.category, item.lat, item.lon, "isPositionApproximate",
  item.address, item.phone, item.web, item.hours::json, "osmId", "importKey"`);

const buildItems = (json) => sql`
  json_to_recordset(${json}::json) item(id uuid, name text, category text,
    lat float8, lon float8, "isPositionApproximate" boolean, address text, phone text, web text,
    hours text, "osmId" text, "importKey" text)`;

/** Until the commit, other imports and edits of places wait. Reads and new events do not. */
export const lockPlaces = (transaction) =>
  transaction.execute(sql`LOCK TABLE places IN SHARE ROW EXCLUSIVE MODE`);

/** `{storedJson, deletedOsmIds}` */
export const readStoredPlaces = (database) =>
  database.queryRow(sql`
    SELECT coalesce(json_agg(place), '[]')::text AS stored_json,
      ARRAY(SELECT osm_id FROM deleted_osm_places) AS deleted_osm_ids
    FROM (
      SELECT id, name, category, lat, lon, is_position_approximate AS "isPositionApproximate",
        address, phone, web, hours::text, osm_id AS "osmId", import_key AS "importKey",
        edited_fields AS "editedFields"
      FROM places) place`);

export async function writePlannedPlaces(transaction, { createdJson, updatedJson }) {
  await transaction.execute(sql`
    UPDATE places SET (${COLUMNS}, version) = (${VALUES}, places.version + 1)
    FROM ${buildItems(updatedJson)} WHERE places.id = item.id`);
  await transaction.execute(sql`
    INSERT INTO places (${COLUMNS}) SELECT ${VALUES} FROM ${buildItems(createdJson)}`);
}
