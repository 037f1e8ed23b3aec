import { getDistanceMeters } from '@kapualj/domain/geo';
import { normalizeSearchText } from '@kapualj/domain/search-text';
import { getAddressTokens } from '@kapualj/domain/streets';
import { splitAddress } from './address-locality.js';

// How far apart two files may put one place that has no address, such as a playground.
const MAX_DISTANCE_METERS = 40;
// A cell is about 110 by 75 metres, so its neighbours cover that distance.
const CELLS_PER_DEGREE = 1000;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => [row, column]));

/**
 * `name|street`, whatever their case, accents, punctuation, abbreviations, postcode and settlement.
 * Without an address, the position takes the street's role.
 */
export function getImportKey({ name, address, lat, lon }, districtName) {
  const nameKey = normalizeSearchText(name)
    .replace(/[\s\p{P}|]+/gu, ' ')
    .trim();
  if (!address) return `${nameKey}|${lat},${lon}`;
  const { names, street } = splitAddress(address);
  const text = [street, ...names].join(' ').replace(normalizeSearchText(districtName), '');
  return `${nameKey}|${getAddressTokens(text).join('_').replace(/[\s/]/g, '').replace('–', '-')}`;
}

const getNameKey = (importKey) => importKey.slice(0, importKey.indexOf('|'));

const getCellKey = (nameKey, { lat, lon }, [row, column]) =>
  `${nameKey}|${Math.floor(lat * CELLS_PER_DEGREE) + row}:${Math.floor(lon * CELLS_PER_DEGREE) + column}`;

function createNameIndex() {
  const placeByKey = new Map();
  const placesByCell = new Map();
  const nameKeys = new Set();

  function findNearbyPlace(place) {
    const nameKey = getNameKey(place.importKey);
    if (!nameKeys.has(nameKey)) return undefined;
    for (const offset of NEIGHBOR_OFFSETS) {
      const { all = [], unaddressed = [] } =
        placesByCell.get(getCellKey(nameKey, place, offset)) ?? {};
      const match = (place.address ? unaddressed : all).find(
        (candidate) => getDistanceMeters(place, candidate) <= MAX_DISTANCE_METERS,
      );
      if (match) return match;
    }
    return undefined;
  }

  return {
    addPlace(place, importKey) {
      const nameKey = getNameKey(importKey);
      const cellKey = getCellKey(nameKey, place, [0, 0]);
      const cell = placesByCell.get(cellKey) ?? { all: [], unaddressed: [] };
      cell.all.push(place);
      if (!place.address) cell.unaddressed.push(place);
      placesByCell.set(cellKey, cell);
      placeByKey.set(importKey, place);
      nameKeys.add(nameKey);
    },
    findPlace: (place) => placeByKey.get(place.importKey) ?? findNearbyPlace(place),
  };
}

/** Finds an imported place among those added: by OpenStreetMap id, or else by name and address. */
export function createPlaceMatcher() {
  const placeByOsmId = new Map();
  // Two OpenStreetMap ids are two places, so an element searches only the places that have none.
  const plainIndex = createNameIndex();
  const osmIndex = createNameIndex();

  return {
    addPlace(place, importKey) {
      if (place.osmId) placeByOsmId.set(place.osmId, place);
      (place.osmId ? osmIndex : plainIndex).addPlace(place, importKey);
    },
    findPlace: (place) =>
      place.osmId
        ? (placeByOsmId.get(place.osmId) ?? plainIndex.findPlace(place))
        : (plainIndex.findPlace(place) ?? osmIndex.findPlace(place)),
  };
}
