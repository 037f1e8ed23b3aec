import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { loadDistrictMap } from '@kapualj/server/map/district-map';
import { createOperations } from './transport/operations.js';
import { loadRealLines } from './transport/real-lines.js';
import { createSampleLines } from './transport/sample-lines.js';

const API_KEY = 'mock-transport-key';
const BASE_PATH = '/otp/api/where';
const RECORDED_OPERATION = 'arrivals-and-departures-for-stop';
const OPERATION_NAMES = [
  RECORDED_OPERATION,
  'stops-for-location',
  'search',
  'alert-search',
  'trip-details',
];

const loadLines = async ({ mapDirectory, realDataDirectory }) =>
  realDataDirectory
    ? loadRealLines(realDataDirectory)
    : createSampleLines((await loadDistrictMap(mapDirectory)).streets);

/** BKK FUTÁR, with a timetable and vehicle positions that are functions of the clock. */
export function createTransportMock({ clock, getBaseUrl, ...directories }) {
  // Built on the first request, because most test backends never get one.
  let operationsPromise;
  const fixedResponses = new Map();
  const lastQueries = new Map();

  return {
    getEnvironment: () => ({ TRANSPORT_URL: getBaseUrl() + BASE_PATH, TRANSPORT_API_KEY: API_KEY }),

    /** The query of the latest request, by operation name. */
    lastQueries,

    /** Answers `operationName` with `body` from now on, or from the timetable if it is `undefined`. */
    setResponse: (operationName, body) => fixedResponses.set(operationName, body),

    async replayRecording(directory) {
      const filePath = path.join(directory, `service-samples/bkk-futar/${RECORDED_OPERATION}.json`);
      fixedResponses.set(RECORDED_OPERATION, JSON.parse(await readFile(filePath, 'utf8')));
    },

    registerRoutes(app) {
      for (const name of OPERATION_NAMES) {
        app.get(`${BASE_PATH}/${name}`, async ({ query }, reply) => {
          if (query.key !== API_KEY) return reply.code(401).send('Invalid API key');
          lastQueries.set(name, query);
          if (fixedResponses.get(name)) return fixedResponses.get(name);
          operationsPromise ??= loadLines(directories).then(createOperations);
          const runOperation = (await operationsPromise)[name];
          const currentTime = clock.now().getTime();
          const data = runOperation(query, Math.floor(currentTime / 1000));
          const [code, status] = data ? [200, 'OK'] : [404, 'NOT_FOUND'];
          return reply
            .code(code)
            .send({ currentTime, version: 2, status, code, text: status, data });
        });
      }
    },
  };
}
