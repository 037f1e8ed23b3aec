import { FILL_COLORS } from '@kapualj/domain/design-tokens';
import { divIcon, marker } from 'leaflet';

export const toLatLng = ({ lat, lon }) => [lat, lon];

/** Six decimals are about ten centimetres. */
export const fromLatLng = ({ lat, lng }) => ({
  lat: Number(lat.toFixed(6)),
  lon: Number(lng.toFixed(6)),
});

/** A round pin like the app's. `options` are those of a Leaflet marker. */
export function createMarker(position, { color = FILL_COLORS.blue, size = 26, ...options } = {}) {
  const html = document.createElement('span');
  html.style.backgroundColor = color;
  const icon = divIcon({ html, className: 'map-marker', iconSize: [size, size] });
  return marker(toLatLng(position), { icon, keyboard: false, ...options });
}
