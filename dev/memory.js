import { runCommand, stopOnSignal } from '@kapualj/server/run-command';
import { startAppBundler } from './bundlers.js';
import { startMemoryApi } from './memory-api/memory-api.js';
import { DECLINED_CARD_NUMBER, SUCCESSFUL_CARD_NUMBER } from './mocks/payment-ledger.js';

await runCommand(async () => {
  const { HOST, PORT, MOCK_SERVER_PORT } = process.env;
  const { url, mockServerUrl, stop } = await startMemoryApi({
    host: HOST || undefined,
    port: Number(PORT || 4000),
    mockServerPort: Number(MOCK_SERVER_PORT || 4010),
  });
  stopOnSignal(stop);
  const appUrl = await startAppBundler({
    EXPO_PUBLIC_API_URL: url,
    EXPO_PUBLIC_MOCK_SERVER_URL: mockServerUrl,
  });
  console.log(`
Kapualj is running on the in-memory API. Ctrl-C stops it and discards its data.

  App  ${appUrl}  (the first load builds the bundle)
  API  ${url}

Cards: ${SUCCESSFUL_CARD_NUMBER} pays, ${DECLINED_CARD_NUMBER} is declined
`);
});
