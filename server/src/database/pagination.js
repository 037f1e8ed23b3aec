import { idSchema, instantSchema } from '@kapualj/domain/common-schemas';
import { z } from 'zod';
import { createFieldError } from '../http/api-error.js';

/** The key of a list that is ordered by an instant and then by id. */
const instantKeySchema = z.tuple([instantSchema, idSchema]);

/** The key of a list that is ordered by a text, in which PostgreSQL allows no NUL, and then by id. */
export const textKeySchema = z.tuple([z.string().refine((text) => !text.includes('\0')), idSchema]);

/** The sort key inside `cursor`, or `null` on the first page. */
export function decodeCursor(cursor, keySchema = instantKeySchema) {
  if (!cursor) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'expected the nextCursor of an earlier page');
  }
}

/** Makes `{items, nextCursor}` from the result of a query with `LIMIT limit + 1`. */
export function createPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url')
      : null;
  return { items, nextCursor };
}
