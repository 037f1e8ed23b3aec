import { inboxSchema } from '@kapualj/domain/notifications';
import { INBOX_PATH } from '../services/inbox';
import { usePagedResource } from './usePagedResource';

/** The user's messages as a paged resource, with `unreadCount`. A guest's loads nothing. */
export function useInbox() {
  const resource = usePagedResource(INBOX_PATH, { schema: inboxSchema, isPrivate: true });
  return { ...resource, unreadCount: resource.data?.unreadCount ?? 0 };
}
