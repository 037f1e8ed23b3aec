import { useMemo, useState } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

/**
 * The `{query, results}` that the map shows. Clustering and moving the camera wait for a pause in
 * typing, and for the map to be visible.
 */
export function useShownSearch({ query, results, isHidden }) {
  const currentSearch = useMemo(() => ({ query, results }), [query, results]);
  const pausedSearch = useDebouncedValue(currentSearch);
  const latestSearch = query ? pausedSearch : currentSearch;
  const [shownSearch, setShownSearch] = useState(latestSearch);
  if (!isHidden && shownSearch !== latestSearch) setShownSearch(latestSearch);
  return shownSearch;
}
