import { buildDistrictMap } from '../../scripts/map/build-district-map.js';
import { SAMPLE_MAP_DIRECTORY } from '../environment.js';
import { createGeoJsonTileSource } from './geojson-tile-source.js';
import { createTownFeatures } from './town-features.js';

const { layers, boundary } = createTownFeatures();
const { byteCount } = await buildDistrictMap({
  source: createGeoJsonTileSource(layers),
  boundaryGeoJson: boundary,
  outputDirectory: SAMPLE_MAP_DIRECTORY,
});
console.log(`Wrote ${Math.round(byteCount / 1000)} kB to ${SAMPLE_MAP_DIRECTORY}`);
