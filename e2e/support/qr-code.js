import decodeQrCode from 'jsqr';
import sharp from 'sharp';

/**
 * Decodes the QR code in a screenshot of `page`, as a scanner that cannot invert would. Resolves to
 * its `text` and the narrowest side of its pure white margin in modules, or to null.
 */
export async function scanQrCode(page) {
  const image = sharp(await page.screenshot()).ensureAlpha();
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const code = decodeQrCode(data, info.width, info.height, { inversionAttempts: 'dontInvert' });
  if (!code) return null;

  const { topLeftCorner: start, bottomRightCorner: end } = code.location;
  const isWhite = (x, y) => data[(Math.round(y) * info.width + Math.round(x)) * 4] === 255;
  function measureMargin(x, y, stepX, stepY) {
    // The first two pixels may be anti-aliased.
    let length = 2;
    while (isWhite(x + stepX * length, y + stepY * length)) length += 1;
    return length;
  }
  const [centerX, centerY] = [(start.x + end.x) / 2, (start.y + end.y) / 2];
  const marginPixels = Math.min(
    measureMargin(start.x, centerY, -1, 0),
    measureMargin(end.x, centerY, 1, 0),
    measureMargin(centerX, start.y, 0, -1),
    measureMargin(centerX, end.y, 0, 1),
  );
  const modulePixels = (end.x - start.x) / (17 + 4 * code.version);
  return { text: code.data, marginModuleCount: marginPixels / modulePixels };
}
