import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { recordFrame } from './rendering/draw-frame';
import { useWorldPoint } from './useSprites';

const VEHICLE_GLIDE_MS = 2000;
const USER_GLIDE_MS = 600;
const RETAINED_FRAME_COUNT = 4;

/**
 * Frees old frames, which reference megabytes of images that the garbage collector does not see.
 * The latest few stay, because a mounting Canvas reads one on the JavaScript thread.
 */
function useFrameDisposal(frame) {
  const recentFrames = useSharedValue([]);
  useAnimatedReaction(
    () => frame.get(),
    (picture, previousPicture) => {
      if (picture === previousPicture) return;
      const pictures = [picture, ...recentFrames.get()];
      pictures[RETAINED_FRAME_COUNT]?.dispose();
      recentFrames.set(pictures.slice(0, RETAINED_FRAME_COUNT));
    },
  );
}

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

  const pixelRatio = PixelRatio.get();

  const frame = useDerivedValue(() => {
    const singleSprites = [
      { point: userPoint.get(), picture: userPicture },
      { point: selectedPoint.get(), picture: selectedPicture },
      { point: vehiclePoint.get(), picture: vehiclePicture },
      { point: pinPoint.get(), picture: pinPicture },
    ];
    const sprites = markerSprites.get().concat(singleSprites);
    return recordFrame({ view, pixelRatio, sprites, camera: camera.get(), base: base.get() });
  });
  useFrameDisposal(frame);

  return <FrameCanvas frame={frame} />;
}
