import { FONT_FAMILIES } from './fonts';

// `maxScale` stops large type from outgrowing a 320 px screen, as the platforms' own type scales do.
const VARIANTS = {
  display: { size: 32, lineHeight: 38, weight: 'bold', maxScale: 1.4 },
  screenTitle: {
    size: 26,
    lineHeight: 32,
    weight: 'bold',
    tracking: -0.7,
    isUpperCase: true,
    maxScale: 1.2,
  },
  stackTitle: {
    size: 23,
    lineHeight: 29,
    weight: 'bold',
    tracking: -0.6,
    isUpperCase: true,
    maxScale: 1.35,
  },
  headline: { size: 26, lineHeight: 32, weight: 'bold', maxScale: 1.4 },
  title: { size: 22, lineHeight: 28, weight: 'bold', maxScale: 1.6 },
  heading: { size: 18, lineHeight: 23, weight: 'bold', maxScale: 1.85 },
  label: { size: 16, lineHeight: 21, weight: 'bold' },
  body: { size: 16, lineHeight: 23, weight: 'regular' },
  caption: { size: 13, lineHeight: 18, weight: 'regular', tone: 'muted' },
  small: { size: 12, lineHeight: 16, weight: 'bold' },
  button: { size: 14, lineHeight: 19, weight: 'bold', tracking: 0.7, isUpperCase: true },
  eyebrow: {
    size: 12,
    lineHeight: 16,
    weight: 'bold',
    tracking: 1.2,
    isUpperCase: true,
    tone: 'accent',
  },
};

export const MAX_FONT_SCALE = 2;

/** The `style` and `maxFontSizeMultiplier` of a text `variant` in `theme`. */
export function getTextProps({ colors, textScale }, options = {}) {
  const { size, lineHeight, ...defaults } = VARIANTS[options.variant ?? 'body'];
  const { tone, weight, maxScale = defaults.maxScale ?? MAX_FONT_SCALE } = options;
  const scale = Math.min(textScale, maxScale);
  return {
    maxFontSizeMultiplier: maxScale,
    style: {
      color: colors[tone ?? defaults.tone ?? 'text'],
      fontFamily: FONT_FAMILIES[weight ?? defaults.weight],
      fontSize: size * scale,
      lineHeight: lineHeight * scale,
      letterSpacing: defaults.tracking ?? 0,
      textTransform: defaults.isUpperCase ? 'uppercase' : 'none',
    },
  };
}
