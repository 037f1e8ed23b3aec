import { findNearest } from '@kapualj/domain/find-nearest';
import { getDistanceMeters, toCoordinates } from '@kapualj/domain/geo';
import { getDistanceToLines } from '@kapualj/domain/streets';
import { toScreenPoint, toWorldPoint, unprojectPoint } from './camera';

// In points: every marker and line is a target of at least 48, however small it is drawn.
const TOUCH_RADIUS = 24;

/** What a tap at `screenPoint` hit: its `position`, and the closest marker `item` and `line`. */
export function findTapTarget(screenPoint, { camera, view, items, lines }) {
  const getPosition = (point) => unprojectPoint(toWorldPoint(point, camera, view));
  const position = getPosition(screenPoint);
  const getItemDistance = ({ point }) => {
    const { x, y } = toScreenPoint(point, camera, view);
    return Math.hypot(x - screenPoint.x, y - screenPoint.y);
  };
  return {
    position,
    item: findNearest(items, getItemDistance, TOUCH_RADIUS).item,
    line: findNearest(
      lines,
      ({ coordinates }) => getDistanceToLines([coordinates], toCoordinates(position)),
      getDistanceMeters(position, getPosition({ ...screenPoint, x: screenPoint.x + TOUCH_RADIUS })),
    ).item,
  };
}
