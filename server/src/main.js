import { systemClock } from './clock.js';
import { connectDatabase } from './database/database.js';
import { createGateways } from './gateways/index.js';
import { createLogger } from './logger.js';
import { runCommand, stopOnSignal } from './run-command.js';
import { createServer } from './server.js';
import { loadSettings } from './settings.js';

await runCommand(async () => {
  const settings = loadSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const server = await createServer({
    settings,
    database: await connectDatabase(settings, logger),
    gateways: createGateways(settings),
    clock: systemClock,
    logger,
  });
  stopOnSignal(server.stop);
  await server.start();
  logger.info({ processRole: settings.processRole }, 'Server started');
});
