import { boundarySchema, isInsideBoundary, ruler, toPosition } from '@kapualj/domain/geo';
import polylabel from 'polylabel';
import { getBoundingBox } from './geometry.js';
import { MapBuildError } from './map-build-error.js';

// All of Budapest is about 30 km across; a larger boundary is a wrong file, not a district.
const MAX_DIAGONAL_METERS = 50_000;

function collectGeometries(geoJson) {
  if (geoJson?.type === 'Feature') return collectGeometries(geoJson.geometry);
  const members = geoJson?.features ?? geoJson?.geometries;
  if (Array.isArray(members)) return members.flatMap(collectGeometries);
  return ['Polygon', 'MultiPolygon'].includes(geoJson?.type) ? [geoJson] : [];
}

function normalizeRing(ring) {
  const points = ring.map(([lon, lat]) => [lon, lat]);
  return String(points[0]) === String(points.at(-1)) ? points : [...points, points[0]];
}

function parsePolygons(geometry) {
  if (!boundarySchema.safeParse(geometry).success) {
    throw new MapBuildError(`The boundary's ${geometry.type} has malformed coordinates`);
  }
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) => rings.map(normalizeRing));
}

/** Makes `{boundary, center, bounds}` from the polygons of any GeoJSON object. */
export function createDistrict(geoJson) {
  const polygons = collectGeometries(geoJson).flatMap(parsePolygons);
  if (polygons.length === 0) {
    throw new MapBuildError('The boundary file contains no Polygon or MultiPolygon');
  }
  const bounds = getBoundingBox(polygons.flat(2));
  const [west, south, east, north] = bounds;
  if (Math.max(-west, east) > 180 || Math.max(-south, north) > 85) {
    throw new MapBuildError(
      `The boundary must be in WGS 84 longitude and latitude, but it spans ${bounds.join(', ')}`,
    );
  }
  if (ruler.distance([west, south], [east, north]) > MAX_DIAGONAL_METERS) {
    throw new MapBuildError(`The boundary is more than ${MAX_DIAGONAL_METERS / 1000} km across`);
  }
  const boundary =
    polygons.length === 1
      ? { type: 'Polygon', coordinates: polygons[0] }
      : { type: 'MultiPolygon', coordinates: polygons };
  const middle = [(west + east) / 2, (south + north) / 2];
  const [largestPolygon] = polygons.toSorted(
    (first, second) => ruler.area(second) - ruler.area(first),
  );
  const center = isInsideBoundary(toPosition(middle), boundary)
    ? middle
    : polylabel(largestPolygon, 1e-5);
  return { boundary, center: toPosition(center.map((value) => Number(value.toFixed(6)))), bounds };
}
