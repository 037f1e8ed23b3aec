import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { createFirstRegion, getViewDistance, listGridRegions } from './image-grid';

// In device pixels. Images are rendered within the first margin around the view and kept within
// the second, which bounds the memory by the size of the screen.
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
      const getDistance = (region) => getViewDistance(region, viewport, pixelRatio);
      const visibleRegion = [...imagesByKey.values()].find(
        (entry) => entry.zoom === zoom && getDistance(entry) < 0,
      );
      if (!visibleRegion) removeImages((entry) => entry.zoom === zoom);
      const gridRegion = visibleRegion ?? createFirstRegion(zoom, viewport, pixelRatio);
      return listGridRegions(
        gridRegion,
        viewport,
        pixelRatio,
        viewport.isInteractive ? PREFETCH_MARGIN : 0,
      )
        .filter((region) => !imagesByKey.has(getRegionKey(region)))
        .map((region) => ({ ...region, distance: getDistance(region) }))
        .sort((first, second) => first.distance - second.distance);
    },

    renderRegion(region) {
      if (surface?.width() !== region.width || surface.height() !== region.height) {
        surface?.dispose();
        surface = Skia.Surface.Make(region.width, region.height);
      }
      paintRegion(surface.getCanvas(), { ...region, pixelRatio });
      imagesByKey.set(getRegionKey(region), { ...region, image: surface.makeImageSnapshot() });
    },

    evictImages(zoom, viewport, isViewComplete) {
      const zooms = new Set([...imagesByKey.values()].map((entry) => entry.zoom));
      zooms.delete(zoom);
      const keptZooms = [zoom, ...(isViewComplete ? [] : [...zooms].slice(-MAX_STALE_ZOOM_COUNT))];
      removeImages(
        (entry) =>
          !keptZooms.includes(entry.zoom) ||
          getViewDistance(entry, viewport, pixelRatio) >
            (entry.zoom === zoom ? RETENTION_MARGIN : 0),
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
