import { isInsideBoundary, toPosition } from '@kapualj/domain/geo';
import { getPointDistance } from '../../scripts/map/geometry.js';

const TOWN_ROTATION_DEGREES = 9;

/** A repeatable value in [0, 1) for any numbers. */
export function getNoise(...values) {
  const wave =
    Math.sin(values.reduce((sum, value) => sum * 1.37 + value * 12.9898, 1)) * 43758.5453;
  return wave - Math.floor(wave);
}

export function rotatePoint([x, y], degrees) {
  const radians = (degrees * Math.PI) / 180;
  return [
    x * Math.cos(radians) - y * Math.sin(radians),
    x * Math.sin(radians) + y * Math.cos(radians),
  ];
}

/** Bends the plan smoothly, so that no two blocks are alike. The origin stays in place. */
export const warpPoint = ([x, y]) =>
  rotatePoint(
    [
      x +
        150 * (1 - Math.cos(y / 900)) * Math.exp(-(((x + 950) / 1100) ** 2)) +
        24 * Math.sin(y / 270 + x / 410),
      y + 26 * Math.sin(x / 310 - y / 520),
    ],
    TOWN_ROTATION_DEGREES,
  );

/** Adds points so that no segment is longer than `spacing`. */
export const densifyLine = (line, spacing) => [
  line[0],
  ...line.slice(1).flatMap((end, index) => {
    const start = line[index];
    const stepCount = Math.ceil(getPointDistance(start, end) / spacing);
    return Array.from({ length: stepCount }, (_, step) =>
      start.map((value, axis) => value + ((end[axis] - value) * (step + 1)) / stepCount),
    );
  }),
];

export const warpLine = (line) => densifyLine(line, 25).map(warpPoint);

export const isInsideRing = (point, ring) =>
  isInsideBoundary(toPosition(point), { type: 'Polygon', coordinates: [ring] });

export const isInsideBox = ([x, y], [west, south, east, north]) =>
  x > west && x < east && y > south && y < north;

export const expandBox = (box, margin) =>
  box.map((value, index) => value + (index < 2 ? -margin : margin));

export const getBoxCenter = ([west, south, east, north]) => [
  (west + east) / 2,
  (south + north) / 2,
];
