import { MAX_PHOTO_BYTES, PHOTO_ENCODING_STEPS } from '@kapualj/domain/reports';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Compresses the image at `uri` to the photo limits, stores it durably and returns its name. */
export async function storePhoto(fileStorage, uri) {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    // The picker's own width and height can be missing, or be those from before the EXIF rotation.
    images.push(await context.renderAsync());
    for (const { sizePx, quality } of PHOTO_ENCODING_STEPS) {
      const { width, height } = images.at(-1);
      if (Math.max(width, height) > sizePx) {
        const size = width > height ? { width: sizePx } : { height: sizePx };
        images.push(await context.resize(size).renderAsync());
      }
      const result = await images
        .at(-1)
        .saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 });
      const name = `${randomUUID()}.jpg`;
      if ((await fileStorage.importFile(result.uri, name)) <= MAX_PHOTO_BYTES) return name;
      await fileStorage.deleteFile(name);
    }
    throw new Error(`The photo exceeds ${MAX_PHOTO_BYTES} bytes at every encoding step`);
  } finally {
    // A 12-megapixel bitmap takes 48 MB, which the garbage collector would free too late.
    for (const sharedObject of [...images, context]) sharedObject.release();
  }
}
