import { getSearchTerms } from '@kapualj/domain/search-text';
import sql, { join, raw } from 'sql-template-tag';

export { join, raw, sql };

const toColumn = (key) => raw(`"${key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`);

const getDefinedEntries = (row) => Object.entries(row).filter(([, value]) => value !== undefined);

/** `(columns) VALUES (values)` for the camelCase keys of `row`. Keys must not come from a client. */
export function buildInsertValues(row) {
  const entries = getDefinedEntries(row);
  return sql`(${join(entries.map(([key]) => toColumn(key)))})
    VALUES (${join(entries.map(([, value]) => value))})`;
}

/** `column = value, ...` for the camelCase keys of `row`. Keys must not come from a client. */
export const buildAssignments = (row) =>
  join(getDefinedEntries(row).map(([key, value]) => sql`${toColumn(key)} = ${value}`));

/** Joins conditions with AND, skipping falsy entries. */
export const joinConditions = (conditions) =>
  join([sql`true`, ...conditions.filter(Boolean).map((condition) => sql`(${condition})`)], ' AND ');

/** Matches rows whose `normalize_search_text` column contains every word of `query`. */
export const buildSearchCondition = (column, query = '') =>
  joinConditions(
    getSearchTerms(query).map(
      (term) => sql`${column} LIKE ${`%${term.replace(/[\\%_]/g, '\\$&')}%`}`,
    ),
  );
