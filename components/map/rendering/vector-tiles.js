import { MIN_TILE_ZOOM, getTileFileName } from '@kapualj/domain/map-format';
import { VectorTile } from '@mapbox/vector-tile';
import { PathVerb, Skia } from '@shopify/react-native-skia';
import { PbfReader } from 'pbf';
import QuickLRU from 'quick-lru';

// More than the tiles under a tablet's screen. The cache holds at most twice this many.
const CACHED_TILE_COUNT = 20;

export function createPath(lines) {
  const commands = [];
  for (const line of lines) {
    line.forEach(({ x, y }, index) => commands.push([index ? PathVerb.Line : PathVerb.Move, x, y]));
  }
  return Skia.Path.MakeFromCmds(commands);
}

/** Layers are indexed, and paths built, when they are first drawn. */
function openTile(address, bytes) {
  const { layers } = new VectorTile(new PbfReader(bytes));
  const entriesByLayer = new Map();
  return {
    ...address,
    /** `[{feature, box}]`, with `box` in tile units. */
    getEntries(layerName) {
      if (!entriesByLayer.has(layerName)) {
        const entries = Array.from({ length: layers[layerName]?.length ?? 0 }, (_, index) => {
          const feature = layers[layerName].feature(index);
          return { feature, box: feature.bbox(), path: null };
        });
        entriesByLayer.set(layerName, entries);
      }
      return entriesByLayer.get(layerName);
    },
    getPath: (entry) => (entry.path ??= createPath(entry.feature.loadGeometry())),
    dispose: () =>
      entriesByLayer.forEach((entries) => entries.forEach(({ path }) => path?.dispose())),
  };
}

/** Returns `findTile({z, x, y})`, which gives that tile, its nearest stored ancestor, or null. */
export function createTileFinder(archive) {
  const tiles = new QuickLRU({
    maxSize: CACHED_TILE_COUNT,
    onEviction: (fileName, tile) => tile?.dispose(),
  });
  return function findTile({ z, x, y }) {
    if (z < MIN_TILE_ZOOM) return null;
    const fileName = getTileFileName({ z, x, y });
    if (!tiles.has(fileName)) {
      const bytes = archive.readFile(fileName);
      tiles.set(fileName, bytes ? openTile({ z, x, y }, bytes) : null);
    }
    return tiles.get(fileName) ?? findTile({ z: z - 1, x: x >> 1, y: y >> 1 });
  };
}
