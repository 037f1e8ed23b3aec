import { getDistanceMeters } from './geo.js';
import { createOpenFilter } from './opening-hours.js';
import { getSearchTerms, matchesSearchTerms, normalizeSearchText } from './search-text.js';

/** Normalises each place's text once, so that a keystroke only compares strings. */
export const createSearchEntries = (places) =>
  places.map((place) => ({
    place,
    text: normalizeSearchText(`${place.name} ${place.address ?? ''}`),
  }));

export const sortEntriesByDistance = (entries, origin) =>
  entries
    .map((entry) => ({ entry, distance: getDistanceMeters(origin, entry.place) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ entry }) => entry);

/** The places of `entries`, in order, that match `query` and, if given, `category` and `openAt`. */
export function filterPlaces(entries, { query = '', category, openAt }) {
  const terms = getSearchTerms(query.replace(/[.,]/g, ' '));
  const isOpen = openAt && createOpenFilter(openAt);
  return entries
    .filter(
      ({ place, text }) =>
        (!category || place.category === category) &&
        matchesSearchTerms(text, terms) &&
        (!isOpen || isOpen(place)),
    )
    .map(({ place }) => place);
}
