import { openAsBlob } from 'node:fs';
import { ruler } from '@kapualj/domain/geo';
import { MAX_TILE_ZOOM, TILE_EXTENT } from '@kapualj/domain/map-format';
import { pointToTile } from '@mapbox/tilebelt';
import { VectorTile, classifyRings } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { FileSource, PMTiles, TileType } from 'pmtiles';
import { GEOMETRY_TYPES, classifyFeature } from './classify-feature.js';
import { MapBuildError } from './map-build-error.js';

export async function openTileSource(filePath) {
  try {
    const source = new PMTiles(new FileSource(await openAsBlob(filePath)));
    await source.getHeader();
    return source;
  } catch (error) {
    throw new MapBuildError(`${filePath} is not a readable PMTiles file: ${error.message}`);
  }
}

export async function assertSourceCovers(source, bounds) {
  const { tileType, maxZoom, minLon, minLat, maxLon, maxLat } = await source.getHeader();
  if (tileType !== TileType.Mvt) throw new MapBuildError('The extract must contain vector tiles');
  if (maxZoom < MAX_TILE_ZOOM) {
    throw new MapBuildError(`The extract ends at zoom ${maxZoom}; it must reach ${MAX_TILE_ZOOM}`);
  }
  const sourceBounds = [minLon, minLat, maxLon, maxLat];
  const corners = [bounds.slice(0, 2), bounds.slice(2)];
  if (!corners.every((corner) => ruler.insideBBox(corner, sourceBounds))) {
    throw new MapBuildError(
      `The extract (${sourceBounds.join(', ')}) does not cover the boundary (${bounds.join(', ')}); both are west, south, east, north`,
    );
  }
}

/** Yields one part per polygon, line or point: `{type, layer, labelKind, text, rings}`. */
function* decodeParts(bytes) {
  for (const [name, layer] of Object.entries(new VectorTile(new PbfReader(bytes)).layers)) {
    const scale = TILE_EXTENT / layer.extent;
    const scaleRing = (ring) => ring.map(({ x, y }) => [x * scale, y * scale]);
    for (let index = 0; index < layer.length; index += 1) {
      const feature = layer.feature(index);
      const classification = classifyFeature(name, feature);
      if (!classification.layer && !classification.labelKind) continue;
      const { type, properties } = feature;
      const text = String(properties.addr_housenumber ?? properties.name ?? '').trim();
      const geometry = feature.loadGeometry();
      const parts =
        type === GEOMETRY_TYPES.polygon ? classifyRings(geometry) : geometry.map((ring) => [ring]);
      for (const rings of parts)
        yield { ...classification, type, text, rings: rings.map(scaleRing) };
    }
  }
}

async function readTile(source, z, x, y) {
  try {
    const response = await source.getZxy(z, x, y);
    return response ? [{ z, x, y, parts: [...decodeParts(new Uint8Array(response.data))] }] : [];
  } catch (error) {
    throw new MapBuildError(`Tile ${z}/${x}/${y} of the extract is damaged: ${error.message}`);
  }
}

/** The tiles of `zoom` that intersect `bounds`, as `{z, x, y, parts}`. */
export async function readTiles(source, zoom, [west, south, east, north]) {
  const [minX, minY] = pointToTile(west, north, zoom);
  const [maxX, maxY] = pointToTile(east, south, zoom);
  const tiles = [];
  for (let x = minX; x <= maxX; x += 1) {
    for (let y = minY; y <= maxY; y += 1) tiles.push(...(await readTile(source, zoom, x, y)));
  }
  return tiles;
}
