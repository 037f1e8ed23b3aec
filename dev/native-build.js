import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from './web-build.js';

const PLATFORMS = ['ios', 'android'];

/**
 * Exports the Expo project in `projectDirectory` for both platforms, and resolves to a
 * `{platform, bundlePath, sources, fontNames}` for each. Starting another Metro process meanwhile
 * empties NativeWind's generated styles.
 */
export async function exportNativeBundles(projectDirectory, extraArguments = []) {
  const outputDirectory = path.join(projectDirectory, '.expo/native-export');
  await promisify(execFile)(
    process.execPath,
    [
      ...[EXPO_CLI_PATH, 'export', '--source-maps', '--dump-assetmap', ...extraArguments],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      // Directly after a flag, Expo would read the directory as that flag's value.
      ...['--output-dir', outputDirectory, projectDirectory],
    ],
    {
      // Tailwind looks for its configuration in the working directory.
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    },
  );
  const readJson = async (name) => JSON.parse(await readFile(path.join(outputDirectory, name)));
  const { fileMetadata } = await readJson('metadata.json');
  const assets = Object.values(await readJson('assetmap.json'));

  async function describeBundle(platform) {
    const { bundle, assets: assetFiles } = fileMetadata[platform];
    const assetHashes = assetFiles.map((file) => path.basename(file.path));
    return {
      platform,
      bundlePath: path.join(outputDirectory, bundle),
      sources: (await readJson(`${bundle}.map`)).sources,
      fontNames: assets
        .filter(({ type, fileHashes }) => type === 'ttf' && assetHashes.includes(fileHashes[0]))
        .map(({ name }) => name)
        .sort(),
    };
  }
  return Promise.all(PLATFORMS.map(describeBundle));
}
