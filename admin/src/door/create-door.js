import { checkInOffline } from '@kapualj/domain/check-in';
import { ed25519 } from '@noble/curves/ed25519.js';
import { createDoorState } from './door-state.js';
import { createDoorSync, isConnectionError } from './door-sync.js';
import { applyQueue } from './door-tickets.js';

// The longest that a visitor waits on a stalled connection. Later scans do not wait at all.
const SCAN_TIMEOUT_MS = 3000;

/** A door device. It asks the server while it can, and decides from its manifest while it cannot. */
export function createDoor({ storage, sendRequest }) {
  const state = createDoorState(storage);
  const { recordTickets, synchronizeDoor } = createDoorSync(state, sendRequest);

  /** The server's decision, or `null` if it gave none. */
  async function requestCheckIn(body) {
    try {
      return await sendRequest('/check-ins', { method: 'POST', body, timeoutMs: SCAN_TIMEOUT_MS });
    } catch (error) {
      if (error.problem?.result) return error.problem;
      if (error.status === 400) return { result: 'not_a_ticket', ticket: null };
      if (!isConnectionError(error)) throw error;
      state.setState({ isOffline: true });
      return null;
    }
  }

  /** Resolves to `{id, eventId, ticketId, scannedAt, result, ticket, isOffline}`. Calls must not overlap. */
  async function checkInTicket(eventId, text) {
    const { manifests, queue, isOffline } = state.getState();
    const manifest = manifests[eventId];
    const id = crypto.randomUUID();
    const scan = {
      id,
      eventId,
      scannedAt: new Date(Date.now() + manifest.clockOffsetMs).toISOString(),
    };
    const decision = checkInOffline(applyQueue(manifest, queue), text, ed25519.verify);
    const isServerBehind = queue.some(({ ticketId }) => ticketId === decision.ticketId);
    const response =
      !isOffline && !isServerBehind && (await requestCheckIn({ id, eventId, qrPayload: text }));

    if (response) {
      const { result, ticket } = response;
      if (ticket && result !== 'wrong_event') await recordTickets(eventId, () => [ticket]);
      return { ...scan, result, ticket, ticketId: ticket?.id, isOffline: false };
    }
    // The id of an unanswered request is kept, since the server may have admitted the ticket by it.
    if (decision.result === 'admitted') {
      await state.updateQueue((operations) => [
        ...operations,
        { ...scan, ticketId: decision.ticketId },
      ]);
    }
    return { ...scan, ...decision, isOffline: true };
  }

  /** Queues the undo of an admission that `checkInTicket` returned. */
  const undoAdmission = ({ id, eventId, ticketId }) =>
    state.updateQueue((operations) => [
      ...operations.filter((operation) => operation.id !== id),
      { id, eventId, ticketId, isUndo: true },
    ]);

  return { state, checkInTicket, undoAdmission, synchronizeDoor };
}
