import { getWorldSize, toScreenPoint } from './camera';
import { recordPicture } from './skia-drawing';

// In points: no marker reaches further from its position.
const SPRITE_REACH = 70;

function drawBase(canvas, { base, camera, view, pixelRatio }) {
  'worklet';
  const worldSize = getWorldSize(base.zoom) * pixelRatio;
  const origin = toScreenPoint({ x: base.left / worldSize, y: base.top / worldSize }, camera, view);
  const stretch = 2 ** (camera.zoom - base.zoom);
  canvas.save();
  canvas.scale(1 / pixelRatio, 1 / pixelRatio);
  // On whole device pixels the images are copied without resampling, and text stays sharp.
  canvas.translate(Math.round(origin.x * pixelRatio), Math.round(origin.y * pixelRatio));
  canvas.scale(stretch, stretch);
  canvas.drawPicture(base.picture);
  canvas.restore();
}

/** Records one frame on the UI thread. `sprites` are `{point, picture}`, drawn at a fixed size. */
export function recordFrame(scene) {
  'worklet';
  const { base, sprites, camera, view } = scene;
  return recordPicture({ x: 0, y: 0, width: view.width, height: view.height }, (canvas) => {
    if (base) drawBase(canvas, scene);
    let previous = { x: 0, y: 0 };
    for (const { point, picture } of sprites) {
      if (!point || !picture) continue;
      const { x, y } = toScreenPoint(point, camera, view);
      if (Math.max(-x, -y, x - view.width, y - view.height) > SPRITE_REACH) continue;
      canvas.translate(x - previous.x, y - previous.y);
      canvas.drawPicture(picture);
      previous = { x, y };
    }
  });
}
