import { z } from 'zod';
import { createTextSchema, httpsUrlSchema, positionSchema } from './common-schemas.js';
import { boundarySchema } from './geo.js';

const LINK_NAMES = [
  'parking',
  'transitTicket',
  'vignette',
  'eAdministration',
  'appStore',
  'playStore',
];
export const LEGAL_PAGE_NAMES = ['privacy', 'terms', 'accessibility'];

/** Staff can switch these off. One that needs a gateway is also off while that is not configured. */
export const FEATURE_NAMES = ['ticketSales', 'reports', 'surveys', 'transport', 'weather', 'rates'];

const createKeyedSchema = (names, valueSchema) =>
  z.object(Object.fromEntries(names.map((name) => [name, valueSchema])));

const contactsSchema = z.object({
  address: createTextSchema(200).nullable(),
  phone: createTextSchema(50).nullable(),
  email: z.email().max(200).nullable(),
  web: httpsUrlSchema.nullable(),
});
const linksSchema = createKeyedSchema(LINK_NAMES, httpsUrlSchema.nullable());
const featuresSchema = createKeyedSchema(FEATURE_NAMES, z.boolean());

/** What staff edit on the settings page. `legalPages` holds HTML. */
export const districtSettingsSchema = z.object({
  name: createTextSchema(80),
  // The Budapest district number, which identifies the district's postcodes in imported files.
  number: z.int().min(1).max(23).nullable(),
  contacts: contactsSchema,
  links: linksSchema,
  features: featuresSchema,
  minimumAppVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'invalid_version'),
  legalPages: createKeyedSchema(LEGAL_PAGE_NAMES, z.string().max(200_000)),
});

export const configSchema = z.object({
  district: z.object({
    name: z.string(),
    center: positionSchema,
    boundary: boundarySchema,
    contacts: contactsSchema,
  }),
  links: linksSchema,
  features: featuresSchema,
  signInProviders: z.array(z.string()),
  signInReturnUrl: z.string(),
  isPaymentAvailable: z.boolean(),
  isPushAvailable: z.boolean(),
  minimumAppVersion: z.string(),
});

export const legalPageSchema = z.object({ body: z.string() });
