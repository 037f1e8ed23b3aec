import { idSchema } from '@kapualj/domain/common-schemas';
import { MAX_IMAGE_BYTES } from '@kapualj/domain/limits';
import { z } from 'zod';
import { createFieldError } from '../http/api-error.js';
import { readMultipartForm } from '../http/multipart.js';
import { getImageUrls, storeImage } from './image-store.js';

const storedImageSchema = z.object({ id: idSchema, imageUrl: z.url(), thumbnailUrl: z.url() });

export function registerImageStaffRoutes(app, context) {
  app.post(
    '/images',
    {
      config: { roles: ['editor'], invalidates: [] },
      schema: { response: { 201: storedImageSchema } },
    },
    async (request, reply) => {
      const { files } = await readMultipartForm(request, {
        fileField: 'file',
        maxFileCount: 1,
        maxFileBytes: MAX_IMAGE_BYTES,
      });
      if (files.length === 0) throw createFieldError('file', 'required');
      const id = await storeImage(context, files[0].content);
      return reply.code(201).send({ id, ...getImageUrls(context.settings, id) });
    },
  );
}
