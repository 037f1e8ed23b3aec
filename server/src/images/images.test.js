import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { MAX_IMAGE_BYTES } from '@kapualj/domain/limits';
import sharp from 'sharp';
import { expect, it } from 'vitest';

const backend = setUpBackend();

async function uploadImage(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'kép.jpg');
  return (await backend.signInStaff('editor')).post('/staff/images', form);
}

it('stores a repeated upload once and serves it in two sizes', async () => {
  const create = { width: 2000, height: 1000, channels: 3, background: 'teal' };
  const content = await sharp({ create }).png().toBuffer();
  const { body } = await uploadImage(content);
  expect((await uploadImage(content)).body).toEqual(body);

  for (const [url, width] of [
    [body.imageUrl, 1600],
    [body.thumbnailUrl, 720],
  ]) {
    const response = await backend.guest.get(url);
    expect(await sharp(response.body).metadata()).toMatchObject({ format: 'webp', width });
    expect(response.headers.get('cache-control')).toContain('immutable');
  }
});

it.each([
  ['not_an_image', '%PDF-1.7'],
  ['not_an_image', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['file_too_large', Buffer.alloc(MAX_IMAGE_BYTES + 1)],
])('answers %s for upload %#', async (expectedCode, content) => {
  expect((await uploadImage(content)).body.code).toBe(expectedCode);
});
