import { toCoordinates, toPosition } from '@kapualj/domain/geo';
import Supercluster from 'supercluster';
import { MAX_ZOOM, projectPosition, toWorldPoint, unprojectPoint } from './camera';

// In points. The margin covers what a pan reveals before the markers are queried again.
const CLUSTER_RADIUS = 48;
const QUERY_MARGIN = 200;

function createIndex(markers, options) {
  const features = markers.map((marker) => ({
    type: 'Feature',
    properties: { marker },
    geometry: { type: 'Point', coordinates: toCoordinates(marker) },
  }));
  return new Supercluster({ maxZoom: MAX_ZOOM, ...options }).load(features);
}

function toItem(index, { properties, geometry }) {
  const point = projectPosition(toPosition(geometry.coordinates));
  if (!properties.cluster) return { point, marker: properties.marker };
  return {
    point,
    marker: { text: String(properties.point_count) },
    getExpansionZoom: () => index.getClusterExpansionZoom(properties.cluster_id),
    listMembers: () =>
      index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.marker),
  };
}

/**
 * Returns `queryMarkers(camera, view)`, which lists `{point, marker}` for what is in or near the
 * view, in drawing order. A cluster also has `listMembers` and `getExpansionZoom`.
 */
export function createMarkerIndex(markers, isClustered) {
  const isClusterable = (marker) => isClustered && !marker.isUnclustered;
  const indexes = [
    createIndex(markers.filter(isClusterable), { minZoom: 10, radius: CLUSTER_RADIUS }),
    createIndex(
      markers.filter((marker) => !isClusterable(marker)),
      { minZoom: MAX_ZOOM, minPoints: Infinity },
    ),
  ];
  return function queryMarkers(camera, view) {
    const corners = [
      { x: -QUERY_MARGIN, y: view.height + QUERY_MARGIN },
      { x: view.width + QUERY_MARGIN, y: -QUERY_MARGIN },
    ];
    const box = corners.flatMap((corner) =>
      toCoordinates(unprojectPoint(toWorldPoint(corner, camera, view))),
    );
    return indexes.flatMap((index) =>
      index.getClusters(box, camera.zoom).map((feature) => toItem(index, feature)),
    );
  };
}
