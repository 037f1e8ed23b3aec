import { idSchema } from '@kapualj/domain/common-schemas';
import { MAX_IMAGE_BYTES } from '@kapualj/domain/limits';
import { z } from 'zod';
import { createSingleFileForm, readMultipartForm } from '../http/multipart.js';
import { getImageUrls, storeImage } from './image-store.js';

const storedImageSchema = z.object({ id: idSchema, imageUrl: z.url(), thumbnailUrl: z.url() });

export function registerImageStaffRoutes(app, context) {
  const multipart = createSingleFileForm(MAX_IMAGE_BYTES);
  app.post(
    '/images',
    {
      config: { roles: ['editor'], invalidates: [], multipart },
      schema: { response: { 201: storedImageSchema } },
    },
    async (request, reply) => {
      const { files } = await readMultipartForm(request, multipart);
      const id = await storeImage(context, files[0].content);
      return reply.code(201).send({ id, ...getImageUrls(context.settings, id) });
    },
  );
}
