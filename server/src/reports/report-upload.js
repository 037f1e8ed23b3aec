import { rm } from 'node:fs/promises';
import { idSchema, latitudeSchema, longitudeSchema } from '@kapualj/domain/common-schemas';
import { MAX_IMAGE_BYTES } from '@kapualj/domain/limits';
import { MAX_PHOTO_COUNT, reportInputSchema } from '@kapualj/domain/reports';
import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
import { readMultipartForm } from '../http/multipart.js';
import { createTemporaryPath, writeStreamToFile } from './temporary-files.js';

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

export const REPORT_FORM = {
  fieldsSchema: reportInputSchema.extend({ ...positionTextSchema.shape, id: idSchema }),
  fileField: 'photos',
  maxFileCount: MAX_PHOTO_COUNT,
  maxFileBytes: MAX_IMAGE_BYTES,
};

/**
 * Reads the body of `POST /reports` and resolves to `handleUpload(fields, photoPaths)`. The photos
 * wait in temporary files, so slow and simultaneous uploads hold neither memory nor a decoder.
 */
export async function readReportUpload(request, handleUpload) {
  const photoPaths = [];
  async function writeTemporaryFile({ file }) {
    const filePath = createTemporaryPath();
    photoPaths.push(filePath);
    await writeStreamToFile(file, filePath).catch((error) => {
      if (!['open', 'write'].includes(error.syscall)) throw error;
      request.log.error({ err: error }, 'Cannot write to the temporary directory');
      throw new ApiError(503, 'unavailable', 'The upload cannot be stored now');
    });
  }
  try {
    const { fields } = await readMultipartForm(request, {
      ...REPORT_FORM,
      readFile: writeTemporaryFile,
    });
    return await handleUpload(fields, photoPaths);
  } finally {
    await Promise.all(photoPaths.map((filePath) => rm(filePath, { force: true })));
  }
}
