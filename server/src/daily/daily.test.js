import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createRatesResponse } from '@kapualj/dev/mocks/rates';
import { SAMPLE_RATES, getSampleTemperature } from '@kapualj/dev/sample-data/daily-values';
import { freezeClock } from '@kapualj/dev/testing/frozen-clock';
import { getSuccessBody } from '@kapualj/dev/testing/http-client';
import { setUpBackend } from '@kapualj/dev/testing/vitest-backend';
import { HOUR_MS } from '@kapualj/domain/budapest-time';
import { WEATHER_CODES } from '@kapualj/domain/daily';
import { beforeEach, describe, expect, it } from 'vitest';
import { sql } from '../database/sql.js';
import { toWeatherCode } from '../gateways/weather.js';

const { REAL_DATA_DIR } = process.env;
// Midnight in Budapest, at the start of Friday, 12 March.
const DAY_START = '2027-03-11T23:00:00.000Z';
const backend = setUpBackend();

const getDailyInfo = () => getSuccessBody(backend.guest.get('/daily'));

beforeEach(async () => {
  freezeClock(backend.clock);
  backend.clock.setTime(DAY_START);
  backend.mocks.rates.setResponse(undefined);
  await backend.database.execute(sql`DELETE FROM gateway_cache`);
  await backend.context.responseCache.invalidate(['daily']);
});

describe('GET /daily', () => {
  it('answers without calling a service, so a stalled one cannot delay it', async () => {
    expect(await getDailyInfo()).toMatchObject({
      date: '2027-03-12',
      nameDays: ['Gergely'],
      weather: null,
      rates: [],
    });
    expect(
      [backend.mocks.weather, backend.mocks.rates].map((mock) => mock.getRequestCount()),
    ).toEqual([0, 0]);
  });

  it("includes the past hours in the evening's minimum and maximum", async () => {
    await backend.runDueJobs();
    await backend.advanceClock(20 * 60);
    const temperatures = Array.from({ length: 24 }, (_, hour) =>
      getSampleTemperature(Date.parse(DAY_START) + hour * HOUR_MS),
    );
    expect(await getDailyInfo()).toMatchObject({
      weather: {
        tempC: temperatures[20],
        minC: Math.min(...temperatures),
        maxC: Math.max(...temperatures),
      },
      rates: SAMPLE_RATES,
    });
  });

  it('waits for the forecast to expire and keeps it after a 304', async () => {
    await backend.runDueJobs();
    const { weather } = await getDailyInfo();
    const requestCount = backend.mocks.weather.getRequestCount();
    await backend.advanceClock(29);
    expect(backend.mocks.weather.getRequestCount()).toBe(requestCount);
    await backend.advanceClock(5);
    expect((await getDailyInfo()).weather).toEqual({
      ...weather,
      fetchedAt: backend.clock.now().toISOString(),
    });
  });

  it("changes the name day at Budapest midnight and keeps Friday's date on the rates", async () => {
    await backend.advanceClock(24 * 60 - 0.1);
    expect((await getDailyInfo()).date).toBe('2027-03-12');
    backend.clock.advanceBy(6000);
    expect(await getDailyInfo()).toMatchObject({
      date: '2027-03-13',
      nameDays: ['Krisztián', 'Ajtony'],
      ratesDate: '2027-03-12',
    });
  });

  it('keeps the last weather with its age while the service fails, and recovers', async () => {
    await backend.runDueJobs();
    backend.mocks.weather.addFault({ mode: 'fail', status: 429, count: 1 });
    await backend.advanceClock(180);
    expect(await getDailyInfo()).toMatchObject({
      weather: { fetchedAt: DAY_START },
      ratesFetchedAt: backend.clock.now().toISOString(),
    });
    await backend.advanceClock(5);
    expect((await getDailyInfo()).weather.fetchedAt).toBe(backend.clock.now().toISOString());
  });

  it.each([
    ['an HTML error page', '<html><body>Karbantartás</body></html>'],
    ['a missing currency', createRatesResponse('2027-03-12', SAMPLE_RATES.slice(1))],
    [
      'an implausible value',
      createRatesResponse(
        '2027-03-12',
        SAMPLE_RATES.map((rate) => ({ ...rate, huf: 0 })),
      ),
    ],
    ['a document type', `<!DOCTYPE a>${createRatesResponse('2027-03-12', SAMPLE_RATES)}`],
  ])('keeps the last rates after %s', async (description, xml) => {
    await backend.runDueJobs();
    backend.mocks.rates.setResponse(xml);
    await backend.advanceClock(60);
    expect(await getDailyInfo()).toMatchObject({ rates: SAMPLE_RATES, ratesFetchedAt: DAY_START });
  });

  it('divides a rate by its unit', async () => {
    const rates = SAMPLE_RATES.map(({ currency }) => ({ currency, huf: 39_250, unit: 100 }));
    backend.mocks.rates.setResponse(createRatesResponse('2027-03-12', rates));
    await backend.runDueJobs();
    expect((await getDailyInfo()).rates[0]).toEqual({ currency: 'EUR', huf: 392.5 });
  });
});

describe.skipIf(!REAL_DATA_DIR)('recordings of the real services', () => {
  it('shows their values', async () => {
    backend.clock.setTime('2020-07-20T12:30:00Z');
    await backend.mocks.weather.replayRecording(REAL_DATA_DIR);
    await backend.mocks.rates.replayRecording(REAL_DATA_DIR);
    await backend.runDueJobs();
    const { weather, rates, ratesDate } = await getDailyInfo();
    expect(weather).toMatchObject({ tempC: 27.9, minC: 26.5, code: 'partly_cloudy_day' });
    expect([ratesDate, rates[0].huf, rates[2].huf]).toEqual(['2026-11-09', 363.18, 396.71]);
  });

  it('treats a SOAP fault as a failure', async () => {
    await backend.mocks.rates.replayRecording(REAL_DATA_DIR, 'fault-invalid-date.xml');
    await expect(backend.context.gateways.rates.fetchRates()).rejects.toThrow('rates gateway');
  });

  it('recognises every weather symbol of the legend', async () => {
    const legend = await readFile(
      path.join(REAL_DATA_DIR, 'service-samples/met-norway/symbol-legend.csv'),
      'utf8',
    );
    const symbols = legend.match(/^[a-z]+/gm);
    expect(symbols).toHaveLength(41);
    expect(WEATHER_CODES).toEqual(expect.arrayContaining(symbols.map(toWeatherCode)));
    expect(symbols.filter((symbol) => toWeatherCode(symbol) === 'cloudy')).toEqual(['cloudy']);
  });
});
