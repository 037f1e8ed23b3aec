import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, versionSchema } from './common-schemas.js';
import { STAFF_ROLES } from './staff-roles.js';

export const MIN_PASSWORD_LENGTH = 12;
export const SIGN_IN_LOCK_MINUTES = 15;
// Long enough for a link handed over on Friday to be opened on Monday.
export const SETUP_LINK_LIFETIME_HOURS = 72;

const emailSchema = z.string().trim().toLowerCase().max(200).check(z.email());
const passwordSchema = z.string().min(1).max(200);
// Authenticator apps show the code as two groups of three digits.
const totpCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{3}\s?\d{3}$/, 'invalid_totp_format');

export const staffSignInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  code: totpCodeSchema,
});

export const staffSetupSchema = z.object({
  token: z.string().min(1).max(100),
  password: passwordSchema.min(MIN_PASSWORD_LENGTH),
  code: totpCodeSchema,
});

export const staffAccountInputSchema = z.object({
  email: emailSchema,
  displayName: createTextSchema(100),
  roles: z.array(z.enum(STAFF_ROLES)).min(1, 'role_required').max(STAFF_ROLES.length),
  isActive: z.boolean().optional(),
  version: versionSchema.optional(),
});

export const staffIdentitySchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  roles: z.array(z.enum(STAFF_ROLES)),
});

export const staffAccountSchema = staffIdentitySchema.extend({
  isActive: z.boolean(),
  isSetUp: z.boolean(),
  lastSignInAt: instantSchema.nullable(),
  version: versionSchema,
});
