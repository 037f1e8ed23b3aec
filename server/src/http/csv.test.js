import { once } from 'node:events';
import { get } from 'node:http';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { sql } from '../database/sql.js';
import { sendCsv } from './csv.js';

const backend = setUpBackend();

it('keeps formulas as text and numbers as numbers', async () => {
  const rows = [
    ['=1+1', -1500],
    ['két\nsor; "idézet"', 47.5],
  ];
  const app = Fastify().get('/', (request, reply) =>
    sendCsv(reply, { fileName: 'export.csv', header: ['Név', 'Összeg'], rows }),
  );
  expect((await app.inject('/')).body).toBe(
    '\ufeffNév;Összeg\r\n\'=1+1;-1500\r\n"két\nsor; ""idézet""";47,5\r\n',
  );
});

it("keeps a paused download out of the API's pool, and ends its query at the idle timeout", async () => {
  const { database } = backend;
  const countExportQueries = () =>
    database.execute(sql`
      SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'SELECT generate_series%'`);
  async function* streamNumbers() {
    const query = sql`SELECT generate_series(1, 1000000000) AS number`;
    for await (const { number } of database.streamRows(query)) yield [number, 'a'.repeat(1000)];
  }
  const app = Fastify({ forceCloseConnections: true }).get('/', (request, reply) =>
    sendCsv(reply, { fileName: 'export.csv', header: ['Szám', 'Szöveg'], rows: streamNumbers() }),
  );
  onTestFinished(() => app.close());
  const download = get(await app.listen({ host: '127.0.0.1', port: 0 }));
  const [[socket]] = await Promise.all([
    once(app.server, 'connection'),
    once(download, 'response'),
  ]);
  const pollOptions = { timeout: 30_000 };
  expect(await countExportQueries()).toBe(1);
  await expect.poll(() => database.pool.totalCount - database.pool.idleCount, pollOptions).toBe(0);

  expect(socket.timeout).toBe(60_000);
  socket.setTimeout(10);
  await expect.poll(countExportQueries, pollOptions).toBe(0);
  download.destroy();
});
