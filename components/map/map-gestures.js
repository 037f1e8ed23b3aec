import { Gesture } from 'react-native-gesture-handler';
import { Easing, cancelAnimation, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panCamera, toScreenPoint, toWorldPoint, zoomCamera } from './rendering/camera';
import { PIN_HEIGHT } from './rendering/marker-pictures';

const MOVE_DURATION_MS = 320;
const INERTIA_DURATION_MS = 750;
// A cubic ease-out starts at three times its mean speed, which must equal the finger's.
const INERTIA_SECONDS = INERTIA_DURATION_MS / 1000 / 3;
// In points per second.
const MIN_FLING_SPEED = 120;
const MAX_FLING_SPEED = 2500;
const DOUBLE_TAP_DELAY_MS = 220;
// The map has no long press, so a slow tap counts too.
const MAX_TAP_DURATION_MS = 10_000;
const TAP_SLOP = 10;
const PIN_GRAB_RADIUS = 40;

export function moveCamera({ camera, isMotionReduced }, target, duration) {
  'worklet';
  const timing = { duration: duration ?? MOVE_DURATION_MS, easing: Easing.out(Easing.cubic) };
  camera.set(isMotionReduced ? target : withTiming(target, timing));
}

function createPanGesture({ camera, view, isMotionReduced, pinPoint, drag, onPinDrop }) {
  return Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet';
      cancelAnimation(camera);
      const pin = onPinDrop && pinPoint.get() && toScreenPoint(pinPoint.get(), camera.get(), view);
      const isOnPin = pin && Math.hypot(pin.x - x, pin.y - PIN_HEIGHT * 0.7 - y) < PIN_GRAB_RADIUS;
      drag.set({ pinOffset: isOnPin ? { x: pin.x - x, y: pin.y - y } : null, hasPinched: false });
    })
    .onStart(({ numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) drag.set({ pinOffset: null, hasPinched: true });
    })
    .onChange(({ x, y, changeX, changeY }) => {
      'worklet';
      const { pinOffset } = drag.get();
      if (!pinOffset) return camera.set(panCamera(camera.get(), changeX, changeY, view));
      const screenPoint = {
        x: Math.max(0, Math.min(view.width, x + pinOffset.x)),
        y: Math.max(0, Math.min(view.height, y + pinOffset.y)),
      };
      pinPoint.set(toWorldPoint(screenPoint, camera.get(), view));
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const { pinOffset, hasPinched } = drag.get();
      if (pinOffset) return scheduleOnRN(onPinDrop, pinPoint.get());
      const speed = Math.hypot(velocityX, velocityY);
      // Fingers never leave a pinch together, which would otherwise read as a fling.
      if (isMotionReduced || hasPinched || speed < MIN_FLING_SPEED) return;
      const seconds = INERTIA_SECONDS * Math.min(1, MAX_FLING_SPEED / speed);
      const target = panCamera(camera.get(), velocityX * seconds, velocityY * seconds, view);
      moveCamera({ camera }, target, INERTIA_DURATION_MS);
    });
}

/**
 * All of the map's gestures. They run on the UI thread and change only the shared values `camera`,
 * `pinPoint` and `drag`; `onTap(screenPoint)` and `onPinDrop(worldPoint)` run on the JavaScript thread.
 */
export function createMapGesture(options) {
  const { camera, view, isMotionReduced, drag, onTap } = options;
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(() => {
      'worklet';
      drag.set({ ...drag.get(), hasPinched: true });
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      if (scaleChange > 0)
        camera.set(
          zoomCamera(camera.get(), Math.log2(scaleChange), { x: focalX, y: focalY }, view),
        );
    });
  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onStart(({ x, y }) => {
      'worklet';
      moveCamera({ camera, isMotionReduced }, zoomCamera(camera.get(), 1, { x, y }, view));
    });
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(TAP_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, { x, y });
    });
  return Gesture.Race(
    Gesture.Simultaneous(createPanGesture(options), pinch),
    Gesture.Exclusive(doubleTap, tap),
  );
}
