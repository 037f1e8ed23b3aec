import { idParamsSchema } from '@kapualj/domain/common-schemas';
import { z } from 'zod';
import { assertFound } from '../http/api-error.js';
import { findImageContent } from './image-store.js';

export function registerImageRoutes(app, context) {
  app.get(
    '/images/:id/:size.webp',
    {
      config: { access: 'public' },
      schema: { params: idParamsSchema.extend({ size: z.enum(['full', 'thumbnail']) }) },
    },
    async ({ params: { id, size } }, reply) => {
      const { content } = assertFound(await findImageContent(context, id, size), 'image');
      return reply
        .type('image/webp')
        .header('etag', `"${id}-${size}"`)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(content);
    },
  );
}
