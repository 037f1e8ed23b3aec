import { sql } from '../database/sql.js';
import { registerBrowserSignInRoutes } from './browser-sign-in-routes.js';
import {
  deleteUnclaimedGrants,
  revokeDueGrants,
  scheduleGrantRevocation,
} from './provider-grants.js';
import { registerSessionRoutes } from './routes.js';

async function deleteExpiredCredentials(context) {
  const { database, clock } = context;
  await database.execute(sql`DELETE FROM sessions WHERE expires_at < ${clock.now()}`);
  await database.execute(sql`DELETE FROM used_nonces WHERE expires_at < ${clock.now()}`);
  await deleteUnclaimedGrants(context);
}

export const sessionsFeature = {
  routes: [registerSessionRoutes, registerBrowserSignInRoutes],
  tasks: [
    { name: 'delete_expired_credentials', cron: '10 * * * *', run: deleteExpiredCredentials },
    { name: 'revoke_due_grants', cron: '*/10 * * * *', run: revokeDueGrants },
  ],
  deleteUserData: scheduleGrantRevocation,
};
