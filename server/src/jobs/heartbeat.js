import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { getInstantFromNow } from '../clock.js';
import { sql } from '../database/sql.js';

const HEARTBEAT_TIMEOUT_MS = 5 * MINUTE_MS;

export const recordHeartbeat = ({ database, clock }) =>
  database.execute(sql`
    INSERT INTO worker_heartbeat (recorded_at) VALUES (${clock.now()})
    ON CONFLICT (is_singleton) DO UPDATE SET recorded_at = excluded.recorded_at`);

export async function isWorkerStalled({ database, clock }) {
  const earliest = getInstantFromNow(clock, -HEARTBEAT_TIMEOUT_MS);
  return (
    (await database.execute(sql`SELECT FROM worker_heartbeat WHERE recorded_at > ${earliest}`)) ===
    0
  );
}
