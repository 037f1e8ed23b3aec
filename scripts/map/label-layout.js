import { MAX_LABEL_LEVEL, TILE_EXTENT, TILE_SIZE } from '@kapualj/domain/map-format';
import { LABEL_STYLES, estimateLabelWidth } from '@kapualj/domain/map-style';
import RBush from 'rbush';
import { getPointDistance, simplifyLine } from './geometry.js';

// Distances are in screen points.
const LABEL_PADDING = 3;
const REPEAT_DISTANCE = 230;
const CANDIDATE_SPACING = 24;
const STRAIGHTNESS_TOLERANCE = 3;
const MAX_TEXT_LENGTH = 30;

const ROAD_ORDER = ['stream', 'majorRoad', 'mediumRoad', 'minorRoad', 'serviceRoad', 'path'];
// A lower rank is placed first; a way's rank is its index in ROAD_ORDER.
const POINT_RULES = {
  area: { rank: -1, minLevel: 12, maxLevel: 14 },
  park: { rank: 2.4, minLevel: 14, maxLevel: MAX_LABEL_LEVEL },
  street: { rank: 0.5, minLevel: 15, maxLevel: MAX_LABEL_LEVEL },
  house: { rank: 9, minLevel: MAX_LABEL_LEVEL, maxLevel: MAX_LABEL_LEVEL },
};

/** Anchors on the straight sections that fit `width`: longest first, from the middle outwards. */
function* generateLineAnchors(lines, width, unitsPerPoint) {
  const segments = lines
    .map((line) => simplifyLine(line, STRAIGHTNESS_TOLERANCE * unitsPerPoint))
    .flatMap((line) => line.slice(1).map((end, index) => [line[index], end]))
    // Text reads from left to right.
    .map((segment) => segment.toSorted((first, second) => first[0] - second[0]))
    .sort((first, second) => getPointDistance(...second) - getPointDistance(...first));
  for (const [start, end] of segments) {
    const length = getPointDistance(start, end) / unitsPerPoint;
    const angle = Math.round((Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI);
    for (let offset = 0; offset <= (length - width) / 2; offset += CANDIDATE_SPACING) {
      for (const fraction of [0.5 - offset / length, 0.5 + offset / length]) {
        yield { angle, point: start.map((value, axis) => value + (end[axis] - value) * fraction) };
      }
    }
  }
}

/** Covers a rotated label with a chain of axis-aligned boxes. */
function getCollisionBoxes({ point, angle, kind, width }, unitsPerPoint) {
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  const height = (LABEL_STYLES[kind].fontSize + 2 * LABEL_PADDING) * unitsPerPoint;
  const length = (width + 2 * LABEL_PADDING) * unitsPerPoint;
  const boxCount = Math.ceil((2 * length) / height);
  const step = length / boxCount;
  const halfWidth = (Math.abs(cosine) * step + Math.abs(sine) * height) / 2;
  const halfHeight = (Math.abs(sine) * step + Math.abs(cosine) * height) / 2;
  return Array.from({ length: boxCount }, (_, index) => {
    const offset = (index + 0.5) * step - length / 2;
    const [x, y] = [point[0] + cosine * offset, point[1] + sine * offset];
    return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
  });
}

function listCandidates({ points, ways }, level) {
  const pointCandidates = points
    .filter(
      ({ kind }) => level >= POINT_RULES[kind].minLevel && level <= POINT_RULES[kind].maxLevel,
    )
    .map(({ kind, text, point }) => ({
      kind,
      text: kind === 'area' ? text.toUpperCase() : text,
      point,
      rank: POINT_RULES[kind].rank,
    }));
  const wayCandidates = ways.map((way) => ({
    ...way,
    rank: ROAD_ORDER.findIndex((layer) => way.layers.has(layer)),
  }));
  return [...pointCandidates, ...wayCandidates]
    .filter(({ text }) => text.length <= MAX_TEXT_LENGTH)
    .sort((first, second) => first.rank - second.rank);
}

/**
 * Places labels for the smallest zoom that rounds to `level`. Zooming in only moves them apart, so
 * clients draw them without collision detection. Returns `{kind, text, point, angle, radius}` in
 * the grid coordinates of `tileZoom`.
 */
export function layOutLabels(namedFeatures, tileZoom, level) {
  const unitsPerPoint = TILE_EXTENT / TILE_SIZE / 2 ** (level - 0.5 - tileZoom);
  const occupiedBoxes = new RBush();
  const pointsByText = new Map();
  const labels = [];
  for (const { kind, text, point, lines } of listCandidates(namedFeatures, level)) {
    const width = estimateLabelWidth(text, kind);
    const placedPoints = (kind !== 'house' && pointsByText.get(text)) || [];
    pointsByText.set(text, placedPoints);
    const anchors = lines
      ? generateLineAnchors(lines, width, unitsPerPoint)
      : [{ point, angle: 0 }];
    for (const anchor of anchors) {
      const isRepeated = placedPoints.some(
        (other) => getPointDistance(other, anchor.point) < REPEAT_DISTANCE * unitsPerPoint,
      );
      if (isRepeated) continue;
      const boxes = getCollisionBoxes({ ...anchor, kind, width }, unitsPerPoint);
      if (boxes.some((box) => occupiedBoxes.collides(box))) continue;
      for (const box of boxes) occupiedBoxes.insert(box);
      placedPoints.push(anchor.point);
      const radius = (width / 2 + LABEL_STYLES[kind].fontSize) * unitsPerPoint;
      labels.push({ ...anchor, kind, text, radius });
    }
  }
  return labels;
}
