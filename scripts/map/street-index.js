import { isInsideBoundary, ruler, toPosition } from '@kapualj/domain/geo';
import { getHouseNumberGap } from '@kapualj/domain/house-numbers';
import { MAX_TILE_ZOOM } from '@kapualj/domain/map-format';
import { getDistanceToLines } from '@kapualj/domain/streets';
import { fromGridPoint, getBoundingBox, simplifyLine } from './geometry.js';
import { groupItems } from './group-items.js';

// In tile units: about a metre.
const LINE_TOLERANCE = 5;
const SAMPLE_SPACING_METERS = 10;
const MAX_HOUSE_DISTANCE_METERS = 80;
const NEIGHBOUR_DISTANCE_METERS = 90;
const MAX_NEIGHBOUR_NUMBER_GAP = 6;
// What each of up to two neighbours with a consecutive number is worth against plain distance.
const NEIGHBOUR_BONUS_METERS = 14;
const REFINEMENT_PASS_COUNT = 2;

const toLonLat = (point) => fromGridPoint(point, MAX_TILE_ZOOM);

/** Named roads, then the squares and parks that no road is named after, as zero-length lines. */
function listStreets({ points, ways }) {
  const linesByName = new Map();
  for (const { kind, text, point } of points) {
    if (kind === 'street' || kind === 'park') linesByName.set(text, [[point, point]]);
  }
  for (const { kind, text, lines } of ways) if (kind === 'street') linesByName.set(text, lines);
  return [...linesByName].map(([name, gridLines]) => {
    const lines = gridLines
      .map((line) => simplifyLine(line, LINE_TOLERANCE).map(toLonLat))
      .sort((first, second) => ruler.lineDistance(second) - ruler.lineDistance(first));
    const searchBox = ruler.bufferBBox(getBoundingBox(lines.flat()), MAX_HOUSE_DISTANCE_METERS);
    return { name, lines, searchBox };
  });
}

function countNeighbours(house, streetHouses = []) {
  return streetHouses.filter((other) => {
    if (ruler.distance(other.coordinates, house.coordinates) > NEIGHBOUR_DISTANCE_METERS)
      return false;
    const gap = getHouseNumberGap(other.number, house.number);
    return gap > 0 && gap <= MAX_NEIGHBOUR_NUMBER_GAP;
  }).length;
}

/** Gives each house to the nearest street, then moves corner houses to where their number fits. */
function assignHouses(houses, streets) {
  const locatedHouses = houses
    .map((house) => ({
      ...house,
      candidates: streets
        .filter(({ searchBox }) => ruler.insideBBox(house.coordinates, searchBox))
        .map((street) => ({
          street,
          distance: getDistanceToLines(street.lines, house.coordinates),
        }))
        .filter(({ distance }) => distance <= MAX_HOUSE_DISTANCE_METERS),
    }))
    .filter(({ candidates }) => candidates.length > 0);
  let housesByStreet = new Map();
  const chooseStreet = (house) => {
    const getCost = ({ street, distance }) =>
      distance -
      NEIGHBOUR_BONUS_METERS * Math.min(2, countNeighbours(house, housesByStreet.get(street)));
    return house.candidates.reduce((best, next) => (getCost(next) < getCost(best) ? next : best))
      .street;
  };
  for (let pass = 0; pass <= REFINEMENT_PASS_COUNT; pass += 1) {
    housesByStreet = groupItems(locatedHouses, chooseStreet);
  }
  return housesByStreet;
}

function sampleLine(line) {
  const sampleCount = Math.floor(ruler.lineDistance(line) / SAMPLE_SPACING_METERS) + 1;
  return Array.from({ length: sampleCount }, (_, index) =>
    ruler.along(line, index * SAMPLE_SPACING_METERS).map((value) => Number(value.toFixed(5))),
  );
}

/** The streets that enter `boundary`. Every `center` and house is inside it. */
export function createStreetIndex(namedFeatures, boundary) {
  const isInside = (coordinates) => isInsideBoundary(toPosition(coordinates), boundary);
  const streets = listStreets(namedFeatures);
  const districtHouses = namedFeatures.points
    .filter(({ kind, text }) => kind === 'house' && /^\d/.test(text))
    .map(({ text, point }) => ({ number: text.replace(/\.$/, ''), coordinates: toLonLat(point) }));
  const housesByStreet = assignHouses(districtHouses, streets);
  const collator = new Intl.Collator('hu', { numeric: true });
  return streets
    .map((street) => {
      const candidates = housesByStreet.get(street) ?? [];
      // Of several houses with one number, the one that fits its neighbours best comes last and stays.
      const entries = candidates
        .toSorted(
          (first, second) =>
            countNeighbours(first, candidates) - countNeighbours(second, candidates),
        )
        .map(({ number, coordinates }) => [number, coordinates]);
      const houses = [...new Map(entries)]
        .map((entry) => entry.flat())
        .sort((first, second) => collator.compare(first[0], second[0]));
      const samples = street.lines.flatMap(sampleLine).filter(isInside);
      const center = samples[samples.length >> 1] ?? houses[houses.length >> 1]?.slice(1);
      return { name: street.name, center, lines: street.lines, houses };
    })
    .filter(({ center }) => center)
    .sort((first, second) => collator.compare(first.name, second.name));
}
