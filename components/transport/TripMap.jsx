import { ruler, toCoordinates, toPosition } from '@kapualj/domain/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DistrictMap } from '../map/DistrictMap';
import { Card } from '../ui/Card';

const MAP_HEIGHT = 320;
const PAN_MARGIN_METERS = 1000;
const VIEW_MARGIN_METERS = 150;

function getBounds(positions, marginMeters) {
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lon }) => lon);
  return ruler.bufferBBox(
    [
      Math.min(...longitudes),
      Math.min(...latitudes),
      Math.max(...longitudes),
      Math.max(...latitudes),
    ],
    marginMeters,
  );
}

function getViewCorners(positions) {
  const bounds = getBounds(positions, VIEW_MARGIN_METERS);
  return [bounds.slice(0, 2), bounds.slice(2)].map(toPosition);
}

const createRouteProps = ({ route: { color }, line, stops }) => ({
  // The whole route, because the vehicle may still be outside the district.
  bounds: getBounds(line, PAN_MARGIN_METERS),
  lines: [{ id: 'route', coordinates: line.map(toCoordinates), color }],
  markers: stops.map(({ lat, lon }, index) => ({
    id: String(index),
    lat,
    lon,
    color,
    isSmall: true,
  })),
});

/** The route with its stops and vehicle. It opens on the vehicle and `boardingStop`. */
export function TripMap({ trip, boardingStop }) {
  const { t } = useTranslation();
  const { route, line, vehicle } = trip;
  // A poll moves only the vehicle, and a new `lines` array would repaint the tiles.
  const [routeProps] = useState(() => createRouteProps(trip));
  return (
    <Card padding="none" style={{ height: MAP_HEIGHT }}>
      <DistrictMap
        {...routeProps}
        accessibilityLabel={t('transport.trip.mapLabel')}
        initialPositions={getViewCorners(vehicle && boardingStop ? [vehicle, boardingStop] : line)}
        pin={boardingStop && { lat: boardingStop.lat, lon: boardingStop.lon, icon: 'walk' }}
        vehicle={vehicle && { ...route, lat: vehicle.lat, lon: vehicle.lon, text: route.name }}
      />
    </Card>
  );
}
