import { createPublicKey, randomBytes, randomUUID, verify } from 'node:crypto';
import { createTestEvent } from '@kapualj/dev/testing/events';
import { buyTickets, getOrderTickets } from '@kapualj/dev/testing/orders';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { checkInOffline } from '@kapualj/domain/check-in';
import { beforeEach, describe, expect, it } from 'vitest';
import { signTicket } from '../tickets/signing-keys.js';

const backend = setUpBackend();
let door;
let event;

beforeEach(async () => {
  door = await backend.signInStaff('check_in');
  event = await createTestEvent(backend);
});

const createPurchase = async (qty = 1, targetEvent = event) =>
  buyTickets(await backend.signInResident(), targetEvent, qty);
const buyTicket = async (targetEvent) => (await createPurchase(1, targetEvent)).tickets[0];
const scanTicket = (qrPayload, id) =>
  door.post('/staff/check-ins', { id, eventId: event.id, qrPayload });
const getManifest = async () => (await door.get(`/staff/door/events/${event.id}/manifest`)).body;

function verifyEd25519(signature, message, publicKey) {
  const key = { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(publicKey).toString('base64url') };
  return verify(null, message, createPublicKey({ key, format: 'jwk' }), signature);
}
const getOfflineResult = (manifest, text) => checkInOffline(manifest, text, verifyEd25519).result;

it('gives the same result online and offline, and 2xx only for an admission', async () => {
  const {
    tickets: [first, second, third],
  } = await createPurchase(3);
  const voidTicket = await buyTicket();
  await (
    await backend.signInStaff('box_office')
  ).post(`/staff/orders/${voidTicket.orderId}/refund`);
  const foreignTicket = await buyTicket(await createTestEvent(backend));
  const forgedSettings = { ticketSigningKeys: [{ id: 'dev', secret: randomBytes(32) }] };
  const scans = [
    [first.qrPayload, 'admitted'],
    [first.code, 'already_used'],
    [second.code.toLowerCase().replace('-', ' '), 'admitted'],
    [voidTicket.qrPayload, 'void'],
    [foreignTicket.qrPayload, 'wrong_event'],
    ['https://example.com', 'not_a_ticket'],
    [third.id, 'not_a_ticket'],
    [first.qrPayload.replace(first.id, third.id), 'not_a_ticket'],
    [signTicket(forgedSettings, third.id, event.id), 'not_a_ticket'],
    [third.qrPayload.replaceAll('0', 'ö').replaceAll('-', 'ü'), 'admitted'],
  ];
  for (const [text, result] of scans) {
    expect(getOfflineResult(await getManifest(), text), text).toBe(result);
    const { status, body } = await scanTicket(text);
    expect([status, body.result], text).toEqual([result === 'admitted' ? 201 : 409, result]);
  }
  const { body } = await door.get('/staff/door/events');
  expect(body.items.find(({ id }) => id === event.id)).toMatchObject({
    admittedCount: 3,
    ticketCount: 3,
  });
});

it('admits a ticket once at two doors, and tells the other door when it was used', async () => {
  const { resident, order, tickets } = await createPurchase();
  const responses = await Promise.all([1, 2].map(() => scanTicket(tickets[0].qrPayload)));
  const [admission, refusal] = responses.sort((first, second) => first.status - second.status);
  expect(admission.status).toBe(201);
  expect(refusal.body).toMatchObject({
    code: 'already_used',
    ticket: { usedAt: admission.body.scannedAt },
    admittedCount: 1,
  });
  expect(await getOrderTickets(resident, order)).toMatchObject([{ status: 'used' }]);
});

it('repeats an admission whose response was lost, but not for another ticket', async () => {
  const { tickets } = await createPurchase(2);
  const id = randomUUID();
  await scanTicket(tickets[0].qrPayload, id);
  expect((await scanTicket(tickets[0].qrPayload, id)).body).toMatchObject({
    result: 'admitted',
    admittedCount: 1,
  });
  expect((await scanTicket(tickets[1].qrPayload, id)).body.code).toBe('id_conflict');
});

it('undoes an admission, and a repeated undo leaves the next admission alone', async () => {
  const { qrPayload } = await buyTicket();
  const undoPath = `/staff/check-ins/${(await scanTicket(qrPayload)).body.id}`;
  expect((await door.delete(undoPath)).body.admittedCount).toBe(0);
  expect((await scanTicket(qrPayload)).status).toBe(201);
  expect((await door.delete(undoPath)).body.admittedCount).toBe(1);
});

describe('a door without a connection', () => {
  it('holds no personal data and no payload', async () => {
    const { resident, order, tickets } = await createPurchase();
    const manifestText = JSON.stringify(await getManifest());
    const { id, email, displayName } = resident.user;
    const secrets = [id, email, displayName, order.id, tickets[0].qrPayload];
    expect(secrets.filter((secret) => manifestText.includes(secret))).toEqual([]);
  });

  it('admits a ticket that was sold after its last download', async () => {
    const manifest = await getManifest();
    expect(getOfflineResult(manifest, (await buyTicket()).qrPayload)).toBe('admitted');
  });

  it('uploads each admission once and lists the conflicts', async () => {
    const { tickets } = await createPurchase(2);
    const scannedAt = backend.clock.now().toISOString();
    const admissions = tickets.map((ticket) => ({
      id: randomUUID(),
      ticketId: ticket.id,
      scannedAt,
    }));
    await scanTicket(tickets[1].qrPayload);
    const uploadAdmissions = () =>
      door.post('/staff/check-ins/offline', { eventId: event.id, admissions });
    for (const { body } of await Promise.all([uploadAdmissions(), uploadAdmissions()])) {
      expect(body).toMatchObject({
        admittedCount: 2,
        items: [{ result: 'admitted', ticket: { usedAt: scannedAt } }, { result: 'already_used' }],
      });
    }
    expect((await getManifest()).conflicts).toMatchObject([
      { id: admissions[1].id, ticket: { code: tickets[1].code } },
    ]);
  });
});

it('keeps sold tickets valid when the signing key is rotated', async () => {
  const { settings } = backend.context;
  const { tickets: oldTickets } = await createPurchase(2);
  const newKey = { id: 'Key2', secret: randomBytes(32) };
  settings.ticketSigningKeys = [newKey, ...settings.ticketSigningKeys];
  const newTicket = await buyTicket();
  expect(newTicket.qrPayload).toBe(
    signTicket({ ticketSigningKeys: [newKey] }, newTicket.id, event.id),
  );
  const manifest = await getManifest();
  for (const { qrPayload } of [oldTickets[0], newTicket]) {
    expect(getOfflineResult(manifest, qrPayload)).toBe('admitted');
    expect((await scanTicket(qrPayload)).status).toBe(201);
  }
  settings.ticketSigningKeys = [newKey];
  expect((await scanTicket(oldTickets[1].qrPayload)).status).toBe(201);
});
