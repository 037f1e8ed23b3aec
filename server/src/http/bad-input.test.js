import { createSample, generateBadInputs } from '@kapualj/dev/testing/bad-input';
import { createTestNewsItem } from '@kapualj/dev/testing/news';
import { createOrderInput } from '@kapualj/dev/testing/orders';
import { createReportForm } from '@kapualj/dev/testing/reports';
import { createResidentHistory } from '@kapualj/dev/testing/resident-history';
import { buildRoutePath, listRoutes } from '@kapualj/dev/testing/routes';
import { createTestSurvey } from '@kapualj/dev/testing/surveys';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { MAX_JSON_BODY_BYTES } from '@kapualj/domain/limits';
import { beforeAll, expect, it } from 'vitest';

const FUZZ_TIMEOUT_MS = 900_000;
const SESSION_ENDING_URLS = ['/me', '/staff/session'];

const backend = setUpBackend();
let routes, resident, admin, idsByResource, bodiesByUrl;

beforeAll(async () => {
  const { event, pendingOrder, report, ...history } = await createResidentHistory(backend);
  const newsItem = await createTestNewsItem(backend);
  const survey = await createTestSurvey(backend);
  resident = history.resident;
  admin = await backend.signInStaff('admin');
  idsByResource = {
    accounts: (await backend.signInStaff('editor')).account.id,
    events: event.id,
    news: newsItem.id,
    orders: pendingOrder.id,
    places: event.placeId,
    reports: report.id,
    surveys: survey.id,
    topics: 'development',
  };
  bodiesByUrl = {
    '/orders': createOrderInput(event, 1),
    '/surveys/:id/responses': { answers: [{ questionId: survey.questions[0].id, value: 'Kert' }] },
  };
  // Deletions run last, so that the other routes find their records.
  routes = listRoutes(backend)
    .filter(({ method, url }) => !(method === 'DELETE' && SESSION_ENDING_URLS.includes(url)))
    .sort((first, second) => (first.method === 'DELETE') - (second.method === 'DELETE'));
});

const getClient = ({ config }) => (config.roles ? admin : resident);

function getParams({ url, schema }) {
  const id = idsByResource[url.match(/(\w+)\/:id/)?.[1]];
  return { ...createSample(schema?.params), ...(id && { id }) };
}

/** A body that passes validation where one is known, so that a mutation reaches the handler. */
async function getValidBody({ url, schema }) {
  const resource = url.match(/^\/staff\/(\w+)(\/:id)?$/)?.[1];
  const recordPath = ['/staff', resource, idsByResource[resource]].filter(Boolean).join('/');
  const record = resource && schema?.body ? (await admin.get(recordPath)).body : {};
  const version = resource === 'settings' ? record.version : undefined;
  return schema?.body && { ...createSample(schema.body), ...record, version, ...bodiesByUrl[url] };
}

it(
  'answers no generated bad input with a server error',
  async () => {
    const failures = [];
    const statusCounts = {};
    for (const route of routes) {
      const { params, querystring, body } = route.schema ?? {};
      const valid = {
        params: getParams(route),
        query: { ...createSample(querystring), ...backend.context.districtMap.center },
        body: await getValidBody(route),
      };
      const inputs = [
        ...generateBadInputs(params, valid.params).map((value) => ({ ...valid, params: value })),
        ...generateBadInputs(querystring, valid.query).map((value) => ({ ...valid, query: value })),
        ...generateBadInputs(body, valid.body).map((value) => ({ ...valid, body: value })),
        valid,
      ];
      for (const input of inputs) {
        const path = buildRoutePath(route, input.params, input.query);
        const { status } = await getClient(route).sendRequest(route.method, path, input.body);
        statusCounts[status] = (statusCounts[status] ?? 0) + 1;
        if (status < 500) continue;
        const changes = Object.entries(input.body ?? {}).filter(
          ([key, value]) => value !== valid.body[key],
        );
        failures.push(`${status} ${route.method} ${path} ${JSON.stringify(changes)}`.slice(0, 300));
      }
    }
    expect(failures).toEqual([]);
    // Both counts show that the inputs reach the validators and the handlers behind them.
    expect(statusCounts[400]).toBeGreaterThan(2000);
    expect(statusCounts[200] + statusCounts[201]).toBeGreaterThan(500);
  },
  FUZZ_TIMEOUT_MS,
);

it.each([
  ['application/json', '{"a":'],
  ['application/json', 'null'],
  ['application/json', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
  ['application/json', JSON.stringify('a'.repeat(MAX_JSON_BODY_BYTES))],
  ['application/x-www-form-urlencoded', 'id=%00&PaymentId=%00&PaymentId=%ff'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
  ],
  ['text/plain', 'text'],
])('answers malformed body %# of type %s without a server error', async (contentType, payload) => {
  const failures = [];
  for (const route of routes.filter(({ method }) => !['GET', 'DELETE'].includes(method))) {
    const { statusCode } = await backend.app.inject({
      method: route.method,
      url: buildRoutePath(route, getParams(route)),
      headers: { ...getClient(route).headers, 'content-type': contentType },
      payload,
    });
    if (statusCode >= 500) failures.push(`${route.method} ${route.url}`);
  }
  expect(failures).toEqual([]);
});

it.each(['id', 'category', 'description', 'lat', 'lon'])(
  'names the bad report field %s',
  async (field) => {
    for (const value of ['', '1e999', 'tíz karakternél hosszabb\0', 'a'.repeat(70_000)]) {
      const form = createReportForm({ ...backend.context.districtMap.center, [field]: value });
      const { status, body } = await resident.post('/reports', form);
      expect([status, body.errors[0].field]).toEqual([400, field]);
    }
  },
);
