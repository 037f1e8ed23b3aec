import { describe, expect, it } from 'vitest';
import { FILL_COLORS, GRADIENTS, THEME_COLORS, TONES } from './design-tokens.js';

const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Relative luminance, as WCAG defines it. */
const getLuminance = (color) =>
  color
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * CHANNEL_WEIGHTS[index], 0);

function getContrast(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(THEME_COLORS))('%s theme', (_scheme, colors) => {
  it.each(TONES)('gives %s text a contrast of 4.5 on every surface and on its tint', (tone) => {
    for (const surface of ['background', 'card', 'raised', `${tone}Tint`]) {
      expect(getContrast(colors[tone], colors[surface]), surface).toBeGreaterThanOrEqual(4.5);
    }
  });

  it('gives the outline of an input a contrast of 3', () => {
    expect(getContrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});

it.each([...Object.values(FILL_COLORS), ...GRADIENTS.brand])(
  'gives white text a contrast of 4.5 on %s',
  (color) => {
    expect(getContrast('#ffffff', color)).toBeGreaterThanOrEqual(4.5);
  },
);
