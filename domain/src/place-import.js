import { z } from 'zod';
import { placeCategorySchema, placeSchema } from './places.js';

/** Indexed by weekday, where 0 is Sunday. */
export const WEEKDAY_FIELDS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

/** The field of a column that covers `weekday` together with other days. */
export const getDayGroupField = (weekday) => (weekday % 6 === 0 ? 'weekend' : 'workdays');

/** The template's columns, in order. */
export const TEMPLATE_TITLES = {
  name: 'Név',
  category: 'Kategória',
  address: 'Cím',
  lat: 'Szélesség',
  lon: 'Hosszúság',
  phone: 'Telefon',
  web: 'Web',
  hours: 'Nyitvatartás',
};

/** The category names that staff see and type. */
export const CATEGORY_NAMES = {
  sight: 'látnivaló',
  food: 'étel-ital',
  shop: 'üzlet',
  institution: 'intézmény',
};

/** Everything that a column can be mapped to. */
const IMPORT_FIELDS = [
  ...Object.keys(TEMPLATE_TITLES),
  'postcode',
  'settlement',
  'houseNumber',
  ...WEEKDAY_FIELDS,
  'workdays',
  'weekend',
];

export const MAX_IMPORT_COLUMNS = 200;

const ENCODINGS = ['utf-8', 'windows-1250', 'iso-8859-2', 'utf-16le'];

/** The standard name for a label such as `CP1250` or `utf8`. */
function getEncodingName(label) {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    return label;
  }
}

const hasDistinctFields = (fields) =>
  fields.every((field, index) => !field || fields.indexOf(field) === index);

export const importOptionsSchema = z.object({
  dryRun: z.stringbool().default(false),
  encoding: z.string().overwrite(getEncodingName).pipe(z.enum(ENCODINGS)).default('utf-8'),
  defaultCategory: placeCategorySchema.optional(),
  // Staff's statement that an address with no postcode or settlement is in the district.
  assumeDistrict: z.stringbool().default(false),
  sheetName: z.string().max(100).optional(),
  // The field of each column, in order and empty for a skipped one: `settlement,,name`.
  columns: z
    .string()
    .transform((list) => list.split(','))
    .pipe(
      z
        .array(z.enum([...IMPORT_FIELDS, '']))
        .max(MAX_IMPORT_COLUMNS)
        .refine(hasDistinctFields, 'duplicate_column_field'),
    )
    .optional(),
});

/** `rowNumber` is the spreadsheet's, or an Overpass element's position; `null` means the file. */
const rowMessageSchema = z.object({
  rowNumber: z.int().nullable(),
  name: z.string(),
  code: z.string(),
  value: z.string(),
});

const previewRowSchema = placeSchema.omit({ id: true, photos: true }).extend({
  rowNumber: z.int(),
  action: z.enum(['create', 'update', 'none']),
  isPositionApproximate: z.boolean(),
});

const tableLayoutSchema = z.object({
  sheetNames: z.array(z.string()),
  sheetName: z.string(),
  headerRowNumber: z.int(),
  columns: z.array(z.object({ title: z.string(), sample: z.string(), field: z.string() })),
});

export const importResultSchema = z.object({
  createdCount: z.int(),
  // The rows that match a stored place. `unchangedCount` of them hold nothing new.
  updatedCount: z.int(),
  unchangedCount: z.int(),
  rejectedRows: z.array(rowMessageSchema),
  warnings: z.array(rowMessageSchema),
  previewRows: z.array(previewRowSchema),
  table: tableLayoutSchema.nullable(),
});
