import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  getMigrationChecksums,
  readResponses,
} from '@kapualj/dev/release-fixtures/database-snapshot';
import { TEST_STAFF, TEST_STAFF_PASSWORD, generateTotpCode } from '@kapualj/dev/staff-logins';
import { dumpDatabase, startRestoredBackend } from '@kapualj/dev/testing/database-dump';
import { createResidentHistory } from '@kapualj/dev/testing/resident-history';
import { startTestBackend } from '@kapualj/dev/testing/test-backend';
import { expect, it, onTestFinished } from 'vitest';

const VERSIONS_DIRECTORY = path.join(import.meta.dirname, '../../../dev/release-fixtures/versions');

async function checkInTicket(backend, { eventId, qrPayload }) {
  const door = await backend.signInStaff('check_in');
  return (await door.post('/staff/check-ins', { eventId, qrPayload })).status < 300;
}

it('admits the unused tickets of a backup that was restored into a new database', async () => {
  const original = await startTestBackend();
  onTestFinished(original.stop);
  const directory = await mkdtemp(path.join(tmpdir(), 'kapualj-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const [usedTicket, unusedTicket] = (await createResidentHistory(original)).tickets;
  await dumpDatabase(original, path.join(directory, 'backup.sql'));

  const restored = await startRestoredBackend(path.join(directory, 'backup.sql'));
  onTestFinished(restored.stop);
  expect(await checkInTicket(restored, usedTicket)).toBe(false);
  expect(await checkInTicket(restored, unusedTicket)).toBe(true);
});

it.each(await readdir(VERSIONS_DIRECTORY))(
  'opens the whole database of release %s',
  async (version) => {
    const directory = path.join(VERSIONS_DIRECTORY, version);
    const expected = JSON.parse(await readFile(path.join(directory, 'database.json')));
    expect(await getMigrationChecksums(), 'released migrations').toMatchObject(
      expected.migrationChecksums,
    );

    const backend = await startRestoredBackend(path.join(directory, 'database.sql'), {
      startTime: expected.recordedAt,
    });
    onTestFinished(backend.stop);
    const responses = await readResponses(
      backend,
      expected.subject,
      Object.keys(expected.responses),
    );
    expect(responses).toMatchObject(expected.responses);

    const ticket = expected.responses['/tickets'].items.find(({ status }) => status === 'valid');
    expect(await checkInTicket(backend, ticket)).toBe(true);
    const credentials = {
      email: TEST_STAFF[0].email,
      password: TEST_STAFF_PASSWORD,
      code: generateTotpCode(backend.clock),
    };
    expect(
      (
        await backend.guest.post('/auth/staff/sign-in', credentials, {
          'x-requested-with': 'kapualj',
        })
      ).status,
    ).toBe(200);
  },
);
