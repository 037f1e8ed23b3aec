import { MAX_TILE_ZOOM, TILE_EXTENT } from '@kapualj/domain/map-format';
import { clipPolyline } from 'lineclip';
import vtPbf from 'vt-pbf';
import { GEOMETRY_TYPES } from './classify-feature.js';
import { getBoundingBox, simplifyLine, toGridPoint } from './geometry.js';
import { groupItems } from './group-items.js';

// Lengths are in tile units, of which 8 make a screen point at the tile's own zoom.
const CELL_SIZE = 512;
const BUFFERED_TILE_BOX = [-128, -128, TILE_EXTENT + 128, TILE_EXTENT + 128];
// The last zoom is magnified up to 16 times, so it keeps nearly all of its detail.
const DETAIL_LIMITS = { tolerance: 1, minPolygonSize: 6 };
const OVERVIEW_LIMITS = { tolerance: 6, minPolygonSize: 56 };
const MIN_LAYER_ZOOMS = {
  building: 15,
  path: 15,
  serviceRoad: 14,
  pitch: 14,
  plaza: 14,
  campus: 14,
  lawn: 13,
  minorRoad: 12,
};

function generalizePart({ type, layer, rings }, zoom) {
  if (!layer || zoom < (MIN_LAYER_ZOOMS[layer] ?? 0)) return [];
  const { tolerance, minPolygonSize } = zoom === MAX_TILE_ZOOM ? DETAIL_LIMITS : OVERVIEW_LIMITS;
  const isVisible = (ring) => {
    if (type === GEOMETRY_TYPES.line) return true;
    const [minX, minY, maxX, maxY] = getBoundingBox(ring);
    return ring.length > 3 && Math.max(maxX - minX, maxY - minY) >= minPolygonSize;
  };
  const simplifiedRings = rings.map((ring) => simplifyLine(ring, tolerance));
  return isVisible(simplifiedRings[0])
    ? [{ type, layer, rings: simplifiedRings.filter(isVisible) }]
    : [];
}

function getCellKey({ rings }) {
  const [minX, minY, maxX, maxY] = getBoundingBox(rings[0]);
  return [minX + maxX, minY + maxY].map((sum) => Math.floor(sum / 2 / CELL_SIZE)).join();
}

/** Merges neighbouring parts, so that a renderer draws few paths and can skip most of them. */
const mergeParts = (parts) =>
  [...groupItems(parts, getCellKey).values()].map((cellParts) => ({
    type: cellParts[0].type,
    tags: {},
    geometry: cellParts
      .flatMap(({ rings }) => rings)
      .map((ring) => ring.map((point) => point.map(Math.round))),
  }));

/** Encodes a source tile, the district's border and `labelLayers` as a Mapbox Vector Tile. */
export function encodeTile(tile, boundary, labelLayers) {
  const toTilePoint = ([x, y]) => [x - tile.x * TILE_EXTENT, y - tile.y * TILE_EXTENT];
  const borderParts = boundary.coordinates
    .flat(boundary.type === 'Polygon' ? 0 : 1)
    .map((ring) => ring.map((coordinates) => toTilePoint(toGridPoint(coordinates, tile.z))))
    .flatMap((ring) => clipPolyline(ring, BUFFERED_TILE_BOX))
    .map((line) => ({ type: GEOMETRY_TYPES.line, layer: 'border', rings: [line] }));
  const parts = [...tile.parts, ...borderParts].flatMap((part) => generalizePart(part, tile.z));

  const layers = {};
  for (const [name, layerParts] of groupItems(parts, ({ layer }) => layer)) {
    layers[name] = { features: mergeParts(layerParts) };
  }
  for (const [name, labels] of labelLayers) {
    // A label is repeated in every tile that it reaches into.
    const features = labels.flatMap(({ point, radius, ...tags }) => {
      const tilePoint = toTilePoint(point.map(Math.round));
      const isInReach = tilePoint.every((value) => value > -radius && value < TILE_EXTENT + radius);
      return isInReach ? [{ type: GEOMETRY_TYPES.point, tags, geometry: [tilePoint] }] : [];
    });
    if (features.length > 0) layers[name] = { features };
  }
  return vtPbf.fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}
