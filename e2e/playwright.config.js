import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS, getLaunchOptions } from './support/chromium.js';

export default defineConfig({
  testMatch: '**/*.spec.js',
  globalSetup: './support/global-setup.js',
  fullyParallel: true,
  // Each worker keeps a browser and a backend busy.
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  // Generous, for loaded machines: tests wait for conditions, so a passing run never uses these up.
  timeout: 300_000,
  expect: { timeout: 45_000 },
  // A test that passes only at its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
