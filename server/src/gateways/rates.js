import { calendarDateSchema } from '@kapualj/domain/common-schemas';
import { CURRENCIES } from '@kapualj/domain/daily';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { GatewayError, sendGatewayRequest } from './gateway-request.js';

const TIMEOUT_MS = 5000;
const NAMESPACE = 'http://www.mnb.hu/webservices/';
const REQUEST_BODY = `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body><GetCurrentExchangeRates xmlns="${NAMESPACE}"/></s:Body></s:Envelope>`;

// The service is plain HTTP, so a value far outside the currencies' range is treated as corrupt.
const plausibleRateSchema = z.number().min(50).max(5000);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name) => name === 'Rate',
});

function parseXml(xml) {
  if (/<!DOCTYPE/i.test(xml)) throw new Error('Unexpected document type declaration');
  return parser.parse(xml);
}

/** The result element holds a second, entity-escaped XML document. */
function parseRates(envelopeXml) {
  const response = parseXml(envelopeXml).Envelope.Body.GetCurrentExchangeRatesResponse;
  const day = parseXml(response.GetCurrentExchangeRatesResult).MNBCurrentExchangeRates.Day;
  return {
    date: calendarDateSchema.parse(day.date),
    rates: CURRENCIES.map((currency) => {
      const rate = day.Rate.find(({ curr }) => curr === currency);
      const huf = Number(rate['#text'].replace(',', '.')) / Number(rate.unit);
      return { currency, huf: plausibleRateSchema.parse(huf) };
    }),
  };
}

/** The client of the Hungarian central bank's (MNB) SOAP service. */
export const createRatesGateway = ({ url }) => ({
  /** Resolves to `{date, rates: [{currency, huf}]}` for the latest banking day. */
  async fetchRates() {
    const { status, text } = await sendGatewayRequest('rates', url, {
      method: 'POST',
      timeoutMs: TIMEOUT_MS,
      headers: {
        'content-type': 'text/xml; charset=utf-8',
        soapaction: `${NAMESPACE}MNBArfolyamServiceSoap/GetCurrentExchangeRates`,
      },
      body: REQUEST_BODY,
    });
    try {
      return parseRates(text);
    } catch {
      throw new GatewayError('rates', `unexpected response body with status ${status}`);
    }
  },
});
