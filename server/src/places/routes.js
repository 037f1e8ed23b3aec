import { placeListSchema } from '@kapualj/domain/places';
import { sql } from '../database/sql.js';
import { buildPublicColumns } from './place-store.js';

/**
 * Resolves to `{checksum, body}`, or to `previousList` if no row has changed since it was read.
 * PostgreSQL writes the JSON, so that tens of thousands of places do not block the event loop.
 */
async function readPlaceList({ database, settings }, previousList) {
  // xmin identifies the transaction that last wrote a row.
  const { checksum, items } = await database.queryRow(sql`
    SELECT checksum, CASE WHEN checksum <> ${previousList.checksum} THEN (
      SELECT coalesce(string_agg(row_to_json(place)::text, ','), '')
      FROM (SELECT ${buildPublicColumns(settings)} FROM places ORDER BY left(search_text, 60), id) place
    ) END AS items
    FROM (
      SELECT coalesce(sum(hashtextextended(id::text || xmin::text, 0)), 0)::text AS checksum
      FROM places) state`);
  if (items === null) return previousList;
  return { checksum, body: Buffer.from(`{"items":[${items}],"nextCursor":null}`) };
}

export function registerPlaceRoutes(app, context) {
  let placeList = { checksum: '' };

  app.get(
    '/places',
    {
      config: { access: 'public', cache: { tags: ['places'] } },
      schema: { response: { 200: placeListSchema } },
    },
    async () => {
      placeList = await readPlaceList(context, placeList);
      return placeList.body;
    },
  );
}
