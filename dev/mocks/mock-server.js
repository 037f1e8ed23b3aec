import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { z } from 'zod';
import { createAppLinkMock } from './app-link.js';
import { createFaultInjector } from './faults.js';
import { createIdentityMock } from './identity.js';
import { createPaymentMock } from './payment.js';
import { createPushMock } from './push.js';
import { createRatesMock } from './rates.js';
import { createTransportMock } from './transport.js';
import { createWeatherMock } from './weather.js';

/**
 * A factory takes `{clock, getBaseUrl, mapDirectory, realDataDirectory}` and returns
 * `{getEnvironment, registerRoutes, registerControlRoutes?}` plus whatever its tests call.
 */
const MOCK_FACTORIES = {
  google: (options) => createIdentityMock('google', options),
  apple: (options) => createIdentityMock('apple', options),
  app: createAppLinkMock,
  payment: createPaymentMock,
  weather: createWeatherMock,
  rates: createRatesMock,
  transport: createTransportMock,
  push: createPushMock,
};

/**
 * Serves every mock service under `/<name>` and the test controls under `/control`. `environment`
 * holds the settings that point the server's gateways at them.
 */
export async function startMockServer(options) {
  const { host = '127.0.0.1', port = 0, registerControlRoutes, ...mockOptions } = options;
  const app = Fastify({ forceCloseConnections: true, bodyLimit: 16 * 1024 * 1024 });
  const getUrl = () => `http://${host}:${app.server.address().port}`;
  await app.register(formbody);
  await app.register(cors, {
    origin: [new RegExp(`^http://(localhost|127\\.0\\.0\\.1|${host}):\\d+$`)],
  });
  app.setErrorHandler((error, request, reply) => {
    if (!(error instanceof z.ZodError)) throw error;
    return reply.code(400).send({ message: z.prettifyError(error) });
  });

  const mocks = {};
  for (const [name, createMock] of Object.entries(MOCK_FACTORIES)) {
    const { registerHooks, ...faultControls } = createFaultInjector();
    const mock = await createMock({ ...mockOptions, getBaseUrl: () => `${getUrl()}/${name}` });
    mocks[name] = Object.assign(mock, faultControls);
    app.register(
      async (scope) => {
        registerHooks(scope);
        mock.registerRoutes(scope);
      },
      { prefix: `/${name}` },
    );
  }
  app.register(
    async (scope) => {
      for (const mock of Object.values(mocks)) mock.registerControlRoutes?.(scope);
      registerControlRoutes?.(scope, mocks);
    },
    { prefix: '/control' },
  );

  await app.listen({ host, port });
  return {
    url: getUrl(),
    mocks,
    environment: Object.assign({}, ...Object.values(mocks).map((mock) => mock.getEnvironment())),
    async stop() {
      await app.close();
    },
  };
}
