import {
  ARCHIVE_FILE_NAME,
  DISTRICT_FILE_NAME,
  STREETS_FILE_NAME,
  getTileFileName,
} from '@kapualj/domain/map-format';
import { z } from 'zod';

const CONTENT_TYPES = {
  [DISTRICT_FILE_NAME]: 'application/json',
  [STREETS_FILE_NAME]: 'application/json',
  [ARCHIVE_FILE_NAME]: 'application/zip',
};
const tileIndexSchema = z.coerce.number().int().min(0);

export function registerMapRoutes(app, { districtMap }) {
  const sendFile = (reply, name, contentType) =>
    reply
      .header('cache-control', 'public, max-age=3600')
      .type(contentType)
      // Zero bytes are a valid tile with no features, which is what lies outside the map.
      .send(Buffer.from(districtMap.files.get(name) ?? []));

  app.get(
    '/map/:name',
    {
      config: { access: 'public' },
      schema: { params: z.object({ name: z.enum(Object.keys(CONTENT_TYPES)) }) },
    },
    ({ params }, reply) => sendFile(reply, params.name, CONTENT_TYPES[params.name]),
  );

  app.get(
    '/map/tiles/:z/:x/:y',
    {
      config: { access: 'public' },
      schema: { params: z.object({ z: tileIndexSchema, x: tileIndexSchema, y: tileIndexSchema }) },
    },
    ({ params }, reply) =>
      sendFile(reply, getTileFileName(params), 'application/vnd.mapbox-vector-tile'),
  );
}
