import { router } from 'expo-router';

export const INBOX_PATH = '/me/notifications';

const APP_ROUTE = /^\/(?![/\\])/;
// What a message can be about. Data saver would otherwise show the state from before it.
const SUBJECT_PATHS = ['/reports', '/tickets', '/orders', '/events', '/surveys'];

const invalidateSubjects = (resources) =>
  SUBJECT_PATHS.forEach((path) => resources.invalidate(path));

export function refreshAfterMessage({ resources }) {
  resources.invalidate(INBOX_PATH);
  invalidateSubjects(resources);
}

/** Marks the messages with `ids` as read, or all of them without `ids`. */
export async function markMessagesRead({ api, resources }, ids) {
  await api.sendRequest(`${INBOX_PATH}/read`, { method: 'POST', body: { ids } });
  await resources.invalidate(INBOX_PATH);
}

/** Opens the screen of a message, never an outside address. Offline, the message stays unread. */
export function openMessage(services, { id, url, isRead }) {
  router.navigate(APP_ROUTE.test(url) ? url : '/inbox');
  if (isRead) return;
  invalidateSubjects(services.resources);
  if (id) markMessagesRead(services, [id]).catch(() => {});
}
