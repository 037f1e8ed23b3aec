// The format of the archive that map:build writes; docs/map.md describes it.

export const ARCHIVE_FILE_NAME = 'map.zip';
export const DISTRICT_FILE_NAME = 'district.json';
export const STREETS_FILE_NAME = 'streets.json';

/** At zoom z the world is `TILE_SIZE * 2 ** z` points wide. */
export const TILE_SIZE = 512;
export const TILE_EXTENT = 4096;
export const MIN_TILE_ZOOM = 10;
export const MAX_TILE_ZOOM = 15;
export const MAX_LABEL_LEVEL = 18;

export const ATTRIBUTION_URL = 'https://www.openstreetmap.org/copyright';

export const getTileFileName = ({ z, x, y }) => `tiles/${z}/${x}/${y}.mvt`;

/** The tile layer whose labels do not collide at any zoom that rounds to `level`. */
export const getLabelLayerName = (level) => `labels${Math.min(level, MAX_LABEL_LEVEL)}`;
