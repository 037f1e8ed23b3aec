import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { systemClock } from '@kapualj/server/clock';
import { connectDatabase } from '@kapualj/server/database/database';
import { createLogger } from '@kapualj/server/logger';
import { createTemporaryDatabase } from '../databases.js';
import { DEV_ENVIRONMENT } from '../environment.js';
import { startMockServer } from '../mocks/mock-server.js';

const MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));
// Below the range from which the kernel takes the ports of outgoing connections.
const FIRST_PORT = 15_000;
const PORT_COUNT = 15_000;

export async function findFreePort() {
  const port = FIRST_PORT + Math.floor(Math.random() * PORT_COUNT);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return findFreePort();
  }
  await once(server.close(), 'close');
  return port;
}

/** Runs the production entry as a child process, and resolves once it has started. */
export async function startServerProcess(environment) {
  const port = environment.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { NODE_ENV: 'production', PUBLIC_URL: url, ...environment, PORT: String(port) },
  });
  const closePromise = once(child, 'close');
  const problemLines = [];
  createInterface(child.stderr).on('line', (line) => problemLines.push(line));
  await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"Server started"')) resolve();
      if (line.startsWith('{"level":50')) problemLines.push(line);
    });
    closePromise.then(([code]) =>
      reject(new Error(`Exit code ${code}: ${problemLines.join('\n')}`)),
    );
  });
  return {
    url,
    port,
    child,
    /** Standard error and the error-level log lines. */
    problemLines,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closePromise)[0];
    },
  };
}

/**
 * The production configuration on loopback: a temporary database, the mock services, and as many
 * server processes as `startProcess(environment)` is called for. The first one migrates.
 */
export async function startDeployment({ templateUrl } = {}) {
  const temporaryDatabase = await createTemporaryDatabase(templateUrl);
  const databaseUrl = temporaryDatabase.url;
  const clock = systemClock;
  const mockServer = await startMockServer({ clock, mapDirectory: DEV_ENVIRONMENT.MAP_DIR });
  const database = await connectDatabase(
    { databaseUrl, databasePoolSize: 4 },
    createLogger('silent'),
  );
  const environment = {
    ...DEV_ENVIRONMENT,
    ...mockServer.environment,
    CORS_ORIGIN: '',
    DATABASE_URL: databaseUrl,
  };
  const processes = [];
  return {
    database,
    databaseUrl,
    clock,
    mocks: mockServer.mocks,
    mockServerUrl: mockServer.url,
    async startProcess(overrides) {
      const serverProcess = await startServerProcess({ ...environment, ...overrides });
      processes.push(serverProcess);
      return serverProcess;
    },
    async stop() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
      await mockServer.stop();
      await database.close();
      await temporaryDatabase.drop();
    },
  };
}
