import { MAP_PALETTES } from '@kapualj/domain/map-style';
import { Skia } from '@shopify/react-native-skia';
import { createBaseRenderer } from '../../components/map/rendering/base-renderer';
import { createView, panCamera, projectPosition } from '../../components/map/rendering/camera';
import { recordFrame } from '../../components/map/rendering/draw-frame';
import { loadMapResources } from '../../components/map/rendering/map-resources';
import { createRasterLayer } from '../../components/map/rendering/raster-layer';
import { createSampleMapTiles } from '../support/map';

const BOUNDS = [19, 47.4, 19.3, 47.6];
const RIVER = { lat: 47.526, lon: 19.0487 };
const SQUARE_LAWN = { lat: 47.52982, lon: 19.0603 };
const mapTiles = createSampleMapTiles();

/** Renders a frame the way the app does, and returns the colour at `position`. */
async function renderColorAt(position, { zoom, scheme = 'light', lines = [] }) {
  const { paintersByScheme } = await loadMapResources(mapTiles);
  const scene = {
    pixelRatio: 3,
    view: createView({ width: 2, height: 2 }, BOUNDS),
    camera: { ...projectPosition(position), zoom },
  };
  const onPicture = jest.fn();
  await new Promise((onComplete) => {
    const renderer = createBaseRenderer({
      ...scene,
      paintRegion: paintersByScheme[scheme],
      onPicture,
      onComplete,
    });
    renderer.setLines(lines);
    renderer.setViewport(scene);
  });
  const surface = Skia.Surface.Make(1, 1);
  surface
    .getCanvas()
    .drawPicture(recordFrame({ ...scene, sprites: [], base: onPicture.mock.lastCall[0] }));
  return `#${Buffer.from(surface.makeImageSnapshot().readPixels().slice(0, 3)).toString('hex')}`;
}

test.each([
  ['water', RIVER, 12, 'light'],
  ['water', RIVER, 17.3, 'dark'],
  ['park', SQUARE_LAWN, 19, 'light'],
  ['land', { lat: 46, lon: 21 }, 16, 'light'],
])('draws %s at %j and zoom %d in the %s palette', async (color, position, zoom, scheme) => {
  expect(await renderColorAt(position, { zoom, scheme })).toBe(MAP_PALETTES[scheme][color]);
});

test('draws a route that starts far outside the view exactly on its position', async () => {
  const lines = [{ color: '#c2410c', coordinates: [18.9, 19.3].map((lon) => [lon, RIVER.lat]) }];
  expect(await renderColorAt(RIVER, { zoom: 19, lines })).toBe('#c2410c');
});

test('holds a bounded number of images however far the map is panned and zoomed', () => {
  const layer = createRasterLayer({ paintRegion() {}, pixelRatio: 3 });
  const view = createView({ width: 390, height: 844 }, BOUNDS);
  let camera = projectPosition(RIVER);
  for (let step = 0; step < 120; step += 1) {
    camera = panCamera({ ...camera, zoom: 15 + Math.floor(step / 40) }, -70, 45, view);
    const viewport = { camera, view, isInteractive: true };
    layer.listMissingRegions(camera.zoom, viewport).forEach(layer.renderRegion);
    layer.evictImages(camera.zoom, viewport, true);
    const canvas = Skia.PictureRecorder().beginRecording();
    const drawImage = jest.spyOn(canvas, 'drawImageOptions');
    layer.drawImages(canvas, { zoom: camera.zoom, left: 0, top: 0 });
    expect(layer.listMissingRegions(camera.zoom, viewport)).toEqual([]);
    expect(drawImage.mock.calls.length).toBeLessThanOrEqual(7 * 9);
  }
});
