import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { getWorldSize } from './camera';

// In device pixels. Images are rendered within the first margin around the view and kept within
// the second, which bounds the memory by the size of the screen.
const IMAGE_SIZE = 512;
const PREFETCH_MARGIN = 256;
const RETENTION_MARGIN = 512;
// While a new zoom is rendered, the images of this many earlier ones stand in for it.
const MAX_STALE_ZOOM_COUNT = 2;

const getRegionKey = ({ zoom, left, top }) => `${zoom}/${left}/${top}`;

/**
 * The base map as a grid of images, rendered for the screen's pixel density at one exact zoom, so
 * that a frame copies a few textures instead of filling thousands of paths.
 */
export function createRasterLayer({ paintRegion, pixelRatio }) {
  const imagesByKey = new Map();
  let surface = null;

  /** How far the image at `left` and `top` is outside the view; negative when it is visible. */
  function getViewDistance({ zoom, left, top }, { camera, view }) {
    const worldSize = getWorldSize(zoom) * pixelRatio;
    const scale = pixelRatio * 2 ** (zoom - camera.zoom);
    const getGap = (start, center, length) =>
      Math.abs(start + IMAGE_SIZE / 2 - center * worldSize) - (IMAGE_SIZE + length * scale) / 2;
    return Math.max(getGap(left, camera.x, view.width), getGap(top, camera.y, view.height));
  }

  function removeImages(shouldRemove) {
    for (const [key, entry] of imagesByKey) {
      if (!shouldRemove(entry)) continue;
      // A picture that still shows the image holds a reference of its own.
      entry.image.dispose();
      imagesByKey.delete(key);
    }
  }

  return {
    /** The regions that `viewport` still needs at `zoom`, from the middle outwards. */
    listMissingRegions(zoom, viewport) {
      const { camera, view, isInteractive } = viewport;
      const listStarts = (center, length) => {
        const reach = Math.ceil((length * pixelRatio + PREFETCH_MARGIN) / IMAGE_SIZE);
        const middle = Math.floor((center * getWorldSize(zoom) * pixelRatio) / IMAGE_SIZE);
        return Array.from(
          { length: 2 * reach + 1 },
          (_, index) => (middle - reach + index) * IMAGE_SIZE,
        );
      };
      const tops = listStarts(camera.y, view.height);
      return listStarts(camera.x, view.width)
        .flatMap((left) =>
          tops.map((top) => ({
            zoom,
            left,
            top,
            distance: getViewDistance({ zoom, left, top }, viewport),
          })),
        )
        .filter(
          (region) =>
            region.distance < (isInteractive ? PREFETCH_MARGIN : 0) &&
            !imagesByKey.has(getRegionKey(region)),
        )
        .sort((first, second) => first.distance - second.distance);
    },

    renderRegion(region) {
      surface ??= Skia.Surface.Make(IMAGE_SIZE, IMAGE_SIZE);
      paintRegion(surface.getCanvas(), { ...region, pixelRatio, size: IMAGE_SIZE });
      imagesByKey.set(getRegionKey(region), { ...region, image: surface.makeImageSnapshot() });
    },

    evictImages(zoom, viewport, isViewComplete) {
      const zooms = new Set([...imagesByKey.values()].map((entry) => entry.zoom));
      zooms.delete(zoom);
      const keptZooms = [zoom, ...(isViewComplete ? [] : [...zooms].slice(-MAX_STALE_ZOOM_COUNT))];
      removeImages(
        (entry) =>
          !keptZooms.includes(entry.zoom) ||
          getViewDistance(entry, viewport) > (entry.zoom === zoom ? RETENTION_MARGIN : 0),
      );
    },

    /** Draws in the device pixels of `origin.zoom`, measured from `origin.left` and `origin.top`. */
    drawImages(canvas, origin) {
      const entries = [...imagesByKey.values()].sort(
        (first, second) => (first.zoom === origin.zoom) - (second.zoom === origin.zoom),
      );
      for (const { image, zoom, left, top } of entries) {
        const scale = 2 ** (origin.zoom - zoom);
        canvas.save();
        canvas.translate(left * scale - origin.left, top * scale - origin.top);
        canvas.scale(scale, scale);
        canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None);
        canvas.restore();
      }
    },

    dispose() {
      removeImages(() => true);
      surface?.dispose();
    },
  };
}
