import { randomUUID } from 'node:crypto';
import { createSample } from '@kapualj/dev/testing/bad-input';
import { getRemainingCounts } from '@kapualj/dev/testing/events';
import { createOrderInput } from '@kapualj/dev/testing/orders';
import { createReportForm } from '@kapualj/dev/testing/reports';
import { createResidentHistory } from '@kapualj/dev/testing/resident-history';
import { buildRoutePath, listRoutes } from '@kapualj/dev/testing/routes';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { expect, it } from 'vitest';
import { raw, sql } from '../database/sql.js';

const backend = setUpBackend();

/** The tables, of any schema, in which some row contains `text`. */
async function findTablesContaining(text) {
  const tables = await backend.database.queryRows(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const names = [];
  for (const { name } of tables) {
    const query = sql`SELECT FROM ${raw(name)} AS record WHERE strpos(record::text, ${text}) > 0`;
    if ((await backend.database.execute(query)) > 0) names.push(name);
  }
  return names;
}

async function getExport(resident) {
  const { exportedAt, ...data } = (await resident.get('/me/export')).body;
  return data;
}

it("exports the user's data from every feature, and nobody else's", async () => {
  const [history, otherHistory] = [
    await createResidentHistory(backend),
    await createResidentHistory(backend),
  ];
  const getMarkers = ({ resident, pushToken, order, tickets, report, surveyAnswer }) => [
    ...[resident.user.email, pushToken, order.id],
    ...[tickets[1].id, report.description, surveyAnswer],
  ];
  const exportText = JSON.stringify(await getExport(history.resident));
  expect(getMarkers(history).filter((marker) => !exportText.includes(marker))).toEqual([]);
  expect(getMarkers(otherHistory).filter((marker) => exportText.includes(marker))).toEqual([]);
});

it('leaves nothing that identifies a deleted account in any table', async () => {
  const subject = randomUUID();
  const { resident, pushToken, event, order, report, surveyAnswer } = await createResidentHistory(
    backend,
    subject,
  );
  const displayName = 'Törlendő Tihamér';
  await resident.patch('/me', { displayName });
  const otherDevice = await backend.signInResident(subject);
  const identifiers = [
    displayName,
    resident.user.email,
    resident.user.id,
    subject,
    pushToken,
    surveyAnswer,
  ];
  for (const text of identifiers) expect(await findTablesContaining(text), text).not.toEqual([]);

  expect((await resident.delete('/me')).status).toBe(204);

  for (const text of identifiers) expect(await findTablesContaining(text), text).toEqual([]);
  expect((await otherDevice.get('/me')).status).toBe(401);
  expect(await findTablesContaining(order.id)).toContain('public.orders');
  expect(await findTablesContaining(report.id)).toContain('public.reports');
  // The pending order's seat is free again; the two paid ones stay sold.
  expect(await getRemainingCounts(backend, event)).toEqual([98]);
});

it("lets no route read or change another user's data", async () => {
  const history = await createResidentHistory(backend);
  const { resident: owner, event, order, pendingOrder, tickets, report, survey } = history;
  const [notification] = (await owner.get('/me/notifications')).body.items;
  const ids = [
    owner.user,
    order,
    pendingOrder,
    tickets[1],
    report,
    notification,
    survey,
    event,
  ].map(({ id }) => id);
  const secrets = [
    ...[owner.user.authId, owner.user.email, history.pushToken, history.surveyAnswer],
    ...[tickets[1].qrPayload, tickets[1].code, order.paymentRef, report.description],
  ];
  const dataBefore = await getExport(owner);
  const stranger = await backend.signInResident();
  const { center } = backend.context.districtMap;
  const routes = listRoutes(backend).filter(
    ({ method, url }) => `${method} ${url}` !== 'DELETE /me',
  );

  const leaks = [];
  for (const route of routes) {
    const { method, url, schema = {} } = route;
    for (const id of ids) {
      const fields = { id, userId: owner.user.id, index: 0, ...center };
      const params = { ...createSample(schema.params), ...fields };
      const path = buildRoutePath(route, params, {
        ...createSample(schema.querystring),
        ...fields,
      });
      const jsonBody = schema.body && {
        ...createSample(schema.body),
        ...createOrderInput(event, 1),
        ...fields,
        ids,
      };
      const isReportUpload = method === 'POST' && url === '/reports';
      const response = await stranger.sendRequest(
        method,
        path,
        isReportUpload ? createReportForm(fields) : jsonBody,
      );
      const text = JSON.stringify(response.body ?? '');
      const isPrivateResource = url.startsWith('/orders/:id')
        ? [order.id, pendingOrder.id].includes(id)
        : url.includes('/photos/');
      if (
        secrets.some((secret) => text.includes(secret)) ||
        (isPrivateResource && response.status < 400)
      ) {
        leaks.push(`${method} ${url}`);
      }
    }
  }
  expect(leaks).toEqual([]);
  expect(await getExport(owner)).toEqual(dataBefore);
});
