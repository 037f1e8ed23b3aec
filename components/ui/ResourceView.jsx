import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';
import { Skeleton } from './Skeleton';

/**
 * Renders the loading, error and offline states of a cached `resource`, and `children(data)` once
 * there is data. `feature` names the locale file that is searched first for an error's text.
 */
export function ResourceView({ resource, feature, skeleton = <Skeleton />, children }) {
  const { data, error, isOffline, isRefreshing, refresh } = resource;
  if (!data && !error) return skeleton;
  if (!data)
    return (
      <ErrorState error={error} feature={feature} onRetry={refresh} isRetrying={isRefreshing} />
    );
  return (
    <>
      {isOffline && <OfflineBanner resource={resource} />}
      {children?.(data)}
    </>
  );
}
