import { runCommand, stopOnSignal } from '@kapualj/server/run-command';
import { startDevBackend } from './dev-backend.js';

await runCommand(async () => {
  const { url, mockServerUrl, context, stop } = await startDevBackend();
  stopOnSignal(stop);
  context.logger.info({ url, mockServerUrl }, 'Development API started');
});
