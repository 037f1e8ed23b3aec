import { isInsideBoundary, toPosition } from '@kapualj/domain/geo';
import { TILE_EXTENT } from '@kapualj/domain/map-format';
import { clipPolyline } from 'lineclip';
import { GEOMETRY_TYPES } from './classify-feature.js';
import { fromGridPoint, joinLines } from './geometry.js';
import { groupItems } from './group-items.js';

// In tile units. Adjacent tiles round a line's crossing point independently.
const JOIN_TOLERANCE = 6;
const TILE_BOX = [0, 0, TILE_EXTENT, TILE_EXTENT];

const isInsideTile = (point) => point.every((value) => value >= 0 && value < TILE_EXTENT);

/**
 * The named features of `tiles` in grid coordinates, without the copies in tile buffers:
 * `points` are `{kind, text, point}` and `ways` are `{kind, text, layers, lines}`. House numbers
 * outside `boundary` are left out.
 */
export function collectNamedFeatures(tiles, boundary) {
  const points = [];
  const pieces = [];
  for (const tile of tiles) {
    const toGrid = ([x, y]) => [tile.x * TILE_EXTENT + x, tile.y * TILE_EXTENT + y];
    for (const { type, layer, labelKind: kind, text, rings } of tile.parts) {
      if (!kind || !text) continue;
      if (type === GEOMETRY_TYPES.line) {
        for (const line of clipPolyline(rings[0], TILE_BOX)) {
          pieces.push({ kind, text, layer, line: line.map(toGrid) });
        }
      } else if (isInsideTile(rings[0][0])) {
        const point = toGrid(rings[0][0]);
        const position = toPosition(fromGridPoint(point, tile.z));
        if (kind !== 'house' || isInsideBoundary(position, boundary))
          points.push({ kind, text, point });
      }
    }
  }
  const ways = [...groupItems(pieces, ({ kind, text }) => `${kind}:${text}`).values()].map(
    (group) => ({
      kind: group[0].kind,
      text: group[0].text,
      layers: new Set(group.map(({ layer }) => layer)),
      lines: joinLines(
        group.map(({ line }) => line),
        JOIN_TOLERANCE,
      ),
    }),
  );
  return { points, ways };
}
