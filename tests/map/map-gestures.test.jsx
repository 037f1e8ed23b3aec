import { waitFor } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { createMapGesture } from '../../components/map/map-gestures';
import { createView, projectPosition, toScreenPoint } from '../../components/map/rendering/camera';
import { recordFrame } from '../../components/map/rendering/draw-frame';

const CENTER = projectPosition({ lat: 47.53, lon: 19.06 });
const view = createView({ width: 400, height: 800 }, [19, 47.5, 19.1, 47.56]);

function setUpGestures(overrides) {
  const options = {
    view,
    camera: makeMutable({ ...CENTER, zoom: 15 }),
    pinPoint: makeMutable(CENTER),
    drag: makeMutable({}),
    isMotionReduced: true,
    ...overrides,
  };
  const handlers = createMapGesture(options)
    .toGestureArray()
    .map((gesture) => gesture.handlers);
  const [pan, pinch, doubleTap] = handlers;
  return {
    handlers,
    pinch,
    doubleTap,
    getScreenX: (point = CENTER) => Math.round(toScreenPoint(point, options.camera.get(), view).x),
    flingRight(start) {
      pan.onBegin(start);
      pan.onChange({ x: start.x + 50, y: start.y, changeX: 50, changeY: 0 });
      pan.onEnd({ velocityX: 400, velocityY: 0 });
    },
  };
}

test.each([
  [false, 350],
  [true, 250],
])('with isMotionReduced %s, a fling ends at x = %i', (isMotionReduced, expectedX) => {
  jest.useFakeTimers();
  const { flingRight, getScreenX } = setUpGestures({ isMotionReduced });
  flingRight({ x: 50, y: 50 });
  jest.advanceTimersByTime(2000);
  jest.useRealTimers();
  expect(getScreenX()).toBe(expectedX);
});

test('zooms around the fingers and around a double tap', () => {
  const { pinch, doubleTap, getScreenX } = setUpGestures();
  pinch.onChange({ scaleChange: 1.5, focalX: 100, focalY: 400 });
  expect(getScreenX()).toBe(250);
  doubleTap.onStart({ x: 300, y: 400 });
  expect(getScreenX()).toBe(200);
});

test('moves the pin instead of the map when a drag starts on it', async () => {
  const onPinDrop = jest.fn();
  const { flingRight, getScreenX } = setUpGestures({ onPinDrop });
  flingRight({ x: 210, y: 365 });
  await waitFor(() => expect(onPinDrop).toHaveBeenCalledTimes(1));
  expect([getScreenX(), getScreenX(onPinDrop.mock.calls[0][0])]).toEqual([200, 250]);
});

test('calls only worklets from the gestures and from the frame recorder', () => {
  // Under Jest, the libraries export plain functions in place of these worklets.
  const isLibraryWorklet = (name) => ['scheduleOnRN', 'cancelAnimation'].includes(name);
  const findPlainFunctions = (values) =>
    Object.entries(values).flatMap(([name, value]) => {
      if (typeof value !== 'function' || isLibraryWorklet(name)) return [];
      return value.__workletHash ? findPlainFunctions(value.__closure) : [name];
    });
  expect([...setUpGestures().handlers, { recordFrame }].flatMap(findPlainFunctions)).toEqual([]);
  expect(findPlainFunctions({ projectPosition })).toEqual(['projectPosition']);
});
