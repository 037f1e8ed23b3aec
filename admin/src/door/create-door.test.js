import { createTestEvent, createTicketType } from '@kapualj/dev/testing/events';
import { buyTickets, getOrderTickets } from '@kapualj/dev/testing/orders';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RequestError } from '../api/request.js';
import { createDoor } from './create-door.js';

const backend = setUpBackend();

async function createPurchase(qty, existingEvent) {
  const event =
    existingEvent ??
    (await createTestEvent(backend, { ticketTypes: [createTicketType({ priceHuf: 0 })] }));
  const { resident, order, tickets } = await buyTickets(await backend.signInResident(), event, qty);
  const getUsedIds = async () =>
    (await getOrderTickets(resident, order))
      .filter(({ status }) => status === 'used')
      .map(({ id }) => id);
  return { event, order, tickets, getUsedIds };
}

/** A synchronised door. Its `network.mode` is `online`, `offline` or `losing_responses`. */
async function openDoor(event) {
  const staff = await backend.signInStaff('check_in');
  const network = { mode: 'online' };
  const values = new Map();
  const networkError = new RequestError({ code: 'network_error', status: 0 });
  const door = createDoor({
    storage: { update: async (key, getValue) => values.set(key, getValue(values.get(key))) },
    async sendRequest(path, { method = 'GET', body } = {}) {
      if (network.mode === 'offline') throw networkError;
      const response = await staff.sendRequest(method, `/staff${path}`, body);
      await network.delayResponse?.(path);
      if (network.mode === 'losing_responses') throw networkError;
      if (response.status >= 400) throw new RequestError(response.body);
      return response.body;
    },
  });
  const synchronizeDoor = () => door.synchronizeDoor(event.id);
  await synchronizeDoor();
  return {
    ...door,
    network,
    synchronizeDoor,
    getResult: async (text) => (await door.checkInTicket(event.id, text)).result,
    async reconnectDoor() {
      network.mode = 'online';
      await synchronizeDoor();
      return door.state.getState().manifests[event.id];
    },
  };
}

test.each(['online', 'offline'])('gives each of the five results while %s', async (mode) => {
  const { event, tickets } = await createPurchase(1);
  const refunded = await createPurchase(1, event);
  await (await backend.signInStaff('box_office')).post(`/staff/orders/${refunded.order.id}/refund`);
  const other = await createPurchase(1);
  const door = await openDoor(event);
  door.network.mode = mode;
  expect(await door.getResult(tickets[0].qrPayload)).toBe('admitted');
  expect(await door.getResult(tickets[0].code.toLowerCase())).toBe('already_used');
  expect(await door.getResult(refunded.tickets[0].qrPayload)).toBe('void');
  expect(await door.getResult(other.tickets[0].qrPayload)).toBe('wrong_event');
  expect(await door.getResult('https://example.com/\0')).toBe('not_a_ticket');
});

test('admits a ticket sold after its last download once while offline', async () => {
  const { event } = await createPurchase(1);
  const door = await openDoor(event);
  door.network.mode = 'offline';
  const { tickets, getUsedIds } = await createPurchase(1, event);
  expect(await door.getResult(tickets[0].qrPayload)).toBe('admitted');
  expect(await door.getResult(tickets[0].qrPayload)).toBe('already_used');
  await door.reconnectDoor();
  expect(await getUsedIds()).toEqual([tickets[0].id]);
});

test('remembers an admission that a slow manifest download lacks', async () => {
  const { event, tickets } = await createPurchase(1);
  const door = await openDoor(event);
  door.network.delayResponse = (path) =>
    path.endsWith('/manifest') && door.getResult(tickets[0].code);
  await door.synchronizeDoor();
  door.network.mode = 'offline';
  expect(await door.getResult(tickets[0].code)).toBe('already_used');
});

test('one door admits each ticket once and causes no conflict, whatever the network does', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('scan', 'scan', 'undo', 'synchronize'),
    mode: fc.constantFrom('online', 'online', 'offline', 'losing_responses'),
    ticketIndex: fc.nat(1),
  });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 8, maxLength: 14 }),
    async (steps) => {
      const { event, tickets, getUsedIds } = await createPurchase(2);
      const door = await openDoor(event);
      const admissions = new Map();
      for (const { action, mode, ticketIndex } of steps) {
        const { id, qrPayload } = tickets[ticketIndex];
        door.network.mode = mode;
        if (action === 'scan') {
          const scan = await door.checkInTicket(event.id, qrPayload);
          expect(scan.result).toBe(admissions.has(id) ? 'already_used' : 'admitted');
          if (scan.result === 'admitted') admissions.set(id, scan);
        } else if (action === 'undo' && admissions.has(id)) {
          await door.undoAdmission(admissions.get(id));
          admissions.delete(id);
        } else {
          await Promise.allSettled([door.synchronizeDoor()]);
        }
      }
      expect((await door.reconnectDoor()).conflicts).toEqual([]);
      expect(door.state.getState().queue).toEqual([]);
      expect(new Set(await getUsedIds())).toEqual(new Set(admissions.keys()));
    },
  );
  await fc.assert(property, { numRuns: 15 });
});
