import { DAY_MS } from '@kapualj/domain/budapest-time';
import { MAX_PHOTO_BYTES, MAX_PHOTO_SIZE_PX, PHOTO_ENCODING_STEPS } from '@kapualj/domain/reports';
import { getInstantFromNow } from '../clock.js';
import { sql } from '../database/sql.js';
import { transcodeImage, inspectImage } from '../images/transcode-image.js';

// Long enough for a complaint or a warranty claim about the repair.
const PHOTO_RETENTION_MS = 365 * DAY_MS;

async function compressPhoto(createPipeline) {
  let content;
  for (const { sizePx, quality } of PHOTO_ENCODING_STEPS) {
    content = await createPipeline(sizePx).jpeg({ quality }).toBuffer();
    if (content.length <= MAX_PHOTO_BYTES) break;
  }
  return content;
}

/** Re-encodes buffers or files as upright JPEGs within the photo limits, without metadata. */
export async function encodePhotos(inputs) {
  await Promise.all(inputs.map(inspectImage));
  return Promise.all(
    inputs.map((input) => transcodeImage(input, MAX_PHOTO_SIZE_PX, compressPhoto)),
  );
}

/** `baseUrl` is the API's address for the reporter, and its `/staff` scope for staff. */
export const getPhotoUrls = (baseUrl, { id, photoCount }) =>
  Array.from({ length: photoCount }, (unused, index) => `${baseUrl}/reports/${id}/photos/${index}`);

export async function deleteExpiredPhotos({ database, clock }) {
  await database.execute(sql`
    WITH expired AS (
      UPDATE reports SET photo_count = 0
      WHERE photo_count > 0 AND closed_at < ${getInstantFromNow(clock, -PHOTO_RETENTION_MS)}
      RETURNING id)
    DELETE FROM report_photos WHERE report_id IN (SELECT id FROM expired)`);
}
