import { MAX_IMPORT_ROWS } from '@kapualj/domain/limits';
import { ApiError } from '../http/api-error.js';

/** A table's header is among this many of its first rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** An error that refuses the whole file. */
export const createFileError = (code, detail, extensions) =>
  new ApiError(400, code, `file: ${detail}`, extensions);

export const createLimitError = (code, limit) =>
  new ApiError(413, code, `file: exceeds the limit of ${limit}`);

export function assertRowCount(rowCount) {
  if (rowCount > MAX_IMPORT_ROWS)
    throw createLimitError('too_many_rows', `${MAX_IMPORT_ROWS} rows`);
}
