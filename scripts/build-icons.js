import { fileURLToPath } from 'node:url';
import { GRADIENTS } from '@kapualj/domain/design-tokens';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = new URL('../assets/images/', import.meta.url);

// A gateway arch with its keystone and double door, centred in a 100 × 100 box.
const MARK = `
  <mask id="joints">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M38.5 0h23L57 27H43z" fill="#000"/>
    <rect x="48.5" y="27" width="3" height="70" fill="#000"/>
  </mask>
  <g mask="url(#joints)">
    <path d="M12 91V48a38 38 0 0 1 76 0v43a3 3 0 0 1-3 3h-8a3 3 0 0 1-3-3V48a24 24 0 0 0-48 0v43a3 3 0 0 1-3 3h-8a3 3 0 0 1-3-3z"/>
    <path d="M33 91V49a17 17 0 0 1 34 0v42a3 3 0 0 1-3 3H36a3 3 0 0 1-3-3z" opacity=".55"/>
  </g>
  <path d="M44.5 5h11a2 2 0 0 1 2 2.3L54.6 24h-9.2L42.5 7.3a2 2 0 0 1 2-2.3z"/>`;

// Android masks an adaptive icon to the central 61% of its layers.
const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.66, cornerRadius: 0 },
  { name: 'adaptive-icon', size: 1024, markScale: 0.5 },
  { name: 'notification-icon', size: 96, markScale: 0.96 },
  { name: 'splash-icon', size: 512, markScale: 0.66, cornerRadius: 23 },
];

function createSvg({ size, markScale, cornerRadius }) {
  const [startColor, endColor] = GRADIENTS.brand;
  const background = `
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#brand)"/>`;
  const offset = 50 * (1 - markScale);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${cornerRadius === undefined ? '' : background}
    <g fill="#fff" transform="translate(${offset} ${offset}) scale(${markScale})">${MARK}</g>
  </svg>`;
}

for (const icon of ICONS) {
  const image = sharp(Buffer.from(createSvg(icon)));
  // The App Store refuses an icon that has an alpha channel.
  if (icon.cornerRadius === 0) image.removeAlpha();
  await image
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`${icon.name}.png`, OUTPUT_DIRECTORY)));
}
