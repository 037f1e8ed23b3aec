import { useEffect, useMemo } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { projectPosition } from './rendering/camera';
import { createMarkerIndex } from './rendering/marker-index';

function getMarkerVariant({ marker, listMembers }) {
  if (listMembers) return 'cluster';
  return marker.isSmall ? 'small' : 'regular';
}

/** `markerSprites` is a shared value with `{point, picture}` for what is in and near the view. */
export function useMarkers({ markers, isClustered, viewportStore, getMarkerPicture }) {
  const queryMarkers = useMemo(
    () => createMarkerIndex(markers, isClustered),
    [markers, isClustered],
  );
  const sprites = useSharedValue([]);
  useEffect(() => {
    let previousKey = null;
    function updateSprites() {
      const { camera, view } = viewportStore.getState();
      const items = queryMarkers(camera, view);
      // Copying the list to the UI thread costs more than finding out that it is unchanged.
      const key = items.map(({ point }) => point.x + point.y).join();
      if (key === previousKey) return;
      previousKey = key;
      sprites.set(
        items.map((item) => ({
          point: item.point,
          picture: getMarkerPicture(item.marker, getMarkerVariant(item)),
        })),
      );
    }
    updateSprites();
    return viewportStore.subscribe(updateSprites);
  }, [viewportStore, queryMarkers, getMarkerPicture, sprites]);
  return { markerSprites: sprites, queryMarkers };
}

/** A shared value with the world point of `position`, or null. It glides there in `durationMs`. */
export function useWorldPoint(position, durationMs = 0) {
  const point = useSharedValue(null);
  const { lat, lon } = position ?? {};
  useEffect(() => {
    const target = lat === undefined ? null : projectPosition({ lat, lon });
    const isAnimated = durationMs > 0 && target && point.get();
    point.set(
      isAnimated
        ? withTiming(target, { duration: durationMs, easing: Easing.inOut(Easing.quad) })
        : target,
    );
  }, [lat, lon, durationMs, point]);
  return point;
}
