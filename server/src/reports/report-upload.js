import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { idSchema, latitudeSchema, longitudeSchema } from '@kapualj/domain/common-schemas';
import { MAX_IMAGE_BYTES } from '@kapualj/domain/limits';
import { MAX_PHOTO_COUNT, reportInputSchema } from '@kapualj/domain/reports';
import pLimit from 'p-limit';
import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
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

// Bounds the upload data that one turn of the event loop parses while other requests wait. The limit
// applies to each chunk, so a stalled upload holds no slot.
const limitWrites = pLimit(4);

async function writeStreamToFile(stream, filePath) {
  const fileHandle = await open(filePath, 'ax', 0o600);
  try {
    for await (const chunk of stream) await limitWrites(() => fileHandle.appendFile(chunk));
  } finally {
    await fileHandle.close();
  }
}

/**
 * Reads the body of `POST /reports` and resolves to `handleUpload(fields, photoPaths)`. The photos
 * wait in temporary files, so slow and simultaneous uploads hold neither memory nor a decoder.
 */
export async function readReportUpload(request, handleUpload) {
  const photoPaths = [];
  async function writeTemporaryFile({ file }) {
    const filePath = path.join(tmpdir(), `kapualj-upload-${randomUUID()}`);
    photoPaths.push(filePath);
    await writeStreamToFile(file, filePath).catch((error) => {
      if (!['open', 'write'].includes(error.syscall)) throw error;
      request.log.error({ err: error }, 'Cannot write to the temporary directory');
      throw new ApiError(503, 'unavailable', 'The upload cannot be stored now');
    });
  }
  try {
    const { fields } = await readMultipartForm(request, {
      fieldsSchema,
      fileField: 'photos',
      maxFileCount: MAX_PHOTO_COUNT,
      maxFileBytes: MAX_IMAGE_BYTES,
      readFile: writeTemporaryFile,
    });
    return await handleUpload(fields, photoPaths);
  } finally {
    await Promise.all(photoPaths.map((filePath) => rm(filePath, { force: true })));
  }
}
