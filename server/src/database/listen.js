import pg from 'pg';

const RECONNECT_DELAY_MS = 500;

/**
 * Listens on `channel` over a dedicated connection, which it reopens when it drops. Messages sent
 * in between are lost, so `onConnectionChange` reports both transitions. Returns a stop function.
 */
export async function listenToChannel({
  databaseUrl,
  channel,
  onMessage,
  onConnectionChange,
  logger,
}) {
  let client;
  let reconnectTimer;
  let isStopped = false;

  const logError = (error) => logger.warn({ err: error, channel }, 'LISTEN connection failed');

  async function openConnection() {
    const connection = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      application_name: 'kapualj-listener',
    });
    client = connection;
    connection.on('notification', ({ payload }) => onMessage(payload));
    connection.on('error', logError);
    connection.once('end', () => {
      onConnectionChange(false);
      if (!isStopped) reconnectTimer = setTimeout(openConnection, RECONNECT_DELAY_MS);
    });
    try {
      await connection.connect();
      await connection.query(`LISTEN ${channel}`);
      onConnectionChange(true);
    } catch (error) {
      logError(error);
      await connection.end();
    }
  }

  await openConnection();
  return async function stopListening() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
