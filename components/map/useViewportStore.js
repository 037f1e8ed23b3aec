import { createStore } from '@kapualj/domain/create-store';
import { useEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getWorldSize } from './rendering/camera';

// In points; well within the margins for which images and markers are prepared.
const REPORT_DISTANCE = 40;

/**
 * Tells the JavaScript thread, without a React render, where the camera is: `{camera, view,
 * isInteractive}`, updated when the zoom changes or the map has moved by REPORT_DISTANCE.
 */
export function useViewportStore({ camera, initialCamera, view, isInteractive }) {
  const [store] = useState(() => createStore({ camera: initialCamera, view, isInteractive }));
  const { setState } = store;

  useEffect(() => setState({ view, isInteractive }), [setState, view, isInteractive]);

  useAnimatedReaction(
    () => {
      const { x, y, zoom } = camera.get();
      // A preview renders no margin, so it needs every move.
      const stepCount = getWorldSize(zoom) / (isInteractive ? REPORT_DISTANCE : 1);
      return `${zoom}/${Math.floor(x * stepCount)}/${Math.floor(y * stepCount)}`;
    },
    (cell, previousCell) => {
      if (cell !== previousCell) scheduleOnRN(setState, { camera: camera.get() });
    },
  );

  return store;
}
