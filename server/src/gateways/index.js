import { createAppleGateway, createGoogleGateway } from './identity.js';
import { createPaymentGateway } from './payment.js';
import { createPushGateway } from './push.js';
import { createRatesGateway } from './rates.js';
import { createTransportGateway } from './transport.js';
import { createWeatherGateway } from './weather.js';

const GATEWAY_FACTORIES = {
  google: createGoogleGateway,
  apple: createAppleGateway,
  payment: createPaymentGateway,
  weather: createWeatherGateway,
  rates: createRatesGateway,
  transport: createTransportGateway,
  push: createPushGateway,
};

/** One HTTP client per configured outside service. The others are absent from the result. */
export const createGateways = (settings) =>
  Object.fromEntries(
    Object.entries(GATEWAY_FACTORIES)
      .filter(([name]) => settings[name])
      .map(([name, createGateway]) => [name, createGateway(settings[name])]),
  );
