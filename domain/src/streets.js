import { findNearest } from './find-nearest.js';
import { ruler, toCoordinates, toPosition } from './geo.js';
import { findClosestHouse } from './house-numbers.js';
import { normalizeSearchText } from './search-text.js';

// `streets` is the index that map:build writes: [{name, center, lines, houses: [[number, lon, lat]]}].
// The source tiles give house numbers without a street, so every address here is approximate.

const MAX_STREET_DISTANCE_METERS = 400;
const MAX_HOUSE_DISTANCE_METERS = 45;
const MAX_NAME_TOKEN_COUNT = 7;
const MAX_ADDRESS_LENGTH = 300;

const ABBREVIATIONS = new Map([
  ['u', 'utca'],
  ['krt', 'korut'],
  ['rkp', 'rakpart'],
  ['sgt', 'sugarut'],
  ['stny', 'setany'],
  ['ltp', 'lakotelep'],
  ['szt', 'szent'],
]);
// A house number with its range or letter (`37-39`, `12/a`, `12a`), a word, or a separator.
const TOKEN_PATTERN = /\d+(?:\s*[-–]\s*\d+)?(?:(?:\s*\/\s*)?[a-z]\b)?|[a-z]+|[,;(]/g;
const LOCALITY_END_PATTERN = /^([,;(]|\d.*|budapest|bp|ker|kerulet|[ivx]+)$/;
const POSTCODE_PATTERN = /^\d{4}$/;

const isNumberToken = (token) => /^\d/.test(token);
const isWordToken = (token) => /^[a-z]/.test(token);
const expandToken = (token) => ABBREVIATIONS.get(token) ?? token;
const splitTokens = (text) =>
  normalizeSearchText(text.slice(0, MAX_ADDRESS_LENGTH)).match(TOKEN_PATTERN) ?? [];

/** Equal for all spellings of one address, such as "Fő u. 1" and "fő utca 1.". */
export const getAddressTokens = (text) => splitTokens(text).map(expandToken);

const lookupCache = new WeakMap();

function getLookup(streets) {
  if (!lookupCache.has(streets)) {
    const entries = streets.map((street) => ({
      street,
      tokens: getAddressTokens(street.name),
    }));
    const byName = new Map(entries.map(({ street, tokens }) => [tokens.join(''), street]));
    // A name without its type ("Hársfa") maps to null when several streets share it.
    const byBaseName = new Map();
    for (const { street, tokens } of entries) {
      const baseName = tokens.slice(0, -1).join('');
      byBaseName.set(baseName, byBaseName.has(baseName) ? null : street);
    }
    lookupCache.set(streets, { entries, byName, byBaseName });
  }
  return lookupCache.get(streets);
}

function formatAddress(streetName, houseNumber) {
  if (!houseNumber) return streetName;
  return `${streetName} ${houseNumber}${/\d$/.test(houseNumber) ? '.' : ''}`;
}

function locateOnStreet(street, numberToken) {
  const match = numberToken && findClosestHouse(street.houses, numberToken);
  return {
    label: formatAddress(street.name, match?.isMatch && match.house[0]),
    position: toPosition(match ? match.house.slice(1) : street.center),
    hasHouseNumber: Boolean(match?.isMatch),
  };
}

/** Streets that match a partly typed `query`, best first. A number in it selects the house. */
export function searchStreets(streets, query, limit = 20) {
  const queryTokens = splitTokens(query);
  const words = queryTokens.filter(isWordToken);
  if (words.length === 0) return [];
  const numberToken = queryTokens.slice(queryTokens.indexOf(words[0])).find(isNumberToken);
  const getRank = ({ tokens }) => {
    const index = tokens.findIndex((token) => token.startsWith(words[0]));
    return index === -1 ? MAX_NAME_TOKEN_COUNT : index + (tokens[index] === words[0] ? 0 : 0.5);
  };
  return getLookup(streets)
    .entries.filter(({ tokens }) =>
      words.every((word) =>
        tokens.some((token) => token.includes(word) || token === expandToken(word)),
      ),
    )
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, limit)
    .map(({ street }) => locateOnStreet(street, numberToken))
    .sort((first, second) => second.hasHouseNumber - first.hasHouseNumber);
}

function findStreetAt({ byName, byBaseName }, tokens, start) {
  for (let end = Math.min(tokens.length, start + MAX_NAME_TOKEN_COUNT); end > start; end -= 1) {
    const name = tokens.slice(start, end).map(expandToken).join('');
    const street =
      byName.get(name) ??
      // People also shorten "út" to "u.".
      (tokens[end - 1] === 'u' ? byName.get(name.replace(/utca$/, 'ut')) : null) ??
      (isNumberToken(tokens[end] ?? '') ? byBaseName.get(name) : null);
    if (street) return { street, end };
  }
  return null;
}

/**
 * Locates a written address such as "1085 Bp., József krt. 37-39.", or returns null when its street
 * is unknown. An unknown house number gives the closest known one, with `hasHouseNumber` false.
 * The postcode and the settlement are skipped, not checked.
 */
export function locateAddress(streets, address) {
  const tokens = splitTokens(address);
  for (let start = 0; start < tokens.length; start += 1) {
    // A match inside a longer name would take an unknown "Kis Posta utca" for "Posta utca".
    const isNameStart =
      start === 0 ||
      LOCALITY_END_PATTERN.test(tokens[start - 1]) ||
      POSTCODE_PATTERN.test(tokens[start - 2]);
    const match = isNameStart && findStreetAt(getLookup(streets), tokens, start);
    if (match) {
      const nextToken = tokens.slice(match.end).find((token) => token !== ',') ?? '';
      const isHouseNumber = isNumberToken(nextToken) && !POSTCODE_PATTERN.test(nextToken);
      return locateOnStreet(match.street, isHouseNumber ? nextToken : null);
    }
  }
  return null;
}

export function getDistanceToLines(lines, coordinates) {
  let distance = Infinity;
  for (const line of lines) {
    for (let index = 1; index < line.length; index += 1) {
      const candidate = ruler.pointToSegmentDistance(coordinates, line[index - 1], line[index]);
      distance = Math.min(distance, candidate);
    }
  }
  return distance;
}

/** The approximate address of `position`, or null when no street is near. */
export function findNearestAddress(streets, position) {
  const coordinates = toCoordinates(position);
  const findHouse = ({ houses }) =>
    findNearest(
      houses,
      (house) => ruler.distance(coordinates, house.slice(1)),
      MAX_HOUSE_DISTANCE_METERS,
    );
  // A corner house belongs to its own street even where the other one is closer.
  const getStreetDistance = (street) => {
    const lineDistance = getDistanceToLines(street.lines, coordinates);
    const house = lineDistance < MAX_STREET_DISTANCE_METERS && findHouse(street);
    return house.item ? Math.min(lineDistance, house.distance) : lineDistance;
  };
  const { item: street, distance } = findNearest(
    streets,
    getStreetDistance,
    MAX_STREET_DISTANCE_METERS,
  );
  if (!street) return null;
  const houseNumber = findHouse(street).item?.[0] ?? null;
  return {
    label: formatAddress(street.name, houseNumber),
    streetName: street.name,
    houseNumber,
    distanceMeters: distance,
  };
}
