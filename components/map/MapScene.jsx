import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { createMapGesture } from './map-gestures';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MAX_ZOOM, projectPosition, unprojectPoint } from './rendering/camera';
import { findTapTarget } from './rendering/hit-testing';
import { createMarkerIndex } from './rendering/marker-index';
import { useBasePicture } from './useBasePicture';
import { useCamera } from './useCamera';
import { useMarkerSprites, useWorldPoint } from './useSprites';
import { useViewportStore } from './useViewportStore';

const NO_ITEMS = [];

/** The map itself, once its `resources` are loaded and its `view` is measured. */
export function MapScene({ resources, view, insets, requestStore, isInteractive, ...props }) {
  const { markers = NO_ITEMS, lines = NO_ITEMS, isClustered, onMarkerPress, onPinChange } = props;
  const { district, paintersByScheme, getMarkerPicture } = resources;
  const { scheme, isMotionReduced } = useTheme();
  const [isDrawn, setIsDrawn] = useState(false);
  const { camera, initialCamera, changeZoom, panMap, expandCluster } = useCamera({
    requestStore,
    defaultPosition: district.center,
    view,
    insets,
    isInteractive,
  });
  const viewportStore = useViewportStore({ camera, initialCamera, view, isInteractive });
  const base = useBasePicture({
    viewportStore,
    paintRegion: paintersByScheme[scheme],
    lines,
    onComplete: () => isDrawn || setIsDrawn(true),
  });
  const queryMarkers = useMemo(
    () => createMarkerIndex(markers, isClustered),
    [markers, isClustered],
  );
  const markerSprites = useMarkerSprites({ viewportStore, queryMarkers, getMarkerPicture });
  const selectedMarker = props.selectedMarkerId
    ? markers.find(({ id }) => id === props.selectedMarkerId)
    : undefined;
  const pinPoint = useWorldPoint(props.pin);
  const drag = useSharedValue({});

  function handleTap(screenPoint) {
    const currentCamera = camera.get();
    const items = queryMarkers(currentCamera, view);
    if (selectedMarker)
      items.push({ marker: selectedMarker, point: projectPosition(selectedMarker) });
    const { position, item, line } = findTapTarget(screenPoint, {
      camera: currentCamera,
      view,
      items,
      lines,
    });
    const members = item?.listMembers?.();
    if (members && currentCamera.zoom < MAX_ZOOM) expandCluster(item.point, members);
    else if (members) props.onClusterPress?.(members);
    else if (item && onMarkerPress) onMarkerPress(item.marker);
    else if (line && props.onLinePress) props.onLinePress(line);
    else (onPinChange ?? props.onPress)?.(position);
  }

  const gesture = createMapGesture({
    camera,
    view,
    isMotionReduced,
    pinPoint,
    drag,
    onTap: handleTap,
    onPinDrop: onPinChange && ((point) => onPinChange(unprojectPoint(point))),
  });

  const surface = (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
      aria-busy={!isDrawn}
      collapsable={false}
      style={{ flex: 1 }}
    >
      <MapCanvas
        camera={camera}
        view={view}
        base={base}
        markerSprites={markerSprites}
        getMarkerPicture={getMarkerPicture}
        selectedMarker={selectedMarker}
        pin={props.pin}
        pinPoint={pinPoint}
        isPinDraggable={Boolean(onPinChange)}
        vehicle={props.vehicle}
        userPosition={props.userPosition}
      />
    </View>
  );
  if (!isInteractive) return surface;
  return (
    <>
      <GestureDetector gesture={gesture}>{surface}</GestureDetector>
      <MapControls
        bottomInset={insets.bottom}
        availableHeight={view.height - insets.top - insets.bottom}
        onZoom={changeZoom}
        onPan={panMap}
        onLocatePress={props.onLocatePress}
      />
    </>
  );
}
