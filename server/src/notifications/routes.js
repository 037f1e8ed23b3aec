import { createPageQuerySchema, idSchema } from '@kapualj/domain/common-schemas';
import { MAX_PAGE_SIZE } from '@kapualj/domain/limits';
import { inboxSchema, pushTokenSchema } from '@kapualj/domain/notifications';
import { z } from 'zod';
import { registerDevice, removeDevice } from './device-store.js';
import { getInboxPage, markNotificationsRead } from './inbox-store.js';

const readRequestSchema = z.object({ ids: z.array(idSchema).max(MAX_PAGE_SIZE).optional() });

export function registerNotificationRoutes(app, context) {
  const config = { access: 'resident' };

  app.get(
    '/me/notifications',
    { config, schema: { querystring: createPageQuerySchema(), response: { 200: inboxSchema } } },
    ({ session, query }) => getInboxPage(context, session.userId, query),
  );

  app.post(
    '/me/notifications/read',
    { config, schema: { body: readRequestSchema } },
    async ({ session, body }, reply) => {
      await markNotificationsRead(context, session.userId, body.ids);
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/push-token',
    { config, schema: { body: pushTokenSchema } },
    async ({ session, body }, reply) => {
      await registerDevice(context.database, session, body);
      return reply.code(204).send();
    },
  );

  app.delete('/me/push-token', { config }, async ({ session }, reply) => {
    await removeDevice(context.database, session);
    return reply.code(204).send();
  });
}
