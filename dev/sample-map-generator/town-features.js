import { ruler } from '@kapualj/domain/geo';
import { getBoundingBox, simplifyLine } from '../../scripts/map/geometry.js';
import { createBuildings } from './buildings.js';
import { expandBox, getBoxCenter, warpLine, warpPoint } from './plane-geometry.js';
import { createSideStreets } from './side-streets.js';
import * as plan from './town-plan.js';

const { createRectangle } = plan;
const SQUARE_PAVEMENT_WIDTH = 18;

const toLonLat = (point) =>
  ruler.offset(plan.TOWN_CENTER, ...point).map((value) => Number(value.toFixed(6)));
const createFeature = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const createPoint = (point, properties) => createFeature('Point', toLonLat(point), properties);
const createLine = (line, properties) =>
  createFeature('LineString', line.map(toLonLat), properties);
const createPolygon = (rings, properties) =>
  createFeature(
    'Polygon',
    rings.map((ring) => ring.map(toLonLat)),
    properties,
  );
const warpBox = (box, margin = 0) => warpLine(createRectangle(expandBox(box, margin)));

/** The warped border, moved so that the middle of its bounding box is the town centre. */
function createBorder() {
  const ring = simplifyLine(warpLine(plan.BORDER), 12);
  const [middleX, middleY] = getBoxCenter(getBoundingBox(ring));
  return ring.map(([x, y]) => [x - middleX, y - middleY]);
}

function createParkPaths({ box }) {
  const [x, y] = getBoxCenter(box);
  const loop = Array.from({ length: 33 }, (_, step) => [
    x + (box[2] - x) * 0.68 * Math.cos((step * Math.PI) / 16),
    y + (box[3] - y) * 0.68 * Math.sin((step * Math.PI) / 16),
  ]);
  const entrances = createRectangle(box)
    .slice(0, 4)
    .map((corner, index) => [corner, loop[(20 + index * 8) % 32]]);
  return [loop, ...entrances];
}

function createLanduse() {
  const railwaySides = [-45, 45].map((offset) => plan.shiftLine(plan.RAILWAY, offset));
  return [
    {
      kind: 'railway',
      ring: warpLine([...railwaySides[0], ...railwaySides[1].toReversed(), railwaySides[0][0]]),
    },
    { kind: 'park', ring: warpBox(plan.RIVER_BOX, 58) },
    ...plan.GROUNDS.map(({ kind, box }) => ({ kind, ring: warpBox(box, -8) })),
    ...plan.SQUARES.flatMap(({ box, hasHall }) => [
      { kind: 'pedestrian', ring: warpBox(box, SQUARE_PAVEMENT_WIDTH) },
      ...(hasHall ? [] : [{ kind: 'grass', ring: warpBox(box, -22) }]),
    ]),
  ];
}

function createRoads() {
  return [
    ...plan.SQUARES.map(({ name, box }) => ({
      name,
      detail: 'footway',
      isSquare: true,
      line: createRectangle(expandBox(box, SQUARE_PAVEMENT_WIDTH)),
    })),
    ...plan.MAIN_ROADS,
    ...createSideStreets(),
    ...plan.GROUNDS.map(({ box }) => ({ detail: 'residential', line: createRectangle(box) })),
  ].map((road) => ({ ...road, line: warpLine(road.line) }));
}

/** Dunaliget as GeoJSON features, by the layer names and properties of the Protomaps schema. */
export function createTownFeatures() {
  const border = createBorder();
  const roads = createRoads();
  const landuse = createLanduse();
  const { footprints, addresses } = createBuildings({
    roads,
    border,
    openSpaces: landuse.map(({ ring }) => ring),
  });
  const halls = plan.SQUARES.filter(({ hasHall }) => hasHall).map(({ box }) => [warpBox(box, -36)]);
  const parks = plan.GROUNDS.filter(({ name }) => name);
  const riverAxis = [-plan.PLAN_RADIUS, 250].map((y) => [getBoxCenter(plan.RIVER_BOX)[0], y]);
  const tracks = [-5, 5].map((offset) => plan.shiftLine(plan.RAILWAY, offset));
  const layers = {
    water: [
      createPolygon([warpBox(plan.RIVER_BOX), warpLine(plan.ISLAND)], { kind: 'water' }),
      createPolygon([warpLine(plan.POND)], { kind: 'water' }),
      createLine(warpLine(riverAxis), { kind: 'river', name: 'Duna' }),
    ],
    landuse: landuse.map(({ kind, ring }) => createPolygon([ring], { kind })),
    roads: [
      ...roads.map(({ name, detail, line }) =>
        createLine(line, { kind_detail: detail, ...(name && { name }) }),
      ),
      ...parks
        .flatMap(createParkPaths)
        .map((line) => createLine(warpLine(line), { kind_detail: 'footway' })),
      ...tracks.map((line) => createLine(warpLine(line), { kind: 'rail', kind_detail: 'rail' })),
      createLine(warpLine(plan.RING_ROAD), { kind: 'rail', kind_detail: 'tram' }),
    ],
    buildings: [
      ...[...footprints, ...halls].map((rings) => createPolygon(rings, { kind: 'building' })),
      ...addresses.map(({ number, point }) =>
        createPoint(point, { kind: 'address', addr_housenumber: String(number) }),
      ),
    ],
    pois: [...parks, ...plan.SQUARES].map(({ name, box, kind = 'pedestrian' }) =>
      createPoint(warpPoint(getBoxCenter(box)), { kind, name }),
    ),
    places: Object.values(plan.QUARTERS).map(({ label }) =>
      createPoint(warpPoint(label.point), { kind: 'neighbourhood', name: label.name }),
    ),
  };
  return { layers, boundary: createPolygon([border], {}) };
}
