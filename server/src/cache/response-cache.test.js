import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { expect, it, vi } from 'vitest';
import { sql } from '../database/sql.js';

const backend = setUpBackend();

const getDistrictName = async () => (await backend.guest.get('/config')).body.district.name;

/** Changes the data behind a cached response without invalidating it. */
async function renameBehindCache(name) {
  await backend.context.responseCache.invalidate(['config']);
  const cachedName = await getDistrictName();
  await backend.database.execute(
    sql`UPDATE district_settings SET content = content || ${{ name }}`,
  );
  expect(await getDistrictName()).toBe(cachedName);
}

it('answers a hit with the headers of the miss, and a matching ETag with 304', async () => {
  const miss = await backend.guest.get('/config');
  const hit = await backend.guest.get('/config');
  const getHeaders = ({ headers }) => ({ ...Object.fromEntries(headers), date: undefined });
  expect(getHeaders(hit)).toEqual(getHeaders(miss));
  expect(getHeaders(hit)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=0, must-revalidate',
  });
  const revalidation = await backend.guest.get('/config', {
    'if-none-match': hit.headers.get('etag'),
  });
  expect([revalidation.status, revalidation.body]).toEqual([304, undefined]);
});

it.each(['identity', 'gzip;q=0'])(
  'sends a plain body for Accept-Encoding: %s',
  async (encoding) => {
    const { headers, body } = await backend.guest.get('/config', { 'accept-encoding': encoding });
    expect(headers.get('content-encoding')).toBeNull();
    expect(body.minimumAppVersion).toBe('1.0.0');
  },
);

it('marks per-user responses as private', async () => {
  const { headers } = await (await backend.signInResident()).get('/me');
  expect(headers.get('cache-control')).toBe('private, no-store');
});

it('expires an entry after its lifetime', async () => {
  await renameBehindCache('Lejárt');
  backend.clock.advanceBy(31_000);
  expect(await getDistrictName()).toBe('Lejárt');
});

it('empties the cache when the LISTEN connection drops', async () => {
  await renameBehindCache('Megszakadt');
  await backend.database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'kapualj-listener'`);
  await expect.poll(getDistrictName, { timeout: 20_000 }).toBe('Megszakadt');
  const isCachedAgain = () =>
    getDistrictName().then(() => backend.context.responseCache.get('/config'));
  await expect.poll(isCachedAgain, { timeout: 20_000 }).toBeDefined();
});

it('shares one load between requests, and discards it if it was invalidated meanwhile', async () => {
  const { responseCache } = backend.context;
  const createResponse = vi.fn(async () => ({ byteCount: 1, expiresAtMs: Infinity }));
  const loads = [1, 2].map(() => responseCache.load('/shared', ['shared'], createResponse));
  await Promise.all([...loads, responseCache.invalidate(['shared'])]);
  expect(createResponse).toHaveBeenCalledTimes(1);
  expect(responseCache.get('/shared')).toBeUndefined();
});
