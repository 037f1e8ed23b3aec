import { z } from 'zod';
import { sql } from '../database/sql.js';

export function registerHealthRoutes(app, { database }) {
  const options = {
    config: { access: 'public', isProbe: true },
    schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
  };

  // Liveness: the process answers. A database outage must not make a supervisor restart it.
  app.get('/health/live', options, async () => ({ status: 'ok' }));

  // Readiness: the process reaches its database.
  app.get('/health', options, async () => {
    await database.execute(sql`SELECT 1`);
    return { status: 'ok' };
  });
}
