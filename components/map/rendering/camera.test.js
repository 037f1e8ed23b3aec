import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  MAX_ZOOM,
  createView,
  fitCamera,
  panCamera,
  projectPosition,
  toScreenPoint,
  toWorldPoint,
  unprojectPoint,
  zoomCamera,
} from './camera';
import { createMarkerIndex } from './marker-index';

const view = createView({ width: 390, height: 844 }, [19, 47.45, 19.15, 47.55]);
const camera = { ...projectPosition({ lat: 47.5, lon: 19.07 }), zoom: 15 };
const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
const positionArbitrary = fc.record({
  lat: generateNumber(47.48, 47.52),
  lon: generateNumber(19.04, 19.1),
});
const positionsArbitrary = fc.array(positionArbitrary, { minLength: 1, maxLength: 40 });

test('keeps the point under the fingers in place while zooming, also at the zoom limit', () => {
  const focusArbitrary = fc.record({ x: generateNumber(0, 390), y: generateNumber(0, 844) });
  fc.assert(
    fc.property(focusArbitrary, generateNumber(-2, 8), (focus, zoomDelta) => {
      const zoomed = zoomCamera(camera, zoomDelta, focus, view);
      expect(zoomed.zoom).toBe(Math.min(MAX_ZOOM, 15 + zoomDelta));
      expect(toScreenPoint(toWorldPoint(focus, camera, view), zoomed, view)).toEqual({
        x: expect.closeTo(focus.x),
        y: expect.closeTo(focus.y),
      });
    }),
  );
});

test('stops a pan at the bounds', () => {
  expect(unprojectPoint(panCamera(camera, 1e9, -1e9, view))).toEqual({
    lat: expect.closeTo(47.45, 8),
    lon: expect.closeTo(19, 8),
  });
});

test('fits any positions between the insets', () => {
  fc.assert(
    fc.property(positionsArbitrary, (positions) => {
      const fitted = fitCamera(positions, view, { top: 120, bottom: 250 });
      for (const position of positions) {
        const { x, y } = toScreenPoint(projectPosition(position), fitted, view);
        expect(Math.min(x, 390 - x, y - 120, 594 - y)).toBeGreaterThan(0);
      }
    }),
  );
});

test('shows each marker in view exactly once, alone or in a cluster', () => {
  fc.assert(
    fc.property(positionsArbitrary, fc.boolean(), (positions, isClustered) => {
      const markers = positions.map((position, id) => ({ ...position, id }));
      const items = createMarkerIndex(markers, isClustered)(
        fitCamera(positions, view, { top: 0, bottom: 0 }),
        view,
      );
      const shown = items.flatMap(({ marker, listMembers }) => listMembers?.() ?? marker);
      expect(shown.toSorted((first, second) => first.id - second.id)).toEqual(markers);
      expect(isClustered || items.length === markers.length).toBe(true);
    }),
  );
});
