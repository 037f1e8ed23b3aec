import { sortHours } from '@kapualj/domain/opening-hours';
import { createPage, decodeCursor, textKeySchema } from '../database/pagination.js';
import { buildInsertValues, buildSearchCondition, joinConditions, sql } from '../database/sql.js';
import { updateVersionedRow } from '../database/versioned-update.js';
import { ApiError, assertFound } from '../http/api-error.js';
import { getImageUrls, resolveImageId } from '../images/image-store.js';
import { BLANK_PLACE, getChangedFields } from './imported-fields.js';

const FOREIGN_KEY_ERROR_CODES = ['23001', '23503'];

export const buildPublicColumns = (settings) => sql`
  id, name, category, lat, lon, address, phone, web, hours,
  ARRAY(SELECT replace(${getImageUrls(settings, '{id}').imageUrl}, '{id}', unnest(photo_ids)::text))
    AS photos`;

const buildStaffColumns = (settings) =>
  sql`${buildPublicColumns(settings)}, is_position_approximate, osm_id, edited_fields, version`;

export async function listPlaces({ database, settings }, query) {
  const { q, category, isPositionApproximate, cursor, limit } = query;
  const sortKey = decodeCursor(cursor, textKeySchema);
  const rows = await database.queryRows(sql`
    SELECT ${buildStaffColumns(settings)}, left(search_text, 60) AS sort_text FROM places
    WHERE ${joinConditions([
      buildSearchCondition(sql`search_text`, q),
      category && sql`category = ${category}`,
      isPositionApproximate && sql`is_position_approximate`,
      sortKey && sql`(left(search_text, 60), id) > (${sortKey[0]}, ${sortKey[1]})`,
    ])}
    ORDER BY sort_text, id LIMIT ${limit + 1}`);
  return createPage(rows, limit, ({ sortText, id }) => [sortText, id]);
}

export async function getPlace({ database, settings }, id) {
  const place = await database.queryRow(
    sql`SELECT ${buildStaffColumns(settings)} FROM places WHERE id = ${id}`,
  );
  return assertFound(place, 'place');
}

async function toPlaceRow(context, { photos, hours, ...fields }) {
  const photoIds = [];
  for (const [index, url] of photos.entries()) {
    photoIds.push(await resolveImageId(context, url, `photos.${index}`));
  }
  return { ...fields, photoIds: [...new Set(photoIds)], hours: JSON.stringify(sortHours(hours)) };
}

export async function createPlace(context, input) {
  const row = await toPlaceRow(context, input);
  const editedFields = getChangedFields(BLANK_PLACE, row);
  const { id } = await context.database.queryRow(
    sql`INSERT INTO places ${buildInsertValues({ ...row, editedFields })} RETURNING id`,
  );
  return getPlace(context, id);
}

export async function updatePlace(context, id, { version, ...input }) {
  const row = await toPlaceRow(context, input);
  await context.database.runInTransaction(async (transaction) => {
    // Waiting for an import's table lock while holding the row lock would be a deadlock.
    await transaction.execute(sql`LOCK TABLE places IN ROW EXCLUSIVE MODE`);
    const current = await transaction.queryRow(
      sql`SELECT *, hours::text FROM places WHERE id = ${id} FOR NO KEY UPDATE`,
    );
    const changedFields = getChangedFields(assertFound(current, 'place'), row);
    const changes = {
      ...row,
      editedFields: [...new Set([...current.editedFields, ...changedFields])],
      isPositionApproximate: current.isPositionApproximate && !changedFields.includes('position'),
    };
    await updateVersionedRow(transaction, 'places', { id, version }, changes);
  });
  return getPlace(context, id);
}

export async function deletePlace({ database }, id) {
  try {
    const place = await database.queryRow(sql`
      WITH deleted AS (DELETE FROM places WHERE id = ${id} RETURNING id, osm_id),
      recorded AS (
        INSERT INTO deleted_osm_places SELECT osm_id FROM deleted WHERE osm_id IS NOT NULL
        ON CONFLICT DO NOTHING)
      SELECT id FROM deleted`);
    assertFound(place, 'place');
  } catch (error) {
    if (!FOREIGN_KEY_ERROR_CODES.includes(error.code)) throw error;
    throw new ApiError(409, 'place_in_use', 'The place is the venue of an event');
  }
}
