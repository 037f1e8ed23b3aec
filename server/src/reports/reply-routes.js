import { createListSchema, idParamsSchema } from '@kapualj/domain/common-schemas';
import { replyInputSchema, replySchema } from '@kapualj/domain/staff-reports';
import { sql } from '../database/sql.js';
import { updateVersionedRow } from '../database/versioned-update.js';
import { assertFound } from '../http/api-error.js';
import { STAFF_ROUTE_CONFIG as config } from './staff-access.js';

/** The reusable texts that staff pick from when they write a public note. */
export function registerReplyRoutes(app, { database }) {
  const schema = { params: idParamsSchema, response: { 200: replySchema } };

  app.get(
    '/report-replies',
    { config, schema: { response: { 200: createListSchema(replySchema) } } },
    async () => ({
      items: await database.queryRows(
        sql`SELECT * FROM report_replies ORDER BY normalize_search_text(title)`,
      ),
      nextCursor: null,
    }),
  );

  app.get('/report-replies/:id', { config, schema }, async ({ params }) =>
    assertFound(
      await database.queryRow(sql`SELECT * FROM report_replies WHERE id = ${params.id}`),
      'reply',
    ),
  );

  app.post(
    '/report-replies',
    { config, schema: { body: replyInputSchema, response: { 201: replySchema } } },
    async ({ body: { title, text } }, reply) => {
      reply.code(201);
      return database.queryRow(
        sql`INSERT INTO report_replies (title, text) VALUES (${title}, ${text}) RETURNING *`,
      );
    },
  );

  app.put(
    '/report-replies/:id',
    { config, schema: { ...schema, body: replyInputSchema } },
    ({ params: { id }, body: { version, ...changes } }) =>
      updateVersionedRow(database, 'report_replies', { id, version }, changes),
  );

  app.delete(
    '/report-replies/:id',
    { config, schema: { params: idParamsSchema } },
    async ({ params }, reply) => {
      const query = sql`DELETE FROM report_replies WHERE id = ${params.id}`;
      assertFound(await database.execute(query), 'reply');
      return reply.code(204).send();
    },
  );
}
