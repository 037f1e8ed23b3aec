import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import { createGateways } from '@kapualj/server/gateways/index';
import { authorizeCaller } from '@kapualj/server/http/access-control';
import { ApiError } from '@kapualj/server/http/api-error';
import { handleError } from '@kapualj/server/http/error-handler';
import { loadDistrictMap } from '@kapualj/server/map/district-map';
import { registerBrowserSignInRoutes } from '@kapualj/server/sessions/browser-sign-in-routes';
import { loadSettings } from '@kapualj/server/settings';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { createAdjustableClock } from '../adjustable-clock.js';
import { DEV_ENVIRONMENT, SAMPLE_MAP_DIRECTORY } from '../environment.js';
import { startMockServer } from '../mocks/mock-server.js';
import { registerAccountRoutes } from './account-routes.js';
import { registerContentRoutes } from './content-routes.js';
import { registerOrderRoutes } from './order-routes.js';
import { registerReportRoutes } from './report-routes.js';
import { createSampleState } from './sample-state.js';
import { registerSurveyRoutes } from './survey-routes.js';

const ROUTE_GROUPS = [
  registerBrowserSignInRoutes,
  registerAccountRoutes,
  registerContentRoutes,
  registerOrderRoutes,
  registerReportRoutes,
  registerSurveyRoutes,
];

/** The app's main calls on the sample district, with the mock services and without a database. */
export async function startMemoryApi({ host = '127.0.0.1', port = 0, mockServerPort = 0 } = {}) {
  const clock = createAdjustableClock();
  const mapDirectory = SAMPLE_MAP_DIRECTORY;
  const mockServer = await startMockServer({ host, port: mockServerPort, clock, mapDirectory });
  const environment = { ...DEV_ENVIRONMENT, ...mockServer.environment };
  const settings = loadSettings({
    ...environment,
    PUBLIC_URL: `http://${host}:${port}`,
    DATABASE_URL: 'postgres://127.0.0.1/unused',
  });
  const districtMap = await loadDistrictMap(mapDirectory);
  const state = createSampleState(districtMap, clock);
  const context = { settings, clock, districtMap, state, gateways: createGateways(settings) };

  const app = Fastify({ forceCloseConnections: true, logger: { level: 'error' } });
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  await app.register(formbody).register(multipart);
  app.setValidatorCompiler(validatorCompiler).setErrorHandler(handleError);
  app.setNotFoundHandler(async ({ method, url }) => {
    throw new ApiError(404, 'feature_disabled', `The in-memory API has no ${method} ${url}`);
  });
  app.decorateRequest('session', null).addHook('onRequest', (request) => {
    request.session = state.sessionsByToken.get(request.headers.authorization?.split(' ')[1]);
    return authorizeCaller(request);
  });
  for (const registerRoutes of ROUTE_GROUPS) {
    app.register(async (scope) => registerRoutes(scope, context));
  }
  await app.listen({ host, port });
  settings.publicUrl = `http://${host}:${app.server.address().port}`;

  return {
    url: settings.publicUrl,
    mockServerUrl: mockServer.url,
    mocks: mockServer.mocks,
    clock,
    stop: () => Promise.all([app.close(), mockServer.stop()]),
  };
}
