import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const DEV_APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/app');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps Expo's command line off the network and from setting up TypeScript. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Skia's browser build loads this file from the site's root. */
export const copyCanvasKit = () =>
  cp(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(DEV_APP_DIRECTORY, 'public/canvaskit.wasm'),
  );

/** Exports the dev entry's browser build and resolves to its directory. */
export async function exportWebApp() {
  await copyCanvasKit();
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', DEV_APP_DIRECTORY, '--platform', 'web'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  return path.join(DEV_APP_DIRECTORY, 'dist');
}
