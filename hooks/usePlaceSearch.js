import {
  createSearchEntries,
  filterPlaces,
  sortEntriesByDistance,
} from '@kapualj/domain/place-search';
import { useMemo, useState } from 'react';

const NO_FILTERS = { query: '', category: null, isOpenOnly: false };

/** Filters `places` on the device. `results` are sorted by their distance from `origin`, if any. */
export function usePlaceSearch(places, { origin, now }) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const { query, category, isOpenOnly } = filters;
  const openAt = isOpenOnly ? now : null;
  const entries = useMemo(() => createSearchEntries(places), [places]);
  const sortedEntries = useMemo(
    () => (origin ? sortEntriesByDistance(entries, origin) : entries),
    [entries, origin],
  );
  const results = useMemo(
    () => filterPlaces(sortedEntries, { query, category, openAt }),
    [sortedEntries, query, category, openAt],
  );
  return {
    filters,
    results,
    updateFilters: (changes) => setFilters((previous) => ({ ...previous, ...changes })),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
