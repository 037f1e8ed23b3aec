import Ionicons from '@expo/vector-icons/Ionicons';
import { FILL_COLORS } from '@kapualj/domain/design-tokens';
import QuickLRU from 'quick-lru';
import { createFont, drawWithPaint, getTextWidth, recordPicture } from './skia-drawing';

export const MARKER_RADII = { small: 8, user: 10, regular: 18, cluster: 21, selected: 26, pin: 23 };
/** How far the head of the draggable pin is above its position, clear of the finger. */
export const PIN_HEIGHT = 38;

const RING_WIDTH = 3;
const PICTURE_BOUNDS = { x: -32, y: -70, width: 64, height: 104 };
const CACHED_PICTURE_COUNT = 200;

const drawCircle = (canvas, color, radius, y = 0) =>
  drawWithPaint({ color }, (paint) => canvas.drawCircle(0, y, radius, paint));

function drawContent(canvas, typefaces, { icon, text, textColor = 'white' }, radius) {
  const glyph = Ionicons.glyphMap[icon];
  const content = glyph ? String.fromCodePoint(glyph) : String(text ?? '');
  if (!content) return;
  const size = glyph ? radius * 0.98 : radius * Math.min(0.72, 2.3 / content.length);
  const font = createFont(glyph ? typefaces.icon : typefaces.bold, size);
  // The baseline's distance below the middle of an icon or of a digit, in ems.
  const baseline = size * (glyph ? 0.375 : 0.35);
  drawWithPaint({ color: textColor }, (paint) =>
    canvas.drawText(content, -getTextWidth(font, content) / 2, baseline, paint, font),
  );
  font.dispose();
}

function drawMarker(canvas, typefaces, marker, variant) {
  const radius = MARKER_RADII[variant];
  const color = marker.color ?? FILL_COLORS.blue;
  if (variant === 'user') drawCircle(canvas, `${color}38`, radius * 2.2);
  if (variant === 'pin') {
    drawCircle(canvas, 'white', 6);
    drawCircle(canvas, color, 4);
    drawWithPaint({ color, strokeWidth: 3 }, (paint) =>
      canvas.drawLine(0, 0, 0, -PIN_HEIGHT, paint),
    );
    canvas.translate(0, -PIN_HEIGHT);
  }
  // Two translucent discs look like a shadow and cost the GPU far less than a blur.
  drawCircle(canvas, '#0f172a12', radius + 2.5, 2);
  drawCircle(canvas, '#0f172a1c', radius + 1, 1.2);
  drawCircle(canvas, 'white', radius);
  drawCircle(canvas, color, radius - RING_WIDTH);
  if (variant === 'pin' && !marker.icon) drawCircle(canvas, 'white', 6);
  if (variant !== 'small') drawContent(canvas, typefaces, marker, radius);
}

/** Returns `getMarkerPicture(marker, variant)`, where `variant` is a key of MARKER_RADII. */
export function createMarkerPictureCache(typefaces) {
  // An evicted picture is left to the garbage collector, since the UI thread may still draw it.
  const pictures = new QuickLRU({ maxSize: CACHED_PICTURE_COUNT });
  return function getMarkerPicture(marker, variant) {
    const key = [variant, marker.icon, marker.text, marker.color, marker.textColor].join();
    if (!pictures.has(key)) {
      pictures.set(
        key,
        recordPicture(PICTURE_BOUNDS, (canvas) => drawMarker(canvas, typefaces, marker, variant)),
      );
    }
    return pictures.get(key);
  };
}
