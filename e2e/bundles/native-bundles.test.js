import { readFile } from 'node:fs/promises';
import { exportNativeBundles } from '@kapualj/dev/native-build';
import { DEV_APP_DIRECTORY, PROJECT_DIRECTORY } from '@kapualj/dev/web-build';
import { expect, it, vi } from 'vitest';

// Metro transforms thousands of modules for each platform when its cache is cold.
vi.setConfig({ testTimeout: 30 * 60_000 });

const EXPORT_ARGUMENTS = ['--no-bytecode', '--no-minify'];

it('exports the production entry with its styles, no development code and no unused font', async () => {
  const bundles = await exportNativeBundles(PROJECT_DIRECTORY, EXPORT_ARGUMENTS);

  expect(bundles.map(({ platform }) => platform)).toEqual(['ios', 'android']);
  for (const { bundlePath, sources, fontNames } of bundles) {
    expect(sources).toContain('/services/device/device-services.js');
    expect(
      sources.filter((source) => /^\/(dev|tests|e2e|bench|server|admin)\//.test(source)),
    ).toEqual([]);
    expect(fontNames).toEqual([
      'Ionicons',
      'SpaceGrotesk_400Regular',
      'SpaceGrotesk_500Medium',
      'SpaceGrotesk_700Bold',
    ]);
    expect((await readFile(bundlePath)).includes('--color-card'), 'NativeWind styles').toBe(true);
  }
});

it("exports the dev entry with the phone's services and the push fake", async () => {
  const bundles = await exportNativeBundles(DEV_APP_DIRECTORY, EXPORT_ARGUMENTS);

  expect(bundles).toHaveLength(2);
  for (const { sources } of bundles) {
    const devSources = sources.filter((source) => source.startsWith('/dev/'));
    expect(devSources).toContain('/dev/app/mocks/push-gateway.js');
    expect(devSources).not.toContain('/dev/app/browser-services.js');
  }
});
