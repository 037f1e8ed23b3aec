import { MAX_TILE_ZOOM, TILE_EXTENT, getLabelLayerName } from '@kapualj/domain/map-format';
import {
  LABEL_HALO_WIDTH,
  LABEL_STYLES,
  MAP_LAYERS,
  getLineWidth,
} from '@kapualj/domain/map-style';
import { ClipOp, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { getWorldSize } from './camera';
import { createFont, createPaint, getTextWidth } from './skia-drawing';

// From the middle of a line of text to its baseline, in ems.
const BASELINE_OFFSET = 0.33;
// In points. On thinner lines, round ends and corners take time but cannot be seen.
const MIN_ROUNDED_WIDTH = 4;

function createStyle(palette, typeface) {
  const labelEntries = Object.entries(LABEL_STYLES).map(([kind, { color, fontSize }]) => [
    kind,
    { fontSize, font: createFont(typeface, fontSize), paint: createPaint(palette[color]) },
  ]);
  return {
    layers: MAP_LAYERS.map((layer) => ({
      ...layer,
      paint: createPaint(palette[layer.color], layer.widths?.[0]),
    })),
    labels: Object.fromEntries(labelEntries),
    haloPaint: createPaint(palette.halo, LABEL_HALO_WIDTH),
  };
}

const isBoxInArea = (box, area, marginX, marginY) =>
  box[0] < area.right + marginX &&
  box[2] > area.left - marginX &&
  box[1] < area.bottom + marginY &&
  box[3] > area.top - marginY;

function drawLayers(canvas, style, { tile, area, zoom, unitsPerPoint }) {
  for (const { source, widths, paint } of style.layers) {
    const width = widths ? getLineWidth(widths, zoom) * unitsPerPoint : 0;
    const isRounded = width >= MIN_ROUNDED_WIDTH * unitsPerPoint;
    paint.setStrokeWidth(width);
    paint.setStrokeCap(isRounded ? StrokeCap.Round : StrokeCap.Butt);
    paint.setStrokeJoin(isRounded ? StrokeJoin.Round : StrokeJoin.Miter);
    for (const entry of tile.getEntries(source)) {
      if (isBoxInArea(entry.box, area, width / 2, width / 2))
        canvas.drawPath(tile.getPath(entry), paint);
    }
  }
}

function drawLabels(canvas, style, { tile, area, zoom, unitsPerPoint }) {
  for (const entry of tile.getEntries(getLabelLayerName(Math.round(zoom)))) {
    const { kind, text, angle } = entry.feature.properties;
    const { font, fontSize, paint } = style.labels[kind];
    const radians = (angle * Math.PI) / 180;
    // No glyph is wider than one em.
    const getReach = (factor) =>
      (1 + (Math.abs(factor) * text.length) / 2) * fontSize * unitsPerPoint;
    if (!isBoxInArea(entry.box, area, getReach(Math.cos(radians)), getReach(Math.sin(radians))))
      continue;
    const left = -getTextWidth(font, text) / 2;
    canvas.save();
    canvas.translate(entry.box[0], entry.box[1]);
    canvas.scale(unitsPerPoint, unitsPerPoint);
    canvas.rotate(angle, 0, 0);
    canvas.drawText(text, left, fontSize * BASELINE_OFFSET, style.haloPaint, font);
    canvas.drawText(text, left, fontSize * BASELINE_OFFSET, paint, font);
    canvas.restore();
  }
}

/**
 * Returns `paintRegion(canvas, {zoom, pixelRatio, left, top, width, height})`, which draws a
 * rectangle of the base map, given in device pixels from the world's north-west corner.
 */
export function createTilePainter({ findTile, palette, typeface }) {
  const style = createStyle(palette, typeface);

  function paintCell(canvas, { zoom, pixelRatio, left, top, width, height }, address, cellSize) {
    const tile = findTile(address);
    if (!tile) return;
    // Whole-pixel edges leave no seam between adjacent tiles.
    const getEdge = (index, origin, size) =>
      Math.max(0, Math.min(size, Math.round(index * cellSize - origin)));
    const [x, right] = [address.x, address.x + 1].map((index) => getEdge(index, left, width));
    const [y, bottom] = [address.y, address.y + 1].map((index) => getEdge(index, top, height));
    const tileSize = cellSize * 2 ** (address.z - tile.z);
    const scale = tileSize / TILE_EXTENT;
    const [offsetX, offsetY] = [tile.x * tileSize - left, tile.y * tileSize - top];
    const area = {
      left: (x - offsetX) / scale,
      right: (right - offsetX) / scale,
      top: (y - offsetY) / scale,
      bottom: (bottom - offsetY) / scale,
    };
    const placement = { tile, area, zoom, unitsPerPoint: pixelRatio / scale };
    canvas.save();
    canvas.clipRect({ x, y, width: right - x, height: bottom - y }, ClipOp.Intersect, false);
    canvas.translate(offsetX, offsetY);
    canvas.scale(scale, scale);
    drawLayers(canvas, style, placement);
    drawLabels(canvas, style, placement);
    canvas.restore();
  }

  return function paintRegion(canvas, region) {
    const { zoom, pixelRatio, left, top, width, height } = region;
    const z = Math.min(MAX_TILE_ZOOM, Math.round(zoom));
    const cellSize = getWorldSize(zoom - z) * pixelRatio;
    // Where the tiles have no buildings, the ground takes on some of their tone.
    canvas.clear(Skia.Color(z === MAX_TILE_ZOOM ? palette.land : palette.overviewLand));
    for (let x = Math.floor(left / cellSize); x * cellSize < left + width; x += 1) {
      for (let y = Math.floor(top / cellSize); y * cellSize < top + height; y += 1) {
        paintCell(canvas, region, { z, x, y }, cellSize);
      }
    }
  };
}
