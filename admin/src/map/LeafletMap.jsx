import 'leaflet/dist/leaflet.css';
import { toPosition } from '@kapualj/domain/geo';
import { DISTRICT_FILE_NAME } from '@kapualj/domain/map-format';
import { MAP_PALETTES } from '@kapualj/domain/map-style';
import { Box, useTheme } from '@mui/material';
import { control, map as createMap, latLngBounds } from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { ErrorState } from '../ui/QueryState.jsx';
import { toLatLng } from './map-markers.js';
import { getMapStyle } from './map-style.js';
import { MAX_ZOOM, MIN_ZOOM, STREET_ZOOM, createTileLayer } from './tile-layer.js';
import { useMapFile } from './useMapFile.js';

function createDistrictMap(element, { bounds }, initialPositions) {
  const districtBounds = latLngBounds(
    [bounds.slice(0, 2), bounds.slice(2)].map(toPosition).map(toLatLng),
  );
  const isAnimated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = createMap(element, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: districtBounds.pad(0.6),
    zoomControl: false,
    scrollWheelZoom: false,
    // Leaflet throws when a map is removed during a zoom animation.
    zoomAnimation: false,
    fadeAnimation: isAnimated,
    inertia: isAnimated,
  });
  map.attributionControl.setPrefix(false);
  control.zoom({ zoomInTitle: 'Nagyítás', zoomOutTitle: 'Kicsinyítés' }).addTo(map);
  // The wheel scrolls the page until the map has the focus.
  map.on({ focus: () => map.scrollWheelZoom.enable(), blur: () => map.scrollWheelZoom.disable() });
  return initialPositions.length > 0
    ? map.fitBounds(initialPositions.map(toLatLng), { maxZoom: STREET_ZOOM, padding: [32, 32] })
    : map.setView(districtBounds.getCenter(), map.getBoundsZoom(districtBounds) + 1);
}

/** The district's tiles in Leaflet. `onMapChange` gets the Leaflet map, and null once it is removed. */
export function LeafletMap({ label, height = 380, initialPositions, hasCrosshair, onMapChange }) {
  const elementRef = useRef(null);
  const mapRef = useRef(null);
  const palette = MAP_PALETTES[useTheme().palette.mode];
  const { data: district, error, refetch } = useMapFile(DISTRICT_FILE_NAME);
  const getInitialPositions = useEffectEvent(() => initialPositions);

  useEffect(() => {
    if (!district) return undefined;
    const map = createDistrictMap(elementRef.current, district, getInitialPositions());
    const observer = new ResizeObserver(() => map.invalidateSize());
    observer.observe(elementRef.current);
    mapRef.current = map;
    onMapChange(map);
    return () => {
      onMapChange(null);
      observer.disconnect();
      map.remove();
    };
  }, [district, onMapChange]);

  useEffect(() => {
    if (!district) return undefined;
    const layer = createTileLayer(palette).addTo(mapRef.current);
    return () => layer.remove();
  }, [district, palette]);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <Box sx={getMapStyle({ palette, hasCrosshair })}>
      {/* Leaflet adds its own classes to this element, so React must not manage them. */}
      <div
        ref={elementRef}
        role="application"
        aria-label={`${label}. Mozgatás a nyílbillentyűkkel.`}
        style={{ height }}
      />
    </Box>
  );
}
