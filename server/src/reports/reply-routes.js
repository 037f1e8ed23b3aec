import { idParamsSchema } from '@kapualj/domain/common-schemas';
import { replyInputSchema, replySchema } from '@kapualj/domain/staff-reports';
import { z } from 'zod';
import { sql } from '../database/sql.js';
import { updateVersionedRow } from '../database/versioned-update.js';
import { assertFound } from '../http/api-error.js';
import { registerStaffResource } from '../staff/staff-resource.js';
import { STAFF_ROUTE_CONFIG } from './staff-access.js';

const listReplies = async ({ database }) => ({
  items: await database.queryRows(
    sql`SELECT * FROM report_replies ORDER BY normalize_search_text(title)`,
  ),
  nextCursor: null,
});

const getReply = async ({ database }, id) =>
  assertFound(await database.queryRow(sql`SELECT * FROM report_replies WHERE id = ${id}`), 'reply');

const createReply = ({ database }, { title, text }) =>
  database.queryRow(
    sql`INSERT INTO report_replies (title, text) VALUES (${title}, ${text}) RETURNING *`,
  );

const updateReply = ({ database }, id, { version, ...changes }) =>
  updateVersionedRow(database, 'report_replies', { id, version }, changes);

const deleteReply = async ({ database }, id) =>
  assertFound(await database.execute(sql`DELETE FROM report_replies WHERE id = ${id}`), 'reply');

/** The reusable texts that staff pick from when they write a public note. */
export const registerReplyRoutes = (app, context) =>
  registerStaffResource(app, context, {
    path: '/report-replies',
    config: STAFF_ROUTE_CONFIG,
    params: idParamsSchema,
    querystring: z.object(),
    body: replyInputSchema,
    recordSchema: replySchema,
    listRecords: listReplies,
    getRecord: getReply,
    createRecord: createReply,
    updateRecord: updateReply,
    deleteRecord: deleteReply,
  });
