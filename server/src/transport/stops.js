import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { ruler, toCoordinates } from '@kapualj/domain/geo';
import {
  getSearchTerms,
  matchesSearchTerms,
  normalizeSearchText,
} from '@kapualj/domain/search-text';
import { NEARBY_STOP_RADIUS_METERS, getGridCellCenter } from '@kapualj/domain/transport';
import { MAX_STOP_SIZE_METERS, groupPlatforms } from './group-platforms.js';
import { loadTransportData } from './load-transport-data.js';

const STOPS_MAX_AGE_MS = 6 * HOUR_MS;
const MAX_SEARCH_RESULTS = 20;
// From the centre of a grid cell to its northern edge.
const GRID_CELL_RADIUS_METERS = 560;
// Budapest and its suburbs: west, south, east, north.
const SERVICE_AREA_BOUNDS = [18.6, 47.1, 19.6, 47.9];

async function loadPlatforms(context, methodName, parameter) {
  const { content } = await loadTransportData(context, methodName, [parameter], STOPS_MAX_AGE_MS);
  return content.filter(({ routeIds }) => routeIds.length > 0);
}

/** Reaches past `bounds`, so that a stop on the edge has all its platforms and so the same id. */
export const loadPlatformsAround = (context, bounds) =>
  loadPlatforms(context, 'fetchPlatforms', ruler.bufferBBox(bounds, MAX_STOP_SIZE_METERS));

const listStopsInside = async (context, bounds) =>
  groupPlatforms(await loadPlatformsAround(context, bounds)).filter((stop) =>
    ruler.insideBBox(toCoordinates(stop), bounds),
  );

/** The stops within walking distance of any point in the grid cell of `position`. */
export async function listGridCellStops(context, position) {
  const center = toCoordinates(getGridCellCenter(position));
  if (!ruler.insideBBox(center, SERVICE_AREA_BOUNDS)) return [];
  return listStopsInside(
    context,
    ruler.bufferPoint(center, GRID_CELL_RADIUS_METERS + NEARBY_STOP_RADIUS_METERS),
  );
}

/** Searches the district's cached stops, and asks the service only for a name that they lack. */
export async function searchStops(context, query) {
  const terms = getSearchTerms(query);
  const districtMatches = (await listStopsInside(context, context.districtMap.bounds)).filter(
    ({ name }) => matchesSearchTerms(normalizeSearchText(name), terms),
  );
  const matches =
    districtMatches.length > 0
      ? districtMatches
      : groupPlatforms(await loadPlatforms(context, 'searchPlatforms', query.toLowerCase()));
  const isPrefixMatch = ({ name }) => normalizeSearchText(name).startsWith(terms[0]);
  return matches
    .sort(
      (first, second) =>
        isPrefixMatch(second) - isPrefixMatch(first) || first.name.localeCompare(second.name, 'hu'),
    )
    .slice(0, MAX_SEARCH_RESULTS);
}
