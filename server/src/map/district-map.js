import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  ARCHIVE_FILE_NAME,
  DISTRICT_FILE_NAME,
  STREETS_FILE_NAME,
} from '@kapualj/domain/map-format';
import { strFromU8, unzipSync } from 'fflate';
import { StartupError } from '../settings.js';

/**
 * Reads the output of `npm run map:build` as `{boundary, center, bounds, streets, files}`. `files`
 * maps the name of the archive, and of each file in it, to its bytes.
 */
export async function loadDistrictMap(mapDirectory) {
  try {
    const archive = await readFile(path.join(mapDirectory, ARCHIVE_FILE_NAME));
    const files = new Map([...Object.entries(unzipSync(archive)), [ARCHIVE_FILE_NAME, archive]]);
    const parseFile = (name) => JSON.parse(strFromU8(files.get(name)));
    return { ...parseFile(DISTRICT_FILE_NAME), streets: parseFile(STREETS_FILE_NAME), files };
  } catch (error) {
    throw new StartupError(`MAP_DIR does not hold the output of map:build: ${error.message}`);
  }
}
