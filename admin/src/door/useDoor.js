import { useQuery } from '@tanstack/react-query';
import { createStore, update } from 'idb-keyval';
import { use, useSyncExternalStore } from 'react';
import { sendStaffRequest } from '../api/request.js';
import { createDoor } from './create-door.js';

// How old the other doors' admissions can be in this door's list when its connection drops.
const SYNC_INTERVAL_MS = 20_000;
const RECONNECT_INTERVAL_MS = 3000;

const objectStore = createStore('kapualj', 'door');

export const door = createDoor({
  storage: { update: (key, getValue) => update(key, getValue, objectStore) },
  sendRequest: sendStaffRequest,
});
const loadPromise = door.state.loadState();

export function useDoorState() {
  use(loadPromise);
  return useSyncExternalStore(door.state.subscribe, door.state.getState);
}

/** Keeps the queue uploaded, and the manifest of `eventId` current if that is given. */
export function useDoorSync(eventId) {
  const { queue, isOffline } = useDoorState();
  return useQuery({
    queryKey: ['door', eventId],
    queryFn: () => door.synchronizeDoor(eventId).then(() => null),
    enabled: Boolean(eventId) || queue.length > 0,
    refetchInterval: isOffline || queue.length > 0 ? RECONNECT_INTERVAL_MS : SYNC_INTERVAL_MS,
  });
}
