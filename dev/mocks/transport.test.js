import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { stringify as stringifyQuery } from 'node:querystring';
import { systemClock } from '@kapualj/server/clock';
import { createTransportGateway } from '@kapualj/server/gateways/transport';
import { Ajv } from 'ajv';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { parse as parseYaml } from 'yaml';
import { SAMPLE_MAP_DIRECTORY } from '../environment.js';
import { startMockServer } from './mock-server.js';

const { REAL_DATA_DIR } = process.env;
const BUDAPEST_BOUNDS = [18.9, 47.3, 19.3, 47.7];
let mockServer, mock, url, gateway;

beforeAll(async () => {
  mockServer = await startMockServer({
    clock: systemClock,
    mapDirectory: SAMPLE_MAP_DIRECTORY,
    realDataDirectory: REAL_DATA_DIR,
  });
  mock = mockServer.mocks.transport;
  url = mockServer.environment.TRANSPORT_URL;
  gateway = createTransportGateway({ url, apiKey: mockServer.environment.TRANSPORT_API_KEY });
});
afterAll(() => mockServer.stop());

it('reports a refused key without repeating it', async () => {
  await expect(createTransportGateway({ url, apiKey: 'secret' }).fetchAlerts()).rejects.toThrow(
    /^transport gateway: unexpected response body with status 401$/,
  );
});

it.each([
  ['an error status inside a 200', { status: 'UNKNOWN_ERROR', code: 500 }],
  ['data of another shape', { status: 'OK', data: {} }],
  ['an HTML page', '<h1>Karbantartás</h1>'],
])('treats %s as a failure', async (description, body) => {
  mock.setResponse('alert-search', body);
  await expect(gateway.fetchAlerts()).rejects.toThrow('transport gateway');
  mock.setResponse('alert-search', undefined);
});

describe.skipIf(!REAL_DATA_DIR)("BKK's own files", () => {
  it('describe every request of the client and every response of the mock', async () => {
    const specification = parseYaml(
      await readFile(path.join(REAL_DATA_DIR, 'service-samples/bkk-futar/openapi.yaml'), 'utf8'),
    );
    const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(
      specification,
      'futar',
    );
    const platforms = await gateway.fetchPlatforms(BUDAPEST_BOUNDS);
    const { items } = await gateway.fetchDepartures(platforms.slice(0, 2).map(({ id }) => id));
    const { tripId, serviceDate } = items.find(({ predictedAt }) => predictedAt);
    await gateway.fetchTrip(tripId, serviceDate);
    await gateway.fetchAlerts();
    expect(await gateway.searchPlatforms('harminckettesek')).toMatchObject([
      { name: 'Harminckettesek tere' },
    ]);

    expect(mock.lastQueries.size).toBe(5);
    for (const [name, query] of [...mock.lastQueries]) {
      const { parameters, responses } = specification.paths[`/{dialect}/api/where/${name}`].get;
      expect(['key', ...parameters.map((parameter) => parameter.name)]).toEqual(
        expect.arrayContaining(Object.keys(query)),
      );
      const response = await fetch(`${url}/${name}?${stringifyQuery(query)}`);
      const [{ schema }] = Object.values(responses[response.status].content);
      ajv.validate({ $ref: `futar${schema.$ref}` }, await response.json());
      expect(ajv.errors, name).toBeNull();
    }
  });

  it('give the recorded departures through the production client', async () => {
    await mock.replayRecording(REAL_DATA_DIR);
    const { items } = await gateway.fetchDepartures(['BKK_F02262']);
    expect(items.map(({ route }) => route.name)).toEqual(['150', '53', '53', '154', '150', '53']);
    expect(items.filter(({ predictedAt }) => predictedAt)).toHaveLength(2);
    expect(items[1]).toEqual({
      tripId: 'BKK_D1064716888',
      serviceDate: '2026-03-06',
      route: { name: '53', color: '#007bb0', textColor: '#ffffff' },
      headsign: 'Mindszenty József bíboros tér',
      scheduledAt: '2026-03-06T17:33:00.000Z',
      predictedAt: '2026-03-06T17:34:12.000Z',
      isCancelled: false,
    });
  });
});
