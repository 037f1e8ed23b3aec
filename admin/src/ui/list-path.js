import { useEffect } from 'react';
import { useLocation } from 'react-router';

// Held in memory only, because a search can be a resident's name.
const queriesByPath = new Map();

/** The path of a `ResourceList` with `filter` applied. */
export const getListPath = (resource, filter) =>
  `/${resource}?${new URLSearchParams({ filter: JSON.stringify(filter) })}`;

export function useRememberedFilters() {
  const { pathname, search } = useLocation();
  useEffect(() => void queriesByPath.set(pathname, search), [pathname, search]);
}

/** `path` with the filters that its list had when it was last shown. */
export const getReturnPath = (path) => path + (queriesByPath.get(path) ?? '');
