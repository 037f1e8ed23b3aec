import Constants from 'expo-constants';
import { createBrightness } from './brightness';
import { createCrashReporter } from './crash-reporter';
import { createFileStorage } from './file-storage';
import { createInAppBrowser } from './in-app-browser';
import { createMapTiles } from './map-tiles';
import { createPushGateway } from './push-gateway';
import { createSharing } from './sharing';
import { createSignIn } from './sign-in';
import { createTokenStore } from './token-store';

/** The platform services of a phone. */
export function createDeviceServices() {
  const { apiUrl, sentryDsn } = Constants.expoConfig.extra;
  return {
    apiUrl,
    crashReporter: createCrashReporter(sentryDsn),
    tokenStore: createTokenStore(),
    signIn: createSignIn(),
    inAppBrowser: createInAppBrowser(),
    brightness: createBrightness(),
    sharing: createSharing(),
    fileStorage: createFileStorage(),
    mapTiles: createMapTiles(),
    pushGateway: createPushGateway(),
  };
}
