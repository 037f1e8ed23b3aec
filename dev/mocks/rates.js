import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { addCalendarDays, getWeekday, toCalendarDate } from '@kapualj/domain/budapest-time';
import { SAMPLE_RATES } from '../sample-data/daily-values.js';

const NAMESPACE = 'http://www.mnb.hu/webservices/';
const SOAP_ACTION = `${NAMESPACE}MNBArfolyamServiceSoap/GetCurrentExchangeRates`;
const DAYS_SINCE_FRIDAY_BY_WEEKDAY = { 6: 1, 0: 2 };

const createEnvelope = (content) =>
  `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>${content}</s:Body></s:Envelope>`;

const FAULT_RESPONSE = createEnvelope(
  '<s:Fault><faultcode>a:ActionNotSupported</faultcode><faultstring>Unknown action</faultstring></s:Fault>',
);

/** The answer to GetCurrentExchangeRates. A rate is `{currency, huf, unit?}`, in forints per `unit`. */
export function createRatesResponse(date, rates) {
  const rateElements = rates.map(
    ({ currency, huf, unit = 1 }) =>
      `<Rate unit="${unit}" curr="${currency}">${huf.toFixed(5).replace('.', ',')}</Rate>`,
  );
  const result =
    `<MNBCurrentExchangeRates><Day date="${date}">${rateElements.join('')}</Day></MNBCurrentExchangeRates>`
      .replaceAll('<', '&lt;')
      .replaceAll('>', '&gt;');
  return createEnvelope(
    `<GetCurrentExchangeRatesResponse xmlns="${NAMESPACE}"><GetCurrentExchangeRatesResult>${result}</GetCurrentExchangeRatesResult></GetCurrentExchangeRatesResponse>`,
  );
}

function getLastBankingDay(now) {
  const today = toCalendarDate(now);
  return addCalendarDays(today, -(DAYS_SINCE_FRIDAY_BY_WEEKDAY[getWeekday(today)] ?? 0));
}

/** The Hungarian central bank's SOAP service. */
export function createRatesMock({ clock, getBaseUrl }) {
  let fixedResponse;
  return {
    getEnvironment: () => ({ RATES_URL: `${getBaseUrl()}/arfolyamok.asmx` }),

    /** Answers with `xml` from now on, or with the sample rates again if it is `undefined`. */
    setResponse(xml) {
      fixedResponse = xml;
    },

    async replayRecording(realDataDirectory, fileName = 'current-rates.xml') {
      const filePath = path.join(realDataDirectory, 'service-samples/mnb', fileName);
      fixedResponse = await readFile(filePath, 'utf8');
    },

    registerRoutes(app) {
      app.addContentTypeParser('text/xml', { parseAs: 'string' }, async (request, body) => body);
      app.post('/arfolyamok.asmx', async ({ headers, body }, reply) => {
        reply.type('text/xml; charset=utf-8');
        if (headers.soapaction !== SOAP_ACTION || !body.includes('<GetCurrentExchangeRates ')) {
          return reply.code(500).send(FAULT_RESPONSE);
        }
        return fixedResponse ?? createRatesResponse(getLastBankingDay(clock.now()), SAMPLE_RATES);
      });
    },
  };
}
