import { layerGroup } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { LeafletMap } from './LeafletMap.jsx';
import { createMarker, toLatLng } from './map-markers.js';
import { STREET_ZOOM } from './tile-layer.js';

/** `markers` are `{id, lat, lon, color, label}`. With `onSelect`, each is a button. */
export function MarkerMap({ markers, selectedId, onSelect, label = 'Térkép', height }) {
  const [map, setMap] = useState(null);
  const layersRef = useRef(new Map());
  const selectMarker = useEffectEvent((id) => onSelect(markers.find((entry) => entry.id === id)));
  const isSelectable = Boolean(onSelect);
  // Compared by value, so that a caller's new array does not take the focus from a marker.
  const markersJson = JSON.stringify(markers);

  useEffect(() => {
    if (!map) return undefined;
    const entries = JSON.parse(markersJson);
    layersRef.current = new Map(
      entries.map((entry) => {
        const layer = createMarker(entry, {
          color: entry.color,
          title: entry.label,
          keyboard: isSelectable,
          interactive: isSelectable,
        });
        layer.on('click keypress', ({ originalEvent }) => {
          if (![undefined, 'Enter', ' '].includes(originalEvent.key)) return;
          originalEvent.preventDefault();
          selectMarker(entry.id);
        });
        return [entry.id, layer];
      }),
    );
    const group = layerGroup([...layersRef.current.values()]).addTo(map);
    const points = entries.map(toLatLng);
    if (points.length > 0 && !points.some((point) => map.getBounds().contains(point))) {
      map.fitBounds(points, { maxZoom: STREET_ZOOM, padding: [32, 32], animate: false });
    }
    return () => group.remove();
  }, [map, markersJson, isSelectable]);

  useEffect(() => {
    for (const [id, layer] of layersRef.current) {
      layer.setZIndexOffset(id === selectedId ? 1000 : 0);
      layer.getElement()?.classList.toggle('is-selected', id === selectedId);
    }
  }, [map, markersJson, selectedId]);

  return (
    <LeafletMap label={label} height={height} initialPositions={markers} onMapChange={setMap} />
  );
}
