import { connectDatabase } from '@kapualj/server/database/database';
import { createGateways } from '@kapualj/server/gateways/index';
import { createLogger } from '@kapualj/server/logger';
import { createServer } from '@kapualj/server/server';
import { loadSettings } from '@kapualj/server/settings';
import { createAdjustableClock } from './adjustable-clock.js';
import { registerControlRoutes } from './control-routes.js';
import { DEV_ENVIRONMENT } from './environment.js';
import { startMockServer } from './mocks/mock-server.js';

/**
 * Starts the production server with its gateways pointed at the mock services, on an adjustable
 * clock. `environment` overrides settings; `seedDatabase(context)` runs before the port opens.
 */
export async function startBackend(options) {
  const { host = '127.0.0.1', port = 0, mockServerPort = 0, environment, startTime } = options;
  const clock = createAdjustableClock();
  if (startTime) clock.setTime(startTime);
  const mockServer = await startMockServer({
    host,
    port: mockServerPort,
    clock,
    mapDirectory: environment.MAP_DIR ?? DEV_ENVIRONMENT.MAP_DIR,
    realDataDirectory: options.realDataDirectory,
    registerControlRoutes: (app, mocks) => registerControlRoutes(app, mocks, () => server.context),
  });
  const settings = loadSettings({
    ...DEV_ENVIRONMENT,
    ...mockServer.environment,
    PUBLIC_URL: `http://${host}:${port}`,
    ...environment,
    HOST: host,
    PORT: String(port),
  });
  const logger = createLogger(settings.logLevel, options.logDestination);
  const server = await createServer({
    settings,
    database: await connectDatabase(settings, logger),
    gateways: createGateways(settings),
    clock,
    logger,
  });
  const { context } = server;
  await options.seedDatabase?.(context);
  await server.start({ isCronEnabled: options.isCronEnabled });

  // Port 0 is resolved only now.
  const url = `http://${host}:${server.app.server.address().port}`;
  for (const name of ['publicUrl', 'signInReturnUrl']) {
    settings[name] = settings[name].replace(`http://${host}:0`, url);
  }
  return {
    url,
    mockServerUrl: mockServer.url,
    mocks: mockServer.mocks,
    app: server.app,
    context,
    async stop() {
      // Closing the mocks first ends any gateway call that a fault has stalled.
      await mockServer.stop();
      await server.stop();
    },
  };
}
