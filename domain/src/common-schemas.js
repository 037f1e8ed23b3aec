import { z } from 'zod';
import { MAX_PAGE_SIZE } from './limits.js';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const topicIdSchema = z.string().regex(/^[a-z0-9_-]{1,60}$/);

const normalizeInstant = (text) => (/\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString());

/** An ISO 8601 instant with any offset, normalised to UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(normalizeInstant)
  .regex(/^2[01]/, 'year_out_of_range');

/** A Budapest calendar day, such as `2027-03-28`. */
export const calendarDateSchema = z.iso.date().regex(/^2[01]/, 'year_out_of_range');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

export const httpsUrlSchema = z.url({ protocol: /^https$/ }).max(2000);

/** The counter that optimistic locking compares when staff save a record. */
export const versionSchema = z.int32().positive();

export const searchQuerySchema = z.string().trim().max(200);

// Tabs and line breaks are text, and the server refuses NUL.
const CONTROL_CHARACTERS = /[\x01-\x08\v\f\x0e-\x1f\x7f-\x9f]+/g;

/** Trimmed text of 1 to `maxLength` characters, with a space for pasted control characters. */
export const createTextSchema = (maxLength) =>
  z
    .string()
    .overwrite((text) => text.replace(CONTROL_CHARACTERS, ' '))
    .trim()
    .min(1)
    .max(maxLength);

export const createListSchema = (itemSchema) =>
  z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });

export const createPageQuerySchema = (defaultLimit = 25) =>
  z.object({
    cursor: z.string().max(1000).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(defaultLimit),
  });

/** RFC 9457 problem details. Clients map `code` to Hungarian text. */
export const problemSchema = z.looseObject({
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});
