import { FILL_COLORS } from '@kapualj/domain/design-tokens';
import { ruler, toCoordinates, toPosition } from '@kapualj/domain/geo';
import { PLACE_CATEGORY_STYLES } from '../places/category-styles';

export function toPlaceMarker({ id, lat, lon, category }) {
  const { icon, color } = PLACE_CATEGORY_STYLES[category];
  return { id, lat, lon, icon, color };
}

export const toClosureLine = ({ id, line }) => ({
  id,
  coordinates: line.map(toCoordinates),
  color: FILL_COLORS.red,
  isDashed: true,
});

/** A sign halfway along a closure's line, which keeps it visible at every zoom. */
export const toClosureMarker = ({ id, coordinates, color }) => ({
  id,
  color,
  ...toPosition(ruler.along(coordinates, ruler.lineDistance(coordinates) / 2)),
  icon: 'warning',
  isUnclustered: true,
  isClosure: true,
});
