import { getWorldSize } from './camera';

// A region is `{zoom, left, top, width, height}`, in device pixels from the world's north-west corner.
const MAX_REGION_SIZE = 520;

/** How far `region` is outside the view, in its own pixels; negative when it is visible. */
export function getViewDistance({ zoom, left, top, width, height }, { camera, view }, pixelRatio) {
  const worldSize = getWorldSize(zoom) * pixelRatio;
  const scale = pixelRatio * 2 ** (zoom - camera.zoom);
  const getGap = (start, size, center, viewSize) =>
    Math.abs(start + size / 2 - center * worldSize) - (size + viewSize * scale) / 2;
  return Math.max(
    getGap(left, width, camera.x, view.width),
    getGap(top, height, camera.y, view.height),
  );
}

/** The first region of a grid that divides the view evenly, so that no hidden pixel delays it. */
export function createFirstRegion(zoom, { camera, view }, pixelRatio) {
  const getStart = (center, viewSize) =>
    Math.floor((center * getWorldSize(zoom) - viewSize / 2) * pixelRatio) - 1;
  const getSize = (viewSize) => {
    // The extra pixels cover a view that starts or ends inside a pixel.
    const length = viewSize * pixelRatio + 3;
    return Math.ceil(length / Math.ceil(length / MAX_REGION_SIZE));
  };
  return {
    zoom,
    left: getStart(camera.x, view.width),
    top: getStart(camera.y, view.height),
    width: getSize(view.width),
    height: getSize(view.height),
  };
}

/** The regions of the grid through `region` that are within `margin` pixels of the view. */
export function listGridRegions(
  { zoom, left, top, width, height },
  { camera, view },
  pixelRatio,
  margin,
) {
  function listStarts(gridStart, size, center, viewSize) {
    const offset = center * getWorldSize(zoom) * pixelRatio - gridStart;
    const reach = (viewSize * pixelRatio * 2 ** (zoom - camera.zoom)) / 2 + margin;
    const firstIndex = Math.floor((offset - reach) / size);
    const length = Math.ceil((offset + reach) / size) - firstIndex;
    return Array.from({ length }, (_, index) => gridStart + (firstIndex + index) * size);
  }
  const tops = listStarts(top, height, camera.y, view.height);
  return listStarts(left, width, camera.x, view.width).flatMap((x) =>
    tops.map((y) => ({ zoom, width, height, left: x, top: y })),
  );
}
