import { useMemo, useState } from 'react';
import useSWR from 'swr';
import { useServices } from '../context/ServicesContext';
import { loadNextPages } from '../services/cache/load-next-pages';
import { getResourceKey } from '../services/cache/resource-cache';
import { useCachedResource } from './useCachedResource';
import { useResourceDescriptor } from './useResourceDescriptor';

/** An item that moved between two requests is in two pages. */
function mergeItems(pages) {
  const items = pages.flatMap((page) => page?.items ?? []);
  return [...new Map(items.map((item) => [item.id ?? item, item])).values()];
}

/**
 * `useCachedResource` for a list of `{items, nextCursor}` pages. It adds `items`, `hasMore`,
 * `loadMore` and `isLoadingMore`. The later pages are revalidated whenever the first one is.
 */
export function usePagedResource(path, options) {
  const { resources } = useServices();
  const firstPage = useCachedResource(path, options);
  const resource = useResourceDescriptor(path, options);
  const key = resource && getResourceKey(resource);
  const [request, setRequest] = useState({ key, pageCount: 0, attemptCount: 0 });
  const { data, updatedAt, isOffline } = firstPage;
  const cursor = data?.nextCursor;
  const pageCount = cursor && request.key === key ? request.pageCount : 0;

  const { data: result, isLoading: isLoadingMore } = useSWR(
    pageCount > 0 && [request, updatedAt, isOffline],
    async () => ({
      key,
      pages: await loadNextPages(resources, resource, { cursor, pageCount, updatedAt, isOffline }),
    }),
    { keepPreviousData: true, revalidateIfStale: true },
  );
  const nextPages = pageCount > 0 && result?.key === key ? result.pages : undefined;
  const items = useMemo(() => mergeItems([data, ...(nextPages ?? [])]), [data, nextPages]);
  const hasMore = Boolean((nextPages?.at(-1) ?? data)?.nextCursor);

  return {
    ...firstPage,
    items,
    hasMore,
    isLoadingMore,
    loadMore() {
      if (!hasMore || isLoadingMore) return;
      const attemptCount = request.attemptCount + 1;
      setRequest({ key, pageCount: (nextPages?.length ?? 0) + 1, attemptCount });
    },
  };
}
