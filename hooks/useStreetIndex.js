import { loadStreets } from '../services/map/map-archive';
import { useMapData } from './useMapData';

/** The `streets` argument of `@kapualj/domain/streets`, or null until it is loaded. */
export const useStreetIndex = () => useMapData(loadStreets).data ?? null;
