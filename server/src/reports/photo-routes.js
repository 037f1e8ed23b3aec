import { idParamsSchema } from '@kapualj/domain/common-schemas';
import { MAX_PHOTO_COUNT } from '@kapualj/domain/reports';
import { z } from 'zod';
import { sql } from '../database/sql.js';
import { assertFound } from '../http/api-error.js';

const paramsSchema = idParamsSchema.extend({
  index: z.coerce.number().int().min(0).lt(MAX_PHOTO_COUNT),
});

/** Serves a report's photos to its reporter, or to staff where `config` names their roles. */
export function registerPhotoRoute(app, { database }, config) {
  app.get(
    '/reports/:id/photos/:index',
    { config, schema: { params: paramsSchema } },
    async ({ params: { id, index }, session, staff }, reply) => {
      const photo = await database.queryRow(sql`
        SELECT content FROM report_photos JOIN reports ON id = report_id
        WHERE id = ${id} AND photo_index = ${index}
          AND ${staff ? sql`true` : sql`user_id = ${session.userId}`}`);
      assertFound(photo, 'photo');
      return reply
        .type('image/jpeg')
        .header('etag', `"${id}-${index}"`)
        .header('cache-control', 'private, no-cache')
        .send(photo.content);
    },
  );
}
