import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ruler } from '@kapualj/domain/geo';
import {
  ARCHIVE_FILE_NAME,
  DISTRICT_FILE_NAME,
  MAX_LABEL_LEVEL,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  STREETS_FILE_NAME,
  getLabelLayerName,
  getTileFileName,
} from '@kapualj/domain/map-format';
import { zipSync } from 'fflate';
import { createDistrict } from './district.js';
import { encodeTile } from './encode-tile.js';
import { layOutLabels } from './label-layout.js';
import { MapBuildError } from './map-build-error.js';
import { collectNamedFeatures } from './named-features.js';
import { assertSourceCovers, openTileSource, readTiles } from './source-tiles.js';
import { createStreetIndex } from './street-index.js';

// How far each zoom reaches past the district. The low zooms show vehicles on their way to it.
const MARGIN_METERS = { 10: 15_000, 11: 8000, 12: 3500, 13: 1800, 14: 700, 15: 100 };
// A fixed date makes the archive reproducible.
const ARCHIVE_DATE = '2000-01-01T12:00:00';

const encodeJson = (value) => Buffer.from(JSON.stringify(value));

async function createArchiveEntries(source, district) {
  const entries = { [DISTRICT_FILE_NAME]: encodeJson(district) };
  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom += 1) {
    const tiles = await readTiles(
      source,
      zoom,
      ruler.bufferBBox(district.bounds, MARGIN_METERS[zoom]),
    );
    const namedFeatures = collectNamedFeatures(tiles, district.boundary);
    const isLastZoom = zoom === MAX_TILE_ZOOM;
    const labelLayers = new Map();
    for (let level = zoom; level <= (isLastZoom ? MAX_LABEL_LEVEL : zoom); level += 1) {
      labelLayers.set(getLabelLayerName(level), layOutLabels(namedFeatures, zoom, level));
    }
    for (const tile of tiles) {
      // Tiles are stored uncompressed: inflating them in JavaScript would delay the first frame.
      entries[getTileFileName(tile)] = [
        encodeTile(tile, district.boundary, labelLayers),
        { level: 0 },
      ];
    }
    if (isLastZoom) {
      const streets = createStreetIndex(namedFeatures, district.boundary);
      if (streets.length === 0) {
        throw new MapBuildError(
          'The extract has no named street inside the boundary; it must use the Protomaps Basemap v4 schema',
        );
      }
      entries[STREETS_FILE_NAME] = encodeJson(streets);
    }
  }
  return entries;
}

async function replaceFile(filePath, content) {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}

/**
 * Cuts the district that `boundaryGeoJson` outlines from `source`, which has the `getHeader` and
 * `getZxy` methods of PMTiles. A failure leaves the previous output in place.
 */
export async function buildDistrictMap({ source, boundaryGeoJson, outputDirectory }) {
  const district = createDistrict(boundaryGeoJson);
  await assertSourceCovers(source, district.bounds);
  const entries = await createArchiveEntries(source, district);
  const archive = zipSync(entries, { mtime: ARCHIVE_DATE });
  await mkdir(outputDirectory, { recursive: true });
  await replaceFile(path.join(outputDirectory, ARCHIVE_FILE_NAME), archive);
  await replaceFile(path.join(outputDirectory, DISTRICT_FILE_NAME), entries[DISTRICT_FILE_NAME]);
  return { byteCount: archive.length };
}

async function readBoundaryFile(filePath) {
  try {
    // TextDecoder drops the byte order mark that Windows editors write.
    return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new MapBuildError(`${filePath} is not a readable GeoJSON file: ${error.message}`);
  }
}

export async function buildMapFromFiles({ extractPath, boundaryPath, outputDirectory }) {
  return buildDistrictMap({
    source: await openTileSource(extractPath),
    boundaryGeoJson: await readBoundaryFile(boundaryPath),
    outputDirectory,
  });
}
