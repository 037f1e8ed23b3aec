import { placeListSchema } from '@kapualj/domain/places';
import { sql } from '../database/sql.js';
import { buildPublicColumns } from './place-store.js';

/** PostgreSQL writes the JSON, so that tens of thousands of places do not block the event loop. */
async function serializePlaceList({ database, settings }) {
  const { items } = await database.queryRow(sql`
    SELECT coalesce(string_agg(row_to_json(place)::text, ','), '') AS items
    FROM (SELECT ${buildPublicColumns(settings)} FROM places ORDER BY left(search_text, 60), id) place`);
  return `{"items":[${items}],"nextCursor":null}`;
}

export function registerPlaceRoutes(app, context) {
  app.get(
    '/places',
    {
      config: { access: 'public', cache: { tags: ['places'] } },
      schema: { response: { 200: placeListSchema } },
    },
    () => serializePlaceList(context),
  );
}
