import { TILE_EXTENT } from '@kapualj/domain/map-format';
import { pointToTileFraction, tileToBBOX } from '@mapbox/tilebelt';
import simplify from 'simplify-js';

// A grid point is `[x, y]` in tile units from the world's north-west corner, at a given zoom.

export function toGridPoint([lon, lat], zoom) {
  const [x, y] = pointToTileFraction(lon, lat, zoom);
  return [x * TILE_EXTENT, y * TILE_EXTENT];
}

/** `[lon, lat]`, rounded to about a metre. */
export function fromGridPoint([x, y], zoom) {
  const [west, , , north] = tileToBBOX([x / TILE_EXTENT, y / TILE_EXTENT, zoom]);
  return [Number(west.toFixed(5)), Number(north.toFixed(5))];
}

export const getPointDistance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const getBoundingBox = (points) =>
  points.reduce(
    ([minX, minY, maxX, maxY], [x, y]) => [
      Math.min(minX, x),
      Math.min(minY, y),
      Math.max(maxX, x),
      Math.max(maxY, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

export const simplifyLine = (line, tolerance) =>
  simplify(
    line.map(([x, y]) => ({ x, y })),
    tolerance,
    true,
  ).map(({ x, y }) => [x, y]);

/** Joins the lines whose ends are within `tolerance`, such as a street's pieces in adjacent tiles. */
export function joinLines(lines, tolerance) {
  const remainingLines = [...lines];
  const extendLine = (line) => {
    for (;;) {
      const isAtEnd = (point) => getPointDistance(point, line.at(-1)) <= tolerance;
      const index = remainingLines.findIndex((other) => isAtEnd(other[0]) || isAtEnd(other.at(-1)));
      if (index === -1) return line;
      const [next] = remainingLines.splice(index, 1);
      line.push(...(isAtEnd(next[0]) ? next : next.toReversed()).slice(1));
    }
  };
  const joinedLines = [];
  while (remainingLines.length > 0) {
    joinedLines.push(extendLine(extendLine(remainingLines.pop().toReversed()).reverse()));
  }
  return joinedLines;
}
