import { MINUTE_MS } from '@kapualj/domain/budapest-time';
import { useEffect, useState } from 'react';
import useSWR from 'swr';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useSettings } from '../context/SettingsContext';
import { ApiError } from '../services/api/api-error';
import { getResourceKey } from '../services/cache/resource-cache';
import { useInterval } from './useInterval';
import { useIsOnline } from './useIsOnline';
import { useIsScreenActive } from './useIsScreenActive';
import { useResourceDescriptor } from './useResourceDescriptor';

const DATA_SAVER_MAX_AGE_MS = 30 * MINUTE_MS;
// No event announces that a connection which passed nothing works again.
const RETRY_INTERVAL_MS = 30_000;

const OFFLINE_ERROR = new ApiError('network_error');
const SESSION_EXPIRED_ERROR = new ApiError('session_expired', { status: 401 });

function useBlockingError(isPrivate) {
  const isOnline = useIsOnline();
  const { isExpired } = useSession();
  if (!isOnline) return OFFLINE_ERROR;
  return isPrivate && isExpired ? SESSION_EXPIRED_ERROR : undefined;
}

/**
 * The response of `GET path`: the saved copy at once, then the server's each time the screen comes
 * into view. A null `path` loads nothing. `error` is set only when there is no `data`; `isOffline`
 * means that `data` is a copy from `updatedAt` which could not be renewed.
 *
 * Options, beside the zod `schema`:
 * - `isPrivate`: stored per user, deleted at sign-out, and not loaded for a guest
 * - `isPerUser`: the same, but a guest gets the public response
 * - `isPersisted: false`: kept in memory only, for searches and positions
 * - `isPinned`: never evicted
 * - `listPath`: a list whose saved items serve as the saved copy of `<listPath>/<id>`
 * - `isLive`: revalidated even with data saver on; implied by `pollIntervalMs`
 * - `keepPreviousData`: shows the previous path's data while a new path loads
 */
export function useCachedResource(path, options = {}) {
  const { isPrivate, pollIntervalMs, isLive = Boolean(pollIntervalMs), keepPreviousData } = options;
  const { resources } = useServices();
  const { dataSaver } = useSettings().settings;
  const isScreenActive = useIsScreenActive();
  const blockingError = useBlockingError(isPrivate);
  const resource = useResourceDescriptor(path, options);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const { data: entry, isLoading: isReading } = useSWR(
    resource && getResourceKey(resource),
    () => resources.readEntry(resource),
    { keepPreviousData: Boolean(keepPreviousData && resource && !blockingError) },
  );
  const data = entry?.data;
  const hasData = data !== undefined;
  const failure = resource ? (blockingError ?? entry?.error) : undefined;
  const error = hasData || isReading ? undefined : failure;

  const isActive = Boolean(resource) && isScreenActive && !blockingError;
  const maxAgeMs = dataSaver && !isLive ? DATA_SAVER_MAX_AGE_MS : 0;
  useEffect(
    () => (isActive ? resources.observeResource(resource, { maxAgeMs }) : undefined),
    [resources, resource, isActive, maxAgeMs],
  );
  const shouldRetry = Boolean(failure) && !(failure.status < 500);
  useInterval(
    () => resources.revalidateEntry(resource),
    isActive && (pollIntervalMs || (shouldRetry && RETRY_INTERVAL_MS)),
  );

  return {
    data,
    error,
    isLoading: Boolean(resource) && !hasData && !error,
    isOffline: hasData && Boolean(failure),
    updatedAt: entry?.updatedAt,
    isRefreshing,
    async refresh() {
      if (!resource || blockingError) return;
      setIsRefreshing(true);
      await resources.revalidateEntry(resource);
      setIsRefreshing(false);
    },
    setData: (newData) => resource && resources.setData(resource, newData),
  };
}
