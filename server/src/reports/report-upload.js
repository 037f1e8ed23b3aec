import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { idSchema, latitudeSchema, longitudeSchema } from '@kapualj/domain/common-schemas';
import { MAX_IMAGE_BYTES } from '@kapualj/domain/limits';
import { MAX_PHOTO_COUNT, reportInputSchema } from '@kapualj/domain/reports';
import { z } from 'zod';
import { readMultipartForm } from '../http/multipart.js';

const decimalTextSchema = z
  .string()
  .trim()
  .regex(/^-?\d+([.,]\d+)?$/, 'expected decimal degrees')
  .transform((text) => Number(text.replace(',', '.')));

/** A position in form fields or query parameters, with a decimal point or a decimal comma. */
export const positionTextSchema = z.object({
  lat: decimalTextSchema.pipe(latitudeSchema),
  lon: decimalTextSchema.pipe(longitudeSchema),
});

const fieldsSchema = reportInputSchema.extend({ ...positionTextSchema.shape, id: idSchema });

/**
 * Reads the body of `POST /reports` and resolves to `handleUpload(fields, photoPaths)`. The photos
 * wait in temporary files, so slow and simultaneous uploads hold neither memory nor a decoder.
 */
export async function readReportUpload(request, handleUpload) {
  const directory = await mkdtemp(path.join(tmpdir(), 'kapualj-upload-'));
  try {
    const { fields, files } = await readMultipartForm(request, {
      fieldsSchema,
      fileField: 'photos',
      maxFileCount: MAX_PHOTO_COUNT,
      maxFileBytes: MAX_IMAGE_BYTES,
      async readFile({ file }) {
        const filePath = path.join(directory, randomUUID());
        await pipeline(file, createWriteStream(filePath));
        return filePath;
      },
    });
    const photoPaths = files.map(({ content }) => content);
    return await handleUpload(fields, photoPaths);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
