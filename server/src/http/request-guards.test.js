import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { describe, expect, it } from 'vitest';

async function collectStatuses(count, sendRequest) {
  const statuses = [];
  for (let index = 0; index < count; index += 1) statuses.push((await sendRequest(index)).status);
  return statuses;
}

describe('malformed requests', () => {
  const logLines = [];
  const backend = setUpBackend({
    environment: { LOG_LEVEL: 'debug' },
    logDestination: { write: (line) => logLines.push(line) },
  });

  it.each([
    ['a\0b', 400, 'displayName: contains a NUL'],
    ['a\ud800', 400, 'displayName: contains a NUL'],
    ['a'.repeat(2 ** 20), 413, 'limit of 1048576 bytes'],
  ])('refuses display name %# and stores nothing', async (displayName, status, detail) => {
    const resident = await backend.signInResident();
    expect(await resident.patch('/me', { displayName, theme: 'dark' })).toMatchObject({
      status,
      body: { detail: expect.stringContaining(detail) },
    });
    expect((await resident.get('/me')).body).toEqual(resident.user);
  });

  it('reads the JSON content type without content as no body', async () => {
    const resident = await backend.signInResident();
    const headers = { 'content-type': 'application/json' };
    expect((await resident.delete('/me/push-token', headers)).status).toBe(204);
    expect((await resident.patch('/me', undefined, headers)).body.errors).toMatchObject([
      { field: 'body' },
    ]);
  });

  it.each([
    ['/reports', 'photos', ['category', 'description', 'lat', 'lon', 'id']],
    ['/staff/images', 'file', ['file']],
    ['/staff/places/import', 'file', ['file']],
  ])('describes the multipart body of POST %s in OpenAPI', async (path, fileField, required) => {
    const { paths } = (await backend.guest.get('/openapi.json')).body;
    const { schema } = paths[path].post.requestBody.content['multipart/form-data'];
    const fileSchema = schema.properties[fileField];
    expect(schema.required).toEqual(required);
    expect(fileSchema.items ?? fileSchema).toMatchObject({ format: 'binary' });
  });

  it.each([
    ['/no-such-route', 404, 'not_found'],
    ['/legal-pages/%E0%A4%A', 400, 'malformed_request'],
  ])('answers GET %s with problem details', async (path, status, code) => {
    expect((await backend.guest.get(path)).body).toMatchObject({ status, code });
  });

  it('logs no token, e-mail address or position', async () => {
    const resident = await backend.signInResident('minta-anna');
    await resident.get('/me?lat=47.53123');
    await resident.get('/no-such-route?lat=47.53123');
    await backend.guest.post('/auth/refresh', { refreshToken: resident.refreshToken });
    await expect.poll(() => logLines.join('')).toContain('/auth/refresh');
    for (const secret of [
      resident.accessToken,
      resident.refreshToken,
      resident.user.email,
      '47.53123',
    ]) {
      expect(logLines.join('')).not.toContain(secret);
    }
  });

  it('describes the routes and their errors in OpenAPI', async () => {
    const { body } = await backend.guest.get('/openapi.json');
    const { requestBody, responses, security } = body.paths['/me'].patch;
    expect(requestBody.content['application/json'].schema.properties.theme.enum).toContain('dark');
    expect(responses.default.content).toHaveProperty(['application/problem+json']);
    expect(security).toEqual([{ accessToken: [] }]);
  });
});

describe('rate limits without a proxy', () => {
  const backend = setUpBackend({
    environment: { RATE_LIMIT_PER_ADDRESS: '4', RATE_LIMIT_PER_ACCOUNT: '2' },
  });

  it('counts per account, ignores a forged address, and never limits a cache hit', async () => {
    const { guest } = backend;
    const residents = [await backend.signInResident(), await backend.signInResident()];
    await guest.get('/config');
    const sendForged = (index) => guest.get('/me', { 'x-forwarded-for': `192.0.2.${index}` });
    expect(await collectStatuses(3, sendForged)).toEqual([401, 429, 429]);
    expect(Number((await guest.get('/me')).headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await guest.get('/config')).status).toBe(200);
    for (const resident of residents) {
      expect(await collectStatuses(3, () => resident.get('/me'))).toEqual([200, 200, 429]);
    }
  });
});

describe('rate limits behind a trusted proxy', () => {
  const backend = setUpBackend({
    environment: { RATE_LIMIT_PER_ADDRESS: '2', TRUSTED_PROXIES: '127.0.0.1' },
  });

  it('counts the address that the proxy appended, not one that the client sent', async () => {
    const sendFrom = (address) => (index) =>
      backend.guest.get('/me', { 'x-forwarded-for': `192.0.2.${index}, ${address}` });
    expect(await collectStatuses(3, sendFrom('198.51.100.1'))).toEqual([401, 401, 429]);
    expect(await collectStatuses(1, sendFrom('198.51.100.2'))).toEqual([401]);
  });

  it("stops one address from using up the transport service's request cap", async () => {
    const sendFrom = (address, path) => () =>
      backend.guest.get(path, { 'x-forwarded-for': address });
    const path = '/transport/stops/nearby?lat=47.53&lon=19.06';
    expect(await collectStatuses(2, sendFrom('198.51.100.3', path))).toEqual([200, 429]);
    expect(await collectStatuses(1, sendFrom('198.51.100.3', '/topics'))).toEqual([200]);
    expect(await collectStatuses(1, sendFrom('198.51.100.4', path))).toEqual([200]);
  });
});

describe('overload', () => {
  const backend = setUpBackend({
    environment: { DATABASE_POOL_SIZE: '4', MAX_QUEUED_QUERIES: '3' },
  });

  it('answers 503 with Retry-After while the database queue is full, and recovers', async () => {
    const { pool } = backend.database;
    const resident = await backend.signInResident();
    const clients = await Promise.all([1, 2, 3, 4].map(() => pool.connect()));
    const queuedResponses = [1, 2, 3].map(() => resident.get('/me'));
    await expect.poll(() => pool.waitingCount, { timeout: 10_000 }).toBe(3);

    const refused = await resident.get('/me');
    const liveness = await backend.guest.get('/health/live');
    for (const client of clients) client.release();
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([503, '5']);
    expect(liveness.status).toBe(200);
    expect((await Promise.all(queuedResponses)).map(({ status }) => status)).toEqual([
      200, 200, 200,
    ]);
    expect((await resident.get('/me')).status).toBe(200);
  });
});
