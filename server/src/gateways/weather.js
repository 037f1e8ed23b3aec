import { z } from 'zod';
import { GatewayError, parseGatewayJson, sendGatewayRequest } from './gateway-request.js';

const TIMEOUT_MS = 5000;
// MET Norway answers 403 to coordinates with more decimals.
const COORDINATE_DECIMALS = 4;

const periodSchema = z.object({ summary: z.object({ symbol_code: z.string() }) }).optional();
const timeStepSchema = z.object({
  time: z.iso.datetime(),
  data: z.object({
    instant: z.object({ details: z.object({ air_temperature: z.number().min(-90).max(60) }) }),
    next_1_hours: periodSchema,
    next_6_hours: periodSchema,
    next_12_hours: periodSchema,
  }),
});
const forecastSchema = z.object({
  properties: z.object({ timeseries: z.array(timeStepSchema).min(1) }),
});

/** Reduces a symbol such as `lightrainshowersandthunder_day` to one of `WEATHER_CODES`. */
export function toWeatherCode(symbolCode = '') {
  const timeOfDay = symbolCode.endsWith('_night') ? 'night' : 'day';
  if (symbolCode.startsWith('clearsky')) return `clear_${timeOfDay}`;
  if (/^(fair|partlycloudy)/.test(symbolCode)) return `partly_cloudy_${timeOfDay}`;
  return (
    ['thunder', 'sleet', 'snow', 'rain', 'fog'].find((code) => symbolCode.includes(code)) ??
    'cloudy'
  );
}

function toForecastStep({ time, data }) {
  const period = data.next_1_hours ?? data.next_6_hours ?? data.next_12_hours;
  return {
    time,
    tempC: data.instant.details.air_temperature,
    code: toWeatherCode(period?.summary.symbol_code),
  };
}

/** The client of MET Norway's Locationforecast 2.0. `url` ends in `/locationforecast/2.0`. */
export const createWeatherGateway = ({ url, contact }) => ({
  /**
   * Resolves to `{steps: [{time, tempC, code}], lastModified, maxAgeMs}`. `steps` is `null` if the
   * forecast has not changed since `lastModified`.
   */
  async fetchForecast({ lat, lon }, lastModified) {
    const query = new URLSearchParams({
      lat: lat.toFixed(COORDINATE_DECIMALS),
      lon: lon.toFixed(COORDINATE_DECIMALS),
    });
    const response = await sendGatewayRequest('weather', `${url}/compact?${query}`, {
      timeoutMs: TIMEOUT_MS,
      headers: {
        'user-agent': `Kapualj/1 ${contact}`,
        ...(lastModified && { 'if-modified-since': lastModified }),
      },
    });
    const { status, ok, headers } = response;
    const maxAgeMs = Date.parse(headers.get('expires')) - Date.parse(headers.get('date')) || 0;
    if (status === 304 && lastModified) return { steps: null, lastModified, maxAgeMs };
    if (!ok) throw new GatewayError('weather', `status ${status}`);
    const { timeseries } = parseGatewayJson('weather', response, forecastSchema).properties;
    return {
      steps: timeseries.map(toForecastStep),
      lastModified: headers.get('last-modified'),
      maxAgeMs,
    };
  },
});
