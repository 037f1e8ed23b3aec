import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DEV_ENVIRONMENT } from '@kapualj/dev/environment';
import {
  completeTestSetup,
  createBackOfficeClient,
  inviteTestAccount,
} from '@kapualj/dev/testing/staff';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { beforeEach, describe, expect, test } from 'vitest';
import { sql } from '../database/sql.js';

const backend = setUpBackend();
let admin;

beforeEach(async () => {
  await backend.database.execute(sql`DELETE FROM staff_accounts`);
  admin = await backend.signInStaff('admin');
});

const updateAccount = (account, changes, client = admin) =>
  client.put(`/staff/accounts/${account.id}`, { ...account, version: undefined, ...changes });

async function getSignInStatus(getCredentials) {
  await backend.advanceClock(2);
  return (await createBackOfficeClient(backend.url).post('/auth/staff/sign-in', getCredentials()))
    .status;
}

describe('accounts', () => {
  test('lists by name across pages, and searches without accents', async () => {
    for (const displayName of ['Zala Zita', 'Ábel Áron'])
      await inviteTestAccount(admin, { displayName });
    const { body: firstPage } = await admin.get('/staff/accounts?limit=2');
    const { body: lastPage } = await admin.get(
      `/staff/accounts?limit=2&cursor=${firstPage.nextCursor}`,
    );
    expect([...firstPage.items, ...lastPage.items].map(({ displayName }) => displayName)).toEqual([
      'Ábel Áron',
      'Teszt Munkatárs',
      'Zala Zita',
    ]);
    expect((await admin.get('/staff/accounts?q=abel')).body.items).toMatchObject([
      { isSetUp: false },
    ]);
  });

  test('returns 409 for an email that is taken, in any case', async () => {
    await expect(
      inviteTestAccount(admin, { email: admin.account.email.toUpperCase() }),
    ).rejects.toThrow(/409.*email_taken/);
    expect(
      (await updateAccount(await inviteTestAccount(admin), { email: admin.account.email })).body
        .code,
    ).toBe('email_taken');
  });

  test('applies a role change to an open session', async () => {
    const colleague = await backend.signInStaff('admin');
    await updateAccount(colleague.account, { roles: ['editor'] });
    expect((await colleague.get('/staff/accounts')).status).toBe(403);
  });

  test('deactivation ends sessions and the set-up link, and reactivation restores neither', async () => {
    const [account, invitedAccount] = [
      await inviteTestAccount(admin),
      await inviteTestAccount(admin),
    ];
    const { client, getCredentials } = await completeTestSetup(backend, account.setupUrl);
    for (const record of [account, invitedAccount])
      await updateAccount(record, { isActive: false });
    expect(await getSignInStatus(getCredentials)).toBe(401);

    for (const record of [account, invitedAccount]) await updateAccount(record, { isActive: true });
    expect((await client.get('/staff/session')).status).toBe(401);
    await expect(completeTestSetup(backend, invitedAccount.setupUrl)).rejects.toThrow(
      'invalid_setup_link',
    );
    expect(await getSignInStatus(getCredentials)).toBe(200);
  });

  test('a reset ends sessions and the old credentials', async () => {
    const account = await inviteTestAccount(admin);
    const previous = await completeTestSetup(backend, account.setupUrl);
    const { body } = await admin.post(`/staff/accounts/${account.id}/reset`);
    expect((await previous.client.get('/staff/session')).status).toBe(401);
    expect(await getSignInStatus(previous.getCredentials)).toBe(401);
    expect((await completeTestSetup(backend, body.setupUrl)).totpSecret).not.toBe(
      previous.totpSecret,
    );
  });

  test('keeps the last admin who can sign in', async () => {
    await inviteTestAccount(admin, { roles: ['admin'] });
    const responses = [
      await updateAccount(admin.account, { roles: ['editor'] }),
      await updateAccount(admin.account, { isActive: false }),
      await admin.post(`/staff/accounts/${admin.account.id}/reset`),
    ];
    expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill('last_admin'));
    expect((await admin.get('/staff/accounts')).status).toBe(200);
  });

  test('keeps one of two admins who step down at the same time', async () => {
    const admins = [admin, await backend.signInStaff('admin')];
    const responses = await Promise.all(
      admins.map((client) => updateAccount(client.account, { roles: ['editor'] }, client)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('staff:create', () => {
  const commandPath = fileURLToPath(new URL('create-admin-command.js', import.meta.url));
  const runStaffCreate = (...commandArguments) =>
    promisify(execFile)(process.execPath, [commandPath, ...commandArguments], {
      env: {
        ...DEV_ENVIRONMENT,
        DATABASE_URL: backend.context.settings.databaseUrl,
        PUBLIC_URL: backend.url,
      },
    });

  test('prints the set-up link of a new admin, and replaces credentials only with --reset', async () => {
    const identity = ['--email', 'jegyzo@example.com', '--name', 'Első Elek'];
    const { client } = await completeTestSetup(backend, (await runStaffCreate(...identity)).stdout);
    await expect(runStaffCreate(...identity)).rejects.toThrow('already has an account');
    expect((await client.get('/staff/session')).body.roles).toEqual(['admin']);
    await completeTestSetup(backend, (await runStaffCreate(...identity, '--reset')).stdout);
    expect((await client.get('/staff/session')).status).toBe(401);
  });

  test('names a missing argument', async () => {
    await expect(runStaffCreate('--name', 'Első Elek')).rejects.toThrow(
      '--email is missing or invalid',
    );
  });
});
