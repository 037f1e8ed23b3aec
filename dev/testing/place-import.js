import { TEMPLATE_TITLES } from '@kapualj/domain/place-import';
import { sql } from '@kapualj/server/database/sql';

export const TEMPLATE_HEADER = Object.values(TEMPLATE_TITLES);

/** Joins `rows` without quoting, so that a test decides every character. */
export const joinCsv = (rows, delimiter = ';', lineEnd = '\n') =>
  rows.map((row) => row.join(delimiter) + lineEnd).join('');

/** Uploads `content` to `POST /staff/places/import`. Options other than `fileName` are the query. */
export function postImport(staffClient, content, { fileName = 'helyek.csv', ...query } = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]), fileName);
  return staffClient.post(`/staff/places/import?${new URLSearchParams(query)}`, form);
}

export const setDistrictIdentity = (database, name, number) =>
  database.execute(sql`UPDATE district_settings SET content = content || ${{ name, number }}`);

export async function deleteAllPlaces({ database, responseCache }) {
  await database.execute(sql`DELETE FROM places`);
  await responseCache.invalidate(['places']);
}

/** `[rowNumber, code]` for each rejected row or warning. */
export const listCodes = (messages) => messages.map(({ rowNumber, code }) => [rowNumber, code]);
