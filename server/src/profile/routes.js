import { profileUpdateSchema, userSchema } from '@kapualj/domain/users';
import { deleteAccount, exportAccount } from './personal-data.js';
import { getUser, updateUser } from './user-store.js';

export function registerProfileRoutes(app, context) {
  const config = { access: 'resident' };
  const response = { 200: userSchema };

  app.get('/me', { config, schema: { response } }, ({ session }) =>
    getUser(context, session.userId),
  );

  app.patch(
    '/me',
    { config, schema: { body: profileUpdateSchema, response } },
    ({ session, body }) => updateUser(context, session.userId, body),
  );

  app.get('/me/export', { config }, ({ session }) => exportAccount(context, session.userId));

  app.delete('/me', { config }, async ({ session }, reply) => {
    await deleteAccount(context, session.userId);
    return reply.code(204).send();
  });
}
