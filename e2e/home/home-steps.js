import { HOUR_MS, MINUTE_MS, getDayEnd, toCalendarDate } from '@kapualj/domain/budapest-time';

/** Moves the server and the browser to just after tomorrow's noon, far from a change of day or hour. */
export async function setClocksToNoon(page, backend) {
  const now = backend.clock.now();
  const noonMs = getDayEnd(toCalendarDate(now)).getTime() + 12 * HOUR_MS;
  await backend.advanceClock(Math.ceil((noonMs - now) / MINUTE_MS));
  await page.clock.setSystemTime(backend.clock.now());
}

/** The labels of the mounted news cards from top to bottom, which is not the list's DOM order. */
export const getNewsCardLabels = (page) =>
  page
    .getByTestId('news-card')
    .getByRole('button', { name: /: / })
    .evaluateAll((buttons) =>
      buttons
        .map((button) => ({ label: button.ariaLabel, top: button.getBoundingClientRect().top }))
        .sort((first, second) => first.top - second.top)
        .map(({ label }) => label),
    );

export const isPrefetch = (request) => request.headers().purpose === 'prefetch';
export const isImageRequest = (request) => request.resourceType() === 'image';

export async function scrollDown(page, distance = 600) {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, distance);
}
