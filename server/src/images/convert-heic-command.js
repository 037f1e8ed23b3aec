// Converts the HEIC image on standard input to a PNG of at most `argv[2]` pixels on standard output.
import { buffer } from 'node:stream/consumers';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';

const maxSizePx = Number(process.argv[2]);
const { data, width, height } = await decodeHeic({ buffer: await buffer(process.stdin) });
sharp(data, { raw: { width, height, channels: 4 } })
  .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
  .png({ compressionLevel: 0 })
  .pipe(process.stdout);
