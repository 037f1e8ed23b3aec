import { DEV_ENVIRONMENT } from '@kapualj/dev/environment';
import { findFreePort, startServerProcess } from '@kapualj/dev/testing/server-process';
import { describe, expect, it } from 'vitest';
import { createGateways } from './gateways/index.js';
import { loadSettings } from './settings.js';

const environment = {
  ...DEV_ENVIRONMENT,
  DATABASE_URL: 'postgres://127.0.0.1/kapualj',
  PUBLIC_URL: 'https://app.kerulet.example/',
};

describe('loadSettings', () => {
  it('configures no outside service by default', () => {
    const settings = loadSettings(environment);
    expect(createGateways(settings)).toEqual({});
    expect(settings.signInReturnUrl).toBe('https://app.kerulet.example/app/sign-in-return');
  });

  it.each([
    [{ DATABASE_URL: '' }, 'DATABASE_URL: required'],
    [{ PORT: 'http' }, 'PORT: '],
    [{ TICKET_SIGNING_KEYS: 'short' }, 'TICKET_SIGNING_KEYS: expected <key id>'],
    [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES: '],
    [
      { PAYMENT_URL: 'https://pay.example' },
      'PAYMENT_POS_KEY: required because PAYMENT_URL is set',
    ],
  ])('names the setting for %j', (overrides, expectedMessage) => {
    expect(() => loadSettings({ ...environment, ...overrides })).toThrow(expectedMessage);
  });
});

describe('production entry', () => {
  it('exits with one line, without the password, when PostgreSQL is unreachable', async () => {
    const address = `127.0.0.1:${await findFreePort()}/kapualj`;
    const { message } = await startServerProcess({
      ...environment,
      DATABASE_URL: `postgres://kapualj:hunter2@${address}`,
    }).catch((error) => error);
    expect(message).toContain(`Exit code 1: Cannot connect to PostgreSQL at postgres://${address}`);
    expect(message).not.toMatch(/hunter2|\n/);
  });
});
