import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, topicIdSchema } from './common-schemas.js';
import { notificationPreferencesSchema } from './notifications.js';

export const SIGN_IN_PROVIDERS = ['google', 'apple'];
export const THEMES = ['system', 'light', 'dark'];
export const MAX_TOPIC_COUNT = 50;

export const providerSchema = z.enum(SIGN_IN_PROVIDERS);
export const displayNameSchema = createTextSchema(100);

export const userSchema = z.object({
  id: idSchema,
  authId: z.string(),
  // Either is empty when the provider withholds it.
  displayName: z.string(),
  email: z.string(),
  topics: z.array(z.string()),
  theme: z.enum(THEMES),
  dataSaver: z.boolean(),
  notificationPreferences: notificationPreferencesSchema,
  createdAt: instantSchema,
});

export const profileUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    topics: z.array(topicIdSchema).max(MAX_TOPIC_COUNT),
    theme: z.enum(THEMES),
    dataSaver: z.boolean(),
    notificationPreferences: notificationPreferencesSchema.partial(),
  })
  .partial();

export const socialSignInSchema = z.object({
  provider: providerSchema,
  idToken: z.string().min(1).max(8000),
  nonce: z.string().min(1).max(200),
  // Apple sends the name once, outside the token.
  displayName: displayNameSchema.optional(),
  // Native Apple sign-in only: exchanged for the grant that account deletion revokes.
  authorizationCode: z.string().min(1).max(2000).optional(),
});

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

export const signInResultSchema = sessionSchema.extend({ isNewUser: z.boolean() });
