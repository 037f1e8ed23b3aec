import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { GRADIENTS } from '@kapualj/domain/design-tokens';
import { getImageUrls, insertImage } from '@kapualj/server/images/image-store';
import sharp from 'sharp';

const ICON_DIRECTORY = path.join(createRequire(import.meta.url).resolve('ionicons'), '../svg');

export const COVER_PALETTES = {
  ...GRADIENTS,
  amber: ['#f59e0b', '#be123c'],
  cyan: ['#06b6d4', '#1d4ed8'],
  pink: ['#ec4899', '#6b21a8'],
};

/** A gradient with the gateway arch, and an Ionicons glyph that survives a crop to a square. */
async function drawCoverSvg(iconName, paletteName) {
  const [startColor, endColor] = COVER_PALETTES[paletteName];
  const iconSvg = await readFile(path.join(ICON_DIRECTORY, `${iconName}.svg`), 'utf8');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="405" viewBox="0 0 800 450">
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="800" height="450" fill="url(#background)"/>
    <path d="M520 450V290a190 190 0 0 1 380 0" fill="none" stroke="#fff" stroke-opacity=".14" stroke-width="44"/>
    ${iconSvg.replace('<svg', '<svg x="325" y="150" width="150" height="150" fill="#fff" color="#fff"')}
  </svg>`;
}

/** WebP cover art. `iconName` is an Ionicons name, `paletteName` a key of `COVER_PALETTES`. */
export const renderCoverArt = async (iconName, paletteName) =>
  sharp(Buffer.from(await drawCoverSvg(iconName, paletteName)))
    .removeAlpha()
    .webp({ effort: 0, quality: 90 })
    .toBuffer();

/**
 * Stores cover art and returns `{imageId, imageUrl, thumbnailUrl}`. One rendering serves as both
 * sizes, because the upload pipeline would triple the time that seeding takes.
 */
export async function storeCoverArt(context, iconName, paletteName) {
  const content = await renderCoverArt(iconName, paletteName);
  const imageId = await insertImage(context, content, {
    fullContent: content,
    thumbnailContent: content,
  });
  return { imageId, ...getImageUrls(context.settings, imageId) };
}
