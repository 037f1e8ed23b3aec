import { normalizeSearchText } from '@kapualj/domain/search-text';
import { joinConditions, sql } from '../database/sql.js';
import { convertHtmlToText } from '../html/plain-text.js';

const TRIGRAM_LENGTH = 3;

const splitWords = (text) => normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** The distinct words of an item, normalised, each after a space. */
export const createSearchText = ({ title, body }) =>
  ['', ...new Set(splitWords(`${title} ${convertHtmlToText(body)}`))].join(' ');

/**
 * Matches items that contain every word of `query`, also inside a compound. A word that is too short
 * for a trigram must start a word, because only then can the index find it.
 */
export function buildNewsSearchCondition(query) {
  const patterns = splitWords(query).map(
    (word) => `%${word.length < TRIGRAM_LENGTH ? ' ' : ''}${word}%`,
  );
  if (patterns.length === 0) return sql`false`;
  return joinConditions(patterns.map((pattern) => sql`search_text LIKE ${pattern}`));
}
