import { useMemo, useState } from 'react';
import { useSession } from '../context/SessionContext';

/** The resource cache's description of `path` for the current user, or null if there is none. */
export function useResourceDescriptor(path, options) {
  const { isPrivate, isPerUser, isPersisted, isPinned, listPath } = options;
  // A schema built during render would otherwise restart the request at every render.
  const [schema] = useState(options.schema);
  const { user } = useSession();
  const ownerId = isPrivate || isPerUser ? user?.id : undefined;
  const isEnabled = Boolean(path) && !(isPrivate && !user);
  return useMemo(
    () => (isEnabled ? { path, schema, ownerId, isPersisted, isPinned, listPath } : null),
    [isEnabled, path, schema, ownerId, isPersisted, isPinned, listPath],
  );
}
