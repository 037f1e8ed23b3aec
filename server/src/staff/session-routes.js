import { staffIdentitySchema, staffSetupSchema, staffSignInSchema } from '@kapualj/domain/staff';
import { STAFF_ROLES } from '@kapualj/domain/staff-roles';
import { z } from 'zod';
import { completeSetup, getAccountBySetupToken, signInStaff } from './sign-in.js';
import {
  STAFF_COOKIE_NAME,
  assertSameSiteRequest,
  deleteStaffSession,
  getCookieOptions,
} from './staff-sessions.js';
import { getTotpUri } from './totp.js';

const identityResponse = { 200: staffIdentitySchema };

const setupDetailsSchema = staffIdentitySchema
  .pick({ email: true, displayName: true })
  .extend({ totpSecret: z.string(), totpUri: z.string() });

/** These are outside `/staff`, where every route needs a session. */
export function registerStaffSignInRoutes(app, context) {
  const config = { access: 'public' };
  app.addHook('preHandler', async (request) => assertSameSiteRequest(request));

  function setSessionCookie(reply, { account, token }) {
    reply.setCookie(STAFF_COOKIE_NAME, token, getCookieOptions(context.settings));
    return account;
  }

  app.post(
    '/auth/staff/sign-in',
    { config, schema: { body: staffSignInSchema, response: identityResponse } },
    async ({ body, ip }, reply) => setSessionCookie(reply, await signInStaff(context, body, ip)),
  );

  // A POST keeps the token out of access logs.
  app.post(
    '/auth/staff/setup-details',
    {
      config,
      schema: {
        body: staffSetupSchema.pick({ token: true }),
        response: { 200: setupDetailsSchema },
      },
    },
    async ({ body }) => {
      const account = await getAccountBySetupToken(context, body.token);
      return { ...account, totpUri: getTotpUri(account.totpSecret, account.email) };
    },
  );

  app.post(
    '/auth/staff/setup',
    { config, schema: { body: staffSetupSchema, response: identityResponse } },
    async ({ body }, reply) => setSessionCookie(reply, await completeSetup(context, body)),
  );
}

export function registerSessionStaffRoutes(app, context) {
  const config = { roles: STAFF_ROLES, invalidates: [] };

  app.get('/session', { config, schema: { response: identityResponse } }, ({ staff }) => staff);

  app.delete('/session', { config }, async (request, reply) => {
    await deleteStaffSession(context, request);
    return reply
      .clearCookie(STAFF_COOKIE_NAME, getCookieOptions(context.settings))
      .code(204)
      .send();
  });
}
