import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { TILE_EXTENT, TILE_SIZE } from '@kapualj/domain/map-format';
import { LABEL_STYLES } from '@kapualj/domain/map-style';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getPointDistance } from './geometry.js';
import { layOutLabels } from './label-layout.js';

const require = createRequire(import.meta.url);
const canvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
const typeface = canvasKit.Typeface.MakeTypefaceFromData(
  readFileSync(
    require.resolve('@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf'),
  ),
);

/** Screen points along the middle of a label, at its real width in the app's font. */
function sampleLabel({ kind, text, point, angle }, pointsPerUnit) {
  const font = new canvasKit.Font(typeface, LABEL_STYLES[kind].fontSize);
  font.setLinearMetrics(true);
  const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, value) => sum + value);
  const direction = [Math.cos, Math.sin].map((getFactor) => getFactor((angle * Math.PI) / 180));
  return Array.from({ length: 31 }, (_, step) =>
    point.map((value, axis) => value * pointsPerUnit + direction[axis] * width * (step / 30 - 0.5)),
  );
}

const text = fc.constantFrom(
  'Fő utca',
  'Üllői út',
  'Wesselényi Miklós utca',
  'MÁV-telep',
  'Orczy kert',
);
const point = fc.tuple(fc.noBias(fc.nat(TILE_EXTENT)), fc.noBias(fc.nat(TILE_EXTENT)));
const way = fc.record({
  text,
  kind: fc.constant('street'),
  layers: fc.constant(new Set(['minorRoad'])),
  lines: fc.tuple(fc.array(point, { minLength: 2, maxLength: 4 })),
});
const namedFeatures = fc.record({
  ways: fc.array(way, { minLength: 8 }),
  points: fc.array(fc.record({ text, point, kind: fc.constantFrom('area', 'park') }), {
    minLength: 4,
  }),
});

test('keeps labels apart at every zoom that rounds to their level', () => {
  fc.assert(
    fc.property(namedFeatures, fc.constantFrom(-0.5, 0, 0.49), (features, zoomOffset) => {
      const pointsPerUnit = (TILE_SIZE / TILE_EXTENT) * 2 ** zoomOffset;
      const labels = layOutLabels(features, 14, 14).map((label) =>
        sampleLabel(label, pointsPerUnit),
      );
      expect(labels.length).toBeGreaterThan(0);
      labels.forEach((samples, index) => {
        const otherSamples = labels.slice(0, index).flat();
        const gaps = samples.map((sample) =>
          Math.min(...otherSamples.map((other) => getPointDistance(sample, other))),
        );
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(LABEL_STYLES.street.fontSize / 2);
      });
    }),
  );
});
