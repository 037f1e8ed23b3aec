import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportWebApp } from '@kapualj/dev/web-build';
import sirv from 'sirv';

/** The browser build at `APP_URL` if that is set, and otherwise a new export on a free port. */
export async function startWebApp() {
  if (process.env.APP_URL) return { url: process.env.APP_URL, stop() {} };
  const server = createServer(sirv(await exportWebApp(), { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
