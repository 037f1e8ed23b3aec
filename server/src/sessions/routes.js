import {
  refreshTokenBodySchema,
  sessionSchema,
  signInResultSchema,
  socialSignInSchema,
} from '@kapualj/domain/users';
import { getUser } from '../profile/user-store.js';
import { endSession, rotateSession } from './session-store.js';
import { signInWithIdToken } from './sign-in.js';

export function registerSessionRoutes(app, context) {
  const config = { access: 'public' };

  app.post(
    '/auth/social',
    { config, schema: { body: socialSignInSchema, response: { 200: signInResultSchema } } },
    ({ body }) => signInWithIdToken(context, body),
  );

  app.post(
    '/auth/refresh',
    { config, schema: { body: refreshTokenBodySchema, response: { 200: sessionSchema } } },
    async ({ body }) => {
      const { userId, ...tokens } = await rotateSession(context, body.refreshToken);
      return { ...tokens, user: await getUser(context, userId) };
    },
  );

  app.post(
    '/auth/logout',
    { config, schema: { body: refreshTokenBodySchema } },
    async ({ body }, reply) => {
      await endSession(context, body.refreshToken);
      return reply.code(204).send();
    },
  );
}
