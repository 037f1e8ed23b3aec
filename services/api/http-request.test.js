import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { sendHttpRequest } from './http-request';

const schema = z.object({ count: z.int() });

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

const startFixedServer = (status, body) =>
  startServer((request, response) => response.writeHead(status).end(body));

it('drops unknown fields, and reports an unchanged response by its ETag', async () => {
  const url = await startServer(({ headers }, response) =>
    headers['if-none-match'] === '"a"'
      ? response.writeHead(304).end()
      : response.writeHead(200, { etag: '"a"' }).end('{"count":1,"addedLater":true}'),
  );
  const { data, etag } = await sendHttpRequest(url, { schema });
  expect(data).toEqual({ count: 1 });
  expect(await sendHttpRequest(url, { schema, etag })).toEqual({ isNotModified: true });
});

it.each([
  [200, '{"count":"1"}', { code: 'invalid_response', status: undefined }],
  [200, '<html>Wi-Fi login</html>', { code: 'invalid_response', status: undefined }],
  [200, '', { code: 'invalid_response', status: undefined }],
  // A captive portal's 401 must not end the session, nor its 404 delete a saved copy.
  [401, '<html>Wi-Fi login</html>', { code: 'invalid_response', status: undefined }],
  [404, 'Not found', { code: 'invalid_response', status: undefined }],
  [502, 'Bad gateway', { code: 'unavailable', status: 502 }],
  [
    409,
    '{"title":"","status":409,"code":"sold_out","detail":""}',
    { code: 'sold_out', status: 409 },
  ],
])('rejects status %i with the body %j', async (status, body, expectedError) => {
  const url = await startFixedServer(status, body);
  await expect(sendHttpRequest(url, { schema })).rejects.toMatchObject(expectedError);
});

it.each([
  ['headers', () => {}],
  ['rest of the body', (request, response) => response.writeHead(200).write('{"count":')],
])('times out while waiting for the %s', async (_, handleRequest) => {
  const request = sendHttpRequest(await startServer(handleRequest), { timeoutMs: 200 });
  await expect(request).rejects.toMatchObject({ code: 'timeout', isConnectionError: true });
});

it('reports a closed connection as a network error', async () => {
  const request = sendHttpRequest(await startServer(({ socket }) => socket.destroy()));
  await expect(request).rejects.toMatchObject({ code: 'network_error', isConnectionError: true });
});
