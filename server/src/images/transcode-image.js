import { availableParallelism } from 'node:os';
import { MAX_IMAGE_PIXELS } from '@kapualj/domain/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../http/api-error.js';
import { convertHeic } from './convert-heic.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

// Leaves cores to the event loop and a database on the same host, and half of libuv's four threads
// to compression and file access.
const limitConcurrency = pLimit(availableParallelism() > 4 ? 2 : 1);

// No upload is decoded twice, so libvips's cache would only hold memory and open files.
sharp.cache(false);

function rejectAsUnreadable() {
  throw new ApiError(415, 'not_an_image', 'The file is not a JPEG, PNG, WebP, GIF or HEIC image');
}

/** Refuses an upload by its header alone, without waiting for a decoder. Returns its metadata. */
export async function inspectImage(input) {
  if (input.length === 0) rejectAsUnreadable();
  const metadata = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(rejectAsUnreadable);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) rejectAsUnreadable();
  if (metadata.width * metadata.height > MAX_IMAGE_PIXELS) {
    const detail = `The image exceeds the limit of ${MAX_IMAGE_PIXELS / 1e6} megapixels`;
    throw new ApiError(413, 'image_too_large', detail);
  }
  return metadata;
}

/**
 * Resolves to `encodeImage(createPipeline)` for `input`, a buffer or a file path.
 * `createPipeline(sizePx)` is a sharp pipeline of it: upright, without metadata and within `sizePx`,
 * which is at most `maxSizePx`. Pixels stay inside libvips, where they cause no garbage collection.
 */
export async function transcodeImage(input, maxSizePx, encodeImage) {
  const { compression } = await inspectImage(input);
  const source =
    compression === 'hevc' ? await convertHeic(input, maxSizePx).catch(rejectAsUnreadable) : input;
  // Some phones write JPEGs that decode correctly but with warnings.
  const createPipeline = (sizePx) =>
    sharp(source, { failOn: 'error' })
      .autoOrient()
      .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#ffffff' });
  return limitConcurrency(() => encodeImage(createPipeline).catch(rejectAsUnreadable));
}
