import { createHash } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { getSuccessBody } from '../testing/http-client.js';

const MIGRATIONS_URL = new URL('../../server/migrations/', import.meta.url);

const getChecksum = (content) => createHash('sha256').update(content).digest('hex');

export async function getMigrationChecksums() {
  const checksums = {};
  for (const name of await readdir(MIGRATIONS_URL)) {
    checksums[name] = getChecksum(await readFile(new URL(name, MIGRATIONS_URL)));
  }
  return checksums;
}

/** The response to each of `paths`, as an admin or the resident `subject`. A file is its checksum. */
export async function readResponses(backend, subject, paths) {
  const resident = await backend.signInResident(subject);
  const admin = await backend.signInStaff('admin');
  const responses = {};
  for (const path of paths) {
    const body = await getSuccessBody((path.startsWith('/staff/') ? admin : resident).get(path));
    const text = JSON.stringify(
      Buffer.isBuffer(body) ? getChecksum(body) : { ...body, exportedAt: undefined },
    );
    responses[path] = JSON.parse(text.replaceAll(backend.url, ''));
  }
  return responses;
}
