import { sql } from '../database/sql.js';
import { registerAccountStaffRoutes } from './account-routes.js';
import { registerAuditStaffRoutes } from './audit-routes.js';
import { registerBackOfficeRoutes } from './back-office-routes.js';
import { registerSessionStaffRoutes, registerStaffSignInRoutes } from './session-routes.js';

async function deleteExpiredSessions({ database, clock }) {
  await database.execute(sql`DELETE FROM staff_sessions WHERE expires_at < ${clock.now()}`);
  await database.execute(sql`DELETE FROM staff_sign_in_attempts WHERE expires_at < ${clock.now()}`);
  await database.execute(sql`DELETE FROM staff_creation_keys WHERE expires_at < ${clock.now()}`);
}

export const staffFeature = {
  routes: [registerBackOfficeRoutes, registerStaffSignInRoutes],
  staffRoutes: [registerSessionStaffRoutes, registerAccountStaffRoutes, registerAuditStaffRoutes],
  tasks: [
    { name: 'delete_expired_staff_sessions', cron: '20 * * * *', run: deleteExpiredSessions },
  ],
};
