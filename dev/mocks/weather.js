import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS, MINUTE_MS } from '@kapualj/domain/budapest-time';
import { getSampleTemperature } from '../sample-data/daily-values.js';

const STEP_COUNT = 54;
const MAX_AGE_MS = 30 * MINUTE_MS;
const COORDINATE = /^-?\d+(\.\d{1,4})?$/;
const SYMBOLS = ['fair', 'partlycloudy', 'clearsky', 'partlycloudy', 'lightrainshowers'];

function createTimeStep(timeMs) {
  const time = new Date(timeMs);
  const timeOfDay = time.getUTCHours() >= 5 && time.getUTCHours() < 17 ? 'day' : 'night';
  const symbolCode = `${SYMBOLS[time.getUTCDate() % SYMBOLS.length]}_${timeOfDay}`;
  return {
    time: time.toISOString().replace('.000', ''),
    data: {
      instant: { details: { air_temperature: getSampleTemperature(timeMs), wind_speed: 2.4 } },
      next_1_hours: { summary: { symbol_code: symbolCode }, details: { precipitation_amount: 0 } },
    },
  };
}

/** A forecast that is issued every hour and, like the real one, has no past hours. */
function createResponse(now, { lat, lon }) {
  const issuedAt = new Date(now.getTime() - (now.getTime() % HOUR_MS));
  const timeseries = Array.from({ length: STEP_COUNT }, (_, index) =>
    createTimeStep(issuedAt.getTime() + index * HOUR_MS),
  );
  return {
    headers: {
      Date: now.toUTCString(),
      Expires: new Date(now.getTime() + MAX_AGE_MS).toUTCString(),
      'Last-Modified': issuedAt.toUTCString(),
    },
    data: {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [Number(lon), Number(lat), 105] },
      properties: { meta: { updated_at: timeseries[0].time }, timeseries },
    },
  };
}

/** MET Norway's Locationforecast. */
export function createWeatherMock({ clock, getBaseUrl }) {
  let recording;
  return {
    getEnvironment: () => ({ WEATHER_URL: getBaseUrl(), WEATHER_CONTACT: 'it@dunaliget.example' }),

    /** Answers with the recorded New York forecast from now on. */
    async replayRecording(realDataDirectory) {
      const fileName = 'service-samples/met-norway/compact-new-york.json';
      recording = JSON.parse(await readFile(path.join(realDataDirectory, fileName), 'utf8'));
    },

    registerRoutes(app) {
      app.get('/compact', async (request, reply) => {
        const { lat, lon } = request.query;
        const hasContact = /\S \S/.test(request.headers['user-agent']);
        if (!hasContact || !COORDINATE.test(lat) || !COORDINATE.test(lon)) {
          return reply.code(403).type('text/html').send('<h1>403 Forbidden</h1>');
        }
        const { headers, data } = recording ?? createResponse(clock.now(), request.query);
        for (const name of ['Date', 'Expires', 'Last-Modified']) reply.header(name, headers[name]);
        const isUnchanged = request.headers['if-modified-since'] === headers['Last-Modified'];
        return isUnchanged ? reply.code(304).send() : data;
      });
    },
  };
}
