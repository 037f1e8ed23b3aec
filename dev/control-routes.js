import { STAFF_ROLES } from '@kapualj/domain/staff-roles';
import { providerSchema } from '@kapualj/domain/users';
import { z } from 'zod';
import { advanceClock } from './due-jobs.js';
import { createStaffHeaders } from './staff-headers.js';
import { generateTotpCode } from './staff-logins.js';

const idTokenRequestSchema = z.object({
  provider: providerSchema,
  subject: z.string().min(1),
  nonce: z.string(),
});

/** The test controls that need the server. `getContext` returns its context once it has started. */
export function registerControlRoutes(app, mocks, getContext) {
  app.post('/id-tokens', async ({ body }) => {
    const { provider, ...claims } = idTokenRequestSchema.parse(body);
    return { idToken: await mocks[provider].createIdToken(claims) };
  });

  app.post('/staff-sessions', async ({ body }) => {
    const { role } = z.object({ role: z.enum(STAFF_ROLES) }).parse(body);
    return { headers: (await createStaffHeaders(getContext(), [role])).headers };
  });

  app.get('/staff-code', async () => generateTotpCode(getContext().clock));

  app.post('/clock', async ({ body }) => {
    const { advanceMinutes } = z.object({ advanceMinutes: z.number().nonnegative() }).parse(body);
    await advanceClock(getContext(), advanceMinutes);
    return { now: getContext().clock.now() };
  });

  app.post('/faults', async ({ body }, reply) => {
    const { service } = z.object({ service: z.enum(Object.keys(mocks)) }).parse(body);
    mocks[service].addFault(body);
    return reply.code(204).send();
  });

  app.delete('/faults', async (request, reply) => {
    for (const mock of Object.values(mocks)) mock.clearFaults();
    return reply.code(204).send();
  });
}
