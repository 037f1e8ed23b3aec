import { MAX_TILE_ZOOM } from '@kapualj/domain/map-format';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';

const HEADER = {
  tileType: 1,
  maxZoom: MAX_TILE_ZOOM,
  minLon: 18,
  minLat: 47,
  maxLon: 20,
  maxLat: 48,
};

/** Serves `{layerName: features}` through the part of the PMTiles interface that map:build uses. */
export function createGeoJsonTileSource(layers) {
  const indexes = Object.entries(layers).map(([name, features]) => [
    name,
    new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: MAX_TILE_ZOOM }),
  ]);
  return {
    getHeader: async () => HEADER,
    async getZxy(z, x, y) {
      const tileLayers = indexes
        .map(([name, index]) => [name, index.getTile(z, x, y)])
        .filter(([, tile]) => tile);
      return { data: vtPbf.fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2 }) };
    },
  };
}
