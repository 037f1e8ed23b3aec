import { hasAnyRole } from '@kapualj/domain/staff-roles';
import { sql } from '../database/sql.js';
import { createFieldError } from '../http/api-error.js';
import { STAFF_ROUTE_CONFIG } from './staff-access.js';

/** The active staff accounts that can handle reports. */
export async function listAssignees({ database }) {
  const accounts = await database.queryRows(
    sql`SELECT id, display_name, roles FROM staff_accounts WHERE is_active ORDER BY display_name`,
  );
  return accounts.filter(({ roles }) => hasAnyRole(roles, STAFF_ROUTE_CONFIG.roles));
}

export async function assignReport(context, id, { assigneeId }) {
  if (assigneeId && !(await listAssignees(context)).some((account) => account.id === assigneeId)) {
    throw createFieldError('assigneeId', 'expected an active report handler', 'invalid_assignee');
  }
  await context.database.execute(
    sql`UPDATE reports SET assignee_id = ${assigneeId} WHERE id = ${id}`,
  );
}

export const addInternalNote = ({ database, clock }, id, { text, authorName }) =>
  database.execute(sql`
    INSERT INTO report_internal_notes (report_id, text, author_name, created_at)
    SELECT id, ${text}, ${authorName}, ${clock.now()} FROM reports WHERE id = ${id}`);
