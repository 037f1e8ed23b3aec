import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../settings.js';

/** Reads `{boundary, center, bounds}` from the output of `npm run map:build`. */
export async function loadDistrictMap(mapDirectory) {
  try {
    return JSON.parse(await readFile(path.join(mapDirectory, 'district.json'), 'utf8'));
  } catch (error) {
    throw new StartupError(`MAP_DIR does not hold the output of map:build: ${error.message}`);
  }
}
