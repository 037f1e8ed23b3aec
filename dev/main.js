import { runCommand, stopOnSignal } from '@kapualj/server/run-command';
import createPrettyStream from 'pino-pretty';
import { startAdminBundler, startAppBundler } from './bundlers.js';
import { startDevBackend } from './dev-backend.js';
import { DECLINED_CARD_NUMBER, SUCCESSFUL_CARD_NUMBER } from './mocks/payment-ledger.js';
import { TEST_STAFF, TEST_STAFF_PASSWORD } from './staff-logins.js';
import { TEST_RESIDENTS } from './test-logins.js';

await runCommand(async () => {
  const { url, mockServerUrl, stop } = await startDevBackend({
    environment: { LOG_LEVEL: 'warn' },
    logDestination: createPrettyStream({ ignore: 'pid,hostname', sync: true }),
  });
  stopOnSignal(stop);
  const [appUrl, adminUrl] = await Promise.all([
    startAppBundler({
      EXPO_PUBLIC_API_URL: url,
      EXPO_PUBLIC_MOCK_SERVER_URL: mockServerUrl,
      EXPO_PUBLIC_MAP_ARCHIVE_URL: process.env.REAL_DATA_DIR ? `${url}/map/map.zip` : '',
    }),
    startAdminBundler(url),
  ]);
  console.log(`
Kapualj is running. Ctrl-C stops it.

  App            ${appUrl}  (the first load builds the bundle)
  Back office    ${adminUrl}
  API            ${url}  (/openapi.json)
  Mock services  ${mockServerUrl}

Residents, on the sign-in page: ${TEST_RESIDENTS.map(({ lastName, firstName }) => `${lastName} ${firstName}`).join(', ')}
Cards: ${SUCCESSFUL_CARD_NUMBER} pays, ${DECLINED_CARD_NUMBER} is declined
Staff, with the password ${TEST_STAFF_PASSWORD} and the code at ${mockServerUrl}/control/staff-code
${TEST_STAFF.map(({ email, roles }) => `  ${email.padEnd(24)} ${roles}`).join('\n')}
`);
});
