import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  searchQuerySchema,
  versionSchema,
} from './common-schemas.js';
import {
  MAX_NOTE_LENGTH,
  privateReportFieldsSchema,
  reportCategorySchema,
  reportNoteSchema,
  reportStatusSchema,
  reportSummarySchema,
  statusEntrySchema,
} from './reports.js';

/** The ages in days at which an open report moves to the dashboard's next age group. */
export const AGE_GROUP_THRESHOLDS_DAYS = [3, 7, 30];
export const RESOLUTION_PERIOD_DAYS = 90;

export const reportFilterSchema = z.object({
  q: searchQuerySchema.optional(),
  // `open` is the work queue: every report that is neither closed nor merged into another.
  status: z.enum([...reportStatusSchema.options, 'open']).optional(),
  category: reportCategorySchema.optional(),
  minAgeDays: z.coerce.number().int().min(0).max(36_500).optional(),
  assigneeId: z.union([idSchema, z.literal('none')]).optional(),
});

export const statusChangeSchema = z
  .object({ status: reportStatusSchema.exclude(['submitted']), note: reportNoteSchema.nullish() })
  .refine(({ status, note }) => status !== 'rejected' || Boolean(note), {
    path: ['note'],
    message: 'rejection_note_required',
  });

export const internalNoteInputSchema = z.object({ text: createTextSchema(2000) });

export const replyInputSchema = z.object({
  title: createTextSchema(80),
  text: createTextSchema(MAX_NOTE_LENGTH),
  version: versionSchema.optional(),
});

export const replySchema = replyInputSchema.extend({ id: idSchema, version: versionSchema });

export const staffReportRowSchema = reportSummarySchema.extend({
  ...privateReportFieldsSchema.shape,
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  mergedIntoId: idSchema.nullable(),
  followerCount: z.int(),
  isReopened: z.boolean(),
  closedAt: instantSchema.nullable(),
});

const relatedReportSchema = reportSummarySchema.extend(
  privateReportFieldsSchema.pick({ referenceNumber: true, description: true }).shape,
);

export const staffReportSchema = staffReportRowSchema.extend({
  reporter: z.object({ displayName: z.string(), email: z.string() }).nullable(),
  statusHistory: z.array(statusEntrySchema.extend({ authorName: z.string().nullable() })),
  internalNotes: z.array(
    z.object({ id: z.int(), text: z.string(), authorName: z.string(), createdAt: instantSchema }),
  ),
  mergedInto: relatedReportSchema.nullable(),
  duplicates: z.array(relatedReportSchema),
  nearbyReports: z.array(relatedReportSchema),
});

export const reportStatisticsSchema = z.object({
  categories: z.array(
    z.object({
      category: reportCategorySchema,
      // One count per age group, youngest first.
      openCounts: z.array(z.int()),
      resolvedCount: z.int(),
      medianResolutionHours: z.number().nullable(),
    }),
  ),
});
