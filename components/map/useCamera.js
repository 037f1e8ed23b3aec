import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { moveCamera } from './map-gestures';
import {
  centerCamera,
  fitCamera,
  panCamera,
  projectPosition,
  toScreenPoint,
  zoomCamera,
} from './rendering/camera';

const DEFAULT_ZOOM = 15;
// The part of the view that a direction button moves the map by.
const PAN_STEP = 0.35;
const REVEAL_MARGIN = 60;

/** `request` is `{positions}` to fit, or `{position, zoom}`. */
function resolveCameraTarget({ positions, position, zoom }, currentZoom, view, insets) {
  if (positions?.length > 0) return fitCamera(positions, view, insets);
  return centerCamera(projectPosition(position), zoom ?? currentZoom, view, insets);
}

/** The camera's shared value, which follows the requests in `requestStore`, and its commands. */
export function useCamera({ requestStore, defaultPosition, view, insets, isInteractive }) {
  const isMotionReduced = useTheme().isMotionReduced || !isInteractive;
  const getTarget = (request, currentZoom) =>
    resolveCameraTarget(
      { ...request, position: request.position ?? defaultPosition },
      currentZoom,
      view,
      insets,
    );
  const [initialCamera] = useState(() => getTarget(requestStore.getState().request, DEFAULT_ZOOM));
  const camera = useSharedValue(initialCamera);
  const moveTo = (target) => moveCamera({ camera, isMotionReduced }, target);

  useEffect(() =>
    requestStore.subscribe(() =>
      moveTo(getTarget(requestStore.getState().request, camera.get().zoom)),
    ),
  );

  return {
    camera,
    initialCamera,
    changeZoom(zoomDelta) {
      const focus = { x: view.width / 2, y: (view.height + insets.top - insets.bottom) / 2 };
      moveTo(zoomCamera(camera.get(), zoomDelta, focus, view));
    },
    panMap(directionX, directionY) {
      const distance = Math.min(view.width, view.height) * PAN_STEP;
      moveTo(panCamera(camera.get(), -directionX * distance, -directionY * distance, view));
    },
    /** Pans just enough to bring `position` out from under the bottom inset. */
    revealPosition(position) {
      const { y } = toScreenPoint(projectPosition(position), camera.get(), view);
      const overlap = y - (view.height - insets.bottom - REVEAL_MARGIN);
      if (overlap > 0) moveTo(panCamera(camera.get(), 0, -overlap, view));
    },
    /** Zooms in far enough to split a cluster, and further while all of its members fit. */
    expandCluster({ point, listMembers, getExpansionZoom }) {
      const zoom = Math.max(fitCamera(listMembers(), view, insets).zoom - 0.3, getExpansionZoom());
      moveTo(centerCamera(point, Math.floor(zoom), view, insets));
    },
  };
}
