import { expect, test } from '../support/fixtures.js';

const SECOND_URL = 'https://masodik.example/oldal';

// MockWebView learns of a navigation from a message.
const renderPage = (url) => `<meta charset="utf-8"><h1>${new URL(url).host}</h1>
  <button onclick="parent.postMessage({url: '${SECOND_URL}'}, '*')">Tovább</button>
  <button onclick="parent.postMessage({url: 'javascript:alert(1)'}, '*')">Szkript</button>`;

test('e-administration opens in the in-app browser without the session', async ({
  app,
  page,
  backend,
}) => {
  const resident = await backend.signInResident();
  const { href, host } = new URL((await backend.guest.get('/config')).body.links.eAdministration);
  const pageRequests = [];
  await page.context().route(/^https:/, (route, request) => {
    pageRequests.push({ url: request.url(), headers: request.headers() });
    return route.fulfill({ contentType: 'text/html', body: renderPage(request.url()) });
  });
  const frame = page.frameLocator('iframe');
  async function expectHost(name) {
    await expect(frame.getByRole('heading', { name })).toBeVisible();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }

  await app.open('/more', { resident });
  await expect(app.getButton('E-ügyintézés')).toBeVisible();
  await app.goOffline();
  await app.getButton('E-ügyintézés').click();
  await expect(app.getByText('Az oldal megnyitásához kapcsolódjon az internethez.')).toBeVisible();
  await app.goOnline();
  await expectHost(host);
  await expect(app.getButton('Előző oldal')).toBeDisabled();

  await frame.getByText('Szkript').click();
  await frame.getByText('Tovább').click();
  await expectHost('masodik.example');
  await Promise.all([page.waitForResponse(SECOND_URL), app.getButton('Újratöltés').click()]);
  await app.getButton('Előző oldal').click();
  await expectHost(host);
  await app.getButton('Bezárás').click();
  await expect(app.getButton('E-ügyintézés')).toBeVisible();

  expect(pageRequests.map(({ url }) => url)).toEqual([href, SECOND_URL, SECOND_URL, href]);
  expect(JSON.stringify(pageRequests)).not.toContain(resident.accessToken);
});
