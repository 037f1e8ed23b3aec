import { DAY_MS } from '@kapualj/domain/budapest-time';
import { createStore } from '@kapualj/domain/create-store';
import { hasEventEnded } from '@kapualj/domain/events';

const isCurrent = ({ event, clockOffsetMs }) =>
  !hasEventEnded(event, Date.now() + clockOffsetMs - DAY_MS);

/**
 * What a door remembers across reloads: a manifest per event, and the queue of admissions and undos
 * to upload. `storage.update(key, getValue)` is atomic, so that two tabs keep each other's entries.
 */
export function createDoorState(storage) {
  const store = createStore({ manifests: {}, queue: [], isOffline: false });

  async function updateStoredValue(name, getValue) {
    let value;
    await storage.update(name, (storedValue) => (value = getValue(storedValue)));
    store.setState({ [name]: value });
  }

  const updateQueue = (getQueue) => updateStoredValue('queue', (queue = []) => getQueue(queue));

  return {
    ...store,
    updateQueue,

    async loadState() {
      await updateQueue((queue) => queue);
      await updateStoredValue('manifests', (manifests = {}) =>
        Object.fromEntries(Object.entries(manifests).filter(([, manifest]) => isCurrent(manifest))),
      );
    },

    /** `getManifest` receives the stored manifest, if any, and returns nothing to leave it. */
    updateManifest: (eventId, getManifest) =>
      updateStoredValue('manifests', (manifests = {}) => {
        const manifest = getManifest(manifests[eventId]);
        return manifest ? { ...manifests, [eventId]: manifest } : manifests;
      }),
  };
}
