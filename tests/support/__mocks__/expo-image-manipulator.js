import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

// An 8 by 8 PNG. Decoders ignore the padding that gives a saved file its size.
const IMAGE_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAD0lEQVQImWPowAEYhpYEANsRZgE07zdlAAAAAElFTkSuQmCC',
  'base64',
);
// A photo of foliage or gravel, which does not fit 500 KB at the first attempt.
const BYTES_PER_PIXEL_AT_FULL_QUALITY = 0.4;

export const SaveFormat = { JPEG: 'jpeg' };

/** Receives `{width, height, byteCount}` of each saved image. */
export const recordSavedImage = jest.fn();

const createImage = ({ width, height }) => ({
  width,
  height,
  release() {},
  async saveAsync({ compress }) {
    const bytes = new Uint8Array(
      Math.round(width * height * compress * BYTES_PER_PIXEL_AT_FULL_QUALITY),
    );
    bytes.set(IMAGE_BYTES);
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    await file.write(bytes);
    recordSavedImage({ width, height, byteCount: bytes.length });
    return { uri: file.uri, width, height };
  },
});

/** Treats every source as an upright 12-megapixel portrait. */
export const ImageManipulator = {
  manipulate() {
    let size = { width: 3024, height: 4032 };
    return {
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
        return this;
      },
      renderAsync: async () => createImage(size),
      release() {},
    };
  },
};
