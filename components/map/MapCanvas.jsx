import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, useState } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { recordFrame } from './rendering/draw-frame';
import { useWorldPoint } from './useSprites';

const VEHICLE_GLIDE_MS = 2000;
const USER_GLIDE_MS = 600;

// Rendering this again would read `frame` on the JavaScript thread while the UI thread frees it.
const FrameCanvas = memo(function FrameCanvas({ frame }) {
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={frame} />
    </Canvas>
  );
});

/** Draws the map's shared values on the UI thread whenever one of them changes. */
export function MapCanvas({
  camera,
  view,
  base,
  markerSprites,
  pinPoint,
  getMarkerPicture,
  ...props
}) {
  const { selectedMarker, pin, vehicle, userPosition } = props;
  const { isMotionReduced } = useTheme();
  const userPoint = useWorldPoint(userPosition, isMotionReduced ? 0 : USER_GLIDE_MS);
  const vehiclePoint = useWorldPoint(vehicle, isMotionReduced ? 0 : VEHICLE_GLIDE_MS);
  const selectedPoint = useWorldPoint(selectedMarker);
  const userPicture = getMarkerPicture({}, 'user');
  const selectedPicture = selectedMarker && getMarkerPicture(selectedMarker, 'selected');
  const vehiclePicture = vehicle && getMarkerPicture(vehicle, 'cluster');
  const pinPicture = pin && getMarkerPicture(pin, props.isPinDraggable ? 'pin' : 'selected');

  const [emptyFrame] = useState(() => recordFrame({ sprites: [], view }));
  const frame = useSharedValue(emptyFrame);
  const hasDrawn = useSharedValue(false);
  const pixelRatio = PixelRatio.get();

  useAnimatedReaction(
    () => ({
      view,
      pixelRatio,
      camera: camera.get(),
      base: base.get(),
      sprites: [
        ...markerSprites.get(),
        { point: userPoint.get(), picture: userPicture },
        { point: selectedPoint.get(), picture: selectedPicture },
        { point: vehiclePoint.get(), picture: vehiclePicture },
        { point: pinPoint.get(), picture: pinPicture },
      ].filter(({ point, picture }) => point && picture),
    }),
    (scene) => {
      const oldFrame = frame.get();
      frame.set(recordFrame(scene));
      // A frame references megabytes of images that the garbage collector does not account for.
      if (hasDrawn.get()) oldFrame.dispose();
      hasDrawn.set(true);
    },
  );

  return <FrameCanvas frame={frame} />;
}
