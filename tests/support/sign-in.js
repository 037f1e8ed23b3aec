import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { testHost } from './backend';

const getLocation = (response) => response.headers.get('location');

const sendBrowserRequest = (url, form) =>
  testHost.fetch(url, {
    redirect: 'manual',
    ...(form && {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(form).toString(),
    }),
  });

/** Makes the system browser and Apple's sheet sign in as `subject` at the mock providers. */
export function mockProviderSignIn(backend, subject) {
  signInAsync.mockImplementation(async ({ nonce }) => ({
    ...(await backend.mocks.apple.createNativeCredential({ subject, nonceHash: nonce })),
    fullName: { familyName: 'Minta', givenName: 'Anna' },
  }));

  openAuthSessionAsync.mockImplementation(async (startUrl) => {
    const chooserUrl = getLocation(await sendBrowserRequest(startUrl));
    const choice = await sendBrowserRequest(chooserUrl, { subject });
    // Google redirects, and Apple answers with a form that posts itself.
    const html = await choice.text();
    const fields = [...html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
    const form = fields.map(([, name, value]) => [name, value.replaceAll('&quot;', '"')]);
    const callback = await (getLocation(choice)
      ? sendBrowserRequest(getLocation(choice))
      : sendBrowserRequest(html.match(/action="([^"]+)"/)[1], form));
    return { type: 'success', url: getLocation(callback) };
  });
}
