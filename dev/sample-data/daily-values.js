import { DAY_MS, HOUR_MS } from '@kapualj/domain/budapest-time';

const YEAR_MS = 365.25 * DAY_MS;

export const SAMPLE_RATES = [
  { currency: 'EUR', huf: 392.15 },
  { currency: 'USD', huf: 361.4 },
  { currency: 'CHF', huf: 409.72 },
];

/** A Budapest-like temperature in °C: lowest in mid-January and before dawn. */
export function getSampleTemperature(timeMs) {
  const getCycleValue = (minimumMs, periodMs) =>
    -Math.cos((2 * Math.PI * (timeMs - minimumMs)) / periodMs);
  const tempC =
    13 + 10 * getCycleValue(15 * DAY_MS, YEAR_MS) + 4 * getCycleValue(2 * HOUR_MS, DAY_MS);
  return Math.round(tempC * 10) / 10;
}
