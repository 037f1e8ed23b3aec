import { createTestEvent } from '@kapualj/dev/testing/events';
import { createOrderInput } from '@kapualj/dev/testing/orders';
import { postImport } from '@kapualj/dev/testing/place-import';
import { createTestPlace } from '@kapualj/dev/testing/places';
import { createTestSurvey, postAnswers } from '@kapualj/dev/testing/surveys';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { expect, it } from 'vitest';
import { createOrders } from '../orders/create-orders.js';
import { lockPlaces } from '../place-import/import-store.js';
import { sql } from './sql.js';

const backend = setUpBackend();

const countBlockedQueries = () =>
  backend.database.execute(sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);

/** Sends a request that waits for the locks of `acquireLocks`, then commits and returns its response. */
async function sendBlockedRequest({ acquireLocks, sendRequest, beforeCommit }) {
  let responsePromise;
  await backend.database.runInTransaction(async (transaction) => {
    await acquireLocks(transaction);
    responsePromise = sendRequest();
    await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBeGreaterThan(0);
    await beforeCommit?.(transaction);
  });
  return responsePromise;
}

const deleteUser = (transaction, { user }) =>
  transaction.execute(sql`DELETE FROM users WHERE id = ${user.id}`);

it("answers 409 when another user's order for another event takes the id first", async () => {
  const [owner, resident] = [await backend.signInResident(), await backend.signInResident()];
  const { id, items } = createOrderInput(await createTestEvent(backend), 1);
  const input = { ...createOrderInput(await createTestEvent(backend), 1), id };
  const { body } = await sendBlockedRequest({
    acquireLocks: (database) =>
      createOrders({ ...backend.context, database }, items[0].ticketTypeId, [
        { id, items, userId: owner.user.id },
      ]),
    sendRequest: () => resident.post('/orders', input),
  });
  expect(body).toMatchObject({ status: 409, code: 'id_conflict' });
});

it('refuses an order of an account that is being deleted, without waiting for the deletion', async () => {
  const resident = await backend.signInResident();
  const input = createOrderInput(await createTestEvent(backend), 1);
  await backend.database.runInTransaction(async (transaction) => {
    await deleteUser(transaction, resident);
    expect((await resident.post('/orders', input)).status).toBe(401);
  });
});

it('answers 401 to a write whose account is deleted while it runs', async () => {
  const resident = await backend.signInResident();
  const survey = await createTestSurvey(backend);
  const { status } = await sendBlockedRequest({
    acquireLocks: (transaction) => deleteUser(transaction, resident),
    sendRequest: () => postAnswers(resident, survey),
  });
  expect(status).toBe(401);
});

it('answers version_conflict, not a deadlock, to an edit of a place that an import updates', async () => {
  const editor = await backend.signInStaff('editor');
  const { id } = await createTestPlace(backend);
  const { body } = await sendBlockedRequest({
    acquireLocks: lockPlaces,
    sendRequest: () => editor.put(`/staff/places/${id}`, { name: 'Új név' }),
    beforeCommit: (transaction) =>
      transaction.execute(sql`UPDATE places SET version = version + 1`),
  });
  expect(body.code).toBe('version_conflict');
});

it('refuses an invalid import file without waiting for the table lock', async () => {
  const editor = await backend.signInStaff('editor');
  await backend.database.runInTransaction(async (transaction) => {
    await lockPlaces(transaction);
    expect((await postImport(editor, ';;;')).body.code).toBe('empty_file');
  });
});
