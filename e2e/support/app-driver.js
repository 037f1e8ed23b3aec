/** Runs in the page before the app. NetInfo reads these two members of `navigator`. */
function emulateDevice({ appUrl, addresses }) {
  if (location.origin !== appUrl) return;
  globalThis.kapualjAddresses = addresses;
  const getType = () => localStorage.getItem('connectionType') ?? 'wifi';
  Object.defineProperties(navigator, {
    connection: { value: Object.defineProperty(new EventTarget(), 'type', { get: getType }) },
    onLine: { get: () => getType() !== 'none' },
  });
}

function getStorageItems({ resident, settings, textScale, connectionType }) {
  const items = {
    tokens: resident && {
      accessToken: resident.accessToken,
      refreshToken: resident.refreshToken,
      endedTokens: [],
    },
    user: resident?.user,
    settings: settings && {
      settings: { topics: [], theme: 'system', dataSaver: false, ...settings },
      unsentChanges: resident ? settings : {},
    },
    textScale,
  };
  return [
    ...Object.entries(items).map(([key, value]) => [key, JSON.stringify(value)]),
    ['connectionType', connectionType],
  ].filter(([, value]) => value);
}

/**
 * Drives the browser build as a phone. Going offline cuts off the backend but not the app's own
 * files, which a phone has installed.
 */
export async function createAppDriver(page, { appUrl, backend }) {
  const addresses = { apiUrl: backend.url, mockServerUrl: backend.mockServerUrl };
  const isBackendUrl = ({ origin }) => Object.values(addresses).includes(origin);
  const requests = [];
  await page.addInitScript(emulateDevice, { appUrl, addresses });
  // A development server would reload the page whenever a source file is saved.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  page.on('request', (request) => request.url().startsWith(backend.url) && requests.push(request));

  async function setBackendHandler(handleRoute) {
    await page.unroute(isBackendUrl);
    if (handleRoute) await page.route(isBackendUrl, handleRoute);
  }
  const routeConnection = (type) =>
    setBackendHandler(type === 'none' && ((route) => route.abort('internetdisconnected')));

  const reportConnectionType = (type) =>
    page.evaluate((connectionType) => {
      localStorage.setItem('connectionType', connectionType);
      navigator.connection.dispatchEvent(new Event('change'));
    }, type);
  const setConnectionType = (type) => routeConnection(type).then(() => reportConnectionType(type));

  async function writeStorage(items) {
    const blankUrl = `${appUrl}/blank`;
    await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html' }), {
      times: 1,
    });
    await page.goto(blankUrl);
    await page.evaluate(
      (entries) => entries.forEach((item) => localStorage.setItem(...item)),
      items,
    );
  }

  return {
    /** Playwright's record of each API request. A prefetch has the header `purpose: prefetch`. */
    requests,

    /**
     * Cold-starts the app at `path`, keeping what earlier starts saved. Options: `resident` (from
     * `backend.signInResident()`), `settings`, `textScale` and `connectionType`.
     */
    async open(path = '/', options = {}) {
      const items = getStorageItems(options);
      if (items.length > 0) await writeStorage(items);
      if (options.connectionType) await routeConnection(options.connectionType);
      await page.goto(`${appUrl}${path}`);
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
    },

    /** `wifi`, `cellular` or `none`. */
    setConnectionType,
    goOffline: () => setConnectionType('none'),
    goOnline: () => setConnectionType('wifi'),
    restartOffline(path) {
      return this.open(path, { connectionType: 'none' });
    },
    /** Keeps the connection up but lets it pass nothing, until `goOnline`. */
    stallConnection: () => setBackendHandler(() => {}).then(() => reportConnectionType('wifi')),

    /** `active` or `background`. */
    setAppState: (appState) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        appState === 'active' ? 'visible' : 'hidden',
      ),

    /** `page.getByText`, without the screens that stay mounted behind the current one. */
    getByText: (text, options) =>
      page
        .getByText(text, options)
        .and(page.locator(':not([aria-hidden="true"] [role="main"] *)'))
        .filter({ visible: true }),
    getButton: (name) => page.getByRole('button', { name, exact: true }),
  };
}
