import { STREETS_FILE_NAME } from '@kapualj/domain/map-format';
import { findNearestAddress } from '@kapualj/domain/streets';
import { FormHelperText, FormLabel, Stack } from '@mui/material';
import { layerGroup, polyline } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { AddressSearch } from './AddressSearch.jsx';
import { LeafletMap } from './LeafletMap.jsx';
import { createMarker, fromLatLng, toLatLng } from './map-markers.js';
import { STREET_ZOOM } from './tile-layer.js';
import { useMapFile } from './useMapFile.js';

/**
 * Shows `points` as draggable pins on a line. A click, or Enter at the crosshair, calls
 * `onPick(position)`; a drag calls `onMove(index, position)`. `inputRef` can focus the map.
 */
export function PointEditor({
  label,
  points,
  color,
  helperText,
  errorMessage,
  inputRef,
  children,
  ...handlers
}) {
  const [map, setMap] = useState(null);
  const streets = useMapFile(STREETS_FILE_NAME).data;
  const pickPoint = useEffectEvent((latLng) => handlers.onPick(fromLatLng(latLng)));
  const movePoint = useEffectEvent((index, latLng) => handlers.onMove(index, fromLatLng(latLng)));
  const pointsJson = JSON.stringify(points);
  useImperativeHandle(inputRef, () => ({ focus: () => map?.getContainer().focus() }), [map]);

  useEffect(() => {
    map?.on('click', ({ latlng }) => pickPoint(latlng));
    map?.on('keydown', ({ originalEvent: { key, target } }) => {
      if (key === 'Enter' && target === map.getContainer()) pickPoint(map.getCenter());
    });
  }, [map]);

  useEffect(() => {
    if (!map) return undefined;
    const positions = JSON.parse(pointsJson);
    const latLngs = positions.map(toLatLng);
    const markers = positions.map((position, index) =>
      createMarker(position, { color, draggable: true }).on('dragend', ({ target }) =>
        movePoint(index, target.getLatLng()),
      ),
    );
    const group = layerGroup([
      polyline(latLngs, { color, weight: 6, interactive: false }),
      ...markers,
    ]).addTo(map);
    if (latLngs.length === 1 && !map.getBounds().contains(latLngs[0]))
      map.panTo(latLngs[0], { animate: false });
    return () => group.remove();
  }, [map, pointsJson, color]);

  function showAddress(position) {
    map?.setView(toLatLng(position), STREET_ZOOM + 1, { animate: false });
    handlers.onAddressSelect?.(position);
  }

  const address = streets && points.length > 0 && findNearestAddress(streets, points.at(-1));
  return (
    <Stack role="group" aria-label={label} sx={{ my: 1, gap: 1, width: '100%' }}>
      <FormLabel component="span">{label}</FormLabel>
      <AddressSearch streets={streets} onSelect={showAddress} />
      <LeafletMap hasCrosshair label="Térkép" initialPositions={points} onMapChange={setMap} />
      <FormHelperText error={Boolean(errorMessage)} aria-live="polite" sx={{ mx: 1.75 }}>
        {errorMessage ?? `${helperText} Billentyűzettel: nyilak, majd Enter.`}
        {address && (
          <strong style={{ display: 'block' }}>Hozzávetőleges cím: {address.label}</strong>
        )}
      </FormHelperText>
      {children}
    </Stack>
  );
}
