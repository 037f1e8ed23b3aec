import { defineConfig } from 'vitest/config';

// `*.test.js` runs here, on Node. `*.test.jsx` runs under jest-expo and `*.spec.js` in Chromium.
export default defineConfig({
  test: {
    include: ['**/*.test.js'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // A zone far from Budapest exposes code that depends on the process time zone.
    env: { TZ: 'Asia/Tokyo' },
    setupFiles: ['dev/testing/property-test-setup.js'],
  },
});
