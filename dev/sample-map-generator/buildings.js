import { getBoundingBox, getPointDistance } from '../../scripts/map/geometry.js';
import { densifyLine, getNoise, isInsideRing } from './plane-geometry.js';

// Only the most detailed tiles hold buildings, and they end within this distance of the centre.
const BUILT_RADIUS = 2300;
const TERRACED_RADIUS = 860;
const NUMBERING_LEAD_METERS = 260;
const SETBACKS = { primary: 12, secondary: 12, tertiary: 9, residential: 7, footway: 4 };

/** One cell per square metre; a cell is taken by a road, an open space or a plot. */
function createOccupancyGrid() {
  const cells = new Uint8Array((2 * BUILT_RADIUS) ** 2);
  const getIndex = ([x, y]) =>
    Math.max(Math.abs(x), Math.abs(y)) < BUILT_RADIUS
      ? Math.floor(y + BUILT_RADIUS) * 2 * BUILT_RADIUS + Math.floor(x + BUILT_RADIUS)
      : -1;
  return {
    areCellsFree: (points) => points.every((point) => cells[getIndex(point)] === 0),
    occupyCells: (points) => points.forEach((point) => (cells[getIndex(point)] = 1)),
  };
}

function sampleBox([minX, minY, maxX, maxY], step) {
  const points = [];
  for (let x = minX; x <= maxX; x += step)
    for (let y = minY; y <= maxY; y += step) points.push([x, y]);
  return points;
}

/** Maps `[along, inward]` from the frontage that starts at `start`, on `side` (1 or -1) of it. */
function createPlotTransform(start, end, side, setback) {
  const [dx, dy] = end.map((value, axis) => (value - start[axis]) / getPointDistance(start, end));
  return ([along, inward]) => [
    start[0] + dx * along - dy * side * (inward + setback),
    start[1] + dy * along + dx * side * (inward + setback),
  ];
}

const pairValues = (values) =>
  [...values, ...values.slice(0, 2)].flatMap((value, index, all) =>
    index % 2 ? [] : [[value, all[index + 1]]],
  );
const createOutline = (left, front, right, back) =>
  pairValues([left, front, right, front, right, back, left, back]);

function createFootprint({ width, depth, isTerraced, variant }) {
  if (!isTerraced)
    return [createOutline(3, 3, 13 + variant * 7, Math.min(depth, 21 - variant * 8))];
  const right = width - 0.7;
  if (depth < 24) return [createOutline(0, 0, right, depth)];
  if (width > 23 && variant > 0.2) {
    return [createOutline(0, 0, right, depth), createOutline(7, 12, right - 7, depth - 7)];
  }
  return [pairValues([0, 0, right, 0, right, 15, 11, 15, 11, depth, 0, depth])];
}

function placeFrontage(grid, { line, detail }, side) {
  const points = densifyLine(line, 1);
  const plots = [];
  for (let index = 0; index < points.length; index += 1) {
    const start = points[index];
    const distance = Math.hypot(...start);
    const isTerraced = distance < TERRACED_RADIUS;
    const variant = getNoise(...start, side);
    const stepCount = Math.round((isTerraced ? 18 : 20 + distance / 160) + getNoise(...start) * 17);
    const end = points[index + stepCount];
    if (!end || distance > BUILT_RADIUS * Math.SQRT2) continue;
    const width = getPointDistance(start, end);
    const toPlane = createPlotTransform(start, end, side, SETBACKS[detail]);
    const samplePlot = (depth, step) => sampleBox([1.5, 1, width - 1.5, depth], step).map(toPlane);
    const depth = (isTerraced ? [40 + variant * 16, 32, 25, 13] : [21]).find((value) =>
      [6, 1].every((step) => grid.areCellsFree(samplePlot(value, step))),
    );
    if (!depth) continue;
    grid.occupyCells(samplePlot(depth, 0.7));
    const rings = createFootprint({ width, depth, isTerraced, variant });
    plots.push({
      rings: rings.map((ring) => ring.map(toPlane)),
      entrance: toPlane([isTerraced ? width / 2 : 9, 7]),
    });
    index += stepCount - 1;
  }
  return plots;
}

/** Numbers start shortly before the town centre, so that low numbers are central on every street. */
function orderForNumbering(plots) {
  const distances = plots.map(({ entrance }) => Math.hypot(...entrance));
  const reach = Math.hypot(Math.min(...distances), NUMBERING_LEAD_METERS);
  const startIndex = distances.findIndex((distance) => distance <= reach);
  return [...plots.slice(startIndex), ...plots.slice(0, startIndex)];
}

/** Lines `roads` with houses, in order, keeping clear of the `openSpaces` rings. */
export function createBuildings({ roads, openSpaces, border }) {
  const grid = createOccupancyGrid();
  for (const ring of openSpaces) {
    const box = getBoundingBox(ring).map((value) =>
      Math.max(-BUILT_RADIUS, Math.min(BUILT_RADIUS, value)),
    );
    grid.occupyCells(sampleBox(box, 5).filter((point) => isInsideRing(point, ring)));
    grid.occupyCells(densifyLine(ring, 0.7));
  }
  for (const { line, detail } of roads) {
    const halfWidth = SETBACKS[detail] - 2;
    line.slice(1).forEach((end, index) => {
      const surface = sampleBox([0, -halfWidth, getPointDistance(line[index], end), halfWidth], 1);
      grid.occupyCells(surface.map(createPlotTransform(line[index], end, 1, 0)));
    });
  }

  const footprints = [];
  const addresses = [];
  const lastNumbers = new Map();
  for (const road of roads) {
    // A square has houses on one side only, numbered consecutively.
    for (const side of road.isSquare ? [-1] : [1, -1]) {
      const plots = placeFrontage(grid, road, side);
      footprints.push(...plots.map(({ rings }) => rings));
      const numberedPlots = plots.filter(
        ({ entrance }) => road.name && isInsideRing(entrance, border),
      );
      for (const { entrance } of orderForNumbering(numberedPlots)) {
        const key = `${road.name}:${side}`;
        const number = (lastNumbers.get(key) ?? Math.min(0, -side)) + (road.isSquare ? 1 : 2);
        lastNumbers.set(key, number);
        addresses.push({ number, point: entrance });
      }
    }
  }
  return { footprints, addresses };
}
