import { createHash } from 'node:crypto';
import { buildInsertValues, sql } from '../database/sql.js';
import { createFieldError } from '../http/api-error.js';
import { transcodeImage } from './transcode-image.js';

const FULL_SIZE_PX = 1600;
// Fills a list card on a phone with two device pixels per point.
const THUMBNAIL_SIZE_PX = 720;
const IMAGE_PATH = /\/images\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/\w+\.webp$/;

/** Stores the encoded sizes of `content` unless they exist, and returns the image's id. */
export async function insertImage({ database, clock }, content, { fullContent, thumbnailContent }) {
  const checksum = createHash('sha256').update(content).digest();
  const row = { checksum, fullContent, thumbnailContent, createdAt: clock.now() };
  const { id } = await database.queryRow(sql`
    INSERT INTO images ${buildInsertValues(row)}
    ON CONFLICT (checksum) DO UPDATE SET checksum = excluded.checksum
    RETURNING id`);
  return id;
}

/** Stores an uploaded public image in both sizes, once per content, and returns its id. */
export async function storeImage(context, content) {
  const [fullContent, thumbnailContent] = await transcodeImage(
    content,
    FULL_SIZE_PX,
    (createPipeline) =>
      Promise.all(
        [FULL_SIZE_PX, THUMBNAIL_SIZE_PX].map((sizePx) =>
          createPipeline(sizePx).webp({ effort: 2 }).toBuffer(),
        ),
      ),
  );
  return insertImage(context, content, { fullContent, thumbnailContent });
}

export const findImageContent = ({ database }, id, size) =>
  database.queryRow(sql`
    SELECT ${size === 'full' ? sql`full_content` : sql`thumbnail_content`} AS content
    FROM images WHERE id = ${id}`);

/** `{imageUrl, thumbnailUrl}`, both `null` without an `imageId`. */
export const getImageUrls = ({ publicUrl }, imageId) => ({
  imageUrl: imageId ? `${publicUrl}/images/${imageId}/full.webp` : null,
  thumbnailUrl: imageId ? `${publicUrl}/images/${imageId}/thumbnail.webp` : null,
});

/** The image id in a URL from `getImageUrls`, whatever its origin, or `undefined`. */
export const parseImageId = (imageUrl) => imageUrl.match(IMAGE_PATH)?.[1];

/** The id behind an `imageUrl` that `POST /staff/images` returned, or `null` for no URL. */
export async function resolveImageId({ database }, imageUrl, field = 'imageUrl') {
  if (!imageUrl) return null;
  const id = parseImageId(imageUrl);
  if (id && (await database.execute(sql`SELECT FROM images WHERE id = ${id}`))) return id;
  throw createFieldError(field, 'expected an imageUrl from POST /staff/images');
}
