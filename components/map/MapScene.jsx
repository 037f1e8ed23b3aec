import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { createMapGesture } from './map-gestures';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MAX_ZOOM, projectPosition, unprojectPoint } from './rendering/camera';
import { findTapTarget } from './rendering/hit-testing';
import { useBasePicture } from './useBasePicture';
import { useCamera } from './useCamera';
import { useMarkers, useWorldPoint } from './useSprites';
import { useViewportStore } from './useViewportStore';

const NO_ITEMS = [];

/** The map itself, once its `resources` are loaded and its `view` is measured. */
export function MapScene({ resources, view, insets, requestStore, isInteractive, ...props }) {
  const { markers = NO_ITEMS, lines = NO_ITEMS, isClustered, onMarkerPress, onPinChange } = props;
  const { district, paintersByScheme, getMarkerPicture } = resources;
  const { scheme, isMotionReduced } = useTheme();
  const [isDrawn, setIsDrawn] = useState(false);
  const { camera, initialCamera, changeZoom, panMap, expandCluster, revealPosition } = useCamera({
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
  const { markerSprites, queryMarkers } = useMarkers({
    markers,
    isClustered,
    viewportStore,
    getMarkerPicture,
  });
  const selectedMarker = props.selectedMarkerId
    ? markers.find(({ id }) => id === props.selectedMarkerId)
    : undefined;
  const pinPoint = useWorldPoint(props.pin);
  const drag = useSharedValue({});

  // A card that opens for a tapped marker must not cover it. Other selections move the camera themselves.
  const [tappedMarkerId, setTappedMarkerId] = useState(null);
  const revealTappedMarker = useEffectEvent(() => {
    if (selectedMarker && selectedMarker.id === tappedMarkerId) revealPosition(selectedMarker);
  });
  useEffect(() => revealTappedMarker(), [insets.bottom]);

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
    const isCluster = Boolean(item?.listMembers);
    setTappedMarkerId(item?.marker.id);
    if (isCluster && item.getExpansionZoom() <= MAX_ZOOM) expandCluster(item);
    else if (isCluster) props.onClusterPress?.(item.listMembers());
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
      testID="map-surface"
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
        insets={insets}
        height={view.height}
        onZoom={changeZoom}
        onPan={panMap}
        onLocatePress={props.onLocatePress}
      />
    </>
  );
}
