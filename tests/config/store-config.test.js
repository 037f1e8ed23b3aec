import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

const require = createRequire(import.meta.url);
const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

/** Gradle merges the permissions of every linked library into the app's manifest. */
function getLibraryPermissions() {
  return Object.keys(require('../../package.json').dependencies)
    .map((name) => `${PROJECT_ROOT}/node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

describe('introspected native configuration', () => {
  let config;
  let ios;
  let manifest;

  beforeAll(async () => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: PROJECT_ROOT,
        env: {
          ...process.env,
          API_URL: 'https://app.example.hu/',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
        },
      },
    );
    config = JSON.parse(stdout);
    ({ ios } = config._internal.modResults);
    ({ manifest } = config._internal.modResults.android.manifest);
  });

  it('declares only the iOS permissions in use, each with a Hungarian text', () => {
    const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('kamerával'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('fotói'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('helyzete'),
      // expo-dev-client removes this key from a release build if its text names the launcher.
      NSLocalNetworkUsageDescription: expect.stringContaining('Az Expo Dev Launcher'),
    });
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('requests only the Android permissions in use', () => {
    const entries = manifest['uses-permission'].map(({ $ }) => $);
    const names = new Set([
      ...entries.map((entry) => entry['android:name']),
      ...getLibraryPermissions(),
    ]);
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
    }

    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      // expo-image-picker needs it to open the camera on Android 9 and older.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('claims the shared pages and the sign-in return on the API host', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];
    const { data } = filters.find(({ $ }) => $?.['android:autoVerify'] === 'true');

    expect(data.map(({ $ }) => Object.values($).join(' '))).toEqual([
      'https app.example.hu /hirek/',
      'https app.example.hu /esemenyek/',
      'https app.example.hu /app/',
    ]);
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:app.example.hu',
      'webcredentials:app.example.hu',
    ]);
    expect(config.extra.apiUrl).toBe('https://app.example.hu');
  });

  it('has a privacy manifest that declares no tracking', () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = config.ios.privacyManifests;
    const trackingFlags = NSPrivacyCollectedDataTypes.map(
      (type) => type.NSPrivacyCollectedDataTypeTracking,
    );

    expect(NSPrivacyTracking).toBe(false);
    expect(new Set(trackingFlags)).toEqual(new Set([false]));
  });
});

describe('production build', () => {
  afterEach(() => vi.unstubAllEnvs());

  function createProductionConfig({ apiUrl, hasMap }) {
    const projectRoot = mkdtempSync(path.join(tmpdir(), 'kapualj-config-'));
    onTestFinished(() => rmSync(projectRoot, { recursive: true }));
    mkdirSync(`${projectRoot}/district-map`);
    if (hasMap) writeFileSync(`${projectRoot}/district-map/map.zip`, '');
    vi.stubEnv('EAS_BUILD_PROFILE', 'production');
    vi.stubEnv('API_URL', apiUrl);
    return require('../../app.config')({ config: require('../../app.json').expo, projectRoot });
  }

  it.each([undefined, '', 'app.example.hu', 'http://app.example.hu', 'https://app.example.hu/api'])(
    'fails with a message that names API_URL when it is %j',
    (apiUrl) => {
      expect(() => createProductionConfig({ apiUrl, hasMap: true })).toThrow(/API_URL must be/);
    },
  );

  it('fails with a message that names the missing district map', () => {
    expect(() => createProductionConfig({ apiUrl: 'https://app.example.hu' })).toThrow(
      /district map .* is missing: run npm run map:build/,
    );
  });

  it('accepts an API address with spaces, capitals and a trailing slash', () => {
    const { extra } = createProductionConfig({ apiUrl: ' https://App.example.hu/ ', hasMap: true });

    expect(extra.apiUrl).toBe('https://app.example.hu');
  });
});
