import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  versionSchema,
} from './common-schemas.js';

export const PLACE_CATEGORIES = ['sight', 'food', 'shop', 'institution'];
export const MAX_PLACE_NAME_LENGTH = 200;
export const MAX_PLACE_ADDRESS_LENGTH = 300;
export const MAX_PLACE_PHOTO_COUNT = 8;
export const MAX_INTERVAL_COUNT = 70;

export const placeCategorySchema = z.enum(PLACE_CATEGORIES);

export const phoneSchema = z
  .string()
  .trim()
  .regex(/^\(?\+?[\d\s()/.–-]{2,38}\d$/, 'invalid_phone');

/** An HTTP or HTTPS address. People leave the scheme out, so `example.hu` is accepted too. */
export const websiteSchema = z
  .string()
  .trim()
  .max(2000)
  // An e-mail address would otherwise pass as a URL with a user name.
  .regex(/^(?!(?:https?:\/\/)?[^/]*@)/i, 'invalid_web')
  .overwrite((address) => (/^[a-z][a-z\d+-]*:/i.test(address) ? address : `https://${address}`))
  .pipe(z.url({ protocol: /^https?$/, hostname: /\.[^.]{2,}$/, error: 'invalid_web' }));

const intervalInputSchema = z.object({
  weekday: z.int().min(0).max(6),
  open: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time'),
  close: z
    .string()
    .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'invalid_time')
    .overwrite((time) => (time === '24:00' ? '00:00' : time)),
});

const allowBlank = (schema) =>
  z
    .string()
    .trim()
    .nullish()
    .transform((text) => text || null)
    .pipe(schema.nullable());

export const placeInputSchema = z.object({
  name: createTextSchema(MAX_PLACE_NAME_LENGTH),
  category: placeCategorySchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  address: z.string().trim().max(MAX_PLACE_ADDRESS_LENGTH).default(''),
  phone: allowBlank(phoneSchema),
  web: allowBlank(websiteSchema),
  hours: z.array(intervalInputSchema).max(MAX_INTERVAL_COUNT).default([]),
  photos: z.array(z.string().min(1).max(2000)).max(MAX_PLACE_PHOTO_COUNT).default([]),
});

export const placeSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: placeCategorySchema,
  lat: z.number(),
  lon: z.number(),
  // Empty for a place that has none, such as a park.
  address: z.string(),
  phone: z.string().nullable(),
  web: z.string().nullable(),
  // Empty when the hours are unknown.
  hours: z.array(z.object({ weekday: z.number(), open: z.string(), close: z.string() })),
  photos: z.array(z.string()),
});

export const placeListSchema = createListSchema(placeSchema);

export const staffPlaceSchema = placeSchema.extend({
  isPositionApproximate: z.boolean(),
  osmId: z.string().nullable(),
  editedFields: z.array(z.string()),
  version: versionSchema,
});
