import { z } from 'zod';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema } from './common-schemas.js';

export const REPORT_CATEGORY_LABELS = {
  road: 'Út, járda',
  lighting: 'Közvilágítás',
  waste: 'Hulladék',
  greenery: 'Zöldterület',
  other: 'Egyéb',
};
export const REPORT_STATUS_LABELS = {
  submitted: 'Beküldve',
  accepted: 'Befogadva',
  in_progress: 'Folyamatban',
  resolved: 'Megoldva',
  rejected: 'Elutasítva',
};
export const REPORT_CATEGORIES = Object.keys(REPORT_CATEGORY_LABELS);
const REPORT_STATUSES = Object.keys(REPORT_STATUS_LABELS);

export const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_SIZE_PX = 1600;
export const MAX_PHOTO_BYTES = 500_000;
export const MAX_REPORTS_PER_DAY = 30;

/** JPEG settings to try in turn until a photo fits MAX_PHOTO_BYTES. Pure noise fits the last. */
export const PHOTO_ENCODING_STEPS = [
  { sizePx: MAX_PHOTO_SIZE_PX, quality: 75 },
  { sizePx: MAX_PHOTO_SIZE_PX, quality: 55 },
  { sizePx: 1200, quality: 50 },
  { sizePx: 800, quality: 45 },
];

export const isReportOpen = (status) => status !== 'resolved' && status !== 'rejected';

/** The statuses to which staff can move a report that is in `status`. */
export const getNextStatuses = (status) =>
  REPORT_STATUSES.filter((nextStatus) => nextStatus !== status && nextStatus !== 'submitted');

/** Whether the reporter can say that the fault is still there. */
export const canReopenReport = (status) => status === 'resolved';

/** A resident who has denied camera or gallery access can go on without a photo in `other` only. */
export const isPhotoAccessRequired = ({ category, photoCount, isAccessDenied }) =>
  isAccessDenied && photoCount === 0 && category !== 'other';

const countCharacters = (text) => [...text].length;

// Multipart encoders turn each line break into CRLF, which must not count as two characters.
const descriptionSchema = z
  .string()
  .overwrite((text) => text.replace(/\r\n?/g, '\n').normalize().trim())
  .refine((text) => countCharacters(text) >= MIN_DESCRIPTION_LENGTH, 'description_too_short')
  .refine((text) => countCharacters(text) <= MAX_DESCRIPTION_LENGTH, 'description_too_long');

export const reportCategorySchema = z.enum(REPORT_CATEGORIES);
export const reportStatusSchema = z.enum(REPORT_STATUSES);
export const reportNoteSchema = z.string().trim().max(MAX_NOTE_LENGTH);

export const reportInputSchema = z.object({
  category: reportCategorySchema,
  description: descriptionSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  address: z.string().trim().max(MAX_ADDRESS_LENGTH).nullish(),
});

export const reopenInputSchema = z.object({ note: reportNoteSchema.nullish() });

/** All that a resident may know about a report that someone else filed. */
export const reportSummarySchema = z.object({
  id: idSchema,
  category: reportCategorySchema,
  status: reportStatusSchema,
  lat: z.number(),
  lon: z.number(),
  createdAt: instantSchema,
});

const relationSchema = z.enum(['reporter', 'follower']);

export const nearbyReportSchema = reportSummarySchema.extend({
  relation: relationSchema.optional(),
});

/** A `submitted` entry after the first one is the reporter saying that the fault is still there. */
export const statusEntrySchema = z.object({
  status: reportStatusSchema,
  at: instantSchema,
  note: z.string().nullable(),
});

/** What only the reporter and staff can read. */
export const privateReportFieldsSchema = z.object({
  userId: idSchema.nullable(),
  referenceNumber: z.string(),
  description: z.string(),
  address: z.string().nullable(),
  photos: z.array(z.string()),
});

export const reportSchema = reportSummarySchema.extend({
  ...privateReportFieldsSchema.partial().shape,
  relation: relationSchema,
  statusHistory: z.array(statusEntrySchema),
});
