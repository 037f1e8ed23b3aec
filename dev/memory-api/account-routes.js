import { randomUUID } from 'node:crypto';
import { DEFAULT_NOTIFICATION_PREFERENCES } from '@kapualj/domain/notifications';
import {
  profileUpdateSchema,
  refreshTokenBodySchema,
  socialSignInSchema,
} from '@kapualj/domain/users';
import { hashToken } from '@kapualj/server/crypto/tokens';
import { ApiError } from '@kapualj/server/http/api-error';
import { RESIDENT_ACCESS, createList } from './records.js';

/** One token serves as a session's access and refresh token, and it does not expire. */
export function registerAccountRoutes(app, { state: { sessionsByToken }, gateways, clock }) {
  const accountsByAuthId = new Map();
  const tokenOptions = { schema: { body: refreshTokenBodySchema } };

  const createAccount = (authId, { displayName, email }) => ({
    user: {
      id: randomUUID(),
      authId,
      displayName: displayName ?? '',
      email: email ?? '',
      topics: [],
      theme: 'system',
      dataSaver: false,
      notificationPreferences: DEFAULT_NOTIFICATION_PREFERENCES,
      createdAt: clock.now(),
    },
    tickets: [],
    reports: [],
    answeredSurveyIds: [],
  });

  function getSession(token) {
    if (!sessionsByToken.has(token))
      throw new ApiError(401, 'session_expired', 'refreshToken is unknown');
    return { accessToken: token, refreshToken: token, user: sessionsByToken.get(token).user };
  }

  app.post('/auth/social', { schema: { body: socialSignInSchema } }, async ({ body }) => {
    const claims = await gateways[body.provider].verifyIdToken(body.idToken, clock.now());
    if (claims?.nonce !== hashToken(body.nonce).toString('hex')) {
      throw new ApiError(401, 'invalid_id_token', 'idToken is invalid or for another nonce');
    }
    const authId = `${body.provider}:${claims.subject}`;
    const isNewUser = !accountsByAuthId.has(authId);
    if (isNewUser) accountsByAuthId.set(authId, createAccount(authId, claims));
    const token = randomUUID();
    sessionsByToken.set(token, accountsByAuthId.get(authId));
    return { ...getSession(token), isNewUser };
  });
  app.post('/auth/refresh', tokenOptions, async ({ body }) => getSession(body.refreshToken));
  app.post('/auth/logout', tokenOptions, ({ body }, reply) => {
    sessionsByToken.delete(body.refreshToken);
    reply.code(204).send();
  });

  app.get('/me', RESIDENT_ACCESS, async ({ session }) => session.user);
  app.get('/me/export', RESIDENT_ACCESS, async ({ session }) => session);
  app.get('/me/notifications', RESIDENT_ACCESS, async () => ({
    ...createList([]),
    unreadCount: 0,
  }));
  app.patch(
    '/me',
    { ...RESIDENT_ACCESS, schema: { body: profileUpdateSchema } },
    async ({ session: { user }, body }) =>
      Object.assign(user, body, {
        notificationPreferences: {
          ...user.notificationPreferences,
          ...body.notificationPreferences,
        },
      }),
  );
  app.delete('/me', RESIDENT_ACCESS, ({ session }, reply) => {
    accountsByAuthId.delete(session.user.authId);
    for (const [token, account] of sessionsByToken)
      if (account === session) sessionsByToken.delete(token);
    reply.code(204).send();
  });
}
