import { z } from 'zod';

// The addresses that the installed app opens in place of the browser.
const APP_LINK_PATHS = ['/hirek/*', '/esemenyek/*', '/app/*'];

function createAppleAssociation({ appleTeamId, iosBundleId }) {
  const appIds = appleTeamId && iosBundleId ? [`${appleTeamId}.${iosBundleId}`] : [];
  const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
  return {
    applinks: { details: appIds.map((appId) => ({ appIDs: [appId], components })) },
    // The system's sign-in browser accepts an HTTPS return address only from a host listed here.
    webcredentials: { apps: appIds },
  };
}

function createAssetLinks({ android }) {
  if (!android) return [];
  const target = {
    namespace: 'android_app',
    package_name: android.packageName,
    sha256_cert_fingerprints: android.certificateFingerprints.map((text) => text.toUpperCase()),
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** The files by which iOS and Android verify that the app may open this host's links. */
export function registerAppLinkRoutes(app, { settings }) {
  const createOptions = (responseSchema) => ({
    config: { access: 'public', cache: { tags: [] } },
    schema: { response: { 200: responseSchema } },
  });

  app.get('/.well-known/apple-app-site-association', createOptions(z.looseObject({})), () =>
    createAppleAssociation(settings),
  );

  app.get('/.well-known/assetlinks.json', createOptions(z.array(z.looseObject({}))), () =>
    createAssetLinks(settings),
  );
}
