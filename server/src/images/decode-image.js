import { MAX_IMAGE_PIXELS } from '@kapualj/domain/limits';
import sharp from 'sharp';
import { ApiError } from '../http/api-error.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

/** Decodes an upload into a sharp pipeline: upright, within `maxSizePx`, without metadata. */
export async function decodeImage(content, maxSizePx) {
  try {
    const { format, width, height } = await sharp(content, { limitInputPixels: false }).metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`Unsupported format ${format}`);
    if (width * height > MAX_IMAGE_PIXELS) {
      const detail = `The image exceeds the limit of ${MAX_IMAGE_PIXELS / 1e6} megapixels`;
      throw new ApiError(413, 'image_too_large', detail);
    }
    const { data, info } = await sharp(content)
      .autoOrient()
      .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#ffffff' })
      .raw()
      .toBuffer({ resolveWithObject: true });
    return sharp(data, { raw: info });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(415, 'not_an_image', 'The file is not a JPEG, PNG, WebP, GIF or HEIC image');
  }
}
