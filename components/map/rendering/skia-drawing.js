import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

/** A fill, or with `strokeWidth` a stroke with round ends. */
export function createPaint(color, strokeWidth) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  return paint;
}

/** Calls `draw` with a paint and then frees it; a browser never collects Skia's paints. */
export function drawWithPaint({ color, strokeWidth }, draw) {
  const paint = createPaint(color, strokeWidth);
  draw(paint);
  paint.dispose();
}

export function createFont(typeface, size) {
  const font = Skia.Font(typeface, size);
  font.setLinearMetrics(true);
  // The native binding reads this flag as a number and throws for `true`.
  font.setSubpixel(1);
  return font;
}

// `measureText` is missing in browsers, and the native `getTextWidth` rounds every glyph down.
export const getTextWidth = (font, text) =>
  font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);

/** Skia may skip whatever `draw(canvas)` puts outside `bounds`. */
export function recordPicture(bounds, draw) {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
