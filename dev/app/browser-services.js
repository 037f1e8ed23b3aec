import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { MockWebView } from './mocks/MockWebView';
import { createMockBrightness } from './mocks/brightness';
import { createMockFileStorage } from './mocks/file-storage';
import { createMockMapTiles } from './mocks/map-tiles';
import { createMockPushGateway } from './mocks/push-gateway';
import { createMockSharing } from './mocks/sharing';
import { createMockSignIn } from './mocks/sign-in';
import { createMockTokenStore } from './mocks/token-store';

/** The browser build's services: mocks of the modules that have no web support. */
export async function createBrowserServices(addresses) {
  await LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' });
  return {
    apiUrl: addresses.apiUrl,
    // A browser has no system text size: `localStorage.textScale = 2` emulates 200%.
    textScale: Number(localStorage.getItem('textScale')) || undefined,
    crashReporter: { captureException: (error) => console.error(error) },
    tokenStore: createMockTokenStore(),
    signIn: createMockSignIn(),
    inAppBrowser: { WebView: MockWebView, trustedOrigins: Object.values(addresses) },
    brightness: createMockBrightness(),
    sharing: createMockSharing(),
    fileStorage: createMockFileStorage(addresses),
    mapTiles: createMockMapTiles(addresses),
    pushGateway: createMockPushGateway(addresses),
  };
}
