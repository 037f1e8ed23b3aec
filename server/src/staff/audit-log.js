import { buildAssignments, buildInsertValues, sql } from '../database/sql.js';
import { AUDIT_DESCRIPTIONS } from './audit-descriptions.js';

// The log outlives a resident's account, so it copies only these labels and request fields, none of
// which holds a resident's data or a secret.
const LABEL_SOURCES = {
  accounts: sql`email FROM staff_accounts`,
  events: sql`title FROM events`,
  news: sql`title FROM news`,
  places: sql`name FROM places`,
  'report-replies': sql`title FROM report_replies`,
  reports: sql`reference_number FROM reports`,
  surveys: sql`title FROM surveys`,
  topics: sql`name FROM topics`,
};

function getRequestDetails({ routeOptions: { schema }, body, query }) {
  const { roles, isActive, isDraft, status } = (schema?.body && body) ?? {};
  return { roles, isActive, isDraft, status, dryRun: schema?.querystring && query.dryRun };
}

function buildRecordColumns({ routeOptions }, recordId) {
  const source = recordId && LABEL_SOURCES[routeOptions.url.split('/')[2]];
  return {
    recordId,
    recordLabel: source && sql`coalesce((SELECT ${source} WHERE id = ${recordId}), '')`,
  };
}

export function insertAuditEntry({ database, clock }, account, entry) {
  const row = {
    occurredAt: clock.now(),
    accountId: account.id,
    accountName: account.displayName,
    accountEmail: account.email,
    description: AUDIT_DESCRIPTIONS[entry.route] ?? entry.route,
    ...entry,
  };
  return database.queryRow(sql`INSERT INTO audit_entries ${buildInsertValues(row)} RETURNING id`);
}

/**
 * Logs every write in the scope. The entry is stored before the handler runs, so that a crash cannot
 * leave a change unlogged, and gets its outcome before the response is sent.
 */
export function registerAuditHooks(app, context) {
  app.decorateRequest('auditEntry', null);

  app.addHook('preHandler', async (request) => {
    const { method, routeOptions, staff, params } = request;
    if (['GET', 'HEAD'].includes(method)) return;
    request.auditEntry = await insertAuditEntry(context, staff, {
      route: `${method} ${routeOptions.url}`,
      details: getRequestDetails(request),
      ...buildRecordColumns(request, params.id),
    });
  });

  app.addHook('preSerialization', async ({ auditEntry, params }, reply, payload) => {
    if (auditEntry && !params.id) auditEntry.createdRecordId = payload?.id;
  });

  app.addHook('onSend', async (request, { statusCode }) => {
    const { auditEntry } = request;
    if (!auditEntry) return;
    const changes = { statusCode, ...buildRecordColumns(request, auditEntry.createdRecordId) };
    // The change itself is committed by now, so this failure must not be answered as its failure.
    await context.database
      .execute(
        sql`UPDATE audit_entries SET ${buildAssignments(changes)} WHERE id = ${auditEntry.id}`,
      )
      .catch((error) => request.log.error({ err: error }, 'Audit entry left without its outcome'));
  });
}
