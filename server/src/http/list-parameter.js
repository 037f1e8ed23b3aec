import { z } from 'zod';

/** A query parameter that holds up to `maxCount` comma-separated values of `itemSchema`. */
export const createListParameterSchema = (itemSchema, maxCount) =>
  z
    .string()
    .transform((text) => [...new Set(text.match(/[^,\s]+/g))].sort())
    .pipe(z.array(itemSchema).max(maxCount));
