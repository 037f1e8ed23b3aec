import { getPointDistance } from '../../scripts/map/geometry.js';
import {
  densifyLine,
  expandBox,
  getNoise,
  isInsideBox,
  isInsideRing,
  rotatePoint,
} from './plane-geometry.js';
import {
  BORDER,
  BRIDGE_STREET,
  GROUNDS,
  MAIN_STREET,
  PLAN_RADIUS,
  QUARTERS,
  RAILWAY,
  RING_ROAD,
  SQUARES,
} from './town-plan.js';

const MIN_STREET_LENGTH = 70;
const OPEN_BOXES = [...GROUNDS, ...SQUARES].map(({ box }) => expandBox(box, -2));

/** How far `point` is east (`axis` 0) or north (`axis` 1) of a line that runs across that axis. */
function getOffsetFromLine(point, line, axis) {
  const along = 1 - axis;
  const index = Math.max(
    1,
    line.findIndex((vertex) => vertex[along] >= point[along]),
  );
  const [start, end] = [line[index - 1], line[index]];
  const fraction = (point[along] - start[along]) / (end[along] - start[along]);
  return point[axis] - (start[axis] + (end[axis] - start[axis]) * fraction);
}

function findQuarter(point) {
  if (point.some((value) => Math.abs(value) > PLAN_RADIUS)) return null;
  if (OPEN_BOXES.some((box) => isInsideBox(point, box))) return null;
  if (point[0] < -720) return point[0] <= -1180 ? QUARTERS.westBank : null;
  const railwayOffset = getOffsetFromLine(point, RAILWAY, 0);
  if (railwayOffset > -80) return railwayOffset >= 70 ? QUARTERS.east : null;
  if (isInsideRing(point, [...RING_ROAD, RING_ROAD[0]])) return QUARTERS.oldTown;
  const isEast = getOffsetFromLine(point, MAIN_STREET, 0) > 0;
  if (getOffsetFromLine(point, BRIDGE_STREET, 1) > 0) {
    return isEast ? QUARTERS.northEast : QUARTERS.northWest;
  }
  return isEast ? QUARTERS.southEast : QUARTERS.southWest;
}

function listOffsets(spacing) {
  if (Array.isArray(spacing)) return spacing;
  const count = Math.ceil((PLAN_RADIUS * 1.4) / spacing);
  return Array.from(
    { length: 2 * count },
    (_, index) => (index - count + 0.35 * getNoise(index, spacing)) * spacing,
  );
}

/** The sections of a grid line that lie in `quarter`, each as its sample points. */
function clipToQuarter(line, quarter) {
  const sections = [[]];
  for (const point of densifyLine(
    line.map((end) => rotatePoint(end, quarter.angle)),
    3,
  )) {
    if (findQuarter(point) === quarter) sections.at(-1).push(point);
    else if (sections.at(-1).length > 0) sections.push([]);
  }
  return sections.filter(
    (points) => points.length > 0 && getPointDistance(points[0], points.at(-1)) > MIN_STREET_LENGTH,
  );
}

function createQuarterStreets(quarter) {
  const reach = PLAN_RADIUS * 1.4;
  const gridLines = [
    ...listOffsets(quarter.columns).map((x) => [-reach, reach].map((y) => [x, y])),
    ...listOffsets(quarter.rows).map((y) => [-reach, reach].map((x) => [x, y])),
  ];
  const names = [...quarter.names];
  return gridLines.flatMap((line) => {
    const sections = clipToQuarter(line, quarter);
    const isInDistrict = sections.flat().some((point) => isInsideRing(point, BORDER));
    const name = isInDistrict ? names.shift() : undefined;
    return sections.map((points) => ({
      name,
      detail: 'residential',
      line: [points[0], points.at(-1)],
    }));
  });
}

export const createSideStreets = () => Object.values(QUARTERS).flatMap(createQuarterStreets);
