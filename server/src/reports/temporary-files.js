import { randomUUID } from 'node:crypto';
import { open, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@kapualj/domain/budapest-time';
import pLimit from 'p-limit';

const FILE_NAME_PREFIX = 'kapualj-upload-';
// Far longer than any request lasts.
const MAX_FILE_AGE_MS = HOUR_MS;

export const createTemporaryPath = () => path.join(tmpdir(), `${FILE_NAME_PREFIX}${randomUUID()}`);

// Bounds the upload data that one turn of the event loop parses while other requests wait. The limit
// applies to each chunk, so a stalled upload holds no slot.
const limitWrites = pLimit(4);

export async function writeStreamToFile(stream, filePath) {
  const fileHandle = await open(filePath, 'ax', 0o600);
  try {
    for await (const chunk of stream) await limitWrites(() => fileHandle.appendFile(chunk));
  } finally {
    await fileHandle.close();
  }
}

/** Deletes the uploads that a killed process left behind. File times follow the system clock. */
export async function deleteAbandonedFiles() {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(FILE_NAME_PREFIX));
  await Promise.allSettled(
    names.map(async (name) => {
      const filePath = path.join(tmpdir(), name);
      if ((await stat(filePath)).mtimeMs < Date.now() - MAX_FILE_AGE_MS) await rm(filePath);
    }),
  );
}

/** A timer and not a job, because the files are on this host and the worker may run on another. */
export function scheduleFileCleanup(app) {
  const logFailure = (error) => app.log.warn({ err: error }, 'Cannot read the temporary directory');
  const timer = setInterval(
    () => deleteAbandonedFiles().catch(logFailure),
    MAX_FILE_AGE_MS,
  ).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
