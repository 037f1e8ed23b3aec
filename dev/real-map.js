import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { DISTRICT_FILE_NAME } from '@kapualj/domain/map-format';

const resolveProjectPath = (relativePath) =>
  fileURLToPath(new URL(`../${relativePath}`, import.meta.url));

/** Builds district VIII once per version of its inputs and of the pipeline. Returns its MAP_DIR. */
export async function buildRealMap(realDataDirectory) {
  const extractPath = path.join(realDataDirectory, 'map/budapest-inner.pmtiles');
  const boundaryPath = path.join(realDataDirectory, 'district-8/boundary.geojson');
  const pipelineDirectory = resolveProjectPath('scripts/map');
  const pipelinePaths = (await readdir(pipelineDirectory)).map((name) =>
    path.join(pipelineDirectory, name),
  );
  const hash = createHash('sha256');
  for (const inputPath of [extractPath, boundaryPath, ...pipelinePaths]) {
    hash.update(String((await stat(inputPath)).mtimeMs));
  }
  const outputDirectory = resolveProjectPath(`.cache/real-map/${hash.digest('hex').slice(0, 12)}`);
  if (!existsSync(path.join(outputDirectory, DISTRICT_FILE_NAME))) {
    const { buildMapFromFiles } = await import('../scripts/map/build-district-map.js');
    await buildMapFromFiles({ extractPath, boundaryPath, outputDirectory });
  }
  return outputDirectory;
}
