import { z } from 'zod';
import { HOUR_MS } from './budapest-time.js';
import { calendarDateSchema, instantSchema } from './common-schemas.js';

export const CURRENCIES = ['EUR', 'USD', 'CHF'];

export const WEATHER_CODES = [
  'clear_day',
  'clear_night',
  'partly_cloudy_day',
  'partly_cloudy_night',
  'cloudy',
  'fog',
  'rain',
  'sleet',
  'snow',
  'thunder',
];

// The server refreshes weather and rates at least hourly, so an older value has missed a refresh.
const STALE_AFTER_MS = 2 * HOUR_MS;

/** Whether a value that the server fetched at `fetchedAt` is to be shown with its age. */
export const isDailyValueStale = (fetchedAt, now) => now - new Date(fetchedAt) > STALE_AFTER_MS;

/** `weather` is `null`, and `rates` empty, while the feature is off or has never been fetched. */
export const dailyInfoSchema = z.object({
  date: calendarDateSchema,
  weather: z
    .object({
      tempC: z.number(),
      minC: z.number(),
      maxC: z.number(),
      code: z.string(),
      fetchedAt: instantSchema,
    })
    .nullable(),
  nameDays: z.array(z.string()),
  rates: z.array(z.object({ currency: z.string(), huf: z.number() })),
  // The banking day of `rates`. Weekends and holidays have none of their own.
  ratesDate: calendarDateSchema.nullable(),
  ratesFetchedAt: instantSchema.nullable(),
  fetchedAt: instantSchema,
});
