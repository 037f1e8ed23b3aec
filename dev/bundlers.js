import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  DEV_APP_DIRECTORY,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  PROJECT_DIRECTORY,
  copyCanvasKit,
} from './web-build.js';

const POLL_INTERVAL_MS = 250;
const LOOPBACK_HOST = '127.0.0.1';

const host = process.env.HOST || LOOPBACK_HOST;

/** Runs a bundler until this process ends, and resolves to `url` once it answers there. */
async function startBundler({ name, url, commandArguments, cwd, environment }) {
  const child = spawn(process.execPath, commandArguments, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  process.once('exit', () => child.kill());
  child.once('exit', (exitCode) => {
    if (!exitCode) return;
    console.error(`${name} exited with code ${exitCode}`);
    process.exit(1);
  });
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
  return url;
}

/** Starts Metro for the dev entry. `environment` holds its `EXPO_PUBLIC_` variables. */
export async function startAppBundler(environment) {
  const port = process.env.APP_PORT || '8081';
  const isLoopback = host === LOOPBACK_HOST;
  await copyCanvasKit();
  return startBundler({
    name: 'Metro',
    url: `http://${isLoopback ? 'localhost' : host}:${port}`,
    commandArguments: [
      EXPO_CLI_PATH,
      'start',
      DEV_APP_DIRECTORY,
      isLoopback ? '--localhost' : '--lan',
      '--port',
      port,
    ],
    cwd: PROJECT_DIRECTORY,
    environment: { ...EXPO_ENVIRONMENT, ...environment },
  });
}

export function startAdminBundler(apiUrl) {
  const port = process.env.ADMIN_PORT || '5173';
  const cwd = path.join(PROJECT_DIRECTORY, 'admin');
  const manifestPath = createRequire(`${cwd}/`).resolve('vite/package.json');
  const options = ['--host', host, '--port', port, '--strictPort', '--logLevel', 'warn'];
  return startBundler({
    name: 'Vite',
    url: `http://${host}:${port}/admin/`,
    commandArguments: [path.join(manifestPath, '../bin/vite.js'), ...options],
    cwd,
    environment: { API_URL: apiUrl },
  });
}
