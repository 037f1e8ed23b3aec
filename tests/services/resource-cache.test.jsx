import { openDatabaseAsync } from 'expo-sqlite';
import { z } from 'zod';
import { ApiError } from '../../services/api/api-error';
import { createResourceCache } from '../../services/cache/resource-cache';
import { createResponseStore } from '../../services/cache/response-store';
import { createDatabase } from '../../services/database/database';
import { MIGRATIONS } from '../../services/database/migrations';

const resource = { path: '/news/1', schema: z.string() };
const createResponse = (data) => ({ data, text: JSON.stringify(data), etag: data });
const openDatabase = () => createDatabase(() => openDatabaseAsync('test.db'));

/** A cache with empty memory, as after a restart. */
function startCache(maxByteCount) {
  const database = openDatabase();
  const fetchResponse = jest.fn(async () => createResponse('fresh'));
  const captureException = jest.fn();
  const resources = createResourceCache({
    api: { fetchResponse },
    responseStore: createResponseStore(database, maxByteCount),
    deviceStatus: { getState: () => ({ isAppActive: true }) },
    crashReporter: { captureException },
  });
  const cache = new Map();
  resources.attachSwr({ cache, mutate: (key, data) => cache.set(key, { data }) });
  return { ...resources, database, fetchResponse, captureException };
}

it('applies each migration once', async () => {
  for (const database of [openDatabase(), openDatabase()]) {
    expect(await database.getFirstAsync('PRAGMA user_version')).toEqual({
      user_version: MIGRATIONS.length,
    });
  }
});

it.each(['"trunc', '{"other":"shape"}'])(
  'drops the corrupt entry %s and its ETag',
  async (body) => {
    await startCache().revalidateEntry(resource);
    const cache = startCache();
    await cache.database.runAsync('UPDATE cached_responses SET body = ?', [body]);
    expect((await cache.revalidateEntry(resource, { maxAgeMs: Infinity })).data).toBe('fresh');
    expect(cache.fetchResponse.mock.lastCall[1].etag).toBeUndefined();
  },
);

it('keeps the saved copy through a failure and a 304, and deletes it at a 404', async () => {
  const { updatedAt } = await startCache().revalidateEntry(resource);
  const cache = startCache();
  const error = new ApiError('timeout');
  cache.fetchResponse
    .mockRejectedValueOnce(error)
    .mockResolvedValueOnce({ isNotModified: true })
    .mockRejectedValueOnce(new ApiError('not_found', { status: 404 }));

  expect(await cache.revalidateEntry(resource)).toMatchObject({ data: 'fresh', updatedAt, error });
  expect(await cache.revalidateEntry(resource)).toEqual({
    data: 'fresh',
    etag: 'fresh',
    updatedAt: expect.any(Number),
  });
  expect((await cache.revalidateEntry(resource)).data).toBeUndefined();
  expect(await startCache().readEntry(resource)).toBeUndefined();
});

it('evicts the oldest entries past the size limit, and never a pinned one', async () => {
  const cache = startCache(250);
  const clock = jest.spyOn(Date, 'now');
  for (const [index, path] of ['/tickets', '/a', '/b', '/c'].entries()) {
    clock.mockReturnValue(index);
    await cache.setData({ path, isPinned: index === 0 }, 'ő'.repeat(50));
  }
  clock.mockRestore();
  const rows = await cache.database.getAllAsync('SELECT path FROM cached_responses ORDER BY path');
  expect(rows.map(({ path }) => path)).toEqual(['/b', '/c', '/tickets']);
});

it('refetches an invalidated entry after a restart, however young it is', async () => {
  const cache = startCache();
  await cache.setData(resource, 'old');
  await cache.invalidate('/news');
  expect((await startCache().revalidateEntry(resource, { maxAgeMs: Infinity })).data).toBe('fresh');
});

it('does not save a response that arrives after its owner signed out', async () => {
  const cache = startCache();
  const privateResource = { ...resource, ownerId: 'user-1' };
  cache.fetchResponse.mockImplementation(async () => {
    await Promise.resolve().then(() => cache.deleteOwnerEntries('user-1'));
    return createResponse('ticket');
  });
  await cache.revalidateEntry(privateResource);
  expect(await cache.readEntry(privateResource)).toBeUndefined();
});

it('shows a response that cannot be saved, and reports the failure', async () => {
  const cache = startCache();
  await cache.database.runAsync('PRAGMA query_only = ON');
  expect((await cache.revalidateEntry(resource)).data).toBe('fresh');
  expect(cache.captureException).toHaveBeenCalledTimes(1);
});
