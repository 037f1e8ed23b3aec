import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { createSeededTemplate } from '@kapualj/dev/testing/seeded-template';
import { PROJECT_DIRECTORY } from '@kapualj/dev/web-build';
import { startWebApp } from './web-server.js';

export default async function setUpTestRun() {
  if (!process.env.APP_URL) await promisify(exec)('npm run build', { cwd: PROJECT_DIRECTORY });
  const webApp = await startWebApp();
  const template = await createSeededTemplate();
  Object.assign(process.env, { APP_URL: webApp.url, TEMPLATE_DATABASE_URL: template.url });

  return async function tearDownTestRun() {
    webApp.stop();
    await template.drop();
  };
}
