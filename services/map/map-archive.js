import { STREETS_FILE_NAME } from '@kapualj/domain/map-format';
import { loadOnce } from './load-once';

/** The archive that map:build wrote. `readFile` gives undefined for a file that it lacks. */
export const loadMapArchive = loadOnce(async (mapTiles) => {
  // Required here so that it is not evaluated at start-up.
  const { strFromU8, unzipSync } = require('fflate');
  const bytes = await mapTiles.readArchive();
  const readFile = (fileName) =>
    unzipSync(bytes, { filter: ({ name }) => name === fileName })[fileName];
  return { readFile, readJson: (fileName) => JSON.parse(strFromU8(readFile(fileName))) };
});

export const loadStreets = loadOnce(async (mapTiles) =>
  (await loadMapArchive(mapTiles)).readJson(STREETS_FILE_NAME),
);
