import { getDayEnd, getDayStart } from '@kapualj/domain/budapest-time';
import {
  calendarDateSchema,
  createListSchema,
  createPageQuerySchema,
  instantSchema,
  searchQuerySchema,
} from '@kapualj/domain/common-schemas';
import { z } from 'zod';
import { createPage, decodeCursor } from '../database/pagination.js';
import { buildSearchCondition, joinConditions, sql } from '../database/sql.js';

const entryKeySchema = z.tuple([instantSchema, z.int()]);

const auditQuerySchema = createPageQuerySchema().extend({
  q: searchQuerySchema.optional(),
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
});

const auditEntrySchema = z.object({
  id: z.int(),
  occurredAt: instantSchema,
  accountName: z.string(),
  accountEmail: z.string(),
  route: z.string(),
  description: z.string(),
  recordId: z.string(),
  recordLabel: z.string(),
  details: z.looseObject({}),
  statusCode: z.int().nullable(),
});

async function listAuditEntries({ database }, { q, from, to, cursor, limit }) {
  const key = decodeCursor(cursor, entryKeySchema);
  const conditions = joinConditions([
    buildSearchCondition(sql`search_text`, q),
    from && sql`occurred_at >= ${getDayStart(from)}`,
    to && sql`occurred_at < ${getDayEnd(to)}`,
    key && sql`(occurred_at, id) < (${key[0]}, ${key[1]})`,
  ]);
  const rows = await database.queryRows(sql`
    SELECT * FROM audit_entries WHERE ${conditions}
    ORDER BY occurred_at DESC, id DESC LIMIT ${limit + 1}`);
  return createPage(rows, limit, ({ occurredAt, id }) => [occurredAt, id]);
}

export function registerAuditStaffRoutes(app, context) {
  app.get(
    '/audit-entries',
    {
      config: { roles: ['admin'] },
      schema: {
        querystring: auditQuerySchema,
        response: { 200: createListSchema(auditEntrySchema) },
      },
    },
    ({ query }) => listAuditEntries(context, query),
  );
}
