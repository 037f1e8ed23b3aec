import { MAX_ADMISSIONS_PER_UPLOAD } from '@kapualj/domain/check-in';
import { getQueuedUpdates, mergeTickets } from './door-tickets.js';

/** Whether the server gave no decision, so that the door has to make its own. */
export const isConnectionError = ({ status }) => status === 0 || status === 429 || status >= 500;

const isSameOperation = (left, right) => left.id === right.id && left.isUndo === right.isUndo;

/** The queue's first undo, or its first run of admissions to one event. */
function getNextBatch(queue) {
  const endIndex = queue.findIndex(
    ({ eventId, isUndo }, index) =>
      isUndo || eventId !== queue[0].eventId || index === MAX_ADMISSIONS_PER_UPLOAD,
  );
  return endIndex === -1 ? queue : queue.slice(0, Math.max(1, endIndex));
}

export function createDoorSync(state, sendRequest) {
  let lastSync = Promise.resolve();
  // Results that arrive while a manifest is downloading may be missing from that manifest.
  let recentUpdates = [];

  function recordTickets(eventId, getUpdates) {
    return state.updateManifest(eventId, (manifest) => {
      if (!manifest) return undefined;
      const updates = getUpdates(manifest);
      recentUpdates.push(...updates.map((update) => ({ ...update, eventId })));
      return { ...manifest, tickets: mergeTickets(manifest.tickets, updates) };
    });
  }

  async function uploadBatch(batch) {
    const [{ id, eventId, isUndo }] = batch;
    const request = isUndo
      ? sendRequest(`/check-ins/${id}`, { method: 'DELETE' })
      : sendRequest('/check-ins/offline', { method: 'POST', body: { eventId, admissions: batch } });
    await request.catch((error) => {
      // An undone admission may never have reached the server.
      if (error.status !== 404) throw error;
    });
    await recordTickets(eventId, (manifest) => getQueuedUpdates(manifest, batch));
    await state.updateQueue((queue) =>
      queue.filter((operation) => !batch.some((sent) => isSameOperation(sent, operation))),
    );
  }

  async function downloadManifest(eventId) {
    recentUpdates = [];
    const manifest = await sendRequest(`/door/events/${eventId}/manifest`);
    await state.updateManifest(eventId, () => ({
      ...manifest,
      tickets: mergeTickets(
        manifest.tickets,
        recentUpdates.filter((update) => update.eventId === eventId),
      ),
      clockOffsetMs: Date.parse(manifest.generatedAt) - Date.now(),
    }));
  }

  async function runSync(eventId) {
    try {
      while (state.getState().queue.length > 0)
        await uploadBatch(getNextBatch(state.getState().queue));
      if (!eventId) return;
      await downloadManifest(eventId);
      state.setState({ isOffline: false });
    } catch (error) {
      if (isConnectionError(error)) state.setState({ isOffline: true });
      throw error;
    }
  }

  return {
    recordTickets,
    /** Uploads the queue in order, then downloads the manifest of `eventId` if that is given. */
    synchronizeDoor(eventId) {
      lastSync = Promise.allSettled([lastSync]).then(() => runSync(eventId));
      return lastSync;
    },
  };
}
