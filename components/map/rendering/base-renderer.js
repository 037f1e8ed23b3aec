import { getWorldSize } from './camera';
import { drawLines } from './line-drawing';
import { createRasterLayer } from './raster-layer';
import { recordPicture } from './skia-drawing';

// While the zoom changes, the images are stretched within these limits instead of rendered again.
const MAX_ZOOM_IN_STRETCH = 1.05;
const MAX_ZOOM_OUT_STRETCH = 0.4;
const ZOOM_SETTLE_MS = 90;
// Rendering yields to the rest of the JavaScript thread after this long.
const RENDER_SLICE_MS = 40;
const MAX_UNPUBLISHED_SLICE_COUNT = 5;
const PICTURE_BOUNDS = { x: -20_000, y: -20_000, width: 40_000, height: 40_000 };

/**
 * Keeps the base map and its lines rendered for the latest viewport, on the JavaScript thread.
 * `onPicture` gets `{picture, zoom, left, top}`, in device pixels, and takes over the picture.
 */
export function createBaseRenderer({ paintRegion, pixelRatio, onPicture, onComplete }) {
  const layer = createRasterLayer({ paintRegion, pixelRatio });
  let viewport = null;
  let lines = [];
  let zoom = null;
  let isPictureStale = false;
  let hasViewChanged = false;
  let unpublishedSliceCount = 0;
  let renderTimer = null;
  let settleTimer = null;

  function publishPicture() {
    const worldSize = getWorldSize(zoom) * pixelRatio;
    const { x, y } = viewport.camera;
    // Skia computes in 32-bit floats, so coordinates are kept small around the camera.
    const origin = { zoom, left: Math.round(x * worldSize), top: Math.round(y * worldSize) };
    const picture = recordPicture(PICTURE_BOUNDS, (canvas) => {
      layer.drawImages(canvas, origin);
      drawLines(canvas, lines, { ...origin, worldSize, pixelRatio });
    });
    isPictureStale = false;
    unpublishedSliceCount = 0;
    onPicture({ ...origin, picture });
  }

  function renderSlice() {
    renderTimer = null;
    const regions = layer.listMissingRegions(zoom, viewport);
    if (regions.length === 0 && !isPictureStale) return;
    const deadline = performance.now() + RENDER_SLICE_MS;
    const isViewComplete = () => regions.length === 0 || regions[0].distance >= 0;
    while (regions.length > 0) {
      layer.renderRegion(regions.shift());
      if (isViewComplete() || performance.now() > deadline) break;
    }
    layer.evictImages(zoom, viewport, isViewComplete());
    isPictureStale = true;
    // Showing every slice would cost a frame each and make the map appear in pieces.
    unpublishedSliceCount += 1;
    const isDue = isViewComplete() && (hasViewChanged || regions.length === 0);
    if (isDue || unpublishedSliceCount >= MAX_UNPUBLISHED_SLICE_COUNT) publishPicture();
    if (isDue) {
      hasViewChanged = false;
      onComplete();
    }
    if (regions.length > 0) renderTimer ??= setTimeout(renderSlice);
  }

  function scheduleRender() {
    hasViewChanged = true;
    if (viewport) renderTimer ??= setTimeout(renderSlice);
  }

  function adoptCameraZoom() {
    zoom = viewport.camera.zoom;
    isPictureStale = true;
    scheduleRender();
  }

  return {
    /** `newViewport` is `{camera, view, isInteractive}`. */
    setViewport(newViewport) {
      viewport = newViewport;
      clearTimeout(settleTimer);
      const stretch = viewport.camera.zoom - zoom;
      if (zoom === null || stretch > MAX_ZOOM_IN_STRETCH || -stretch > MAX_ZOOM_OUT_STRETCH)
        adoptCameraZoom();
      else if (stretch !== 0) settleTimer = setTimeout(adoptCameraZoom, ZOOM_SETTLE_MS);
      scheduleRender();
    },
    setLines(newLines) {
      lines = newLines;
      isPictureStale = true;
      scheduleRender();
    },
    dispose() {
      clearTimeout(renderTimer);
      clearTimeout(settleTimer);
      layer.dispose();
    },
  };
}
