import { expect } from '@playwright/test';
import sharp from 'sharp';

const MIN_PIN_PIXEL_COUNT = 100;

/** The purple of a sight's pin, with room for the canvas's wider colour space. */
const isSightColor = (red, green, blue) => red > 130 && red < 175 && green < 70 && blue > 220;

/** Drives the map on the current screen, reading it from screenshots as a user would. */
export function createMapDriver(page) {
  const surface = page.getByTestId('map-surface').filter({ visible: true });

  /** The middle of the only sight's pin on the screen, or null. */
  async function findSightPin() {
    const { data, info } = await sharp(await page.screenshot({ scale: 'css' }))
      .raw()
      .toBuffer({ resolveWithObject: true });
    const [xValues, yValues] = [[], []];
    for (let index = 0; index < info.width * info.height; index += 1) {
      const offset = index * info.channels;
      if (!isSightColor(data[offset], data[offset + 1], data[offset + 2])) continue;
      xValues.push(index % info.width);
      yValues.push(Math.floor(index / info.width));
    }
    const getMiddle = (values) => (Math.min(...values) + Math.max(...values)) / 2;
    return xValues.length < MIN_PIN_PIXEL_COUNT
      ? null
      : { x: getMiddle(xValues), y: getMiddle(yValues) };
  }

  return {
    waitUntilDrawn: () => expect(surface).toHaveAttribute('aria-busy', 'false'),

    /** Waits until the pin is within 5 px of `point`, or with null until there is none. */
    expectSightPin: (point) =>
      expect
        .poll(findSightPin)
        .toEqual(point && { x: expect.closeTo(point.x, -1), y: expect.closeTo(point.y, -1) }),

    findSightPin,

    async dragMap(from, to) {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, { steps: 10 });
      await page.mouse.up();
    },
  };
}
