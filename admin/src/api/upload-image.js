import { MAX_IMAGE_BYTES } from '@kapualj/domain/limits';
import { RequestError, sendStaffRequest } from './request.js';

/** Resolves to `{id, imageUrl, thumbnailUrl}`. */
export async function uploadImage(file) {
  if (file.size > MAX_IMAGE_BYTES) throw new RequestError({ code: 'image_too_large', status: 413 });
  const body = new FormData();
  body.append('file', file);
  return sendStaffRequest('/images', { method: 'POST', body });
}
