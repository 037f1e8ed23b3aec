import { isInsideBoundary } from '@kapualj/domain/geo';
import { useEffect, useEffectEvent, useRef } from 'react';

export const STREET_ZOOM = 16;

/** A ref for the map, which is moved to a linked place, to search results and once to the user. */
export function usePlaceMapCamera({ linkedPlace, query, results, userPosition, boundary }) {
  const mapRef = useRef(null);
  const hasMovedRef = useRef(false);

  useEffect(() => {
    if (!linkedPlace) return;
    hasMovedRef.current = true;
    mapRef.current.showPosition(linkedPlace, STREET_ZOOM);
  }, [linkedPlace]);

  const fitResults = useEffectEvent(
    () => results.length > 0 && mapRef.current.fitPositions(results),
  );
  useEffect(() => {
    if (!query) return;
    hasMovedRef.current = true;
    fitResults();
  }, [query]);

  useEffect(() => {
    if (hasMovedRef.current || !userPosition || !boundary) return;
    hasMovedRef.current = true;
    if (isInsideBoundary(userPosition, boundary)) mapRef.current.showPosition(userPosition);
  }, [userPosition, boundary]);

  return mapRef;
}
