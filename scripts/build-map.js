import path from 'node:path';
import { buildMapFromFiles } from './map/build-district-map.js';
import { MapBuildError } from './map/map-build-error.js';

const USAGE = 'Usage: npm run map:build -- <extract.pmtiles> <boundary.geojson> [output directory]';
const DEFAULT_OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../district-map');

// npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
const paths = process.argv.slice(2).map((value) => path.resolve(process.env.INIT_CWD ?? '', value));
const [extractPath, boundaryPath, outputDirectory = DEFAULT_OUTPUT_DIRECTORY] = paths;

try {
  if (paths.length < 2 || paths.length > 3) throw new MapBuildError(USAGE);
  const { byteCount } = await buildMapFromFiles({ extractPath, boundaryPath, outputDirectory });
  console.log(`Wrote ${Math.round(byteCount / 1000)} kB to ${outputDirectory}`);
} catch (error) {
  if (!(error instanceof MapBuildError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
