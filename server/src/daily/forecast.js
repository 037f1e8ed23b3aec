import { HOUR_MS, toCalendarDate } from '@kapualj/domain/budapest-time';

// Covers the longest Budapest day, which has 25 hours.
const HISTORY_STEP_COUNT = 25;
// Later steps are six hours apart.
const HOURLY_STEP_COUNT = 48;

/**
 * A forecast has no past hours, which the day's minimum and maximum need, so the steps of earlier
 * forecasts are kept as `history`.
 */
export function mergeForecast(previous, { steps, lastModified }) {
  if (!steps) return previous;
  const history = [...(previous?.history ?? []), ...(previous?.steps ?? [])]
    .filter(({ time }) => Date.parse(time) < Date.parse(steps[0].time))
    .slice(-HISTORY_STEP_COUNT);
  return { history, steps: steps.slice(0, HOURLY_STEP_COUNT), lastModified };
}

/** `{tempC, minC, maxC, code}` at `now`, or as last fetched if the forecast does not cover `now`. */
export function summarizeForecast({ history, steps }, now) {
  const allSteps = [...history, ...steps];
  const hourStartMs = now.getTime() - (now.getTime() % HOUR_MS);
  const { time, tempC, code } =
    allSteps.find((step) => Date.parse(step.time) === hourStartMs) ?? steps[0];
  const date = toCalendarDate(time);
  const temperatures = allSteps
    .filter((step) => toCalendarDate(step.time) === date)
    .map((step) => step.tempC);
  return { tempC, minC: Math.min(...temperatures), maxC: Math.max(...temperatures), code };
}
