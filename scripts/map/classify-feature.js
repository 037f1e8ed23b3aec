// Maps the Protomaps Basemap v4 schema to the layers of MAP_LAYERS and the kinds of LABEL_STYLES.

export const GEOMETRY_TYPES = { point: 1, line: 2, polygon: 3 };

const invertLists = (lists) =>
  new Map(
    Object.entries(lists).flatMap(([key, list]) => list.split(' ').map((kind) => [kind, key])),
  );

const LANDUSE_LAYERS = invertLists({
  park: 'park cemetery forest wood nature_reserve recreation_ground golf_course allotments zoo',
  lawn: 'garden grass grassland meadow scrub village_green dog_park wetland',
  pitch: 'pitch playground',
  plaza: 'pedestrian platform',
  campus: 'hospital school university college industrial railway military aerodrome',
});
const ROAD_LAYERS = invertLists({
  majorRoad: 'motorway trunk primary secondary',
  mediumRoad: 'tertiary motorway_link trunk_link primary_link secondary_link tertiary_link',
  minorRoad: 'residential unclassified living_street pedestrian road',
  serviceRoad: 'service alley track',
  path: 'footway path cycleway steps bridleway pier',
  rail: 'rail light_rail narrow_gauge funicular subway',
  tram: 'tram',
});
const SQUARE_NAME_PATTERN = / (tér|tere)$/;

function classifyLine(sourceLayer, { kind, kind_detail: detail, is_tunnel: isTunnel, tunnel }) {
  if (isTunnel || tunnel) return {};
  if (sourceLayer === 'water') return { layer: 'stream', labelKind: 'water' };
  const layer = sourceLayer === 'roads' ? ROAD_LAYERS.get(detail) : undefined;
  return { layer, labelKind: layer && kind !== 'rail' ? 'street' : undefined };
}

function classifyPolygon(sourceLayer, { kind }) {
  if (sourceLayer === 'water') return { layer: 'water' };
  if (sourceLayer === 'landuse') return { layer: LANDUSE_LAYERS.get(kind) };
  return sourceLayer === 'buildings' && kind === 'building' ? { layer: 'building' } : {};
}

function classifyPoint(sourceLayer, { kind, name }) {
  if (kind === 'address') return { labelKind: 'house' };
  if (sourceLayer === 'places' && kind === 'neighbourhood') return { labelKind: 'area' };
  if (sourceLayer !== 'pois') return {};
  if (kind === 'park' || kind === 'cemetery') return { labelKind: 'park' };
  return kind === 'pedestrian' && SQUARE_NAME_PATTERN.test(name) ? { labelKind: 'street' } : {};
}

const CLASSIFIERS = {
  [GEOMETRY_TYPES.point]: classifyPoint,
  [GEOMETRY_TYPES.line]: classifyLine,
  [GEOMETRY_TYPES.polygon]: classifyPolygon,
};

/** `{layer?, labelKind?}`; a feature with neither is left out of the map. */
export const classifyFeature = (sourceLayer, { type, properties }) =>
  CLASSIFIERS[type]?.(sourceLayer, properties) ?? {};
