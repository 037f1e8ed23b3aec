import { Skia, StrokeCap } from '@shopify/react-native-skia';
import { projectPosition } from './camera';
import { drawWithPaint } from './skia-drawing';
import { createPath } from './vector-tiles';

// In points.
const CASING_WIDTH = 9;
const LINE_WIDTH = 6;
const DASH_WIDTH = 2.5;
const DASH_INTERVALS = [6, 7];

/** Draws routes and closures in device pixels, measured from `left` and `top`. */
export function drawLines(canvas, lines, { left, top, worldSize, pixelRatio }) {
  for (const { coordinates, color, isDashed } of lines) {
    if (coordinates.length < 2) continue;
    const points = coordinates
      .map(([lon, lat]) => projectPosition({ lat, lon }))
      .map(({ x, y }) => ({ x: x * worldSize - left, y: y * worldSize - top }));
    const path = createPath([points]);
    const drawPath = (paint) => canvas.drawPath(path, paint);
    drawWithPaint({ color: 'white', strokeWidth: CASING_WIDTH * pixelRatio }, drawPath);
    drawWithPaint({ color, strokeWidth: LINE_WIDTH * pixelRatio }, drawPath);
    if (isDashed) {
      drawWithPaint({ color: 'white', strokeWidth: DASH_WIDTH * pixelRatio }, (paint) => {
        const dashEffect = Skia.PathEffect.MakeDash(
          DASH_INTERVALS.map((length) => length * pixelRatio),
          0,
        );
        paint.setStrokeCap(StrokeCap.Butt);
        paint.setPathEffect(dashEffect);
        drawPath(paint);
        dashEffect.dispose();
      });
    }
    path.dispose();
  }
}
