const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = MEGABYTE;
export const MAX_IMAGE_BYTES = 15 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_PAGE_SIZE = 100;
