import { ruler, toPosition } from '@kapualj/domain/geo';
import { getDistanceToLines } from '@kapualj/domain/streets';

const SAMPLE_SPACING_METERS = 40;
const MIN_STOP_SPACING_METERS = 280;
const MAX_SQUARE_DISTANCE_METERS = 150;
const MAX_CROSSING_DISTANCE_METERS = 30;

const BUS = { type: 'BUS', color: '009EE3', textColor: 'FFFFFF' };
const TRAM = { type: 'TRAM', color: 'FFD800', textColor: '000000' };
const TROLLEYBUS = { type: 'TROLLEYBUS', color: 'E41F18', textColor: 'FFFFFF' };

const ROUTES = [
  { ...TRAM, shortName: '4', streetName: 'Liget körút', termini: ['Déli kikötő', 'Ligeti strand'] },
  { ...BUS, shortName: '9', streetName: 'Fő utca', termini: ['Belváros', 'Északi lakótelep'] },
  { ...BUS, shortName: '26', streetName: 'Duna sor', termini: ['Hajógyár', 'Evezőstelep'] },
  { ...BUS, shortName: '32', streetName: 'Vasút utca', termini: ['Ipari park', 'Kertváros'] },
  { ...TROLLEYBUS, shortName: '83', streetName: 'Híd utca', termini: ['Budai hídfő', 'Madárdomb'] },
];

const isSquareOrPark = ({ name }) => / (tér|park|kert)$/.test(name);

/** Stops at the termini, then at squares and parks, then at the crossings that no line uses yet. */
function createStops(termini, shape, streets, usedNames) {
  const stops = [];
  let freeSamples = Array.from(
    { length: ruler.lineDistance(shape) / SAMPLE_SPACING_METERS },
    (_, index) => ({
      index,
      point: ruler.along(shape, index * SAMPLE_SPACING_METERS),
    }),
  );

  function addStop(name, { index, point }) {
    stops.push({ name, index, ...toPosition(point) });
    usedNames.add(name);
    freeSamples = freeSamples.filter(
      (sample) => ruler.distance(sample.point, point) >= MIN_STOP_SPACING_METERS,
    );
  }

  function addNearestStop(name, getDistance, maxDistance) {
    const [nearest] = freeSamples
      .filter(({ point }) => getDistance(point) <= maxDistance)
      .sort((first, second) => getDistance(first.point) - getDistance(second.point));
    if (nearest) addStop(name, nearest);
  }

  addStop(termini[0], { index: 0, point: shape[0] });
  addStop(termini[1], { index: Infinity, point: shape.at(-1) });
  for (const { name, center } of streets.filter(isSquareOrPark)) {
    addNearestStop(name, (point) => ruler.distance(point, center), MAX_SQUARE_DISTANCE_METERS);
  }
  for (const { name, lines } of streets.filter((street) => !usedNames.has(street.name))) {
    addNearestStop(name, (point) => getDistanceToLines(lines, point), MAX_CROSSING_DISTANCE_METERS);
  }
  return stops.sort((first, second) => first.index - second.index);
}

/** Dunaliget's lines, `[{route, stops, shape}]`, each along one street of its map. */
export function createSampleLines(streets) {
  const usedNames = new Set(ROUTES.map(({ streetName }) => streetName));
  return ROUTES.flatMap(({ streetName, termini, ...route }) => {
    const shape = streets.find(({ name }) => name === streetName)?.lines[0];
    if (!shape) return [];
    const stops = createStops(termini, shape, streets, usedNames).map(
      ({ name, lat, lon }, index) => ({
        id: `BKK_F${route.shortName.padStart(3, '0')}${String(index).padStart(2, '0')}`,
        name,
        lat,
        lon,
      }),
    );
    return [{ route, stops, shape }];
  });
}
