import { createURL } from 'expo-linking';
import { createDeviceServices } from '../../services/device/device-services';
import { createMockMapTiles } from './mocks/map-tiles';
import { createMockPushGateway } from './mocks/push-gateway';

/** A development build's services: the device's own, with the sample map and the push fake. */
export function createPhoneServices(addresses) {
  const deviceServices = createDeviceServices();
  const { signIn, inAppBrowser } = deviceServices;
  return {
    ...deviceServices,
    apiUrl: addresses.apiUrl,
    // The mock providers are web pages, and a development machine has no verified app link.
    signIn: {
      openAuthSession: (url) => signIn.openAuthSession(url, createURL('app/sign-in-return')),
    },
    inAppBrowser: { ...inAppBrowser, trustedOrigins: Object.values(addresses) },
    mapTiles: createMockMapTiles(addresses),
    pushGateway: createMockPushGateway(addresses),
  };
}
