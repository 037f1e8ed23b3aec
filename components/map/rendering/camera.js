import { MIN_TILE_ZOOM, TILE_SIZE } from '@kapualj/domain/map-format';

// A world point is `{x, y}` in Web Mercator, from 0 to 1. A camera is the world point at the middle
// of the view, with a `zoom`. A view is `{width, height}` in points, plus the camera's limits.

export const MAX_ZOOM = 19;
const MAX_FIT_ZOOM = 16.5;
const FIT_PADDING = 36;

export function getWorldSize(zoom) {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export const projectPosition = ({ lat, lon }) => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
});

export const unprojectPoint = ({ x, y }) => ({
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  lon: (x - 0.5) * 360,
});

export function toScreenPoint(point, camera, view) {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + view.width / 2,
    y: (point.y - camera.y) * worldSize + view.height / 2,
  };
}

export function toWorldPoint(screenPoint, camera, view) {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (screenPoint.x - view.width / 2) / worldSize,
    y: camera.y + (screenPoint.y - view.height / 2) / worldSize,
  };
}

export function clampCamera({ x, y, zoom }, { box, minZoom }) {
  'worklet';
  return {
    x: Math.min(box.maxX, Math.max(box.minX, x)),
    y: Math.min(box.maxY, Math.max(box.minY, y)),
    zoom: Math.min(MAX_ZOOM, Math.max(minZoom, zoom)),
  };
}

/** The camera after the map is dragged by `deltaX` and `deltaY` points. */
export function panCamera(camera, deltaX, deltaY, view) {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return clampCamera(
    { x: camera.x - deltaX / worldSize, y: camera.y - deltaY / worldSize, zoom: camera.zoom },
    view,
  );
}

/** The camera after zooming with the map fixed under the screen point `focus`. */
export function zoomCamera(camera, zoomDelta, focus, view) {
  'worklet';
  const { zoom } = clampCamera({ ...camera, zoom: camera.zoom + zoomDelta }, view);
  const shift = 1 - 2 ** (zoom - camera.zoom);
  return panCamera(
    { ...camera, zoom },
    (focus.x - view.width / 2) * shift,
    (focus.y - view.height / 2) * shift,
    view,
  );
}

export const getWorldBox = (positions) =>
  positions.map(projectPosition).reduce(
    (box, { x, y }) => ({
      minX: Math.min(box.minX, x),
      minY: Math.min(box.minY, y),
      maxX: Math.max(box.maxX, x),
      maxY: Math.max(box.maxY, y),
    }),
    { minX: 1, minY: 1, maxX: 0, maxY: 0 },
  );

function getFitZoom(box, width, height) {
  const getScale = (length, span) => Math.max(length - 2 * FIT_PADDING, FIT_PADDING) / span;
  const worldSize = Math.min(
    getScale(width, box.maxX - box.minX),
    getScale(height, box.maxY - box.minY),
  );
  return Math.min(MAX_FIT_ZOOM, Math.max(MIN_TILE_ZOOM, Math.log2(worldSize / TILE_SIZE)));
}

export function createView({ width, height }, [west, south, east, north]) {
  const box = getWorldBox([
    { lat: south, lon: west },
    { lat: north, lon: east },
  ]);
  return { width, height, box, minZoom: Math.floor(getFitZoom(box, width, height) * 2) / 2 };
}

/** Puts `point` in the middle of the area that the `top` and `bottom` insets leave uncovered. */
export function centerCamera(point, zoom, view, { top, bottom }) {
  const allowedZoom = clampCamera({ ...point, zoom }, view).zoom;
  return panCamera({ ...point, zoom: allowedZoom }, 0, (top - bottom) / 2, view);
}

export function fitCamera(positions, view, insets) {
  const box = getWorldBox(positions);
  const zoom = getFitZoom(box, view.width, view.height - insets.top - insets.bottom);
  return centerCamera(
    { x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 },
    zoom,
    view,
    insets,
  );
}
